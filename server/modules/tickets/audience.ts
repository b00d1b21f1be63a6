import { namedIn } from '@schooldesk/contract/tickets/mentions';
import { compact } from 'es-toolkit';
import type { Change } from '../../platform/change';
import { isHiddenFrom, type Secrecy } from '../../platform/secrecy';
import { loadActor, usersWith } from '../users';
import { findVisibleTicket } from './policy';
import type { TicketRow } from './schema';

/** The ticket as another user finds it today: undefined when they are deactivated or may not see it. */
export async function ticketSeenBy(change: Change, userId: string, ticketId: string) {
  const actor = await loadActor(change.db, userId);
  return actor && findVisibleTicket({ ...change, actor }, ticketId);
}

/** The active users who work a queue's tickets, less those from whom this one is hidden. */
export async function workersOf(
  { db, workspaceId }: Pick<Change, 'db' | 'workspaceId'>,
  { queueId, ...secrecy }: Pick<TicketRow, 'queueId' | keyof Secrecy>,
): Promise<string[]> {
  const members = db.selectFrom('queueMembers').select('userId').where('queueId', '=', queueId);
  const workers = await usersWith(db, workspaceId, 'tickets.work')
    .select(['id', 'personId'])
    .where('id', 'in', members)
    .union(usersWith(db, workspaceId, 'tickets.workAll').select(['id', 'personId']))
    .execute();
  return workers.filter(({ personId }) => !isHiddenFrom(secrecy, personId)).map(({ id }) => id);
}

/** Those who may read the ticket's notes and whom this one names with an @. */
export async function namedInNote(change: Change, ticket: TicketRow, messageId: string): Promise<string[]> {
  const { db } = change;
  const note = db.selectFrom('ticketMessages').select('body').where('id', '=', messageId);
  const { body } = await note.executeTakeFirstOrThrow();
  if (!body.includes('@')) return [];
  const ids = compact([...(await workersOf(change, ticket)), ticket.delegateId]);
  if (ids.length === 0) return [];
  const workers = await db.selectFrom('users').select(['id', 'name', 'email']).where('id', 'in', ids).execute();
  return namedIn(body, workers).map(({ id }) => id);
}
