import { z } from 'zod';
import { clientMadeId, id, idInput, instant } from '../fields';
import { ATTACHMENT_PARENTS } from './rules';

export type { AttachmentParentType } from './rules';

export const attachmentSchema = z.object({
  id,
  parentType: z.enum(ATTACHMENT_PARENTS),
  parentId: id,
  /** The parent's own id for a file that came with the record, such as a photo in a ticket's description. */
  messageId: id.nullable(),
  internal: z.boolean(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  /** Set for a picture, which has a thumbnail, and null for a download. */
  width: z.number().nullable(),
  height: z.number().nullable(),
  storageKey: z.string(),
  uploadedBy: id,
  uploadedByName: z.string(),
  createdAt: instant,
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const uploadFieldsInput = z.object({
  id: clientMadeId,
  parentType: z.enum(ATTACHMENT_PARENTS, `Use one of ${ATTACHMENT_PARENTS.join(', ')}.`),
  parentId: idInput,
  messageId: idInput.optional(),
  /** For files sent without words: the first to arrive posts the message `messageId` as this. */
  postAs: z.enum(['reply', 'note']).optional(),
  /** Replaces the name of the file part, in which browsers and phones alter some characters. */
  fileName: z.string().optional(),
});
export type UploadFields = z.output<typeof uploadFieldsInput>;
