// File systems allow a name 255 bytes, and a browser adds to it while it downloads.
const MOST_BYTES = 230;

/** Joins the two, cutting `start` as far as it takes for every system to save the name. */
export function fitFileName(start, end) {
  const encoder = new TextEncoder();
  const room = new Uint8Array(MOST_BYTES - encoder.encode(end).length);
  return start.slice(0, encoder.encodeInto(start, room).read) + end;
}
