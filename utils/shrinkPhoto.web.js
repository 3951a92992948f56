import { PHOTO_WIDTH } from '../domain/storage';

/** expo-image-manipulator's web version resamples in JavaScript, which freezes the page for seconds a photo. */
export async function shrinkPhoto(uri, { format, quality }) {
  const photo = Object.assign(new Image(), { src: uri });
  await photo.decode();
  const width = Math.min(photo.width, PHOTO_WIDTH);
  const height = Math.ceil((photo.height * width) / photo.width);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' });
  context.drawImage(photo, 0, 0, width, height);
  const blob = await new Promise((resolve) => canvas.toBlob(resolve, `image/${format}`, quality));
  return URL.createObjectURL(blob);
}
