import { PRIORITIES, type Priority } from '@schooldesk/contract/tickets/rules';
import { sumBy } from 'es-toolkit';
import type { Change } from '../../../platform/change';
import { readCalendar, schoolHoursAfter } from '../dueDates';
import type { TicketRow } from '../schema';
import { schoolHoursBetween } from '../schoolTime';

const MINUTE_MS = 60_000;

/** In these a ticket waits for its requester, and not for its workers. */
export const isWaiting = (status: string | null) => status === 'pending' || status === 'resolved';

/** Each time that a ticket has waited, oldest first. The last has no `to` while it goes on. */
async function listWaits({ db }: Change, ticket: TicketRow) {
  const moves = await db
    .selectFrom('ticketHistory')
    .select(['to', 'at'])
    .where((eb) => eb.and({ ticketId: ticket.id, field: 'status' }))
    .orderBy('version')
    .execute();
  // A “Me too” waits from the start, and an imported ticket can arrive waiting. Neither has a line for that.
  const waitsSince = ticket.duplicateOfId ? ticket.createdAt : (ticket.resolvedAt ?? ticket.updatedAt);
  if (moves.length === 0) moves.push({ to: ticket.status, at: waitsSince });
  const waits: { from: string; to?: string }[] = [];
  for (const { to: status, at } of moves) {
    const current = waits.find(({ to }) => !to);
    if (isWaiting(status) && !current) waits.push({ from: at });
    if (!isWaiting(status) && current) current.to = at;
  }
  return waits;
}

/** The due date of a waiting ticket once it opens again: later by the school time that it waited. */
export async function dueAfterWait(change: Change, ticket: TicketRow): Promise<string | null> {
  const { dueAt, dueByHand } = ticket;
  if (!dueAt || dueByHand) return dueAt;
  const calendar = await readCalendar(change);
  const since = (await listWaits(change, ticket)).at(-1)?.from ?? change.now;
  const waited = schoolHoursBetween(Date.parse(since), Date.parse(change.now), calendar);
  return waited > 0 ? schoolHoursAfter(dueAt, waited, calendar) : dueAt;
}

/**
 * A higher priority's time runs from now, and never makes the date later. A lower one's runs from the ticket's creation,
 * not counting its waits, and never makes the date earlier.
 */
export async function dueAtPriority(change: Change, ticket: TicketRow, priority: Priority): Promise<string | null> {
  const { dueAt, dueByHand, createdAt } = ticket;
  if (dueByHand) return dueAt;
  const calendar = await readCalendar(change);
  const hours = calendar.dueHours[priority];
  if (PRIORITIES.indexOf(priority) > PRIORITIES.indexOf(ticket.priority)) {
    const ageMs = Date.parse(change.now) - Date.parse(createdAt);
    // In whole minutes of age, so that raising it at once gives the date that it would have been opened with.
    const from = new Date(Date.parse(change.now) - (ageMs % MINUTE_MS)).toISOString();
    const raised = schoolHoursAfter(from, hours, calendar);
    return dueAt && dueAt < raised ? dueAt : raised;
  }
  const waited = sumBy(await listWaits(change, ticket), ({ from, to = from }) =>
    schoolHoursBetween(Date.parse(from), Date.parse(to), calendar),
  );
  const lowered = schoolHoursAfter(createdAt, hours + waited, calendar);
  return dueAt && dueAt > lowered ? dueAt : lowered;
}
