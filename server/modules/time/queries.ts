import type { TimeEntry } from '@schooldesk/contract/time/schemas';
import type { Db } from '../../platform/database/tables';

export function listTimeEntries(db: Db, ticketId: string): Promise<TimeEntry[]> {
  return db
    .selectFrom('timeEntries')
    .innerJoin('users', 'users.id', 'timeEntries.userId')
    .selectAll('timeEntries')
    .select('users.name as userName')
    .where('ticketId', '=', ticketId)
    .orderBy('timeEntries.createdAt')
    .execute();
}
