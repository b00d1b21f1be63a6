import { sql } from 'kysely';
import { deletedWith, type Migrations, required } from '../../../platform/database/migrate';

export type AlarmKind = 'untouched' | 'overdue' | 'unanswered';

declare module '../../../platform/database/tables' {
  interface Tables {
    /** The thresholds that lie ahead of active tickets. A row goes when it rings, so it rings once. */
    ticketAlarms: { ticketId: string; kind: AlarmKind; workspaceId: string; setAt: string; ringsAt: string };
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
};
