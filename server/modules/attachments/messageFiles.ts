import type { Change } from '../../platform/change';
import { markLoose } from './looseFiles';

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
export async function removeMessageFiles({ db }: Change, { parentId, messageId }: MessageRef): Promise<number> {
  const removed = await db
    .deleteFrom('attachments')
    .where('parentId', '=', parentId)
    .where('messageId', '=', messageId)
    .returning('storageKey')
    .execute();
  await markLoose(
    db,
    removed.map(({ storageKey }) => storageKey),
  );
  return removed.length;
}
