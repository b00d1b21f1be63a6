import type { TimeEntry } from '@schooldesk/contract/time/schemas';
import { belongsTo, type Migrations, primary, required } from '../../platform/database/migrate';

declare module '../../platform/database/tables' {
  interface Tables {
    timeEntries: Omit<TimeEntry, 'userName'>;
  }
}

export const timeMigrations: Migrations = {
  '0001_100_time': async ({ db, text }) => {
    await db.schema
      .createTable('timeEntries')
      .addColumn('id', text, primary)
      .addColumn('ticketId', text, belongsTo('tickets.id'))
      .addColumn('userId', text, belongsTo('users.id'))
      .addColumn('minutes', 'integer', required)
      .addColumn('note', text)
      .addColumn('startedAt', text)
      .addColumn('createdAt', text, required)
      .execute();
    await db.schema.createIndex('timeEntriesByTicket').on('timeEntries').column('ticketId').execute();
  },
};
