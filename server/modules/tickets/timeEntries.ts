import type { TimeEntry } from '@schooldesk/contract/time/schemas';
import { sumBy } from 'es-toolkit';
import type { Change } from '../../platform/change';
import { keyed } from '../../platform/database/precompiled';
import type { Db } from '../../platform/database/tables';
import { readTicketRow, updateTicketRow } from './store';
import { touchTicket } from './updates';

/** A ticket shows its time entries and their total. The `time` module writes the entries. */

const selectOfTicket = keyed((db, { ticketId }: { ticketId: string }) =>
  db
    .selectFrom('timeEntries')
    .innerJoin('users', 'users.id', 'timeEntries.userId')
    .selectAll('timeEntries')
    .select('users.name as userName')
    .where('ticketId', '=', ticketId)
    .orderBy((eb) => eb.fn.coalesce('startedAt', 'timeEntries.createdAt')),
);

export const listTimeEntries = (db: Db, ticketId: string): Promise<TimeEntry[]> => selectOfTicket(db, { ticketId });

export async function updateTotalMinutes(change: Change, ticketId: string): Promise<void> {
  const entries = await change.db
    .selectFrom('timeEntries')
    .select('minutes')
    .where('ticketId', '=', ticketId)
    .execute();
  await updateTicketRow(change, ticketId, { totalMinutes: sumBy(entries, ({ minutes }) => minutes) });
  touchTicket(change, await readTicketRow(change, ticketId), { internal: true });
}
