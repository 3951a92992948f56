import { open } from 'node:fs/promises';
import { LIMITS } from '../../../domain/limits.js';
import { blankLocation } from './location.js';

const SIGNATURES = Object.entries({
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG\r\n/,
  'image/gif': /^GIF8[79]a/,
  'image/webp': /^RIFF.{4}WEBP/s,
  'image/avif': /^\0.{3}ftyp(.{4})*avi[fs]/s,
  'image/heic': /^\0.{3}ftyp(.{4})*(hei[cxms]|hev[cx]|m[is]f1)/s,
  'image/jxl': /^\0.{3}JXL /s,
  // Most cameras' raw formats are TIFF files too.
  'image/tiff': /^(II\*\0|MM\0\*)/,
});

async function withFile(path, work) {
  const handle = await open(path, 'r+');
  return work(handle).finally(() => handle.close());
}

/** The type that a file's first bytes show it to be, if it is a photo. */
export async function photoTypeOf(path) {
  const { buffer, bytesRead } = await withFile(path, (handle) => handle.read(Buffer.alloc(48)));
  const start = buffer.toString('latin1', 0, bytesRead);
  return SIGNATURES.find(([, signature]) => signature.test(start))?.[0];
}

let lastTurn = Promise.resolve();

/** Photos are worked on one at a time, so that memory does not grow with the number of uploads. */
export function inTurn(work) {
  const turn = lastTurn.then(work);
  lastTurn = turn.then(Boolean, Boolean);
  return turn;
}

// Shared by a run of photos, and given back to the system when the server is idle.
let workspace;

export const removeLocation = (path, mimeType) =>
  inTurn(() =>
    withFile(path, async (handle) => {
      const buffer = workspace?.deref() ?? Buffer.allocUnsafeSlow(LIMITS.fileBytes);
      workspace = new WeakRef(buffer);
      const { size } = await handle.stat();
      const { bytesRead } = await handle.read(buffer, 0, size, 0);
      if (bytesRead < size) throw new Error('A photo was read only in part.');
      await handle.writeFile(blankLocation(buffer.subarray(0, size), mimeType));
    }),
  );
