import { fileName, writeTable } from './file.js';
import { asExport } from './sendWhole.js';

/** Makes a route's handler of `describe(context)`, which gives `{nameParts, table, beforeSending}` for a CSV file. */
export const asCsvExport = (describe) =>
  asExport(async (context) => {
    const { nameParts, table, beforeSending } = await describe(context);
    return { name: fileName(nameParts, 'csv'), chunks: await writeTable(table, 'csv'), beforeSending };
  });
