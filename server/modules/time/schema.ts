import type { TimeEntry } from '@schooldesk/contract/time/schemas';
import { belongsTo, deletedWith, type Migrations, primary, required } from '../../platform/database/migrate';

declare module '../../platform/database/tables' {
  interface Tables {
    timeEntries: Omit<TimeEntry, 'userName'>;
    /** `stoppedAt` is set when a later timer of the same user takes over. */
    timers: { id: string; userId: string; ticketId: string; startedAt: string; stoppedAt: string | null };
    /** Kept so that a start which arrives late cannot bring a timer back. */
    endedTimers: { id: string; userId: string };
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
    await db.schema
      .createTable('timers')
      .addColumn('id', text, required)
      .addColumn('userId', text, deletedWith('users.id'))
      .addColumn('ticketId', text, belongsTo('tickets.id'))
      .addColumn('startedAt', text, required)
      .addColumn('stoppedAt', text)
      .addPrimaryKeyConstraint('timersKey', ['userId', 'id'])
      .execute();
    await db.schema
      .createTable('endedTimers')
      .addColumn('id', text, required)
      .addColumn('userId', text, deletedWith('users.id'))
      .addPrimaryKeyConstraint('endedTimersKey', ['userId', 'id'])
      .execute();
  },
};
