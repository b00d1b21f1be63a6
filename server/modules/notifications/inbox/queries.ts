import { BURST } from '@schooldesk/contract/notifications/rules';
import type { InboxItem, InboxQuery } from '@schooldesk/contract/notifications/schemas';
import { headlineOf } from '@schooldesk/contract/requests/answers';
import type { Answers } from '@schooldesk/contract/requests/definition';
import { uniq } from 'es-toolkit';
import type { Expression, InferResult, SqlBool } from 'kysely';
import { z } from 'zod';
import type { Reading } from '../../../platform/change';
import type { Db } from '../../../platform/database/tables';
import { readCursor, toPage } from '../../../platform/paging';
import { found } from '../../../platform/problem';
import type { Story } from '../news';
import { BURST_TITLES, isUrgent, titleOf } from '../titles';
import { foldBursts } from './bursts';
import { visibleItems } from './visibility';

const selectItems = (db: Db, visible: Expression<SqlBool>) =>
  db
    .selectFrom('notifications')
    .leftJoin('tickets as ticket', (join) =>
      join.onRef('ticket.id', '=', 'notifications.recordId').on('notifications.kind', '=', 'ticket'),
    )
    .leftJoin('requests as request', (join) =>
      join.onRef('request.id', '=', 'notifications.recordId').on('notifications.kind', '=', 'request'),
    )
    .leftJoin('queues as queue', 'queue.id', 'notifications.scope')
    .selectAll('notifications')
    .select(['ticket.number', 'ticket.subject', 'ticket.priority', 'ticket.status', 'queue.name as queueName'])
    .select(['request.type as requestType', 'request.formData'])
    .where(visible);

type Stored = InferResult<ReturnType<typeof selectItems>>[number];

function toItem(stored: Stored): InboxItem {
  const { type, details, requestType, formData, subject, read } = stored;
  return {
    ...stored,
    title: titleOf({ type, details: JSON.parse(details) as unknown } as Story, stored),
    subject:
      requestType && formData ? headlineOf({ type: requestType, formData: JSON.parse(formData) as Answers }) : subject,
    urgent: isUrgent(stored),
    read: Boolean(read),
  };
}

/** An urgent ticket keeps a row of its own. */
const burstKeyOf = (stored: Stored) =>
  stored.type in BURST_TITLES && stored.queueName && !isUrgent(stored)
    ? [stored.type, stored.scope, stored.read].join()
    : null;

const SUBJECTS_SHOWN = 3;

function toBurst(items: [Stored, ...Stored[]]): InboxItem {
  const [newest] = items;
  const subjects = uniq(items.map(({ subject }) => subject));
  const recordIds = uniq(items.map(({ recordId }) => recordId));
  const title = recordIds.length > 1 && BURST_TITLES[newest.type]?.(recordIds.length, newest.queueName ?? '');
  return {
    ...toItem(newest),
    ...(title && { title }),
    subject: subjects.slice(0, SUBJECTS_SHOWN).join(', '),
    burst: { queueId: newest.scope, ids: items.map(({ id }) => id), recordIds },
  };
}

const positionOf = ({ createdAt, id }: Pick<Stored, 'createdAt' | 'id'>) => [createdAt, id];

export async function listInbox(reading: Reading, { cursor, limit, fold }: InboxQuery) {
  const before = readCursor(cursor, z.tuple([z.string(), z.string()]));
  let query = selectItems(reading.db, await visibleItems(reading))
    .orderBy('notifications.createdAt', 'desc')
    .orderBy('notifications.id', 'desc');
  if (before) {
    query = query.where((eb) =>
      eb(eb.refTuple('notifications.createdAt', 'notifications.id'), '<', eb.tuple(...before)),
    );
  }
  async function readPage(most: number) {
    const stored = await query.limit(most + 1).execute();
    const foldable = stored.slice(0, most).map((one) => ({ ...one, burstKey: fold ? burstKeyOf(one) : null }));
    const { rows, taken } = foldBursts(foldable, limit);
    const items = rows.map((row) => (row.length > 1 ? toBurst(row) : toItem(row[0])));
    return { items, nextCursor: toPage(stored, taken, positionOf).nextCursor };
  }
  const page = await readPage(limit);
  const hasRoomLeft = page.nextCursor !== null && page.items.length < limit;
  return hasRoomLeft ? readPage(BURST.most) : page;
}

export async function readItem(reading: Reading, id: string) {
  const item = selectItems(reading.db, await visibleItems(reading)).where('notifications.id', '=', id);
  return toItem(found(await item.executeTakeFirst(), 'Notification'));
}
