import { sql } from 'kysely';
import type { Migrations } from '../../../platform/database/migrate';

export const countMigrations: Migrations = {
  '0002_601_ticket_counts': async ({ db }) => {
    const indexes = { activeOrdinaryTickets: sql`is null`, activeSecretTickets: sql`is not null` };
    for (const [name, test] of Object.entries(indexes)) {
      await sql`create index ${sql.id(name)} on tickets ("queueId", "dueAt")
        where status in ('new', 'open', 'pending') and "hiddenFromPersonId" ${test}`.execute(db);
    }
  },
};
