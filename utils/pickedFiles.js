import { Directory, File, Paths } from 'expo-file-system';

// Where expo-document-picker, expo-image-picker and expo-image-manipulator put their copies.
const FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

function erase(find) {
  try {
    const entry = find();
    if (entry.exists) entry.delete();
  } catch {
    // What the user was doing has succeeded, and the system empties the cache in time.
  }
}

/** Erases the app's copy of a picked file. The user's own file is never in the cache. */
export function forgetPickedFile(file) {
  if (file?.uri?.startsWith(Paths.cache.uri)) erase(() => new File(file.uri));
}

export function forgetPickedFiles() {
  for (const folder of FOLDERS) erase(() => new Directory(Paths.cache, folder));
}
