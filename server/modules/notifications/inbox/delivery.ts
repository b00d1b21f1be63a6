import { expressionBuilder } from 'kysely';
import type { Listeners } from '../../../platform/change';
import { insertRows } from '../../../platform/database/rows';
import type { Tables } from '../../../platform/database/tables';
import { newId } from '../../../platform/ids';
import { workersOf } from '../../tickets';
import { touchInboxes } from './touch';

export const inboxDelivery: Listeners = {
  async 'news.told'(change, { news, recipients }) {
    const shared = { ...news, details: JSON.stringify(news.details), read: 0 as const, createdAt: change.now };
    const rows = recipients.map(({ userId, viaQueueId, viaRequestType }) => ({
      ...shared,
      id: newId(),
      userId,
      scope: viaQueueId ?? viaRequestType ?? news.kind,
    }));
    await insertRows(change.db, 'notifications', rows);
    touchInboxes(change, recipients);
  },

  async 'news.outdated'(change, { type, recordId, userIds, erase }) {
    if (userIds.length === 0) return;
    const eb = expressionBuilder<Tables, 'notifications'>();
    const told = eb.and({ recordId, type }).and('userId', 'in', userIds);
    const outdating = erase
      ? change.db.deleteFrom('notifications').where(told).returning('userId')
      : change.db.updateTable('notifications').set({ read: 1 }).where(told).where('read', '=', 0).returning('userId');
    touchInboxes(change, await outdating.execute());
  },

  async 'news.withdrawn'(change, { recordId, messageId }) {
    const removed = await change.db
      .deleteFrom('notifications')
      .where((eb) => eb.and({ kind: 'ticket', recordId, messageId }))
      .returning('userId')
      .execute();
    touchInboxes(change, removed);
  },

  async 'ticket.moved'(change, { ticket }) {
    const moved = await change.db
      .updateTable('notifications')
      .set({ scope: ticket.queueId })
      .where((eb) => eb.and({ kind: 'ticket', recordId: ticket.id }))
      .where('scope', '!=', 'ticket')
      .returning('userId')
      .execute();
    // Those who had lost sight of the ticket may have their items back.
    const workerIds = await workersOf(change, ticket);
    touchInboxes(
      change,
      moved.filter(({ userId }) => workerIds.includes(userId)),
    );
  },
};
