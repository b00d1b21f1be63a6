import { sql } from 'kysely';
import { deletedWith, type Migrations, primary, required } from '../../../platform/database/migrate';
import type { Flag } from '../../../platform/database/tables';

declare module '../../../platform/database/tables' {
  interface Tables {
    ticketSteps: { id: string; ticketId: string; position: number; label: string; done: Flag };
  }
}

export const stepMigrations: Migrations = {
  '0002_220_ticket_steps': async ({ db, text }) => {
    await db.schema
      .createTable('ticketSteps')
      .addColumn('id', text, primary)
      .addColumn('ticketId', text, deletedWith('tickets.id'))
      .addColumn('position', 'integer', required)
      .addColumn('label', text, required)
      .addColumn('done', 'smallint', required)
      .execute();
    await db.schema.createIndex('ticketStepsByTicket').on('ticketSteps').columns(['ticketId', 'position']).execute();
    await sql`insert into "ticketSteps" (id, "ticketId", position, label, done)
      select step.id, "linkedTicketId", row_number() over (partition by "requestId" order by step.id), label, done
      from "requestSteps" step join requests on requests.id = "requestId"`.execute(db);
    await db.schema.dropTable('requestSteps').execute();
  },
};
