import { fileName, writeTable } from './file.js';
import { sendWhole } from './sendWhole.js';

/** Answers with `table` as a CSV file, named by `nameParts`. */
export const sendCsv = async (res, { nameParts, table, beforeSending }) =>
  sendWhole(res, { name: fileName(nameParts, 'csv'), chunks: await writeTable(table, 'csv'), beforeSending });
