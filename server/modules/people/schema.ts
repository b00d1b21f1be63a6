import type { PersonKind } from '@schooldesk/contract/people/rules';
import { type Generated, sql } from 'kysely';
import { type Migrations, references } from '../../platform/database/migrate';
import type { Flag } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    people: {
      id: string;
      workspaceId: string;
      name: string;
      /** `outside` is someone who mailed the desk, such as a parent, and is in no directory. */
      kind: PersonKind | 'outside';
      /** Lower case. */
      email: string | null;
      /** The school's own ID for them; empty until it is known. */
      externalId: string;
      /** As a roster gives it. Imports find a holder by it, and it signs nobody in. */
      userName: Generated<string | null>;
      role: string | null;
      department: string | null;
      /** Set by an admin or an import, so it may give a right. */
      schoolId: string | null;
      location: string | null;
      active: Flag;
      /** The record of the account that an admin said is this employee's. */
      joinedToId: string | null;
      searchText: Generated<string>;
      createdAt: string;
    };
  }
}

export const peopleMigrations: Migrations = {
  '0002_530_user_names': async ({ db, text }) => {
    await db.schema.alterTable('people').addColumn('userName', text).execute();
  },
  '0002_021_staff_by_name': async ({ db }) => {
    await sql`create index "staffByName" on people ("workspaceId", name) where kind = 'staff'`.execute(db);
  },
  '0002_020_people_links': async ({ db, text }) => {
    await db.schema.alterTable('people').addColumn('joinedToId', text, references('people.id')).execute();
    await sql`create index "peopleByJoin" on people ("joinedToId") where "joinedToId" is not null`.execute(db);
    // Not unique, since IDs that differ only by case could be saved before.
    await sql`create index "peopleByLowerId" on people ("workspaceId", lower("externalId"))`.execute(db);
    await db.schema.dropIndex('peopleByExternalId').execute();
  },
};
