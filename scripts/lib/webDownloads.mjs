import { createHash } from 'node:crypto';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { filesIn, inRoot } from './files.mjs';

// These steps rework Expo's export, so that a first visit downloads less.

const HASH = /[0-9a-f]{32}/g;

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

/** Browsers keep these files for ever, and after the step above the hashes in their names no longer tell them apart. */
export async function renameForRelease(release) {
  const renewed = new Map();
  for (const file of exported(/^dist\/_expo\/.*\.js$/)) {
    const [hash] = file.match(HASH);
    renewed.set(hash, createHash('md5').update(hash).update(release).digest('hex'));
    await rename(inRoot(file), inRoot(file.replace(hash, renewed.get(hash))));
  }
  for (const file of exported(/\.(js|html)$/))
    await rewrite(file, (text) => text.replace(HASH, (hash) => renewed.get(hash) ?? hash));
}
