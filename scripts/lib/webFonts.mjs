import { readFileSync } from 'node:fs';
import path from 'node:path';
import { filesIn, inRoot } from './files.mjs';

const ICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const TYPEFACES = ['400Regular', '700Bold'].map(
  (weight) => `node_modules/@expo-google-fonts/space-grotesk/${weight}/SpaceGrotesk_${weight}.ttf`,
);
const LATIN = [
  [0x20, 0x17f],
  [0x2010, 0x2027],
].flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, index) => first + index));

const read = (file) => readFileSync(inRoot(file));

/** An icon counts as used if its whole name stands in quotes in the app's code. */
function glyphsInUse() {
  const code = filesIn('app', 'components', 'context', 'domain').map(read).join();
  const quoted = new Set(code.match(/(?<=['"])[a-z-]+(?=['"])/g));
  const glyphs = JSON.parse(read(`${ICONS}/glyphmaps/Ionicons.json`));
  return Object.fromEntries(Object.entries(glyphs).filter(([name]) => quoted.has(name)));
}

/** Gives `[name, content]` for each font, cut down to what the app shows, and for the table of icons. */
export async function trimmedFonts() {
  // Not at the top: the build may have installed the packages only just now.
  const { default: subsetFont } = await import('subset-font');
  const trim = async (file, kept) => [
    path.basename(file),
    await subsetFont(read(file), String.fromCodePoint(...kept)),
  ];
  const glyphs = glyphsInUse();
  return Promise.all([
    ['Ionicons.json', JSON.stringify(glyphs)],
    trim(`${ICONS}/Fonts/Ionicons.ttf`, Object.values(glyphs)),
    ...TYPEFACES.map((file) => trim(file, LATIN)),
  ]);
}
