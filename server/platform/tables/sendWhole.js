import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';
import { memoize } from '../../../domain/memoize.js';

// A file's rows are in memory while it is made. One community's exports leave room for another's.
export const EXPORTS_AT_ONCE = { host: 4, community: 2 };
const MOST_BYTES_IN_MEMORY = 512 * 1024;

/** A file without a name, which no crash can leave behind. */
async function openNameless() {
  const place = path.join(tmpdir(), `ccn-export-${randomUUID()}`);
  const file = await open(place, 'wx+', 0o600);
  await unlink(place);
  return file;
}

const hostQueue = pLimit(EXPORTS_AT_ONCE.host);
const queueOf = memoize(() => pLimit(EXPORTS_AT_ONCE.community));

/**
 * Makes a route's handler of `describe(context)`, which reads what it needs and gives `{name, chunks, beforeSending}`.
 * Only a few exports are made at once, and the others wait before they have read anything.
 *
 * The whole file is made before any of it is sent, so that a failure is a plain refusal and the client knows
 * the length. A large one waits on disk, where a slow client ties up neither memory nor a place in the queue.
 */
export const asExport = (describe) => async (context) => {
  const { res, member } = context;
  let file;

  async function make() {
    if (res.destroyed) return;
    const { name, chunks, beforeSending } = await describe(context);
    const held = [];
    let [size, sizeOnDisk] = [0, 0];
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
    return { name, size, rest };
  }

  try {
    const made = await queueOf(member.communityId)(() => hostQueue(make));
    if (!made) return;
    res.attachment(made.name).setHeader('Content-Length', made.size);
    if (file) await pipeline(file.createReadStream({ start: 0 }), res);
    else res.end(made.rest);
  } finally {
    await file?.close();
  }
};
