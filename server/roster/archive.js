import { setImmediate as breathe } from 'node:timers/promises';
import { Unzip, UnzipInflate } from 'fflate';
import { decode, Parser } from 'saxen';
import { LIMITS, MB } from '../../domain/limits.js';
import { Refusal } from '../platform/refusal.js';

// Deflate packs about a thousand to one, so one step unpacks to 8 MB at most.
const PACKED_STEP = 8 * 1024;
const XML_STEP = 256 * 1024;
const MOST_PARTS = 2000;
const DEEPEST_TAG = 100;

export const unreadable = () => new Refusal(400, 'roster_unreadable');

/** Programs differ in the case and the slashes of a part's name. */
export const partName = (name) => name.replaceAll('\\', '/').replace(/^\//, '').toLowerCase();

/** Gives a zip's XML parts by `partName`, each as a list of chunks. Bytes are counted, since stated sizes can lie. */
export async function unpack(bytes) {
  const parts = new Map();
  let partCount = 0;
  let unpacked = 0;
  const zip = new Unzip((file) => {
    if (++partCount > MOST_PARTS) throw unreadable();
    if (!/\.(xml|rels)$/i.test(file.name)) return;
    const chunks = [];
    parts.set(partName(file.name), chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
      if (unpacked > LIMITS.rosterUnpackedBytes)
        throw new Refusal(413, 'roster_unpacked_too_large', { max: LIMITS.rosterUnpackedBytes / MB });
      chunks.push(chunk);
    };
    file.start();
  });
  zip.register(UnzipInflate);
  try {
    for (let at = 0; at < bytes.length; at += PACKED_STEP) {
      zip.push(bytes.subarray(at, at + PACKED_STEP), at + PACKED_STEP >= bytes.length);
      await breathe();
    }
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
  return parts;
}

const localName = (name) => name.slice(name.indexOf(':') + 1);

/** Streams a part to `open(tag, attributes)`, `text(value)` and `close(tag)`, letting other requests run meanwhile. */
export async function walkXml(chunks, { open, text, close }) {
  if (!chunks) throw unreadable();
  let sinceLastTag = 0;
  let depth = 0;
  const parser = new Parser();
  parser.on('openTag', (name, attributes) => {
    if (++depth > DEEPEST_TAG) throw unreadable();
    sinceLastTag = 0;
    open(localName(name), attributes);
  });
  parser.on('closeTag', (name) => {
    depth--;
    close?.(localName(name));
  });
  parser.on('text', (value) => text?.(decode(value)));
  parser.on('cdata', (value) => text?.(value));
  parser.on('error', () => {
    throw unreadable();
  });

  const decoder = new TextDecoder();
  for (const chunk of chunks) {
    for (let at = 0; at < chunk.length; at += XML_STEP) {
      if (sinceLastTag > XML_STEP) throw unreadable();
      const step = chunk.subarray(at, at + XML_STEP);
      sinceLastTag += step.length;
      parser.write(decoder.decode(step, { stream: true }));
      await breathe();
    }
  }
  parser.end();
}
