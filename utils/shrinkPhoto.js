import { ImageManipulator } from 'expo-image-manipulator';
import { PHOTO_WIDTH } from '../domain/storage';

/** Gives the address of a copy that is at most `PHOTO_WIDTH` wide. `format` is `jpeg` or `png`. */
export async function shrinkPhoto(uri, { format, quality }) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const fitted =
    original.width > PHOTO_WIDTH ? await context.resize({ width: PHOTO_WIDTH }).renderAsync() : original;
  const saved = await fitted.saveAsync({ format, compress: quality });
  for (const bitmap of new Set([context, original, fitted])) bitmap.release();
  return saved.uri;
}
