import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { LIMITS, MB } from '../domain/limits';
import { UNKNOWN_TYPE } from '../domain/storage';
import { deviceStorage } from './cacheStorage';
import { localRefusal } from './localRefusal';
import { forgetPickedFile } from './pickedFiles';
import { shrinkPhoto } from './shrinkPhoto';

const CAMERA_ORIGIN = 'ccn.cameraOrigin';

/**
 * Gives `{uri, name, mimeType, sizeBytes}` for `useUpload`, or null when the user backs out.
 * On a phone it is a copy, as photos are: call `forgetPickedFile` when done with it.
 */
export async function pickDocument(type) {
  const { assets } = await getDocumentAsync({ type, base64: false });
  if (!assets?.length) return null;
  const [{ uri, name, mimeType, size }] = assets;
  if (size > LIMITS.fileBytes) {
    forgetPickedFile({ uri });
    throw localRefusal('file_too_large', { max: LIMITS.fileBytes / MB });
  }
  return { uri, name, mimeType: mimeType || UNKNOWN_TYPE, sizeBytes: size };
}

async function fitPhoto({ uri, fileName, mimeType }) {
  // As a JPEG, a transparent background would turn black.
  const [format, extension] = /png|gif/.test(mimeType) ? ['png', 'png'] : ['jpeg', 'jpg'];
  const name = `${fileName?.replace(/\.\w+$/, '') || 'photo'}.${extension}`;
  return { uri: await shrinkPhoto(uri, { format, quality: 0.8 }), name, mimeType: `image/${format}` };
}

async function choosePhotos(launch, onChosen, options) {
  let assets;
  try {
    ({ assets } = await launch({ mediaTypes: ['images'], ...options }));
    onChosen?.();
    const photos = [];
    // One at a time, since each is decoded at its full size.
    for (const asset of assets ?? []) photos.push(await fitPhoto(asset));
    return photos;
  } catch (error) {
    throw localRefusal(/PERMISSION/.test(error.code) ? 'permission_denied' : 'photo_unreadable');
  } finally {
    // The full-size copies still hold their location.
    assets?.forEach(forgetPickedFile);
  }
}

/**
 * Gives a picture of at most `PHOTO_WIDTH` from the `library` or the `camera`, as `{uri, name, mimeType}`,
 * or null when the user backs out. Rejects with the code `permission_denied` when access is refused.
 * `onChosen` is called when the picker closes and the shrinking starts. `origin` is for `recoverCameraPhoto`.
 */
export async function pickPhoto(source = 'library', onChosen, origin) {
  // The system's photo picker hands over the chosen photo alone, so there is no need to ask for the whole library.
  if (source !== 'camera') return (await choosePhotos(launchImageLibraryAsync, onChosen))[0] ?? null;
  if (!(await requestCameraPermissionsAsync()).granted) throw localRefusal('permission_denied');
  if (origin && Platform.OS === 'android') await deviceStorage.setItem(CAMERA_ORIGIN, JSON.stringify(origin));
  const photos = choosePhotos(launchCameraAsync, onChosen).finally(() =>
    deviceStorage.removeItem(CAMERA_ORIGIN),
  );
  return (await photos)[0] ?? null;
}

/** Android may end the app while the camera is open. At the next start this gives `{photo, origin}`, or null. */
export async function recoverCameraPhoto() {
  const origin = JSON.parse(await deviceStorage.getItem(CAMERA_ORIGIN));
  if (!origin) return null;
  await deviceStorage.removeItem(CAMERA_ORIGIN);
  const [photo] = await choosePhotos(async () => (await getPendingResultAsync()) ?? {});
  return photo ? { photo, origin } : null;
}

/** Gives several such pictures from the library. Phones allow up to `selectionLimit`, and browsers any number. */
export const pickPhotos = (selectionLimit, onChosen) =>
  choosePhotos(launchImageLibraryAsync, onChosen, {
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit,
  });
