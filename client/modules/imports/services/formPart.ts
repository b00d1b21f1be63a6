import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { copiesFolder } from '@/common/device/copies';

/** Expo's `fetch` reads a `File` of its own kind, and refuses a bare address. `uri` is the picker's copy. */
export async function formPartOf({ uri }: DocumentPickerAsset): Promise<Blob> {
  const file = new File(uri);
  await file.move(copiesFolder(), { overwrite: true });
  return file;
}
