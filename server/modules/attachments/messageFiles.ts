import type { Change } from '../../platform/change';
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

/** Removes a message's files and returns their number. Call it in the transaction that removes the message. */
export async function removeMessageFiles(change: Change, { parentId, messageId }: MessageRef): Promise<number> {
  const removed = await change.db
    .deleteFrom('attachments')
    .where('parentId', '=', parentId)
    .where('messageId', '=', messageId)
    .returning('storageKey')
    .execute();
  for (const { storageKey } of removed) await eraseLater(change, storageKey);
  return removed.length;
}
