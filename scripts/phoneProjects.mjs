import { readFileSync, writeFileSync } from 'node:fs';
import { inRoot } from './lib/files.mjs';
import { ensurePackages } from './lib/packages.mjs';
import { runExpo, runNode } from './lib/run.mjs';

ensurePackages();
// Packages are installed without their scripts, and this one puts Skia's native libraries in place.
runNode(['node_modules/@shopify/react-native-skia/scripts/install-libs.js']);

// Prebuild adds React Native to `dependencies`, which every server would then install.
const manifest = readFileSync(inRoot('package.json'));
process.once('exit', () => writeFileSync(inRoot('package.json'), manifest));
runExpo(['prebuild', '--no-install', ...process.argv.slice(2)]);
