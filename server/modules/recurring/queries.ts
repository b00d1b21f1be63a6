import type { RecurringTicket } from '@schooldesk/contract/recurring/schemas';
import type { InferResult } from 'kysely';
import { z } from 'zod';
import type { Reading } from '../../platform/change';
import { readCursor, toPage } from '../../platform/paging';
import { found } from '../../platform/problem';
import { scheduleOf } from './opening';

const selectRecurring = ({ db, actor }: Reading) =>
  db
    .selectFrom('recurringTickets as recurring')
    .innerJoin('queues', 'queues.id', 'recurring.queueId')
    .leftJoin('assets', 'assets.id', 'recurring.assetId')
    .selectAll('recurring')
    .select(['queues.name as queueName', 'assets.tag', 'assets.name as assetName'])
    .where('recurring.workspaceId', '=', actor.workspaceId);

const toRecurring = (row: InferResult<ReturnType<typeof selectRecurring>>[number]): RecurringTicket => ({
  ...row,
  ...scheduleOf(row),
  asset: row.assetId ? { id: row.assetId, tag: row.tag!, name: row.assetName! } : null,
  steps: JSON.parse(row.steps) as string[],
  paused: row.nextOn === null,
});

export async function listRecurring(reading: Reading, { cursor, limit }: { cursor?: string; limit: number }) {
  const [subject, id] = readCursor(cursor, z.tuple([z.string(), z.string()])) ?? ['', ''];
  const rows = await selectRecurring(reading)
    .where((eb) => eb(eb.refTuple('subject', 'recurring.id'), '>', eb.tuple(subject, id)))
    .orderBy('subject')
    .orderBy('recurring.id')
    .limit(limit + 1)
    .execute();
  return toPage(rows.map(toRecurring), limit, (row) => [row.subject, row.id]);
}

export async function readRecurring(reading: Reading, id: string): Promise<RecurringTicket> {
  const row = await selectRecurring(reading).where('recurring.id', '=', id).executeTakeFirst();
  return toRecurring(found(row, 'Recurring ticket'));
}
