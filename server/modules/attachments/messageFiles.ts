import type { Change } from '../../platform/change';
import { eraseLater } from './erasing';

interface MessageRef {
  parentId: string;
  messageId: string;
}

/** For the transaction that makes a message internal. */
export async function makeMessageFilesInternal({ db }: Change, { parentId, messageId }: MessageRef): Promise<void> {
  await db
    .updateTable('attachments')
    .set({ internal: 1 })
    .where('parentId', '=', parentId)
    .where('messageId', '=', messageId)
    .execute();
}

/** For the transaction that removes a message. Gives the number of files removed. */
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
