import type { NewTimeEntry, TimeEntryEdit } from '@schooldesk/contract/time/inputs';
import type { UserChange } from '../../platform/change';
import { newId } from '../../platform/ids';
import { found, Problem } from '../../platform/problem';
import { secrecyOf } from '../../platform/secrecy';
import { audit } from '../audit';
import { refuseIfClosed, ticketToTime, ticketToWork, updateTotalMinutes } from '../tickets';
import { endTimer, ticketOfStoppedTimer } from './timers';

export async function logTime(change: UserChange, ticketId: string, entry: NewTimeEntry): Promise<string> {
  const { db, actor, now } = change;
  const id = entry.id ?? newId();
  refuseIfClosed((await ticketOfStoppedTimer(change, ticketId, id)) ?? (await ticketToTime(change, ticketId)));
  await db
    .insertInto('timeEntries')
    .values({
      ...entry,
      id,
      ticketId,
      userId: actor.id,
      startedAt: entry.startedAt ?? change.writtenAt,
      createdAt: now,
    })
    .execute();
  if (entry.id) await endTimer(change, entry.id);
  await updateTotalMinutes(change, ticketId);
  return id;
}

async function ownEntry(change: UserChange, ticketId: string, id: string) {
  const ticket = await ticketToWork(change, ticketId);
  const row = await change.db
    .selectFrom('timeEntries')
    .select(['userId', 'minutes'])
    .where((eb) => eb.and({ id, ticketId }))
    .executeTakeFirst();
  const { userId, minutes } = found(row, 'Time entry');
  if (userId !== change.actor.id) throw Problem.forbidden();
  return { number: ticket.number, minutes, trace: { recordId: ticketId, ...secrecyOf(ticket) } };
}

export async function correctTime(
  change: UserChange,
  ticketId: string,
  id: string,
  edit: TimeEntryEdit,
): Promise<string> {
  const { number, minutes, trace } = await ownEntry(change, ticketId, id);
  await change.db.updateTable('timeEntries').set(edit).where('id', '=', id).execute();
  await updateTotalMinutes(change, ticketId);
  const summary = `Corrected time on #${number} from ${minutes} to ${edit.minutes} minutes`;
  await audit(change, { ...trace, action: 'timeEntry.corrected', summary });
  return id;
}

export async function removeTime(change: UserChange, ticketId: string, id: string): Promise<void> {
  const { number, minutes, trace } = await ownEntry(change, ticketId, id);
  await change.db.deleteFrom('timeEntries').where('id', '=', id).execute();
  await updateTotalMinutes(change, ticketId);
  await audit(change, { ...trace, action: 'timeEntry.removed', summary: `Removed ${minutes} minutes from #${number}` });
}
