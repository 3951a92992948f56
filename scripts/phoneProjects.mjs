import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { inRoot } from './lib/files.mjs';
import { ensurePackages } from './lib/packages.mjs';
import { runExpo, runNode, step } from './lib/run.mjs';

// app.config.js reads these, in this command and in every later build.
const file = inRoot('phone-settings.json');
const saved = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {};
if (existsSync(inRoot('.env'))) process.loadEnvFile(inRoot('.env'));
const { PUBLIC_URL, APP_ID } = { ...saved, ...process.env };
if (!/^https?:$/.test(URL.parse(PUBLIC_URL)?.protocol)) {
  console.error("Set PUBLIC_URL to the server's address, such as https://renraku.example.jp");
  process.exit(1);
}
writeFileSync(file, JSON.stringify({ PUBLIC_URL, APP_ID }, null, 2));
step(`The phone apps will talk to ${PUBLIC_URL}`);

ensurePackages();
// Packages are installed without their scripts, and this one puts Skia's native libraries in place.
runNode(['node_modules/@shopify/react-native-skia/scripts/install-libs.js']);

// Prebuild adds React Native to `dependencies`, which every server would then install.
const manifest = readFileSync(inRoot('package.json'));
process.once('exit', () => writeFileSync(inRoot('package.json'), manifest));
runExpo(['prebuild', '--no-install', ...process.argv.slice(2)]);
