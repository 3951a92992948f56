import { setImmediate as nextTurn } from 'node:timers/promises';
import { Zip, ZipDeflate } from 'fflate';

const BYTES_PER_TURN = 64 * 1024;
// Unless an entry says that it comes from Unix, `unzip` garbles its Japanese name.
const UNIX_FILE = { os: 3, attrs: 0o644 << 16 };

/** Gives the bytes of a zip, piece by piece. `entries` yields `[name, chunks]`. */
export async function* zipped(entries) {
  const ready = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  for await (const [name, chunks] of entries) {
    const entry = Object.assign(new ZipDeflate(name), UNIX_FILE);
    zip.add(entry);
    for await (const chunk of chunks) {
      const bytes = Buffer.from(chunk);
      for (let start = 0; start < bytes.length; start += BYTES_PER_TURN) {
        entry.push(bytes.subarray(start, start + BYTES_PER_TURN));
        await nextTurn();
      }
      yield* ready.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}
