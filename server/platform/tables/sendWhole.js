import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';

const MOST_BYTES_IN_MEMORY = 512 * 1024;

/** A file without a name, which no crash can leave behind. */
async function openNameless() {
  const place = path.join(tmpdir(), `ccn-export-${randomUUID()}`);
  const file = await open(place, 'wx+', 0o600);
  await unlink(place);
  return file;
}

/**
 * Makes the whole file before sending any of it, so that a failure is a plain refusal and the client knows
 * the length. A large one waits on disk, where a slow client ties up no memory.
 */
export async function sendWhole(res, { name, chunks, beforeSending }) {
  const held = [];
  let [size, sizeOnDisk] = [0, 0];
  let file;
  try {
    for await (const chunk of chunks) {
      if (res.destroyed) return;
      held.push(chunk);
      size += chunk.length;
      if (size - sizeOnDisk > MOST_BYTES_IN_MEMORY) {
        file ??= await openNameless();
        await file.appendFile(Buffer.concat(held.splice(0)));
        sizeOnDisk = size;
      }
      await nextTurn();
    }
    const rest = Buffer.concat(held);
    await file?.appendFile(rest);
    await beforeSending();
    res.attachment(name).setHeader('Content-Length', size);
    if (file) await pipeline(file.createReadStream({ start: 0 }), res);
    else res.end(rest);
  } finally {
    await file?.close();
  }
}
