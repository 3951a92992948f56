import { stringify } from 'csv-stringify/sync';
import { batchesOf } from './batches.js';

// Text is always quoted, as some spreadsheets also split on semicolons and tabs.
const OPTIONS = { record_delimiter: 'windows', quoted_string: true, escape_formulas: true };

export function* write(table) {
  let bom = true;
  for (const rows of batchesOf(table)) {
    yield Buffer.from(stringify(rows, { ...OPTIONS, bom }));
    bom = false;
  }
}
