import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { filesIn, fingerprint, holds, inRoot } from './files.mjs';
import { runExpo, step } from './run.mjs';
import { deferSharedCode, renameForRelease } from './webDownloads.mjs';
import { trimmedFonts } from './webFonts.mjs';
import { wordsByDownload } from './webWords.mjs';

const SOURCES = [
  ...[
    'app',
    'assets',
    'components',
    'context',
    'domain',
    'locales',
    'public',
    'scripts/lib',
    'store',
    'utils',
  ],
  ...['index.js', 'package-lock.json', 'tailwind.palette.js'],
  ...['app', 'babel', 'metro', 'tailwind'].map((tool) => `${tool}.config.js`),
];
const STAMP = 'dist/.sources';

/** metro.config.js has the export take these in place of the files of the same names. */
async function writeTrimmedFiles() {
  const folder = inRoot('dist-trimmed');
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder);
  const words = Object.entries(wordsByDownload()).map(([name, catalogues]) => [
    `${name}.js`,
    `export default ${JSON.stringify(catalogues)};`,
  ]);
  for (const [name, content] of [...words, ...(await trimmedFonts())])
    await writeFile(inRoot(folder, name), content);
}

async function precompress(file) {
  const bytes = await readFile(inRoot(file));
  await writeFile(inRoot(`${file}.br`), await promisify(brotliCompress)(bytes));
  await writeFile(inRoot(`${file}.gz`), await promisify(gzip)(bytes));
}

const USELESS_OFFLINE = /^dist\/(sw.*\.js|metadata\.json)$|\/crashReports-/;

/** Tells the service worker which files make up this release. Its changed bytes make browsers update. */
async function describeRelease() {
  const files = filesIn('dist').filter((file) => !USELESS_OFFLINE.test(file));
  const release = { id: fingerprint(files), files: files.map((file) => file.slice('dist'.length)) };
  const worker = await readFile(inRoot('public/sw.js'), 'utf8');
  await writeFile(inRoot('dist/sw.js'), `const RELEASE = ${JSON.stringify(release)};\n${worker}`);
}

export async function ensureWebBuild() {
  const sources = fingerprint(filesIn(...SOURCES).filter((file) => !file.includes('.test.')));
  if (holds(STAMP, sources)) return;
  step('Building the web app (a minute or two, the first time)');
  await writeTrimmedFiles();
  runExpo(['export', '--platform', 'web']);
  await deferSharedCode();
  await renameForRelease(sources);
  await describeRelease();
  await Promise.all(
    filesIn('dist')
      .filter((file) => /\.(js|css|html|ttf)$/.test(file))
      .map(precompress),
  );
  await writeFile(inRoot(STAMP), sources);
}
