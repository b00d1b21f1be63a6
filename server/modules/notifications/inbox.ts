import type { InboxItem } from '@schooldesk/contract/notifications/schemas';
import { READS_ALERTS } from '@schooldesk/contract/operations/rules';
import { allows } from '@schooldesk/contract/permissions';
import { headlineOf } from '@schooldesk/contract/requests/answers';
import type { Answers } from '@schooldesk/contract/requests/definition';
import type { InferResult } from 'kysely';
import { z } from 'zod';
import type { Reading, UserChange } from '../../platform/change';
import { readCursor, toPage } from '../../platform/paging';
import { found } from '../../platform/problem';
import { visibleRequests } from '../requests';
import { visibleTickets } from '../tickets';

/**
 * Access is judged when the inbox is read, since a user may have lost sight of a record after being told of it. Each
 * join names its kind: callers choose ids, so an id may also be that of another kind's record, which they may not see.
 */
const visibleItems = ({ db, actor }: Reading) =>
  db
    .selectFrom('notifications')
    .leftJoin('tickets', (join) =>
      join.onRef('tickets.id', '=', 'notifications.recordId').on('notifications.kind', '=', 'ticket'),
    )
    .where('notifications.userId', '=', actor.id)
    .where((eb) => {
      const is = (kind: InboxItem['kind']) => eb('notifications.kind', '=', kind);
      const request = eb
        .selectFrom('requests')
        .select('requests.id')
        .whereRef('requests.id', '=', 'notifications.recordId')
        .where(visibleRequests(actor));
      return eb.or([
        eb.and([is('ticket'), visibleTickets(actor)]),
        eb.and([is('request'), eb.exists(request)]),
        eb.and([is('alert'), eb.lit(allows(actor, READS_ALERTS))]),
      ]);
    });

const selectItems = (reading: Reading) =>
  visibleItems(reading)
    .leftJoin('requests as about', (join) =>
      join.onRef('about.id', '=', 'notifications.recordId').on('notifications.kind', '=', 'request'),
    )
    .selectAll('notifications')
    .select(['tickets.subject', 'about.type', 'about.formData']);

type Row = InferResult<ReturnType<typeof selectItems>>[number];

const toItem = ({ type, formData, subject, read, ...row }: Row): InboxItem => ({
  ...row,
  subject: type && formData ? headlineOf({ type, formData: JSON.parse(formData) as Answers }) : subject,
  read: Boolean(read),
});

export async function listInbox(reading: Reading, { cursor, limit }: { cursor?: string; limit: number }) {
  const before = readCursor(cursor, z.tuple([z.string(), z.string()]));
  let items = selectItems(reading).orderBy('notifications.createdAt', 'desc').orderBy('notifications.id', 'desc');
  if (before) {
    items = items.where((eb) =>
      eb(eb.refTuple('notifications.createdAt', 'notifications.id'), '<', eb.tuple(...before)),
    );
  }
  const rows = await items.limit(limit + 1).execute();
  return toPage(rows.map(toItem), limit, (item) => [item.createdAt, item.id]);
}

export async function countUnread(reading: Reading) {
  const { count } = await visibleItems(reading)
    .select((eb) => eb.fn.countAll().as('count'))
    .where('notifications.read', '=', 0)
    .executeTakeFirstOrThrow();
  return { unread: Number(count) };
}

export async function readItem(reading: Reading, id: string) {
  return toItem(
    found(await selectItems(reading).where('notifications.id', '=', id).executeTakeFirst(), 'Notification'),
  );
}

const markOwnRead = ({ db, actor }: UserChange) =>
  db.updateTable('notifications').set({ read: 1 }).where('userId', '=', actor.id).where('read', '=', 0);

export async function markRead(change: UserChange, id: string): Promise<string> {
  await readItem(change, id);
  await markOwnRead(change).where('id', '=', id).execute();
  change.touch('notifications');
  return id;
}

export async function markAllRead(change: UserChange, until = change.now): Promise<void> {
  await markOwnRead(change).where('createdAt', '<=', until).execute();
  change.touch('notifications');
}
