import type { Schedule } from '@schooldesk/contract/recurring/rules';
import { belongsTo, type Migrations, primary, references, required } from '../../platform/database/migrate';

export interface RecurringRow {
  id: string;
  workspaceId: string;
  subject: string;
  queueId: string;
  schoolId: string | null;
  assetId: string | null;
  /** JSON. */
  steps: string;
  startsOn: string;
  everyCount: number;
  everyUnit: Schedule['every']['unit'];
  /** Null while it is paused. */
  nextOn: string | null;
  lastOpenedOn: string | null;
  /** Its tickets are opened in this user's name. */
  createdById: string;
}

declare module '../../platform/database/tables' {
  interface Tables {
    recurringTickets: RecurringRow;
  }
}

export const recurringMigrations: Migrations = {
  '0002_222_recurring_tickets': async ({ db, text }) => {
    await db.schema
      .createTable('recurringTickets')
      .addColumn('id', text, primary)
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('subject', text, required)
      .addColumn('queueId', text, belongsTo('queues.id'))
      .addColumn('schoolId', text, references('schools.id'))
      .addColumn('assetId', text, (column) => column.references('assets.id').onDelete('set null'))
      .addColumn('steps', text, required)
      .addColumn('startsOn', text, required)
      .addColumn('everyCount', 'integer', required)
      .addColumn('everyUnit', text, required)
      .addColumn('nextOn', text)
      .addColumn('lastOpenedOn', text)
      .addColumn('createdById', text, belongsTo('users.id'))
      .execute();
    await db.schema
      .createIndex('recurringTicketsByWorkspace')
      .on('recurringTickets')
      .columns(['workspaceId', 'subject', 'id'])
      .execute();
  },
};
