import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import en from '../../locales/en/index.js';
import ja from '../../locales/ja/index.js';
import { filesIn, inRoot } from './files.mjs';

// Shares the catalogue out among the web app's downloads, by the keys that the code of each one names.

const ENDINGS = ['.web.jsx', '.web.js', '.jsx', '.js', '/index.js'];
const STATIC_IMPORT = /(?<=(?:from|import) ')\.[^']*/g;
const ANY_IMPORT = /(?<=(?:from |import |import\()')\.[^']*/g;

const read = (file) => readFileSync(inRoot(file), 'utf8');

/** The project's own files that `entries` bring into the web app. */
function filesReached(entries, imports) {
  const files = new Set(entries);
  for (const file of files) {
    for (const name of read(file).match(imports) ?? []) {
      const stem = path.posix.join(path.posix.dirname(file), name).replace(/\.js$/, '');
      const found = ENDINGS.map((ending) => stem + ending).find((candidate) => existsSync(inRoot(candidate)));
      if (found && !found.startsWith('locales/')) files.add(found);
    }
  }
  return [...files];
}

/**
 * Gives a test of whether these files name a key: in full, by a quoted start such as `'posts.manage'`, or by a
 * template such as `arrival.${kind}`. A refusal is named by its code alone.
 */
function namedIn(files) {
  const code = files.map(read).join('\n');
  const quoted = new Set(code.match(/(?<=['"`])[\w.]+(?=['"`])/g));
  const templates = (code.match(/(?<=`)\w+\.[\w.]*(?=\$\{)/g) ?? []).filter((start) => start !== 'errors.');
  return (key) => {
    // Plurals and contexts follow an underscore.
    const starts = [...`${key}.`.matchAll(/[._]/g)].slice(1).map(({ index }) => key.slice(0, index));
    return (
      starts.some((start) => quoted.has(start) || quoted.has(start.replace(/^errors\./, ''))) ||
      templates.some((start) => key.startsWith(start))
    );
  };
}

function pick(entries, isWanted, prefix = '') {
  const picked = Object.entries(entries).flatMap(([name, value]) => {
    if (typeof value === 'string' || Array.isArray(value))
      return isWanted(prefix + name) ? [[name, value]] : [];
    const inner = pick(value, isWanted, `${prefix}${name}.`);
    return Object.keys(inner).length ? [[name, inner]] : [];
  });
  return Object.fromEntries(picked);
}

/** Gives what each file in utils/words holds on the web. Only a word that the server alone names is in none. */
export function wordsByDownload() {
  const bySignIn = namedIn(filesReached(['index.js'], STATIC_IMPORT));
  const byFeed = namedIn(filesReached(['index.js', 'app/SignedIn.jsx'], STATIC_IMPORT));
  const byApp = namedIn(filesReached(['index.js'], ANY_IMPORT));
  const byServer = namedIn(
    filesIn('server', 'domain').filter((file) => /(?<!\.test|testing)\.js$/.test(file)),
  );
  const isLater = (key) => !byFeed(key) && (byApp(key) || !byServer(key));
  return {
    signInWords: { ja: pick(ja, bySignIn) },
    feedWords: { ja: pick(ja, (key) => byFeed(key) && !bySignIn(key)) },
    englishWords: { en: pick(en, byFeed) },
    laterWords: { ja: pick(ja, isLater), en: pick(en, isLater) },
  };
}
