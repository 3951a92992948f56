import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import { ROSTER_LIMITS } from '../../../../domain/roster.js';
import { Refusal } from '../../../platform/refusal.js';
import { createTable } from './table.js';

// Mail programs write "Name" <address>, which is one cell.
const QUOTED_MAILBOX = /(?<=^|[,;\t]) ?"([^"\n]{1,100})" ?(<[^<>\s]{1,254}>)/gm;

export const decodeText = (bytes) => Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });

/** Reads CSV or pasted cells. Lines are numbered as a spreadsheet numbers its rows. */
export function readDelimited(source) {
  if (source.includes('\0')) throw new Refusal(400, 'roster_unreadable');
  const text = source
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n')
    .replace(QUOTED_MAILBOX, '"$1 $2"');
  // Empty lines would mislead the guess, yet they count when lines are numbered.
  const { delimiter } = Papa.parse(text.slice(0, 20_000), { skipEmptyLines: true }).meta;
  const { data, errors, meta } = Papa.parse(text, {
    delimiter,
    fastMode: false,
    preview: ROSTER_LIMITS.lastLine,
  });
  if (errors.length > 0) throw new Refusal(400, 'roster_bad_quote', { line: errors[0].row + 1 });

  const table = createTable();
  data.forEach((cells, row) => cells.forEach((cell, column) => table.put(row + 1, column, cell)));
  // Spreadsheets can write any number of empty rows at the end; anything else down there is refused.
  const [stray = ''] = text.slice(meta.cursor).match(/[^\s,;"]/) ?? [];
  table.put(data.length + 1, 0, stray);
  return table.rows();
}
