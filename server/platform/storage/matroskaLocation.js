// WebM and MKV (RFC 9559), cleaned like the videos of videoLocation.js: all that is not needed to play becomes Void.
// An id means the same at every depth, so the file is read as one row of elements, stepping into the containers.
// That also serves a live recording, whose containers state no size.
import { partCounter, unreadableVideo } from './videoBoxes.js';
import { holdsCoordinates } from './videoLocation.js';

const [SEGMENT, SEEK_HEAD, INFO, TRACKS, CLUSTER] = [
  0x18538067, 0x114d9b74, 0x1549a966, 0x1654ae6b, 0x1f43b675,
];
const [HEADER, CUES, SEEK, TRACK, SIMPLE_BLOCK, BLOCK_GROUP] = [
  0x1a45dfa3, 0x1c53bb6b, 0x4dbb, 0xae, 0xa3, 0xa0,
];
const [SEEK_ID, TRACK_NUMBER, TRACK_TYPE, TRACK_NAME, ENCODINGS] = [0x53ab, 0xd7, 0x83, 0x536e, 0x6d80];
const [BLOCK, CHECKSUM, VOID] = [0xa1, 0xbf, 0xec];
const [PICTURE, SOUND, SUBTITLES] = [1, 2, 17];

const CONTAINERS = [SEGMENT, SEEK_HEAD, INFO, TRACKS, CLUSTER];
// The last are the time scale, the duration, the two programs' names, and a cluster's time, place and forerunner.
const KEPT_WHOLE = [HEADER, CUES, 0x2ad7b1, 0x4489, 0x4d80, 0x5741, 0xe7, 0xa7, 0xab];
const CLUSTER_START = Buffer.from(CLUSTER.toString(16), 'hex');
// Hours of sound alone fit in an upload, at 50 blocks a second.
const MOST_ELEMENTS = 2_000_000;

/** An id or a size shows its own length in bytes by its leading zeros. */
const widthAt = (bytes, at) => Math.clz32(bytes[at]) - 23;

function numberIn(bytes, start, end, firstByte = bytes[start]) {
  let number = firstByte;
  for (let at = start + 1; at < end; at++) number = number * 256 + bytes[at];
  return number;
}

const sizeAt = (bytes, at, width = widthAt(bytes, at)) =>
  numberIn(bytes, at, at + width, bytes[at] & (0xff >> width));

const valueOf = (bytes, element) => element && numberIn(bytes, element.bodyStart, element.end);

/** Gives `{id, start, bodyStart, end}` for each element, until one makes no sense. */
function* elementsIn(bytes, count, start = 0, limit = bytes.length) {
  while (start < limit) {
    count();
    const sizeStart = start + widthAt(bytes, start);
    const bodyStart = sizeStart + widthAt(bytes, sizeStart);
    if (sizeStart - start > 4 || bodyStart - sizeStart > 8 || bodyStart > limit) return;
    const id = numberIn(bytes, start, sizeStart);
    const end = CONTAINERS.includes(id) ? bodyStart : bodyStart + sizeAt(bytes, sizeStart);
    // A recording that was cut short still plays as far as it goes.
    if (end > limit && id !== SIMPLE_BLOCK) return;
    yield { id, start, bodyStart, end: Math.min(end, limit) };
    start = end;
  }
}

function writeVoid(bytes, { start, end }) {
  const width = Math.min(end - start - 1, 8);
  bytes.fill(0, start, end).set([VOID, 0x100 >> width], start);
  if (width === 8) bytes.writeUInt32BE(end - start - 9, start + 5);
}

/** Changes a WebM or MKV file in place, and gives each stretch of picture or sound as it comes to it. */
export function* blankMatroskaLocation(bytes) {
  const count = partCounter(MOST_ELEMENTS);
  const partsOf = ({ bodyStart, end }) => [...elementsIn(bytes, count, bodyStart, end)];
  const partOf = (element, id) => partsOf(element).find((part) => part.id === id);

  /** A block starts with its track's number, its time and its flags. */
  function readBlock(element) {
    const block =
      element.id === BLOCK_GROUP ? partOf(element, BLOCK) : element.id === SIMPLE_BLOCK && element;
    if (!block) return undefined;
    const sample = bytes.subarray(block.bodyStart + widthAt(bytes, block.bodyStart) + 3, block.end);
    return { number: sizeAt(bytes, block.bodyStart), sample };
  }

  const typeOfPlayed = new Map();
  let readUpTo = 0;
  for (const element of elementsIn(bytes, count)) {
    readUpTo = element.end;
    if (element.id === TRACK) {
      const [number, type] = [TRACK_NUMBER, TRACK_TYPE].map((id) => valueOf(bytes, partOf(element, id)));
      // Packed subtitles cannot be looked through.
      if (type === PICTURE || type === SOUND || (type === SUBTITLES && !partOf(element, ENCODINGS)))
        typeOfPlayed.set(number, type);
    }
    const block = readBlock(element);
    if (block && typeOfPlayed.get(block.number) === SUBTITLES && holdsCoordinates(block.sample))
      typeOfPlayed.delete(block.number);
  }
  // Players would find their way past the damage, so what follows it can be neither kept nor erased.
  if (typeOfPlayed.size === 0 || bytes.includes(CLUSTER_START, readUpTo)) throw unreadableVideo();
  bytes.fill(0, readUpTo);

  const isKept = (id) => CONTAINERS.includes(id) || KEPT_WHOLE.includes(id);
  for (const element of elementsIn(bytes, count)) {
    const block = readBlock(element);
    if (block && typeOfPlayed.has(block.number)) yield block.sample;
    else if (element.id === TRACK && typeOfPlayed.has(valueOf(bytes, partOf(element, TRACK_NUMBER)))) {
      for (const part of partsOf(element))
        if ([TRACK_NAME, CHECKSUM, VOID].includes(part.id)) writeVoid(bytes, part);
    } else if (!isKept(element.id === SEEK ? valueOf(bytes, partOf(element, SEEK_ID)) : element.id)) {
      writeVoid(bytes, element);
    }
  }
}
