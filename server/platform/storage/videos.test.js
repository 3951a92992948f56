import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { photoWithLocation } from '../../testing/photos.js';
import { holdsPosition, POSITION, recordedVideo } from '../../testing/videos.js';
import { Refusal } from '../refusal.js';
import { blankPhotoLocation } from './photoLocation.js';
import { blankVideoLocation } from './videoLocation.js';

const bytesOf = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));
const words = (...numbers) => Buffer.from(new Uint32Array(numbers).buffer).swap32();
const box = (type, ...parts) => bytesOf(words(bytesOf(...parts).length + 8), type, ...parts);
const wideBox = (type, ...parts) =>
  bytesOf(words(1), type, words(0, bytesOf(...parts).length + 16), ...parts);

const FILE_TYPE = box('ftyp', 'mp42\0\0\0\0');
const [PICTURE, SOUND] = ['the picture', 'the sound'];

function track(id, kind, offset, size, ...more) {
  const table = [box('stsc', words(0, 1, 1, 1, 1)), box('stsz', words(0, size, 1))];
  const media = box('minf', box('stbl', ...table, box('co64', words(0, 1, 0, offset))));
  return box(
    'trak',
    box('tkhd', words(0, 0, 0, id)),
    box('mdia', box('hdlr', words(0, 0), kind), media),
    ...more,
  );
}

/** A video with 64-bit sizes and offsets, and the position in every place that is known to hold one. */
function videoWithPositionEverywhere() {
  const start = FILE_TYPE.length + 16;
  const afterPicture = start + PICTURE.length;
  return bytesOf(
    FILE_TYPE,
    wideBox('mdat', PICTURE, POSITION, 'freeGPS ', POSITION, SOUND, POSITION),
    wideBox(
      'moov',
      track(1, 'vide', start, PICTURE.length, box('udta', box('©xyz', POSITION)), box('meta', POSITION)),
      track(2, 'meta', afterPicture, POSITION.length, box('udta', POSITION)),
      // Old QuickTime sound, which does not state its size.
      track(3, 'soun', afterPicture + 2 * POSITION.length + 8, 1),
      track(4, 'camm', afterPicture + 2 * POSITION.length + 8 + SOUND.length, POSITION.length),
      box('udta', box('smta', POSITION), box('loci', POSITION), box('XMP_', POSITION)),
      wideBox('meta', box('ilst', POSITION)),
      box('gps ', POSITION),
    ),
    ...['uuid', 'meta', 'udta', 'free', 'sefd'].map((type) => box(type, POSITION)),
    box('moov', box('udta', POSITION)),
  );
}

function assertCleaned(bytes, original) {
  assert.equal(bytes.length, original.length);
  assert.ok(!holdsPosition(bytes) && bytes.includes(PICTURE) && bytes.includes(SOUND));
  assert.equal(bytes.indexOf(PICTURE), original.indexOf(PICTURE));
}

test('a video keeps its picture and sound, and no position in any box, track, gap or trailer', () => {
  const original = bytesOf(videoWithPositionEverywhere(), '\xff\xff\x01\x0a', POSITION, 'SEFT');
  const bytes = Buffer.from(original);
  blankVideoLocation(bytes);
  assertCleaned(bytes, original);
  const again = Buffer.from(bytes);
  blankVideoLocation(again);
  assert.ok(!holdsPosition(again) && again.includes(PICTURE) && again.includes(SOUND));
});

for (const name of ['loci.mp4', 'xyz.mov', 'keys.mov', 'timed.mp4', 'fragments.mp4']) {
  test(`${name} loses its position and keeps every packet of picture and sound`, () => {
    const original = recordedVideo(name);
    const bytes = Buffer.from(original);
    blankVideoLocation(bytes);
    assert.deepEqual([holdsPosition(original), holdsPosition(bytes)], [true, false]);
    // As ffprobe lists them: [position, size].
    const packets = JSON.parse(readFileSync(new URL('fixtures/packets.json', import.meta.url)))[name];
    assert.ok(packets.length > 4);
    for (const [at, size] of packets)
      assert.deepEqual(bytes.subarray(at, at + size), original.subarray(at, at + size));
  });
}

test('subtitles that hold no position stay', () => {
  const bytes = recordedVideo('loci.mp4');
  blankVideoLocation(bytes);
  assert.ok(bytes.includes('Sports day'));
});

test('the video in a motion photo is cleaned, and the picture around it is not touched', async () => {
  const jpeg = bytesOf(
    await photoWithLocation().toBuffer(),
    'MotionPhoto_Data',
    videoWithPositionEverywhere(),
  );
  const cleaned = blankPhotoLocation(Buffer.from(jpeg), 'image/jpeg');
  assertCleaned(cleaned, jpeg);
  assert.deepEqual(await sharp(cleaned).raw().toBuffer(), await sharp(jpeg).raw().toBuffer());

  const picture = bytesOf(box('meta', 'where the tiles are'), box('mdat', 'the tiles'));
  const heic = bytesOf(box('ftyp', 'heic\0\0\0\0'), box('mpvd', videoWithPositionEverywhere()), picture);
  const cleanedHeic = blankPhotoLocation(Buffer.from(heic), 'image/heic');
  assertCleaned(cleanedHeic, heic);
  assert.ok(cleanedHeic.includes(picture));
});

test('a damaged video is cleaned or refused, never a fault', () => {
  const originals = [videoWithPositionEverywhere(), ...['xyz.mov', 'fragments.mp4'].map(recordedVideo)];
  const damage = fc.array(fc.tuple(fc.nat(), fc.constantFrom(0, 1, 8, 127, 255)), { size: 'medium' });
  const holds = fc.property(fc.constantFrom(...originals), damage, (original, changes) => {
    const bytes = Buffer.from(original);
    for (const [at, value] of changes) bytes[at % bytes.length] = value;
    try {
      return Array.isArray(blankVideoLocation(bytes));
    } catch (error) {
      return error instanceof Refusal;
    }
  });
  fc.assert(holds, { seed: 1, numRuns: 3000 });
});
