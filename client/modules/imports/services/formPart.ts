import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Expo's `fetch` reads a `File` of its own kind, and refuses a bare address. */
export const formPartOf = ({ uri }: DocumentPickerAsset): Promise<Blob> => Promise.resolve(new File(uri));
