import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fitFileName } from '../domain/fileNames';
import { localRefusal } from './localRefusal';

function nameOnDevice(name) {
  const [, stem, extension] = name.replace(/[/\\:*?"<>|#%[\]^`{}]/g, '_').match(/^([^]*?)(\.\w{1,10}|)$/);
  return fitFileName(stem, extension);
}

/** Writes `bytes` (a Uint8Array or ArrayBuffer) to the device, and opens the share sheet for them. */
export async function saveFile({ name, mimeType, bytes }) {
  const directory = new Directory(Paths.cache, 'shared');
  const file = new File(directory, nameOnDevice(name));
  try {
    directory.create({ idempotent: true });
    file.create({ overwrite: true });
    file.write(new Uint8Array(bytes));
  } catch {
    if (file.exists) file.delete();
    throw localRefusal('device_full');
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** The copies stay until sign-out, as the app they were shared with may read them late. */
export function forgetSavedFiles() {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
}
