import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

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

/**
 * Makes the whole file before sending any of it, so that a failure is a plain refusal and the client can show
 * progress. It waits on disk without a name, where no slow client ties up memory and no crash leaves it behind.
 */
export async function sendWhole(res, { name, chunks, beforeSending }) {
  const place = path.join(tmpdir(), `ccn-export-${randomUUID()}`);
  const file = await open(place, 'wx+', 0o600);
  try {
    await unlink(place);
    let size = 0;
    for await (const chunk of chunks) {
      if (res.destroyed) return;
      await file.appendFile(chunk);
      size += chunk.length;
    }
    await beforeSending();
    res.attachment(name).setHeader('Content-Length', size).flushHeaders();
    await pipeline(file.createReadStream({ start: 0 }), res);
  } finally {
    await file.close();
  }
}
