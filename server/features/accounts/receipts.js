import { writeFile } from 'node:fs/promises';
import { isShownInline, PHOTO_WIDTH } from '../../../domain/storage.js';
import { Refusal } from '../../platform/refusal.js';
import { receiveUpload } from '../../platform/storage/index.js';
import { oneAtATime } from '../../platform/storage/media.js';

const MOST_MEGAPIXELS = 64;

function refuseUnreadable() {
  throw new Refusal(400, 'photo_unreadable');
}

/** The app sends receipts already narrow enough; this holds other clients to the same width. */
async function fitReceipt({ path, name, mimeType }) {
  if (!isShownInline(mimeType)) refuseUnreadable();
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const photo = sharp(path, { limitInputPixels: false });
  const { width, height } = (await photo.metadata().catch(refuseUnreadable)).autoOrient;
  if (width * height > MOST_MEGAPIXELS * 1e6)
    throw new Refusal(413, 'receipt_too_large', { max: MOST_MEGAPIXELS });
  if (width <= PHOTO_WIDTH) return {};
  const fitted = photo.autoOrient().resize(PHOTO_WIDTH).flatten({ background: 'white' }).jpeg();
  await writeFile(path, await oneAtATime(() => fitted.toBuffer()).catch(refuseUnreadable));
  return { name: `${name.replace(/\.\w+$/, '')}.jpg`, mimeType: 'image/jpeg' };
}

export const receiveReceipt = receiveUpload('receipt', { optional: true, prepare: fitReceipt });
