import { type AttachmentParentType, MAX_FILES_PER_MESSAGE } from '@schooldesk/contract/attachments/rules';
import type { UploadFields } from '@schooldesk/contract/attachments/schemas';
import { useState } from 'react';
import { type Draft, type NewItem, type StoredFile, uploadOf } from '@/sync';
import { type FileIntake, useFileIntake } from './useFileIntake';

type FileDraft = Pick<Draft<object>, 'id' | 'files' | 'addFile' | 'removeFile'>;

export interface Attach extends FileIntake {
  files: StoredFile[];
  remove: (fileId: string) => Promise<void>;
  /** A file is still on its way into the draft, so sending now would leave it behind. */
  busy: boolean;
}

/** The files of a draft. Draw them with `DraftFiles` or `AttachField`. */
export function useAttach({ id, files, addFile, removeFile }: FileDraft): Attach {
  const intake = useFileIntake(addFile, MAX_FILES_PER_MESSAGE - files.length);
  // Messages about refused files belong to one draft, and are cleared for the next.
  const [draftId, setDraftId] = useState(id);
  if (draftId !== id) {
    setDraftId(id);
    intake.dismiss();
  }
  return { ...intake, files, remove: removeFile, busy: intake.preparing > 0 };
}

interface Destination {
  parentType: AttachmentParentType;
  /** Left out when the draft becomes the record itself. */
  parentId?: string;
  /** For a draft without words, whose files bring their own message. */
  postAs?: UploadFields['postAs'];
  link?: string;
}

/** The uploads to send after the message or record that the draft becomes: `draft.send(item, ...uploadsOf(…))`. */
export function uploadsOf(draft: Pick<FileDraft, 'id' | 'files'>, destination: Destination): NewItem[] {
  const { parentType, parentId = draft.id, postAs, link } = destination;
  return draft.files.map((file) => uploadOf(file, { parentType, parentId, messageId: draft.id, postAs }, link));
}
