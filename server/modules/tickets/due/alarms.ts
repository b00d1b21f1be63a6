import { ACTIVE_STATUSES, PATIENCE } from '@schooldesk/contract/tickets/rules';
import type { Change, Events } from '../../../platform/change';
import { type Db, flag } from '../../../platform/database/tables';
import { readCalendar, schoolDaysAfter, schoolHoursAfter } from '../dueDates';
import type { TicketRow } from '../schema';
import type { AlarmKind } from './schema';

interface Alarm {
  /** Whether a ticket is in the state that this alarm times. */
  times(ticket: TicketRow): boolean;
  ringsAt(change: Change, ticket: TicketRow, since: string): Promise<string>;
}

const ALARMS: Record<AlarmKind, Alarm> = {
  untouched: {
    times: ({ priority }) => priority === 'urgent',
    ringsAt: async (change, _ticket, since) =>
      schoolHoursAfter(since, PATIENCE.untouchedSchoolMinutes / 60, await readCalendar(change)),
  },
  overdue: {
    times: ({ dueAt }) => dueAt !== null,
    ringsAt: (_change, { dueAt }) => Promise.resolve(dueAt!),
  },
  unanswered: {
    times: ({ status }) => status === 'pending',
    ringsAt: async (change, _ticket, since) => (await schoolDaysAfter(change, PATIENCE.pendingSchoolDays))(since),
  },
};
const KINDS = Object.keys(ALARMS) as AlarmKind[];

/** A duplicate waits for its original, which has alarms of its own. */
const isTimed = (kind: AlarmKind, ticket: TicketRow) =>
  ACTIVE_STATUSES.includes(ticket.status) && !ticket.duplicateOfId && ALARMS[kind].times(ticket);

async function storeAlarm(
  { db, workspaceId }: Change,
  ticketId: string,
  kind: AlarmKind,
  times: { setAt: string; ringsAt: string },
) {
  const armed = { ...times, rung: flag(false) };
  await db
    .insertInto('ticketAlarms')
    .values({ ticketId, kind, workspaceId, ...armed })
    .onConflict((conflict) => conflict.columns(['ticketId', 'kind']).doUpdateSet(armed))
    .execute();
}

export async function armAlarm(change: Change, ticket: TicketRow, kind: AlarmKind, setAt: string): Promise<void> {
  await storeAlarm(change, ticket.id, kind, { setAt, ringsAt: await ALARMS[kind].ringsAt(change, ticket, setAt) });
}

async function clearAlarm(db: Db, ticketId: string, kind: AlarmKind): Promise<void> {
  await db
    .deleteFrom('ticketAlarms')
    .where((eb) => eb.and({ ticketId, kind }))
    .execute();
}

async function pendingSince({ db }: Change, ticket: TicketRow): Promise<string> {
  const move = await db
    .selectFrom('ticketHistory')
    .select('at')
    .where((eb) => eb.and({ ticketId: ticket.id, field: 'status' }))
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();
  return move?.at ?? ticket.updatedAt;
}

/** For a ticket that is new here, however old it is. The thresholds that it has passed already tell nobody. */
export async function setAlarms(change: Change, ticket: TicketRow): Promise<void> {
  for (const kind of KINDS.filter((each) => isTimed(each, ticket))) {
    const setAt = kind === 'unanswered' ? await pendingSince(change, ticket) : ticket.createdAt;
    const ringsAt = await ALARMS[kind].ringsAt(change, ticket, setAt);
    if (ringsAt > change.now) await storeAlarm(change, ticket.id, kind, { setAt, ringsAt });
  }
}

const hadFallenOverdue = ({ dueAt, resolvedAt }: TicketRow, now: string) =>
  dueAt !== null && dueAt < (resolvedAt ?? now);

/** For work that leaves no dated trace on the ticket. */
export async function noteTouch({ db }: Change, { ticket }: { ticket: TicketRow }): Promise<void> {
  await clearAlarm(db, ticket.id, 'untouched');
}

export async function resetAlarms(change: Change, { before, after }: Events['ticket.edited']): Promise<void> {
  const { db, now } = change;
  if (!before) return setAlarms(change, after);
  for (const kind of KINDS) {
    const [was, is] = [isTimed(kind, before), isTimed(kind, after)];
    if (was && !is) await clearAlarm(db, after.id, kind);
    const starts = {
      // Reopening an urgent ticket is no reason to say that nobody has touched it.
      untouched: before.priority !== after.priority,
      overdue:
        (!was || before.dueAt !== after.dueAt) && !(hadFallenOverdue(before, now) && hadFallenOverdue(after, now)),
      unanswered: !was,
    };
    if (is && starts[kind]) await armAlarm(change, after, kind, now);
  }
}
