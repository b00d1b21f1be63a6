import type { RequestType } from '@schooldesk/contract/requests/catalog';
import { sql } from 'kysely';
import { belongsTo, type Migrations, required } from '../../platform/database/migrate';

declare module '../../platform/database/tables' {
  interface Tables {
    /** Every version of a type's form. `questions` is JSON. */
    requestForms: {
      workspaceId: string;
      type: RequestType;
      version: number;
      questions: string;
      /** No foreign key: when the team is deleted, the type is left to admins rather than opened to everyone. */
      submitterTeamId: string | null;
      createdAt: string;
    };
  }
}

export const formMigrations: Migrations = {
  '0002_420_request_forms': async ({ db, text }) => {
    await db.schema
      .createTable('requestForms')
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('type', text, required)
      .addColumn('version', 'integer', required)
      .addColumn('questions', text, required)
      .addColumn('submitterTeamId', text)
      .addColumn('createdAt', text, required)
      .addPrimaryKeyConstraint('requestFormsKey', ['workspaceId', 'type', 'version'])
      .execute();
    await db.schema.alterTable('requests').addColumn('questions', text).execute();
  },
  '0002_421_ticket_about_names': async ({ db, text }) => {
    await db.schema.alterTable('tickets').addColumn('aboutName', text).execute();
    const { rows } = await sql<{ id: string; person: string | null; formData: string }>`
      select tickets.id, person, "formData" from requests join tickets on tickets.id = "linkedTicketId"
      where type in ('employee_change', 'student_change') and description != ''`.execute(db);
    for (const { id, person, formData } of rows) {
      const { name, newPersonName } = JSON.parse(person ?? formData) as Record<string, string | undefined>;
      await sql`update tickets set "aboutName" = ${name ?? newPersonName ?? null} where id = ${id}`.execute(db);
    }
  },
};
