import type { Outcome } from '@schooldesk/contract/tickets/inputs';
import type { HistoryField } from '@schooldesk/contract/tickets/schemas';
import { type Change, emit } from '../../platform/change';
import { flag } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { dueAfterWait, isWaiting } from './due/fairness';
import type { TicketRow } from './schema';
import { updateTicketRow } from './store';
import { nextThreadTime } from './threadOrder';

export const FIELD_COLUMNS = {
  status: 'status',
  priority: 'priority',
  assignee: 'assigneeId',
  subject: 'subject',
  queue: 'queueId',
  asset: 'assetId',
  school: 'schoolId',
  category: 'categoryId',
  location: 'location',
  dueAt: 'dueAt',
  duplicateOf: 'duplicateOfId',
  requester: 'requesterId',
  person: 'personId',
  followers: 'followerIds',
  originalStatus: 'originalStatus',
  boardTitle: 'boardTitle',
} as const satisfies Record<HistoryField, keyof TicketRow>;

interface FieldEdit<Field extends HistoryField> {
  field: Field;
  to: TicketRow[(typeof FIELD_COLUMNS)[Field]];
  fromName?: string | null;
  toName?: string | null;
  /** The change follows from another one, so it never counts as a conflict. */
  automatic?: boolean;
  outboxId?: string;
  /** Passed on to those who listen for a change of status. */
  outcome?: Outcome;
}

/** The one way that a ticket's field changes: with a new version and a line of history. */
export async function setField<Field extends HistoryField>(
  change: Change,
  ticket: TicketRow,
  { automatic = false, outcome, ...edit }: FieldEdit<Field>,
): Promise<TicketRow> {
  const { db, actor, now, writtenAt } = change;
  const column: (typeof FIELD_COLUMNS)[HistoryField] = FIELD_COLUMNS[edit.field];
  const from = ticket[column];
  if (from === edit.to) return ticket;
  const resumes = edit.field === 'status' && edit.to === 'open' && isWaiting(ticket.status);
  const dueAt = resumes ? await dueAfterWait(change, ticket) : undefined;
  const version = ticket.version + 1;
  const resolvedAt =
    edit.field === 'status' && edit.to !== 'closed' ? (edit.to === 'resolved' ? now : null) : ticket.resolvedAt;
  const patch = { [column]: edit.to, version, updatedAt: now, resolvedAt };
  await updateTicketRow(change, ticket.id, patch);
  await db
    .insertInto('ticketHistory')
    .values({
      ...edit,
      id: newId(),
      ticketId: ticket.id,
      from,
      byId: actor?.id,
      at: await nextThreadTime(change, ticket),
      writtenAt,
      version,
      automatic: flag(automatic),
    })
    .execute();
  let changed = { ...ticket, ...patch };
  if (dueAt) changed = await setField(change, changed, { field: 'dueAt', to: dueAt, automatic: true });
  if (edit.field === 'status')
    await emit(change, 'ticket.statusChanged', { ticket: changed, from: ticket.status, outcome });
  return changed;
}

/** A routed ticket's first line of history. */
export async function recordRouting({ db }: Change, ticket: TicketRow, routed: { toName: string; rule: string }) {
  const { id: ticketId, queueId: to, createdAt: at, version } = ticket;
  const line = { ...routed, id: newId(), ticketId, field: 'queue', to, at, version, automatic: flag(true) } as const;
  await db.insertInto('ticketHistory').values(line).execute();
}
