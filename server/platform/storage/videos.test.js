import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { photoWithLocation } from '../../testing/photos.js';
import { holdsPosition, POSITION, recordedVideo } from '../../testing/videos.js';
import { Refusal } from '../refusal.js';
import { blankAviLocation } from './aviLocation.js';
import { blankMatroskaLocation } from './matroskaLocation.js';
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

const cleanMatroska = (bytes) => [...blankMatroskaLocation(bytes)];
const CLEANERS = {
  ...Object.fromEntries(
    ['loci.mp4', 'xyz.mov', 'keys.mov', 'timed.mp4', 'fragments.mp4'].map((name) => [
      name,
      blankVideoLocation,
    ]),
  ),
  'tags.webm': cleanMatroska,
  'live.webm': cleanMatroska,
  'subtitles.mkv': cleanMatroska,
  'info.avi': blankAviLocation,
};

for (const [name, clean] of Object.entries(CLEANERS)) {
  test(`${name} loses its position and keeps every packet of picture and sound`, () => {
    const original = recordedVideo(name);
    const bytes = Buffer.from(original);
    clean(bytes);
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
  const mkv = recordedVideo('subtitles.mkv');
  cleanMatroska(mkv);
  assert.ok(mkv.includes('Well done'));
});

test("an AVI file loses a camera's Exif, a stream of coordinates and its maker's chunks", () => {
  const chunk = (id, ...parts) => {
    const body = bytesOf(...parts);
    return bytesOf(id, words(body.length).swap32(), body, '\0'.repeat(body.length % 2));
  };
  const stream = (kind, ...more) => chunk('LIST', 'strl', chunk('strh', kind), ...more);
  const streams = [
    stream('vids', chunk('strd', 'AVIF', POSITION)),
    ...['auds', 'txts', 'txts'].map((kind) => stream(kind)),
  ];
  const samples = { '00dc': PICTURE, '01wb': SOUND, '02tx': POSITION, '03tx': 'Well done', JUNK: POSITION };
  const original = chunk(
    'RIFF',
    'AVI ',
    chunk('LIST', 'hdrl', ...streams, chunk('LIST', 'ncdt', chunk('nctg', POSITION))),
    chunk('LIST', 'movi', ...Object.entries(samples).map(([id, body]) => chunk(id, body))),
    chunk('gps0', POSITION),
  );
  const bytes = Buffer.from(original);
  blankAviLocation(bytes);
  assertCleaned(bytes, original);
  assert.ok(bytes.includes('Well done'));
});

for (const [name, middle] of [
  ['live.webm', 1146],
  ['info.avi', 2152],
]) {
  test(`${name} loses a trailer, is kept as far as it goes if cut short, and is refused if broken in the middle`, () => {
    const [original, clean] = [recordedVideo(name), CLEANERS[name]];
    const cleaned = Buffer.from(original);
    clean(cleaned);
    const withTrailer = bytesOf(original, '\x01', POSITION);
    clean(withTrailer);
    assert.deepEqual(withTrailer, bytesOf(cleaned, Buffer.alloc(POSITION.length + 1)));

    const cutShort = Buffer.from(original.subarray(0, -10));
    clean(cutShort);
    assert.deepEqual(cutShort, cleaned.subarray(0, -10));

    assert.throws(() => clean(Buffer.from(original).fill(1, middle - 40, middle + 8)), {
      code: 'video_unreadable',
    });
  });
}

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
  const originals = [
    [videoWithPositionEverywhere(), blankVideoLocation],
    ...['xyz.mov', 'fragments.mp4', 'live.webm', 'subtitles.mkv', 'info.avi'].map((name) => [
      recordedVideo(name),
      CLEANERS[name],
    ]),
  ];
  const damage = fc.array(fc.tuple(fc.nat(), fc.constantFrom(0, 1, 8, 127, 255)), { size: 'medium' });
  const holds = fc.property(fc.constantFrom(...originals), damage, ([original, clean], changes) => {
    const bytes = Buffer.from(original);
    for (const [at, value] of changes) bytes[at % bytes.length] = value;
    try {
      return Array.isArray(clean(bytes));
    } catch (error) {
      return error instanceof Refusal;
    }
  });
  fc.assert(holds, { seed: 1, numRuns: 6000 });
});
