// Location data is overwritten where it lies. Decoding and saving the picture again would cost it quality,
// take hundreds of megabytes for a large one, and fail for HEIC, which sharp cannot decode.
import { crc32 } from 'node:zlib';
import { Refusal } from '../refusal.js';
import { blankEmbeddedVideos } from './videoLocation.js';

// The last two begin Olympus's and Panasonic's raw files.
const TIFF_HEADERS = ['II*\0', 'MM\0*', 'IIRO', 'IIU\0'];
const GPS_TAG = 0x8825;
const IPTC_TAGS = [0x83bb, 0x8649];
const TYPE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
const ENTRY_BYTES = 12;
// Far beyond any camera's output. They bound the time that a made-up file can take.
const MOST_ENTRIES = 512;
const MOST_MARKS = 1000;
const MOST_PARTS = 100_000;

const unreadable = () => new Refusal(400, 'photo_unreadable');

function placesOf(bytes, mark) {
  const places = [];
  for (let at = -1; (at = bytes.indexOf(mark, at + 1, 'latin1')) >= 0;)
    if (places.push(at) > MOST_MARKS) throw unreadable();
  return places;
}

/** The stretches of an Exif block, which starts with its TIFF header, that hold location. */
function exifLocation(tiff, isAllLocation) {
  const read = (at, size) =>
    at + size > tiff.length ? 0 : tiff[tiff[0] === 0x49 ? 'readUIntLE' : 'readUIntBE'](at, size);

  function entriesAt(directory) {
    const count = directory < 8 ? 0 : read(directory, 2);
    return Array.from({ length: count > MOST_ENTRIES ? 0 : count }, (_, index) => {
      const at = directory + 2 + index * ENTRY_BYTES;
      const size = TYPE_BYTES[read(at + 2, 2)] * read(at + 4, 4);
      return { at, tag: read(at, 2), size, start: size > 4 ? read(at + 8, 4) : at + 8 };
    }).filter(({ start, size }) => start + size <= tiff.length);
  }

  const stretch = (start, size) => tiff.subarray(start, start + size);
  const entries = entriesAt(read(4, 4));
  const pointer = isAllLocation
    ? { start: 4 }
    : entries.find(({ tag, size }) => tag === GPS_TAG && size === 4);
  const gps = pointer ? entriesAt(read(pointer.start, 4)) : [];
  const placeNames = entries.filter(({ tag }) => IPTC_TAGS.includes(tag));
  return [
    ...[...gps, ...placeNames].map(({ start, size }) => stretch(start, size)),
    ...gps.map(({ at }) => stretch(at, ENTRY_BYTES)),
    ...(gps.length > 0 ? [stretch(read(pointer.start, 4), 2)] : []),
  ];
}

/** Searches the whole file, since previews and further frames carry Exif blocks of their own. */
function blankExif(bytes) {
  let blanked = 0;
  for (const header of TIFF_HEADERS.flatMap((mark) => placesOf(bytes, mark))) {
    // Canon's raw format keeps the position in a block of its own.
    const isAllLocation = bytes.toString('latin1', header - 4, header) === 'CMT4';
    for (const stretch of exifLocation(bytes.subarray(header), isAllLocation)) {
      if ((blanked += stretch.length) > bytes.length) throw unreadable();
      stretch.fill(0);
    }
  }
}

function blankXmp(bytes) {
  const closing = '</rdf:RDF>';
  const ends = placesOf(bytes, closing);
  let done = 0;
  for (const start of placesOf(bytes, '<rdf:RDF')) {
    const end = ends.find((place) => place > start);
    if (start >= done && end) bytes.fill(' ', start, (done = end + closing.length));
  }
}

/** A motion photo holds a short video, which has its own position. */
function blankVideoPosition(bytes) {
  const starts = placesOf(bytes, 'ftyp').map((mark) => mark - 4);
  blankEmbeddedVideos(
    bytes,
    starts.filter((start) => start > 0),
  );
  // What is left of a video that was cut short.
  for (const box of placesOf(bytes, '\xa9xyz')) {
    const [position] = bytes.toString('latin1', box + 8, box + 64).match(/^[+-][\d.]+[+-][\d.+-]+/) ?? [];
    if (position) bytes.write(position.replace(/\d/g, '0'), box + 8, 'latin1');
  }
}

const JPEG = { exifOrXmp: 0xe1, credentials: 0xeb, iptc: 0xed, comment: 0xfe, picture: 0xda, padding: 0xff };

/** Turns the segments for XMP, IPTC and content credentials into empty comments. */
function blankJpegSegments(bytes) {
  for (let at = 2, parts = 0; at + 4 <= bytes.length && bytes[at] === 0xff; parts++) {
    if (parts > MOST_PARTS) throw unreadable();
    const kind = bytes[at + 1];
    if (kind === JPEG.picture) return;
    const end = kind === JPEG.padding ? at + 1 : at + 2 + bytes.readUInt16BE(at + 2);
    const isXmp = kind === JPEG.exifOrXmp && bytes.toString('latin1', at + 4, at + 8) !== 'Exif';
    if (isXmp || kind === JPEG.credentials || kind === JPEG.iptc) {
      bytes[at + 1] = JPEG.comment;
      bytes.subarray(at + 4, end).fill(0);
    }
    at = end;
  }
}

const PNG_PROFILE = /^(caBX|zxIf|(tEXt|zTXt|iTXt)(XML:com\.adobe|Raw profile|exif:GPS))/;

/** Empties the chunks that may hold metadata compressed, and renews the checksum of those changed. */
function blankPngChunks(bytes) {
  for (let at = 8, parts = 0; at + 12 <= bytes.length; parts++) {
    if (parts > MOST_PARTS) throw unreadable();
    const end = at + 8 + bytes.readUInt32BE(at);
    if (end + 4 > bytes.length) return;
    const chunk = bytes.subarray(at + 4, end);
    const label = chunk.toString('latin1', 0, 20);
    const isProfile = PNG_PROFILE.test(label);
    if (isProfile) chunk.fill(0).write('voId');
    if (isProfile || /^(eXIf|tEXt|iTXt)/.test(label)) bytes.writeUInt32BE(crc32(chunk), end);
    at = end + 4;
  }
}

/** Changes `bytes` in place. The picture, its orientation and the file's length stay as they are. */
export function blankPhotoLocation(bytes, mimeType) {
  if (mimeType === 'image/jpeg') blankJpegSegments(bytes);
  blankExif(bytes);
  blankXmp(bytes);
  blankVideoPosition(bytes);
  if (mimeType === 'image/png') blankPngChunks(bytes);
  return bytes;
}

/** A PDF holds its JPEG photos as they came. Nothing else in it changes, so one without a position keeps its signature. */
export function blankPdfLocation(pdf) {
  for (let at = 0; (at = pdf.indexOf('\xff\xd8\xff', at + 1, 'latin1')) >= 0;) {
    if (!/stream\r?\n$/.test(pdf.toString('latin1', at - 8, at))) continue;
    const end = pdf.indexOf('endstream', at, 'latin1');
    if (end < 0) break;
    const photo = pdf.subarray(at, end);
    blankExif(photo);
    if (photo.includes('GPSLatitude')) blankJpegSegments(photo);
    at = end;
  }
  return pdf;
}
