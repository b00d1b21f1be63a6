import { z } from 'zod';
import { id, instant } from '../fields';

export const ATTACHMENT_PARENTS = ['ticket', 'request', 'article'] as const;
export type AttachmentParentType = (typeof ATTACHMENT_PARENTS)[number];

export const attachmentSchema = z.object({
  id,
  parentType: z.enum(ATTACHMENT_PARENTS),
  parentId: id,
  messageId: id.nullable(),
  internal: z.boolean(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  storageKey: z.string(),
  uploadedBy: id,
  createdAt: instant,
});
export type Attachment = z.infer<typeof attachmentSchema>;
