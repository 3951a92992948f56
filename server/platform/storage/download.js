import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { UNKNOWN_TYPE } from '../../../domain/storage.js';
import { found, Refusal } from '../refusal.js';

// Types that no browser runs. HTML, SVG and the other `+xml` types go out as plain bytes.
const INERT_TYPE =
  /^((image|audio|video)\/[\w.-]+|application\/(pdf|zip|msword|vnd\.[\w.-]+)|text\/(plain|csv))$/;

export const refuseUnavailable = (log, file) => (err) => {
  log.error({ err, fileId: file.id }, 'a stored file cannot be read');
  throw new Refusal(503, 'file_unavailable');
};

export async function sendFile({ disk, log }, res, file) {
  const handle = await open(disk.pathOf(found(file))).catch(refuseUnavailable(log, file));
  try {
    const { size } = await handle.stat();
    res.attachment(file.name);
    res.setHeader('Content-Type', INERT_TYPE.test(file.mimeType) ? file.mimeType : UNKNOWN_TYPE);
    res.setHeader('Content-Length', size);
    res.setHeader('Content-Security-Policy', "sandbox; default-src 'none'");
    res.flushHeaders();
    await pipeline(handle.createReadStream(), res);
  } finally {
    await handle.close();
  }
}
