import { extensionOf } from '@schooldesk/contract/attachments/rules';
import dayjs from 'dayjs';
import { getDocumentAsync } from 'expo-document-picker';
import { type ImagePickerResult, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { attachmentStrings } from '@/i18n/en/attachments';
import type { PickedFile } from '@/sync';
import { readLocal } from './platform';

export type FileSource = 'camera' | 'library' | 'file';

interface Found {
  uri: string;
  name?: string | null;
  mimeType?: string;
  blob?: Blob;
}

export async function toPickedFile({ uri, name, mimeType, blob }: Found): Promise<PickedFile> {
  const fileName = name || attachmentStrings.t('photoName', { time: dayjs().format('YYYY-MM-DD HH.mm.ss') });
  // Browsers on Windows and Linux give a HEIC photo no type.
  const fallbackType = extensionOf(fileName).toLowerCase() === '.heic' ? 'image/heic' : 'application/octet-stream';
  const content = blob ? { blob, sizeBytes: blob.size } : await readLocal(uri);
  return { uri, name: fileName, mimeType: mimeType || fallbackType, ...content };
}

const photosOf = ({ assets }: ImagePickerResult): Found[] =>
  (assets ?? []).map(({ uri, fileName, mimeType = 'image/jpeg', file }) => ({
    uri,
    name: fileName,
    mimeType,
    blob: file,
  }));

const PICKERS: Record<FileSource, () => Promise<Found[]>> = {
  camera: async () => photosOf(await launchCameraAsync({ mediaTypes: ['images'] })),
  // The system's picker hands over only what the user chooses, so the app never asks for the whole library.
  library: async () =>
    photosOf(await launchImageLibraryAsync({ mediaTypes: ['images'], allowsMultipleSelection: true })),
  async file() {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    return (assets ?? []).map(({ uri, name, mimeType, file }) => ({ uri, name, mimeType, blob: file }));
  },
};

/** Opens the system's picker. It gives nothing when the user cancels, and throws when access is refused. */
export async function pickFiles(source: FileSource): Promise<PickedFile[]> {
  return Promise.all((await PICKERS[source]()).map(toPickedFile));
}
