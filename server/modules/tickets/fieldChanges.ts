import type { FieldChange } from '@schooldesk/contract/tickets/inputs';
import { statusAfterAssignment, statusMovesFrom } from '@schooldesk/contract/tickets/rules';
import type { UserChange } from '../../platform/change';
import { Problem } from '../../platform/problem';
import { loadActor } from '../users/actors';
import { FIELD_COLUMNS, setField } from './history';
import { findVisibleTicket, ticketToWork } from './policy';
import type { TicketRow } from './schema';

/** Only another outbox's deliberate change to the same field, made after the user looked, is a conflict. */
async function refuseUnseenChange({ db }: UserChange, ticketId: string, { field, seenVersion, outboxId }: FieldChange) {
  if (seenVersion === undefined) return;
  const latest = await db
    .selectFrom('statusChanges')
    .select(['version', 'outboxId'])
    .where((eb) => eb.and({ ticketId, field, automatic: 0 }))
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (latest && latest.version > seenVersion && (!outboxId || latest.outboxId !== outboxId)) {
    throw Problem.conflict('conflict', `Someone else changed the ${field} first.`);
  }
}

async function assign(change: UserChange, ticket: TicketRow, assigneeId: string | null, outboxId?: string) {
  const { db } = change;
  const assignee = assigneeId ? await loadActor(db, assigneeId) : undefined;
  const seen = assignee && (await findVisibleTicket({ ...change, actor: assignee }, ticket.id));
  if (assigneeId && !seen?.canWork) throw Problem.invalid('to', 'Choose someone who works this queue.');
  const previous = await db.selectFrom('users').select('name').where('id', '=', ticket.assigneeId).executeTakeFirst();
  const names = { fromName: previous?.name, toName: assignee?.name };
  const assigned = await setField(change, ticket, { field: 'assignee', to: assigneeId, outboxId, ...names });
  await setField(change, assigned, {
    field: 'status',
    to: statusAfterAssignment(ticket.status, assigneeId),
    automatic: true,
  });
}

export async function changeField(change: UserChange, ticketId: string, wanted: FieldChange): Promise<void> {
  const ticket = await ticketToWork(change, ticketId);
  if (ticket[FIELD_COLUMNS[wanted.field]] === wanted.to) return;
  await refuseUnseenChange(change, ticketId, wanted);
  if (wanted.field === 'assignee') return assign(change, ticket, wanted.to, wanted.outboxId);
  if (wanted.field === 'status' && !statusMovesFrom(ticket.status).includes(wanted.to)) {
    throw Problem.conflict('illegal_move', `A ticket cannot go from ${ticket.status} to ${wanted.to}.`);
  }
  await setField(change, ticket, { field: wanted.field, to: wanted.to, outboxId: wanted.outboxId });
}
