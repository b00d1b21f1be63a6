import type { NewTicket } from '@schooldesk/contract/tickets/inputs';
import type { Change, UserChange } from '../../platform/change';
import { newId } from '../../platform/ids';
import { Problem } from '../../platform/problem';
import { worksQueue } from '../queues/policy';
import { chooseQueue } from '../queues/service';
import type { TicketRow } from './schema';

type Needed = 'queueId' | 'subject' | 'description' | 'priority' | 'requesterId';
type Optional =
  'id' | 'assetId' | 'personId' | 'location' | 'dueAt' | 'requestId' | 'hiddenFromPersonId' | 'delegateId';
export type TicketFields = Pick<TicketRow, Needed> & Partial<Pick<TicketRow, Optional>>;

/** Numbers and stores a ticket whose fields the caller has checked. */
export async function insertTicket(change: Change, { id = newId(), ...fields }: TicketFields): Promise<TicketRow> {
  const { db, workspaceId, now } = change;
  const { last } = await db
    .selectFrom('tickets')
    .select((eb) => eb.fn.max<number | null>('number').as('last'))
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirstOrThrow();
  change.touch('tickets');
  return db
    .insertInto('tickets')
    .values({
      ...fields,
      id,
      workspaceId,
      number: (last ?? 0) + 1,
      status: 'new',
      version: 1,
      totalMinutes: 0,
      createdAt: now,
      updatedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function requireInWorkspace(
  change: Change,
  table: 'assets' | 'people' | 'users',
  field: string,
  id?: string | null,
) {
  if (!id) return;
  const row = await change.db
    .selectFrom(table)
    .select('id')
    .where('id', '=', id)
    .where('workspaceId', '=', change.workspaceId)
    .executeTakeFirst();
  if (!row) throw Problem.invalid(field, 'That record was not found.');
}

export async function createTicket(change: UserChange, { kind, ...input }: NewTicket): Promise<string> {
  const { actor } = change;
  const queue = await chooseQueue(change, { queueId: input.queueId, kind });
  const requesterId = input.requesterId ?? actor.id;
  if (requesterId !== actor.id && !worksQueue(actor, queue.id)) throw Problem.forbidden();
  await requireInWorkspace(change, 'users', 'requesterId', input.requesterId);
  await requireInWorkspace(change, 'assets', 'assetId', input.assetId);
  await requireInWorkspace(change, 'people', 'personId', input.personId);
  return (await insertTicket(change, { ...input, queueId: queue.id, requesterId })).id;
}
