import { attempt } from 'es-toolkit';
import { Directory, Paths } from 'expo-file-system';

// Phones only. What is shared or imported passes through the app's cache, and may hold records or recovery codes.

/** The camera, the pickers, resizing and iOS's uploads leave a file in these when the app is killed midway. */
const LIBRARY_FOLDERS = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'uploads'];

const folder = () => new Directory(Paths.cache, 'copies');

export function copiesFolder(): Directory {
  const copies = folder();
  copies.create({ idempotent: true });
  return copies;
}

/** Not straight after sharing: on Android the other app reads the file once the share sheet has closed. */
export function deleteCopies(): void {
  for (const copies of [folder(), ...LIBRARY_FOLDERS.map((name) => new Directory(Paths.cache, name))]) {
    if (copies.exists) attempt(() => copies.delete());
  }
}
