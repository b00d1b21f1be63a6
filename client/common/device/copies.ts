import { Directory, Paths } from 'expo-file-system';

// Phones only. What is shared or imported passes through the app's cache, and may hold records or recovery codes.

const folder = () => new Directory(Paths.cache, 'copies');

export function copiesFolder(): Directory {
  const copies = folder();
  copies.create({ idempotent: true });
  return copies;
}

/** Not straight after sharing: on Android the other app reads the file once the share sheet has closed. */
export function deleteCopies(): void {
  const copies = folder();
  if (copies.exists) copies.delete();
}
