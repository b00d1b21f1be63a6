import type { DocumentPickerAsset } from 'expo-document-picker';

/** A copy, so that what is imported is what was previewed even if the file is edited in between. */
export async function formPartOf({ file, uri }: DocumentPickerAsset): Promise<Blob> {
  return new Blob([await (file ?? (await fetch(uri))).arrayBuffer()]);
}
