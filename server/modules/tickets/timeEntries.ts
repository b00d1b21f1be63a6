import type { TimeEntry } from '@schooldesk/contract/time/schemas';
import { precompiled } from '../../platform/database/precompiled';
import type { Db } from '../../platform/database/tables';

const selectOfTicket = precompiled((db, { ticketId }: { ticketId: string }) =>
  db
    .selectFrom('timeEntries')
    .innerJoin('users', 'users.id', 'timeEntries.userId')
    .selectAll('timeEntries')
    .select('users.name as userName')
    .where('ticketId', '=', ticketId)
    .orderBy('timeEntries.createdAt'),
);

export const listTimeEntries = (db: Db, ticketId: string): Promise<TimeEntry[]> => selectOfTicket(db, { ticketId });
