// Safari reads the address only after the user has agreed to the download.
const KEEP_ADDRESS_MS = 5 * 60_000;

export async function saveFile({ name, mimeType, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}

/** A browser's downloads belong to its user. */
export function forgetSavedFiles() {}
