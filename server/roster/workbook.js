import path from 'node:path/posix';
import { decode } from 'saxen';
import { LIMITS } from '../../domain/limits.js';
import { ROSTER_LIMITS } from '../../domain/roster.js';
import { partName, unpack, unreadable, walkXml } from './archive.js';
import { createTable, tooManyRows } from './table.js';

// Cells are streamed into a bounded table. Building the whole grid would let one stray cell fill the memory.

const MOST_STRINGS = LIMITS.rosterRows * ROSTER_LIMITS.lastColumn;

const isOn = (setting) => setting === '1' || setting === 'true';
const isStrike = (tag, attributes) => tag === 'strike' && isOn(attributes().val ?? '1');

/** What XML cannot hold is written `_xHHHH_`. */
const unescaped = (text) =>
  text
    .replace(/_x([\da-f]{4})_/gi, (_, code) => String.fromCharCode(parseInt(code, 16)))
    .replaceAll('\r', '');

/** Calls `onValue` with the text of each `element`, without crossed-out words or the furigana that Excel keeps there. */
function walkValues(part, element, { open, onValue }) {
  let value = '';
  let inText = false;
  let inFurigana = false;
  let isStruck = false;
  return walkXml(part, {
    open(tag, attributes) {
      if (tag === element) value = '';
      if (tag === 'rPh') inFurigana = true;
      isStruck ||= isStrike(tag, attributes);
      inText = (tag === 't' || tag === 'v') && !inFurigana && !isStruck;
      open?.(tag, attributes);
    },
    text(piece) {
      if (inText && value.length <= ROSTER_LIMITS.cellLength) value += piece;
    },
    close(tag) {
      inText = false;
      if (tag === 'rPh') inFurigana = false;
      if (tag === 'r') isStruck = false;
      if (tag === element) onValue(unescaped(value));
    },
  });
}

function placeOf(reference) {
  const [, letters, line] = reference.match(/^([A-Z]{1,3})([1-9]\d*)$/) ?? [];
  if (!letters) throw unreadable();
  const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1;
  return { line: Number(line), column };
}

/** The numbers of the cell styles whose font is crossed out. */
async function readStruckStyles(part) {
  const [fonts, styles] = [new Set(), new Set()];
  let list;
  let index;
  await walkXml(part, {
    open(tag, attributes) {
      if (tag === 'fonts' || tag === 'cellXfs') [list, index] = [tag, -1];
      if ((tag === 'font' || tag === 'xf') && ++index > MOST_STRINGS) throw unreadable();
      if (list === 'fonts' && isStrike(tag, attributes)) fonts.add(index);
      if (list === 'cellXfs' && tag === 'xf' && fonts.has(Number(attributes().fontId))) styles.add(index);
    },
    close(tag) {
      if (tag === list) list = undefined;
    },
  });
  return styles;
}

async function readSheet(part, strings, struckStyles) {
  const table = createTable();
  let place = { line: 0, column: -1 };
  let type;
  let isStruck;
  let isHidden;
  await walkValues(part, 'c', {
    open(tag, attributes) {
      if (tag === 'row') {
        const { r, hidden } = attributes();
        place = { line: Number(r) || place.line + 1, column: -1 };
        isHidden = isOn(hidden);
      }
      if (tag === 'c') {
        const { r, s, t = 'n' } = attributes();
        place = r ? placeOf(r) : { line: place.line, column: place.column + 1 };
        type = t;
        isStruck = struckStyles.has(Number(s));
      }
      if (tag === 'mergeCell') {
        const [first, last = first] = String(attributes().ref).split(':', 2).map(placeOf);
        table.fillDown(first.column, first.line, last.line);
      }
    },
    onValue(value) {
      if (value === '') return;
      // Some programs store 9012345678 as 9.012345678E9, with every digit intact.
      const text =
        type === 's' ? (strings[Number(value)] ?? '') : type === 'n' ? String(Number(value)) : value;
      table.put(place.line, place.column, text, { isStruck, isHidden });
    },
  });
  return table.rows();
}

async function elements(part, element) {
  const list = [];
  await walkXml(part, {
    open(tag, attributes) {
      if (tag === element && list.push(attributes()) > ROSTER_LIMITS.sheets) throw unreadable();
    },
  });
  return list;
}

const isOfType = (type) => (relation) => relation.Type?.endsWith(`/${type}`);

/** Gives an .xlsx file's visible sheets, each `{name, read}`. */
export async function openWorkbook(bytes) {
  const parts = await unpack(bytes);
  const targetOf = (folder, relation) =>
    partName(path.resolve('/', folder, relation?.Target?.replaceAll('\\', '/') ?? ''));
  const roots = parts.has('_rels/.rels') ? await elements(parts.get('_rels/.rels'), 'Relationship') : [];
  const main = targetOf('', roots.find(isOfType('officeDocument')) ?? { Target: 'xl/workbook.xml' });
  const { dir, base } = path.parse(main);
  const relations = await elements(parts.get(path.join(dir, '_rels', `${base}.rels`)), 'Relationship');
  // Taking a part out keeps a thousand sheets from all pointing at one large part.
  function takePart(matches) {
    const name = targetOf(dir, relations.find(matches));
    const part = parts.get(name);
    parts.delete(name);
    return part;
  }

  const strings = [];
  const shared = takePart(isOfType('sharedStrings'));
  if (shared)
    await walkValues(shared, 'si', {
      onValue(value) {
        if (strings.push(value) > MOST_STRINGS) throw tooManyRows();
      },
    });

  const styles = takePart(isOfType('styles'));
  const struckStyles = styles ? await readStruckStyles(styles) : new Set();

  const sheets = await elements(parts.get(main), 'sheet');
  const visible = sheets.filter(({ state = 'visible' }) => state === 'visible');
  return visible.map((sheet) => {
    const relationId = sheet[Object.keys(sheet).find((attribute) => attribute.endsWith(':id'))];
    const part = takePart(({ Id }) => Id === relationId);
    return { name: decode(sheet.name ?? ''), read: () => readSheet(part, strings, struckStyles) };
  });
}
