export const MIME_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};

// Loaded on first use, so that a server which exports nothing does not carry their libraries.
const WRITERS = { csv: () => import('./csv.js'), xlsx: () => import('./xlsx.js') };

export const writeTable = async (table, format) => (await WRITERS[format]()).write(table);

// A name may have 255 bytes, a character may take four, and a date and an ending follow the title.
const LONGEST_PART = 45;

/** Joins `parts` into a name that every system can save. */
export function fileName(parts, format) {
  const stem = parts.map((part) => [...part.trim()].slice(0, LONGEST_PART).join('')).join('_');
  return `${stem.replace(/^\.|[\\/:*?"<>|\p{Cc}\p{Bidi_Control}]/gu, '_')}.${format}`;
}
