import type { FieldChange } from '@schooldesk/contract/tickets/inputs';
import type { HistoryField } from '@schooldesk/contract/tickets/schemas';
import { compact } from 'es-toolkit';
import type { UserChange } from '../../platform/change';
import { Problem } from '../../platform/problem';
import { FIELD_COLUMNS } from './history';
import { recordName } from './references';
import type { TicketRow } from './schema';

const FIELD_WORDS: Partial<Record<HistoryField, string>> = { dueAt: 'due date', boardTitle: 'title on the board' };

type Seen = { seenVersion: number; outboxId?: string };

/** What a change would overwrite or disregard. Nothing, when the ticket is as wanted already. */
function atStake(ticket: TicketRow, wanted: FieldChange): (HistoryField | 'replies')[] {
  const differs = ticket[FIELD_COLUMNS[wanted.field]] !== wanted.to;
  if (wanted.field !== 'status')
    return differs ? compact([wanted.field, wanted.field === 'queue' && ticket.assigneeId !== null && 'assignee']) : [];
  // Marking a duplicate replaces the link to an original, and reopening ends it.
  const relinks = (differs || wanted.duplicateOfId) && (wanted.duplicateOfId ?? null) !== ticket.duplicateOfId;
  return compact([differs && 'replies', differs && 'status', Boolean(relinks) && 'duplicateOf']);
}

async function unseenReply({ db, actor }: UserChange, ticket: TicketRow, { seenVersion }: Seen) {
  const reply = await db
    .selectFrom('ticketMessages')
    .innerJoin('users', 'users.id', 'authorId')
    .select('users.name')
    .where('ticketId', '=', ticket.id)
    .where('replyVersion', '>', seenVersion)
    .where('authorId', '!=', actor.id)
    .limit(1)
    .executeTakeFirst();
  return reply && `${reply.name} replied first.`;
}

/** Only a field's latest deliberate change counts, and only if another outbox made it. */
async function unseenEdit(change: UserChange, ticket: TicketRow, field: HistoryField, { seenVersion, outboxId }: Seen) {
  const latest = await change.db
    .selectFrom('ticketHistory')
    .select(['outboxId', 'byId'])
    .where((eb) => eb.and({ ticketId: ticket.id, field, automatic: 0 }))
    .where('version', '>', seenVersion)
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latest || (outboxId && latest.outboxId === outboxId)) return undefined;
  const holder = field === 'assignee' && (await recordName(change, 'users', ticket.assigneeId));
  if (holder) return `${holder} has this ticket.`;
  const editor = (await recordName(change, 'users', latest.byId)) ?? 'Someone else';
  if (field === 'duplicateOf') return `${editor} marked it as a duplicate first.`;
  return `${editor} changed the ${FIELD_WORDS[field] ?? field} first.`;
}

async function isLostVersion({ db }: UserChange, ticket: TicketRow, version: number): Promise<boolean> {
  if (version > ticket.version) return true;
  const gaps = await db.selectFrom('lostVersions').selectAll().where('ticketId', '=', ticket.id).execute();
  return gaps.some(({ restoredAs, resumedAs }) => restoredAs < version && version < resumedAs);
}

/** Refuses a change that was chosen without sight of something that bears on it, and says what. */
export async function refuseIfUnseen(change: UserChange, ticket: TicketRow, wanted: FieldChange): Promise<void> {
  const { seenVersion = ticket.version, outboxId } = wanted;
  if (seenVersion === ticket.version) return;
  const seen = { seenVersion, outboxId };
  const parts = atStake(ticket, wanted);
  if (parts.length > 0 && (await isLostVersion(change, ticket, seenVersion)))
    throw Problem.conflict('conflict', 'The ticket has lost changes that you saw. A backup may have been restored.');
  for (const part of parts) {
    const reason = await (part === 'replies'
      ? unseenReply(change, ticket, seen)
      : unseenEdit(change, ticket, part, seen));
    if (reason) throw Problem.conflict('conflict', reason);
  }
}
