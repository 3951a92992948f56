import path from 'node:path/posix';
import { decode } from 'saxen';
import { LIMITS } from '../../../../domain/limits.js';
import { ROSTER_LIMITS } from '../../../../domain/roster.js';
import { unpack, unreadable, walkXml } from './archive.js';
import { createTable, tooManyRows } from './table.js';

// Cells are streamed into a bounded table. Building the whole grid would let one stray cell fill the memory.

const MOST_STRINGS = LIMITS.rosterRows * ROSTER_LIMITS.lastColumn;

/** Calls `onValue` with the text of each `element`, without the furigana that Japanese Excel keeps inside it. */
function walkValues(part, element, { open, onValue }) {
  let value = '';
  let inText = false;
  let inFurigana = false;
  return walkXml(part, {
    open(tag, attributes) {
      if (tag === element) value = '';
      if (tag === 'rPh') inFurigana = true;
      inText = (tag === 't' || tag === 'v') && !inFurigana;
      open?.(tag, attributes);
    },
    text(piece) {
      if (inText && value.length <= ROSTER_LIMITS.cellLength) value += piece;
    },
    close(tag) {
      inText = false;
      if (tag === 'rPh') inFurigana = false;
      if (tag === element) onValue(value.replace(/_x000D_|\r/g, ''));
    },
  });
}

function placeOf(reference) {
  const [, letters, line] = reference.match(/^([A-Z]{1,3})([1-9]\d*)$/) ?? [];
  if (!letters) throw unreadable();
  const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1;
  return { line: Number(line), column };
}

async function readSheet(part, strings) {
  const table = createTable();
  let place = { line: 0, column: -1 };
  let type;
  await walkValues(part, 'c', {
    open(tag, attributes) {
      if (tag === 'row') place = { line: Number(attributes().r) || place.line + 1, column: -1 };
      if (tag === 'c') {
        const { r, t = 'n' } = attributes();
        place = r ? placeOf(r) : { line: place.line, column: place.column + 1 };
        type = t;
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
      table.put(place.line, place.column, text);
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

/** Gives an .xlsx file's visible sheets, each `{name, read}`. */
export async function openWorkbook(bytes) {
  const parts = await unpack(bytes);
  const relations = await elements(parts.get('xl/_rels/workbook.xml.rels'), 'Relationship');
  // Taking a part out keeps a thousand sheets from all pointing at one large part.
  function takePart(matches) {
    const name = path.resolve('/xl', relations.find(matches)?.Target ?? '').slice(1);
    const part = parts.get(name);
    parts.delete(name);
    return part;
  }

  const strings = [];
  const shared = takePart(({ Type }) => Type?.endsWith('/sharedStrings'));
  if (shared)
    await walkValues(shared, 'si', {
      onValue(value) {
        if (strings.push(value) > MOST_STRINGS) throw tooManyRows();
      },
    });

  const sheets = await elements(parts.get('xl/workbook.xml'), 'sheet');
  const visible = sheets.filter(({ state = 'visible' }) => state === 'visible');
  return visible.map((sheet) => {
    const part = takePart(({ Id }) => Id === sheet['r:id']);
    return { name: decode(sheet.name ?? ''), read: () => readSheet(part, strings) };
  });
}
