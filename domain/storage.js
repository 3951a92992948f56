import { MB } from './limits.js';

export const STORED_KINDS = ['file', 'post', 'chat', 'receipt'];

/** The widest that a receipt, or a photo picked in the app, is kept. */
export const PHOTO_WIDTH = 1600;

export const UNKNOWN_TYPE = 'application/octet-stream';

/** Whether every phone and browser can draw this type. */
export const isShownInline = (mimeType) => /^image\/(jpeg|png|webp|gif)$/.test(mimeType);

/** Rounds down, so that space said to remain really does. */
export function sizeInWords(bytes) {
  if (bytes >= MB) return `${Math.floor((bytes * 10) / MB) / 10} MB`;
  if (bytes >= 1024) return `${Math.floor(bytes / 1024)} KB`;
  return bytes > 0 ? `${bytes} B` : '0 MB';
}
