import type { ItemsRead } from '@schooldesk/contract/notifications/schemas';
import type { UserChange } from '../../../platform/change';
import { readItem } from './queries';
import { touchInboxes } from './touch';

export async function markRead(change: UserChange, { ids, until = change.now }: ItemsRead): Promise<void> {
  const { db, actor } = change;
  const unread = db
    .updateTable('notifications')
    .set({ read: 1 })
    .where((eb) => eb('userId', '=', actor.id).and('read', '=', eb.lit(0)));
  await (ids ? unread.where('id', 'in', ids) : unread.where('createdAt', '<=', until)).execute();
  touchInboxes(change, [{ userId: actor.id }]);
}

export async function markOneRead(change: UserChange, id: string): Promise<string> {
  await readItem(change, id);
  await markRead(change, { ids: [id] });
  return id;
}
