import { readFileSync } from 'node:fs';

export const POSITION = '+35.6512+139.7412/';

// The longitude as a `loci` box holds it: a 16.16 fixed-point number.
const LONGITUDE = Buffer.from(new Uint32Array([139.7412 * 0x10000]).buffer)
  .swap32()
  .subarray(0, 3);

/** A few frames of ffmpeg's test picture and tone, recorded at `POSITION`. The name says where that is written. */
export const recordedVideo = (name) =>
  readFileSync(new URL(`../platform/storage/fixtures/${name}`, import.meta.url));

export const holdsPosition = (bytes) => bytes.includes('139.74') || bytes.includes(LONGITUDE);
