import type { Attachment } from '@schooldesk/contract/attachments/schemas';
import { type StoredFile, type UploadItem, useUploads } from '@/sync';

/** A file on the server, or one on this device: in a draft, or on its way. */
export interface ShownFile extends StoredFile {
  messageId?: string | null;
  attachment?: Attachment;
  upload?: UploadItem;
}

export function toShownFile(attachment: Attachment): ShownFile {
  const { id, fileName, mimeType, sizeBytes, messageId } = attachment;
  return { id, name: fileName, mimeType, sizeBytes, messageId, attachment };
}

/** A record's files on the server, then those that this device has yet to deliver. */
export function useRecordFiles(parentId: string, attachments: readonly Attachment[]): ShownFile[] {
  const uploads = useUploads(parentId).filter(({ file }) => !attachments.some(({ id }) => id === file.id));
  return [
    ...attachments.map(toShownFile),
    ...uploads.map((upload) => ({ ...upload.file, messageId: upload.body.messageId, upload })),
  ];
}
