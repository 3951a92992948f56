import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { Refusal } from '../refusal.js';
import { PLACE, photoWithLocation } from '../../testing/photos.js';
import { blankPhotoLocation } from './photoLocation.js';
import { removeLocation } from './media.js';

const directory = await mkdtemp(path.join(tmpdir(), 'ccn-photos-'));
after(() => rm(directory, { recursive: true }));

// 35/1 and 41/1, as Exif stores them.
const LATITUDE = Buffer.from(new Uint32Array([35, 1, 41, 1]).buffer);

for (const format of ['jpeg', 'png', 'webp', 'avif']) {
  test(`a photo in ${format} loses its location, and keeps its picture and orientation`, async () => {
    const original = await photoWithLocation().toFormat(format).toBuffer();
    const before = await sharp(original).metadata();
    assert.ok(before.exif.includes(LATITUDE) && before.exif.includes(PLACE) && before.xmp.includes(PLACE));

    const file = path.join(directory, format);
    await writeFile(file, original);
    assert.equal(await removeLocation(file), `image/${format}`);

    const cleaned = await readFile(file);
    const { exif, xmp, orientation } = await sharp(cleaned).metadata();
    for (const part of [cleaned, exif, xmp].filter(Boolean))
      assert.ok(!part.includes(LATITUDE) && !part.includes(PLACE));
    assert.equal(orientation, before.orientation);
    assert.equal(cleaned.length, original.length);
    assert.deepEqual(await sharp(cleaned).raw().toBuffer(), await sharp(original).raw().toBuffer());
  });
}

test('the video at the end of a motion photo loses its position', async () => {
  const video = Buffer.from('\0\0\0\x1e\xa9xyz\0\x12\x15\xc7+35.6812+139.7671/', 'latin1');
  const cleaned = blankPhotoLocation(
    Buffer.concat([await photoWithLocation().toBuffer(), video]),
    'image/jpeg',
  );
  assert.ok(cleaned.toString('latin1').endsWith('+00.0000+000.0000/'));
});

for (const format of ['jpeg', 'png']) {
  test(`a damaged ${format} is cleaned or refused, never a fault`, async () => {
    const original = await photoWithLocation().toFormat(format).toBuffer();
    const place = fc.nat(original.length - 1);
    const holds = fc.property(
      fc.array(fc.tuple(place, fc.nat(255)), { size: 'medium' }),
      place,
      (damage, cut) => {
        const bytes = Buffer.from(original);
        for (const [at, value] of damage) bytes[at] = value;
        try {
          return (
            blankPhotoLocation(bytes.subarray(0, bytes.length - cut), `image/${format}`).length ===
            bytes.length - cut
          );
        } catch (error) {
          return error instanceof Refusal;
        }
      },
    );
    fc.assert(holds, { seed: 1, numRuns: 2000 });
  });
}

test('a text that begins like a picture or a video is left alone, and a TIFF is known however it is laid out', async () => {
  const file = path.join(directory, 'any');
  for (const words of ['GIFT,PRICE\n', 'The free lunch', 'The wide road', 'BMI,name\n', 'PK\x03\x04', '']) {
    await writeFile(file, words);
    assert.equal(await removeLocation(file), undefined, words);
  }
  await photoWithLocation().resize(2000).tiff({ compression: 'none' }).toFile(file);
  assert.equal(await removeLocation(file), 'image/tiff');
});

test('a photo inside a PDF loses its position, and the rest stays byte for byte', async () => {
  const [before, after] = ['%PDF-1.4\n1 0 obj\n<</Filter/DCTDecode>>\nstream\n', '\nendstream\n%%EOF'];
  const photo = await photoWithLocation().toBuffer();
  const file = path.join(directory, 'pdf');
  await writeFile(file, [before, photo, after]);
  assert.equal(await removeLocation(file), 'application/pdf');
  const cleaned = await readFile(file);
  const inside = cleaned.subarray(before.length, -after.length);
  assert.deepEqual(cleaned, Buffer.concat([Buffer.from(before), inside, Buffer.from(after)]));
  assert.ok(!inside.includes(LATITUDE));
  assert.deepEqual(await sharp(inside).raw().toBuffer(), await sharp(photo).raw().toBuffer());
});
