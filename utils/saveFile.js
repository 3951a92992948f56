import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fitFileName } from '../domain/fileNames';
import { localRefusal } from './localRefusal';

const GRANT_READ_URI_PERMISSION = 1;

function nameOnDevice(name) {
  const [, stem, extension] = name.replace(/[/\\:*?"<>|#%[\]^`{}]/g, '_').match(/^([^]*?)(\.\w{1,10}|)$/);
  return fitFileName(stem, extension);
}

/** Writes `bytes` (a Uint8Array or ArrayBuffer) to the device, and opens them or their share sheet. */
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
  const share = () => shareAsync(file.uri, { mimeType, dialogTitle: name });
  if (Platform.OS !== 'android' || mimeType !== 'application/pdf') return share();
  // Android's share sheet only sends. A viewer shows, prints and sends, but a phone may have none.
  const viewing = { data: file.contentUri, type: mimeType, flags: GRANT_READ_URI_PERMISSION };
  await startActivityAsync('android.intent.action.VIEW', viewing).catch(share);
}

/** The copies stay until sign-out, as the app they were shared with may read them late. */
export function forgetSavedFiles() {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
}
