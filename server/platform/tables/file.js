import { fitFileName } from '../../../domain/fileNames.js';

export const MIME_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};

// Loaded on first use, so that a server which exports nothing does not carry their libraries.
const WRITERS = { csv: () => import('./csv.js'), xlsx: () => import('./xlsx.js') };

export const writeTable = async (table, format) => (await WRITERS[format]()).write(table);

/** Joins the parts into a name that every system can save. Only the first is ever shortened. */
export function fileName(parts, format) {
  const [first, ...rest] = parts.map((part) => part.trim());
  const name = fitFileName(first, `${['', ...rest].join('_')}.${format}`);
  return name.replace(/^\.|[\\/:*?"<>|\p{Cc}\p{Bidi_Control}]/gu, '_');
}
