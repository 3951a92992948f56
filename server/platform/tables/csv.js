import Papa from 'papaparse';
import { batchesOf } from './batches.js';

const OPTIONS = {
  // Text is always quoted, as some spreadsheets also split on semicolons and tabs.
  quotes: (cell) => typeof cell === 'string',
  // The library's own pattern misses full-width signs, and any cell of several lines.
  escapeFormulae: /^[=+\-@\t\r＝＋－＠]/,
};

export async function* write(table) {
  let start = Papa.BYTE_ORDER_MARK;
  for await (const rows of batchesOf(table)) {
    yield Buffer.from(`${start}${Papa.unparse(rows, OPTIONS)}\r\n`);
    start = '';
  }
}
