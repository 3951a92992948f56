import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { LIMITS, MB } from '../domain/limits';
import { PHOTO_WIDTH, UNKNOWN_TYPE } from '../domain/storage';
import { localRefusal } from './localRefusal';

/** Gives `{uri, name, mimeType, sizeBytes}` for `useUpload`, or null when the user backs out. */
export async function pickDocument() {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.length) return null;
  const [{ uri, name, mimeType, size }] = assets;
  if (size > LIMITS.fileBytes) throw localRefusal('file_too_large', { max: LIMITS.fileBytes / MB });
  return { uri, name, mimeType: mimeType || UNKNOWN_TYPE, sizeBytes: size };
}

async function shrink(uri, format) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const fitted =
    original.width > PHOTO_WIDTH ? await context.resize({ width: PHOTO_WIDTH }).renderAsync() : original;
  const saved = await fitted.saveAsync({ format, compress: 0.8 });
  for (const bitmap of new Set([context, original, fitted])) bitmap.release();
  return saved.uri;
}

async function choosePhoto(launch) {
  const { assets } = await launch({ mediaTypes: ['images'] });
  if (!assets?.length) return null;
  const [{ uri, fileName, mimeType }] = assets;
  // As a JPEG, a transparent background would turn black.
  const [format, extension] = /png|gif/.test(mimeType) ? [SaveFormat.PNG, 'png'] : [SaveFormat.JPEG, 'jpg'];
  const name = `${fileName?.replace(/\.\w+$/, '') || 'photo'}.${extension}`;
  return { uri: await shrink(uri, format), name, mimeType: `image/${format}` };
}

/**
 * Gives a picture of at most `PHOTO_WIDTH` from the `library` or the `camera`, as `{uri, name, mimeType}`,
 * or null when the user backs out. Rejects with the code `permission_denied` when access is refused.
 */
export async function pickPhoto(source = 'library') {
  // The system's photo picker hands over the chosen photo alone, so there is no need to ask for the whole library.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    throw localRefusal('permission_denied');
  return choosePhoto(source === 'camera' ? launchCameraAsync : launchImageLibraryAsync).catch((error) => {
    throw localRefusal(/PERMISSION/.test(error.code) ? 'permission_denied' : 'photo_unreadable');
  });
}
