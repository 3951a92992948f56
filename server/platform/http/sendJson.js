import compression from 'compression';

// A long list shrinks severalfold; on a short one the work would cost more than it saves.
const COMPRESS_FROM_BYTES = 32 * 1024;
const compress = compression();

/** A Buffer is taken to hold JSON already. */
export function sendJson(req, res, status, result) {
  const json = Buffer.isBuffer(result) ? result : JSON.stringify(result);
  const length = Buffer.byteLength(json);
  res
    .status(status)
    .setHeader('Content-Type', 'application/json; charset=utf-8')
    .setHeader('Content-Length', length);
  if (length < COMPRESS_FROM_BYTES || !req.headers['accept-encoding']) res.end(json);
  else compress(req, res, () => res.end(json));
}
