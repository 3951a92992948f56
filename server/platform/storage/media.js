import { open } from 'node:fs/promises';
import pLimit from 'p-limit';
import { LIMITS } from '../../../domain/limits.js';
import { blankAviLocation } from './aviLocation.js';
import { blankMatroskaLocation } from './matroskaLocation.js';
import { blankPdfLocation, blankPhotoLocation } from './photoLocation.js';
import { blankVideoLocation } from './videoLocation.js';

// The `x-` types are cameras' raw formats.
const PHOTO = /^image\/(jpeg|png|gif|webp|avif|hei[cf]|jxl|tiff|x-\w+-\w+)/;
const VIDEO_CLEANERS = [
  // Sound recorded on a phone comes in the same boxes as video, and has a position too.
  [/^(video\/(mp4|quicktime|x-m4v|3gpp2?)|audio\/(mp4|x-m4a))$/, blankVideoLocation],
  [/^video\/(webm|matroska)$/, blankMatroskaLocation],
  [/^video\/vnd\.avi$/, blankAviLocation],
];
// file-type takes a text that begins "GIFT" for a picture, and "The free" or "The wide" for a video.
const PLAIN_WORDS = /^[\t-~]{4}(free|wide|mdat|moov)|^GIF(?!8[79]a)/;
const PDF = 'application/pdf';
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

/** Photos and videos are worked on one at a time, so that memory does not grow with the number of uploads. */
export const oneAtATime = pLimit(1);

// Shared by a run of files, and given back to the system when the server is idle.
let workspace;

async function readWhole(handle) {
  const buffer = workspace?.deref() ?? Buffer.allocUnsafeSlow(LIMITS.fileBytes);
  workspace = new WeakRef(buffer);
  const { size } = await handle.stat();
  const { bytesRead } = await handle.read(buffer, 0, size, 0);
  if (bytesRead < size) throw new Error('A file was read only in part.');
  return buffer.subarray(0, size);
}

const videoCleanerFor = (mimeType) => VIDEO_CLEANERS.find(([types]) => types.test(mimeType))?.[1];

async function mediaTypeOf(path, handle) {
  const { buffer } = await handle.read(Buffer.alloc(8), 0, 8, 0);
  if (PLAIN_WORDS.test(buffer.toString('latin1'))) return undefined;
  const { fileTypeFromFile } = await import('file-type');
  const mimeType = (await fileTypeFromFile(path))?.mime.replace('apng', 'png');
  return PHOTO.test(mimeType) || videoCleanerFor(mimeType) || mimeType === PDF ? mimeType : undefined;
}

function blankLocation(bytes, mimeType) {
  if (PHOTO.test(mimeType)) return blankPhotoLocation(bytes, mimeType);
  if (mimeType === PDF) return blankPdfLocation(bytes);
  // A preview, or each frame of Motion JPEG, is a photo with Exif of its own.
  for (const samples of videoCleanerFor(mimeType)(bytes))
    if (JPEG_START.equals(samples.subarray(0, 3))) blankPhotoLocation(samples, 'image/jpeg');
  return bytes;
}

/** Takes the location out of a photo, video or PDF, and gives the type that its bytes show. Leaves any other file alone. */
export async function removeLocation(path) {
  const handle = await open(path, 'r+');
  try {
    const mimeType = await mediaTypeOf(path, handle);
    if (!mimeType) return undefined;
    await oneAtATime(async () => handle.writeFile(blankLocation(await readWhole(handle), mimeType)));
    await handle.sync();
    return mimeType;
  } finally {
    await handle.close();
  }
}
