import { createHash } from 'node:crypto';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { filesIn, inRoot } from './files.mjs';

// These steps rework Expo's export, so that a first visit downloads less.

const GLYPHS =
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
const HASH = /[0-9a-f]{32}/g;
const LATIN = [
  [0x20, 0x17f],
  [0x2010, 0x2027],
].flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, index) => first + index));

const exported = (pattern) => filesIn('dist').filter((file) => pattern.test(file));
const textOf = (file) => readFile(inRoot(file), 'utf8');
const rewrite = async (file, change) => writeFile(inRoot(file), change(await textOf(file)));

/**
 * Metro puts what two lazy chunks share in one that the page loads first, which would be most of the signed-in app.
 * This moves it into the two chunks that can be the first to need it.
 */
export async function deferSharedCode() {
  const [file] = exported(/\/__common-/);
  const shared = await textOf(file);
  for (const chunk of exported(/\/(SignedIn|crashReports)-/))
    await rewrite(chunk, (own) => `${shared}\n${own}`);
  await rewrite('dist/index.html', (page) => page.replace(/<script[^>]*\/__common-[^>]*><\/script>/, ''));
  await rm(inRoot(file));
}

/** An icon counts as used if its whole name stands in quotes in the app's code. */
async function iconsInUse() {
  const glyphs = JSON.parse(await textOf(GLYPHS));
  const code = await Promise.all(filesIn('app', 'components', 'context').map(textOf));
  const quoted = new Set(code.join().match(/(?<=['"])[a-z-]+(?=['"])/g));
  return Object.keys(glyphs)
    .filter((name) => quoted.has(name))
    .map((name) => glyphs[name]);
}

export async function trimFonts() {
  // Not at the top: the build may have installed the packages only just now.
  const { default: subsetFont } = await import('subset-font');
  for (const file of exported(/\.ttf$/)) {
    const kept = String.fromCodePoint(...(file.includes('Ionicons') ? await iconsInUse() : LATIN));
    await writeFile(inRoot(file), await subsetFont(await readFile(inRoot(file)), kept));
  }
}

/** Browsers keep these files for ever, and after the steps above the hashes in their names no longer tell them apart. */
export async function renameForRelease(release) {
  const renewed = new Map();
  for (const file of exported(/^dist\/(_expo\/.*\.js|.*\.ttf)$/)) {
    const [hash] = file.match(HASH);
    renewed.set(hash, createHash('md5').update(hash).update(release).digest('hex'));
    await rename(inRoot(file), inRoot(file.replace(hash, renewed.get(hash))));
  }
  for (const file of exported(/\.(js|html)$/))
    await rewrite(file, (text) => text.replace(HASH, (hash) => renewed.get(hash) ?? hash));
}
