import type { Attachment } from '@schooldesk/contract/attachments/schemas';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

export const TICKET_ID = 'ticket-1';

export const attachmentOf = (fileName: string, more: Partial<Attachment> = {}): Attachment => ({
  id: fileName.replace(/\W/g, '-'),
  parentType: 'ticket',
  parentId: TICKET_ID,
  messageId: 'message-1',
  internal: false,
  fileName,
  ...(fileName.endsWith('.jpg')
    ? { mimeType: 'image/jpeg', width: 800, height: 600 }
    : { mimeType: 'application/pdf', width: null, height: null }),
  sizeBytes: 2048,
  storageKey: 'key',
  uploadedBy: 'someone-else',
  uploadedByName: 'Marisol Ortiz',
  createdAt: '2027-01-06T15:00:00.000Z',
  ...more,
});

/** A file in the app's cache, where pickers leave their copies. */
export function cachedFile(name: string, size = 100): File {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true, intermediates: true });
  file.write(new Uint8Array(size));
  return file;
}

/** For a test that has mocked expo-document-picker. */
export function willPickDocuments(files: File[], mimeType = 'application/pdf'): void {
  const assets = files.map(({ uri, name }) => ({ uri, name, mimeType, lastModified: 0 }));
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
}
