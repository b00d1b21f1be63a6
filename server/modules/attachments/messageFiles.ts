import type { Attachment } from '@schooldesk/contract/attachments/schemas';
import { type Change, emit } from '../../platform/change';
import { eraseLater } from './erasing';

interface MessageRef {
  parentId: string;
  messageId: string;
}

/** Makes a message's files internal. Call it in the transaction that does the same to the message. */
export async function makeMessageFilesInternal({ db }: Change, { parentId, messageId }: MessageRef): Promise<void> {
  await db
    .updateTable('attachments')
    .set({ internal: 1 })
    .where('parentId', '=', parentId)
    .where('messageId', '=', messageId)
    .execute();
}

/** Removes the files of a record or of one message, and returns their number. Call it in the transaction that removes that. */
export async function removeFilesOf(
  change: Change,
  owner: MessageRef | Pick<Attachment, 'parentType' | 'parentId'>,
): Promise<number> {
  const removed = await change.db
    .deleteFrom('attachments')
    .where('parentId', '=', owner.parentId)
    .where((eb) =>
      'messageId' in owner ? eb('messageId', '=', owner.messageId) : eb('parentType', '=', owner.parentType),
    )
    .returning('storageKey')
    .execute();
  for (const { storageKey } of removed) await eraseLater(change, storageKey);
  if ('messageId' in owner) await emit(change, 'message.contentRemoved', owner);
  return removed.length;
}
