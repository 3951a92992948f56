// Makers keep finding new places for a position, so a video keeps only what it needs to play. All else is
// overwritten where it lies: no offset moves, and nothing is encoded again.
import {
  allIn,
  boxesIn,
  chunksOf,
  firstIn,
  partCounter,
  partsOfFragment,
  trackIdOf,
  unreadableVideo,
} from './videoBoxes.js';

const SAMPLE_DETAILS = 'sdtp sgpd sbgp subs saiz saio senc';

/** The boxes that are kept in the file and in each kind of container. */
const NEEDED = new Map(
  Object.entries({
    file: 'ftyp styp moov moof sidx mdat',
    moov: 'mvhd iods trak mvex pssh',
    trak: 'tkhd tapt tref edts mdia',
    mdia: 'mdhd elng hdlr minf',
    minf: 'vmhd smhd nmhd gmhd sthd hdlr dinf stbl',
    stbl: `stsd stts ctts cslg stss stps stsh stsc stsz stz2 stco co64 ${SAMPLE_DETAILS}`,
    mvex: 'mehd trex',
    moof: 'mfhd traf pssh',
    traf: `tfhd tfdt trun ${SAMPLE_DETAILS}`,
  }).map(([container, types]) => [container, types.split(' ')]),
);
const PLAYED = ['vide', 'soun', 'auxv', 'pict'];
const SUBTITLES = ['sbtl', 'subt', 'text', 'clcp'];

/** Drones and dashboard cameras write their track as subtitles. */
export const holdsCoordinates = (subtitle) => /GPS|\$G[PN]|\d\.\d{4}/i.test(subtitle.toString('latin1'));

const isNeeded = (box, parent) => !box.isDropped && NEEDED.get(parent.type).includes(box.type);

function readTree(bytes, count, box) {
  box.children = boxesIn(bytes, count, box.bodyStart, box.end);
  for (const child of box.children)
    if (NEEDED.has(child.type) && isNeeded(child, box)) readTree(bytes, count, child);
  return box;
}

/** Each track as `{boxes, kind, chunks}`: every box that describes it, and where its samples lie. */
function readTracks(file, movie, count) {
  const tracks = allIn(movie, 'trak').map((box) => ({
    id: trackIdOf(box),
    kind: firstIn(box, 'mdia', 'hdlr')?.body.toString('latin1', 8, 12),
    boxes: [box],
    chunks: chunksOf(box, count),
  }));
  const byId = new Map(tracks.map((track) => [track.id, track]));
  const defaultSizes = new Map();
  for (const box of allIn(firstIn(movie, 'mvex'), 'trex')) {
    defaultSizes.set(box.body.readUInt32BE(4), box.body.readUInt32BE(16));
    byId.get(box.body.readUInt32BE(4))?.boxes.push(box);
  }
  for (const fragment of allIn(file, 'moof')) {
    let previous;
    for (const { box, trackId, chunks, followsPrevious } of partsOfFragment(fragment, defaultSizes)) {
      const track = byId.get(trackId);
      if (!track) throw unreadableVideo();
      if (followsPrevious) previous.isLeanedOn = true;
      track.boxes.push(box);
      for (const chunk of chunks) track.chunks.push(chunk);
      previous = track;
    }
  }
  return tracks;
}

/** Ends each chunk of unknown size at the next chunk, or with its box. Refuses samples that pile up or lie nowhere. */
function settleChunks(file, tracks) {
  const chunks = tracks.flatMap((track) => track.chunks).sort((a, b) => a.start - b.start);
  let [size, place] = [0, 0];
  for (const [index, chunk] of chunks.entries()) {
    while (file.children[place]?.end <= chunk.start) place++;
    if (chunk.isSizeUnknown)
      chunk.end = Math.min(chunks[index + 1]?.start ?? Infinity, file.children[place]?.end ?? file.end);
    size += Math.max(Math.min(chunk.end, file.end) - chunk.start, 0);
    if (chunk.start < 0 || size > 2 * file.end) throw unreadableVideo();
  }
}

const isPlayed = (bytes, { kind, chunks }) =>
  PLAYED.includes(kind) ||
  (SUBTITLES.includes(kind) &&
    !chunks.some(({ start, end }) => holdsCoordinates(bytes.subarray(start, end))));

function writeFreeBox(bytes, start, end) {
  bytes.fill(0, start, end).writeUInt32BE(end - start, start);
  bytes.write('free', start + 4, 'latin1');
}

function blankNeedlessIn(bytes, box) {
  for (const child of box.children) {
    if (!isNeeded(child, box)) writeFreeBox(bytes, child.start, child.end);
    else if (child.children) blankNeedlessIn(bytes, child);
  }
  bytes.fill(0, box.children.at(-1)?.end ?? box.bodyStart, box.end);
}

/** Blanks the file but for its needed boxes and `samples`: the rest of the media data and any trailer go too. */
function blankAround(bytes, file, samples) {
  const needed = file.children.filter((box) => isNeeded(box, file));
  const frames = needed.map((box) => (box.type === 'mdat' ? { start: box.start, end: box.bodyStart } : box));
  let done = 0;
  for (const { start, end } of [...frames, ...samples].sort((a, b) => a.start - b.start)) {
    bytes.subarray(done, start).fill(0);
    done = Math.max(done, end);
  }
  bytes.subarray(done).fill(0);

  const trailer = { start: file.children.at(-1).end, end: file.end };
  for (const { start, end } of [...file.children.filter((box) => !isNeeded(box, file)), trailer]) {
    // A header that was not blanked is really a sample, in a file that states its size wrongly.
    if (end - start < 8 || bytes.readBigUInt64BE(start) !== 0n) continue;
    bytes.writeUInt32BE(end - start, start);
    bytes.write('free', start + 4, 'latin1');
  }
  for (const box of needed) if (box.children) blankNeedlessIn(bytes, box);
}

/** Reads the whole video before anything is changed. Gives the file's boxes, marked, and the samples to keep. */
function planCleaning(bytes, count) {
  const file = readTree(bytes, count, { type: 'file', bodyStart: 0, end: bytes.length });
  const [movie, ...leftovers] = allIn(file, 'moov');
  if (!movie || firstIn(movie, 'cmov')) throw unreadableVideo();
  const tracks = readTracks(file, movie, count);
  settleChunks(file, tracks);

  const played = new Set(tracks.filter((track) => isPlayed(bytes, track)));
  const dropped = tracks.filter((track) => !played.has(track));
  if (dropped.some((track) => track.isLeanedOn)) throw unreadableVideo();
  // These would name a time code or chapter track that is gone.
  const references = [...played]
    .flatMap(({ boxes }) => allIn(boxes[0], 'tref'))
    .filter(({ body }) => /tmcd|chap/.test(body.toString('latin1')));
  for (const box of [...leftovers, ...references, ...dropped.flatMap(({ boxes }) => boxes)])
    box.isDropped = true;

  const samples = [...played].flatMap((track) => track.chunks);
  if (samples.length > 0) return { file, samples };
  if (dropped.some((track) => track.chunks.length > 0)) throw unreadableVideo();
  // Nothing says what the media data is, so nothing says that it can go.
  return { file, samples: allIn(file, 'mdat') };
}

/** Changes an MP4 or QuickTime file in place, and gives the stretches that hold its picture and sound. */
export function blankVideoLocation(bytes, count = partCounter()) {
  let plan;
  try {
    plan = planCleaning(bytes, count);
  } catch (error) {
    throw error instanceof RangeError ? unreadableVideo() : error;
  }
  blankAround(bytes, plan.file, plan.samples);
  return plan.samples.map(({ start, end }) => bytes.subarray(start, end));
}

/** Cleans the videos inside a motion photo. `starts` are the places where one may begin. */
export function blankEmbeddedVideos(photo, starts) {
  const count = partCounter();
  // In a HEIC file the picture's own boxes may follow the video, and look like more of it.
  const outerBoxes = photo.toString('latin1', 4, 8) === 'ftyp' ? boxesIn(photo, count) : [];
  for (const start of starts) {
    const limit = outerBoxes.find((box) => box.bodyStart <= start && start < box.end)?.end;
    const boxes = boxesIn(photo, count, start, limit);
    const stranger = boxes.findIndex(({ type }, index) => index > 0 && !/^(?!ftyp)[\w ©]{4}$/.test(type));
    const own = stranger < 0 ? boxes : boxes.slice(0, stranger);
    if (own.some(({ type }) => type === 'moov'))
      blankVideoLocation(photo.subarray(start, own.at(-1).end), count);
  }
}
