import { once } from 'node:events';
import { crc32, createDeflateRaw } from 'node:zlib';
import { Zip } from 'fflate';

const DEFLATED = 8;
// Unless an entry says that it comes from Unix, `unzip` garbles its Japanese name.
const UNIX_FILE = { os: 3, attrs: 0o644 << 16 };
// Level 3 takes half the time of the default, for a tenth more bytes.
const DEFLATING = { level: 3, chunkSize: 64 * 1024, highWaterMark: 256 * 1024 };

/**
 * Gives the bytes of a zip, piece by piece. `entries` yields `[name, chunks]`, all dated `mtime` or else now.
 * fflate lays the archive out, and Node compresses off the main thread while the next chunk is worded.
 */
export async function* zipped(entries, { mtime } = {}) {
  const ready = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  for await (const [filename, chunks] of entries) {
    const entry = { ...UNIX_FILE, filename, mtime, compression: DEFLATED, size: 0, crc: 0 };
    zip.add(entry);
    const deflate = createDeflateRaw(DEFLATING).on('data', (bytes) => entry.ondata(null, bytes, false));
    try {
      for await (const chunk of chunks) {
        const bytes = typeof chunk === 'string' ? Buffer.from(chunk) : chunk;
        entry.size += bytes.length;
        entry.crc = crc32(bytes, entry.crc);
        if (!deflate.write(bytes)) await once(deflate, 'drain');
        yield Buffer.concat(ready.splice(0));
      }
      await once(deflate.end(), 'end');
    } finally {
      deflate.destroy();
    }
    entry.ondata(null, new Uint8Array(), true);
  }
  zip.end();
  yield Buffer.concat(ready);
}
