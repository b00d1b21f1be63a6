import type { Attachment } from '@schooldesk/contract/attachments/schemas';

export interface Link {
  label: string;
  /** Follows the public address. */
  path: string;
}

/** What a mail says. All of it is plain text, which `render.ts` lays out. */
export interface Content {
  subject: string;
  heading: string;
  /** Stands under the heading. */
  lead?: string;
  blocks: (
    | { type: 'text'; text: string }
    /** What someone wrote. */
    | { type: 'quote'; by: string; text: string }
    | { type: 'list'; title?: string; entries: { label: string; detail?: string; path?: string }[] }
  )[];
  action?: Link;
  files?: Pick<Attachment, 'fileName' | 'mimeType' | 'storageKey'>[];
}
