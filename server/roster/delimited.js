import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import { ROSTER_LIMITS } from '../../domain/roster.js';
import { Refusal } from '../platform/refusal.js';
import { entriesOnLine } from './plainList.js';
import { createTable } from './table.js';

// Mail programs write "Name" <address>, which is one cell.
const QUOTED_MAILBOX = /(?<=^|[,;\t]) ?"([^"\n]{1,100})" ?(<[^<>\s@]{1,64}@[^<>\s]{1,254}>)/gm;

export const decodeText = (bytes) => Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });

const isOversized = (cells) =>
  cells.length > ROSTER_LIMITS.lastColumn || cells.some(({ length }) => length > ROSTER_LIMITS.cellLength);

/** Titles and empty lines have no separator, and would mislead the guess. */
function delimiterOf(text) {
  const lines = text.slice(0, 20_000).split('\n');
  return Papa.parse(lines.filter((line) => /[,;|\t]/.test(line)).join('\n')).meta.delimiter;
}

/** Reads CSV or pasted cells. Lines are numbered as a spreadsheet numbers its rows. */
export function readDelimited(source) {
  if (source.includes('\0')) throw new Refusal(400, 'roster_unreadable');
  const text = source
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n')
    .replace(QUOTED_MAILBOX, '"$1 $2"');
  const { data, errors, meta } = Papa.parse(text, {
    delimiter: delimiterOf(text),
    fastMode: false,
    preview: ROSTER_LIMITS.lastLine,
  });
  if (errors.length > 0) throw new Refusal(400, 'roster_bad_quote', { line: errors[0].row + 1 });

  const table = createTable();
  for (const [index, cells] of data.entries()) {
    // A whole mailing list may stand on one line.
    const entries = isOversized(cells) ? entriesOnLine(cells) : [];
    if (entries.length > 1) entries.forEach((entry) => table.putEntry(index + 1, entry));
    else cells.forEach((cell, column) => table.put(index + 1, column, cell));
  }
  // Spreadsheets can write any number of empty rows at the end; anything else down there is refused.
  const [stray = ''] = text.slice(meta.cursor).match(/[^\s,;"]/) ?? [];
  table.put(data.length + 1, 0, stray);
  return table.rows();
}
