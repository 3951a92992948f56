// The web build puts in place of each file here the words that its part of the app uses (scripts/lib/webWords.mjs).
// Everywhere else this file and englishWords.js hold them all.
import ja from '../../locales/ja';

export default { ja };
