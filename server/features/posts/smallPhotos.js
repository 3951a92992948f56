import { isShownInline } from '../../../domain/storage.js';
import { oneAtATime } from '../../platform/storage/media.js';

const FIT = { width: 800, height: 1600, fit: 'inside', withoutEnlargement: true };
const MOST_PIXELS = 25e6;

/** An upload's `prepare`. A photo that is damaged or too costly to decode gets no copy, and is shown as it came. */
export async function makeSmallPhoto({ path, mimeType }) {
  if (!isShownInline(mimeType)) return {};
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const small = sharp(path, { limitInputPixels: MOST_PIXELS }).autoOrient().resize(FIT).webp({ quality: 70 });
  return { smallPhoto: await oneAtATime(() => small.toBuffer()).catch(() => null) };
}

/** Copies are not counted as storage, so only one that is lighter than its photo is kept. */
export async function keepSmallPhoto(tx, { id, sizeBytes, smallPhoto }) {
  if (smallPhoto && smallPhoto.length < sizeBytes)
    await tx.run('INSERT INTO small_photos (file_id, webp) VALUES ($1, $2)', [id, smallPhoto]);
}

export const readSmallPhoto = (db, fileId) =>
  db.value('SELECT webp FROM small_photos WHERE file_id = $1', [fileId]);
