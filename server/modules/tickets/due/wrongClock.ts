import { type Change, emit } from '../../../platform/change';
import { latestPossible } from '../../../platform/clock';
import type { Db, Tables } from '../../../platform/database/tables';
import { defaultDueAt } from '../dueDates';
import { setField } from '../history';
import type { TicketRow } from '../schema';
import { readTicketRow } from '../store';
import { armAlarm } from './alarms';
import type { AlarmKind } from './schema';

declare module '../../../platform/change' {
  interface Events {
    /** What `ticket.alarmRang` told was untrue, and is told again when its time comes. */
    'ticket.alarmRangEarly': { ticket: TicketRow; kind: AlarmKind };
  }
}

/** Those that were set, or rang, in what is now the future: the clock was ahead, and has been put right. */
export function mistimedAlarms(db: Db, workspaceId: string) {
  const latest = latestPossible();
  return db
    .selectFrom('ticketAlarms')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where((eb) => eb('setAt', '>', latest).or(eb('rung', '=', 1).and('ringsAt', '>', latest)));
}

/** A date that was counted from the wrong clock becomes no later than a new ticket's. */
async function mendDueDate(change: Change, ticket: TicketRow): Promise<TicketRow> {
  const to = await defaultDueAt(change, ticket.priority, change.now);
  if (ticket.dueByHand || !ticket.dueAt || ticket.dueAt <= to) return ticket;
  return setField(change, ticket, { field: 'dueAt', to, automatic: true });
}

export async function mendAlarm(change: Change, { ticketId, kind, setAt, rung }: Tables['ticketAlarms']) {
  const stored = await readTicketRow(change, ticketId);
  const wasSetAhead = setAt > change.now;
  const ticket = wasSetAhead && kind === 'overdue' ? await mendDueDate(change, stored) : stored;
  await armAlarm(change, ticket, kind, wasSetAhead ? change.now : setAt);
  if (rung) await emit(change, 'ticket.alarmRangEarly', { ticket, kind });
}
