// Reads the boxes of an MP4 or QuickTime file (ISO/IEC 14496-12). A box that is too short throws a RangeError.
import { Refusal } from '../refusal.js';

// Far beyond any recording that fits in an upload. It bounds the time and memory that a made-up file can take.
const MOST_PARTS = 300_000;

export const unreadableVideo = () => new Refusal(400, 'video_unreadable');

const read64 = (bytes, at) => Number(bytes.readBigUInt64BE(at));

/** Gives `count()`, which refuses the video once it has been called too often. */
export function partCounter(most = MOST_PARTS) {
  let parts = 0;
  return () => {
    if (++parts > most) throw unreadableVideo();
  };
}

/** The boxes that follow each other from `start`, each as `{type, start, bodyStart, end, body}`. */
export function boxesIn(bytes, count, start = 0, limit = bytes.length) {
  const boxes = [];
  while (start + 8 <= limit) {
    count();
    const type = bytes.toString('latin1', start + 4, start + 8);
    const stated = bytes.readUInt32BE(start);
    const bodyStart = start + (stated === 1 ? 16 : 8);
    if (bodyStart > limit) break;
    const statedEnd = stated === 0 ? limit : start + (stated === 1 ? read64(bytes, start + 8) : stated);
    // A recording that was cut short still plays as far as it goes.
    const end = type === 'mdat' ? Math.min(statedEnd, limit) : statedEnd;
    if (end < bodyStart || end > limit) break;
    boxes.push({ type, start, bodyStart, end, body: bytes.subarray(bodyStart, end) });
    start = end;
  }
  return boxes;
}

export const allIn = (box, type) => box?.children?.filter((child) => child.type === type) ?? [];

export const firstIn = (box, ...path) => path.reduce((parent, type) => allIn(parent, type)[0], box);

export function trackIdOf(track) {
  const header = firstIn(track, 'tkhd')?.body;
  return header?.readUInt32BE(header[0] === 1 ? 20 : 12);
}

/** Gives `sizeOf(first, count)`: the bytes in a run of a table's samples. */
function sampleSizes(table) {
  const { type, body } = firstIn(table, 'stsz') ?? firstIn(table, 'stz2') ?? {};
  if (!body) throw unreadableVideo();
  const fixedSize = type === 'stsz' && body.readUInt32BE(4);
  const width = type === 'stsz' ? 4 : body[7] / 8;
  return (first, count) => {
    const end = Math.min(first + count, body.readUInt32BE(8));
    if (fixedSize) return Math.max(end - first, 0) * fixedSize;
    let size = 0;
    for (let index = first; index < end; index++) size += body.readUIntBE(12 + index * width, width);
    return size;
  };
}

/** Where a track's samples lie, as `{start, end}`, going by its sample table. */
export function chunksOf(track, count) {
  const table = firstIn(track, 'mdia', 'minf', 'stbl');
  const offsets = firstIn(table, 'stco') ?? firstIn(table, 'co64');
  const chunkCount = offsets?.body.readUInt32BE(4);
  if (!chunkCount) return [];
  const runs = firstIn(table, 'stsc')?.body;
  if (!runs) throw unreadableVideo();
  const sizeOf = sampleSizes(table);
  // Old QuickTime sound gives every sample the size 1, whatever it really takes.
  const isSizeUnknown = firstIn(table, 'stsz')?.body.readUInt32BE(4) === 1;
  const chunks = [];
  for (let index = 0, run = 0, sample = 0; index < chunkCount; index++) {
    count();
    while (run + 1 < runs.readUInt32BE(4) && runs.readUInt32BE(8 + (run + 1) * 12) <= index + 1) run++;
    const samples = runs.readUInt32BE(12 + run * 12);
    const start =
      offsets.type === 'stco'
        ? offsets.body.readUInt32BE(8 + index * 4)
        : read64(offsets.body, 8 + index * 8);
    chunks.push({ start, end: start + sizeOf(sample, samples), isSizeUnknown });
    sample += samples;
  }
  return chunks;
}

/** The bytes that the optional fields named by `flags` take, four to a field. */
const fieldBytes = (flags) => 4 * flags.toString(2).replaceAll('0', '').length;

function runSize(run, defaultSize) {
  const [flags, samples] = [run.readUInt32BE(0), run.readUInt32BE(4)];
  if (!(flags & 0x200)) return samples * defaultSize;
  const first = 8 + fieldBytes(flags & 0x105);
  const step = fieldBytes(flags & 0xf00);
  let size = 0;
  for (let index = 0; index < samples; index++) size += run.readUInt32BE(first + index * step);
  return size;
}

/**
 * The tracks' parts of one movie fragment, as `{box, trackId, chunks, followsPrevious}`. The last says that
 * the part's place is reckoned from the part before it. `defaultSizes` maps a track's id to its sample size.
 */
export function partsOfFragment(fragment, defaultSizes) {
  let position = fragment.start;
  return allIn(fragment, 'traf').map((box, index) => {
    const header = firstIn(box, 'tfhd')?.body;
    if (!header) throw unreadableVideo();
    const [flags, trackId] = [header.readUInt32BE(0), header.readUInt32BE(4)];
    const [hasBase, startsAtFragment, hasSize] = [flags & 0x1, flags & 0x20000, flags & 0x10];
    const base = hasBase ? read64(header, 8) : startsAtFragment ? fragment.start : position;
    const defaultSize = hasSize
      ? header.readUInt32BE((hasBase ? 16 : 8) + fieldBytes(flags & 0xa))
      : (defaultSizes.get(trackId) ?? 0);
    position = base;
    const chunks = allIn(box, 'trun').map(({ body }) => {
      const start = body.readUInt32BE(0) & 0x1 ? base + body.readInt32BE(8) : position;
      position = start + runSize(body, defaultSize);
      return { start, end: position };
    });
    return { box, trackId, chunks, followsPrevious: index > 0 && !hasBase && !startsAtFragment };
  });
}
