import { sql } from 'kysely';
import type { Flag } from '../../../platform/database/tables';
import { deletedWith, type Migrations, required } from '../../../platform/database/migrate';

export type AlarmKind = 'untouched' | 'overdue' | 'unanswered';

declare module '../../../platform/database/tables' {
  interface Tables {
    /** The thresholds of active tickets. One that has `rung` is kept, in case the clock was wrong. */
    ticketAlarms: {
      ticketId: string;
      kind: AlarmKind;
      workspaceId: string;
      setAt: string;
      ringsAt: string;
      rung: Flag;
    };
  }
}

export const alarmMigrations: Migrations = {
  '0002_221_ticket_alarms': async ({ db, text }) => {
    await db.schema
      .createTable('ticketAlarms')
      .addColumn('ticketId', text, deletedWith('tickets.id'))
      .addColumn('kind', text, required)
      .addColumn('workspaceId', text, required)
      .addColumn('setAt', text, required)
      .addColumn('ringsAt', text, required)
      .addPrimaryKeyConstraint('ticketAlarmsKey', ['ticketId', 'kind'])
      .execute();
    await db.schema.createIndex('ticketAlarmsByTime').on('ticketAlarms').columns(['workspaceId', 'ringsAt']).execute();
    // School time needs the workspace's calendar, so a task sets the alarms of the tickets that are there.
    const now = new Date().toISOString();
    await sql`insert into tasks (id, name, "workspaceId", payload, attempts, "scheduledAt", "dueAt")
      select 'set-ticket-alarms:' || id, 'set-ticket-alarms', id, '{}', 0, ${now}, ${now} from workspaces`.execute(db);
  },

  '0002_240_rung_alarms': async ({ db }) => {
    await db.schema
      .alterTable('ticketAlarms')
      .addColumn('rung', 'integer', (column) => column.notNull().defaultTo(0))
      .execute();
    await db.schema.dropIndex('ticketAlarmsByTime').execute();
    await db.schema
      .createIndex('ticketAlarmsByTime')
      .on('ticketAlarms')
      .columns(['workspaceId', 'rung', 'ringsAt'])
      .execute();
  },
};
