// AVI, cleaned like the videos of videoLocation.js: all that is not needed to play becomes JUNK.
import { partCounter, unreadableVideo } from './videoBoxes.js';
import { holdsCoordinates } from './videoLocation.js';

const NEEDED_LISTS = ['AVI ', 'AVIX', 'hdrl', 'strl', 'odml', 'movi', 'rec '];
// `strd` is not among them: cameras keep their Exif there.
const NEEDED = /^(avih|strh|strf|vprp|dmlh|indx|idx1|ix\d\d|\d\dix)$/;
const OF_A_STREAM = /^\d\d/;
const PLAYED = ['vids', 'auds', 'iavs'];
const FRAME_START = /\d\d(dc|db|wb)/;

/** Gives `{chunks, end}`: each `{id, start, body}` until one makes no sense, stepping into the needed lists. */
function readChunks(bytes) {
  const count = partCounter();
  const textAt = (at) => bytes.toString('latin1', at, at + 4);
  const chunks = [];
  let start = 0;
  while (start + 8 <= bytes.length) {
    count();
    const [id, size] = [textAt(start), bytes.readUInt32LE(start + 4)];
    if (/^(RIFF|LIST)$/.test(id) && NEEDED_LISTS.includes(textAt(start + 8))) {
      start += 12;
      continue;
    }
    // A recording that was cut short still plays as far as it goes.
    if (!/^[ -~]{4}$/.test(id) || (start + 8 + size > bytes.length && !OF_A_STREAM.test(id))) break;
    chunks.push({ id, start, body: bytes.subarray(start + 8, start + 8 + size) });
    start += 8 + size + (size % 2);
    // Some cameras pad to the next sector.
    while (bytes[start] === 0) start++;
  }
  return { chunks, end: Math.min(start, bytes.length) };
}

/** Changes an AVI file in place, and gives the stretches that hold its picture and sound. */
export function blankAviLocation(bytes) {
  const { chunks, end } = readChunks(bytes);
  const kinds = chunks.filter(({ id }) => id === 'strh').map(({ body }) => body.toString('latin1', 0, 4));
  const streamOf = ({ id }) => Number(id.slice(0, 2));
  // Players would find their way past the damage, so what follows it can be neither kept nor erased.
  const isIndex = bytes.toString('latin1', end, end + 4) === 'idx1';
  if (kinds.length === 0 || (!isIndex && FRAME_START.test(bytes.toString('latin1', end))))
    throw unreadableVideo();
  bytes.fill(0, end);

  const others = chunks.filter(({ id }) => !NEEDED.test(id));
  const samples = others.filter(({ id }) => OF_A_STREAM.test(id));
  const withCoordinates = new Set(
    samples
      .filter((chunk) => kinds[streamOf(chunk)] === 'txts' && holdsCoordinates(chunk.body))
      .map(streamOf),
  );
  const isPlayed = (stream) =>
    PLAYED.includes(kinds[stream]) || (kinds[stream] === 'txts' && !withCoordinates.has(stream));
  for (const chunk of others) {
    // A stream's chunk keeps its name, by which the index knows it.
    if (!OF_A_STREAM.test(chunk.id)) bytes.write('JUNK', chunk.start, 'latin1');
    else if (isPlayed(streamOf(chunk))) continue;
    chunk.body.fill(0);
  }
  return samples.map(({ body }) => body);
}
