import type { RoleName } from '@schooldesk/contract/permissions';
import { type Generated, sql } from 'kysely';
import { belongsTo, deletedWith, type Migrations, primary, required } from '../../platform/database/migrate';
import type { Flag } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    users: {
      id: string;
      workspaceId: string;
      personId: string;
      name: string;
      /** Lower case. */
      email: string;
      /** The folded words of the name and the email, which also order the list. */
      searchText: string;
      passwordHash: string | null;
      active: Flag;
      /** Holds the tickets of an employee who has no account. See `standIns.ts`. */
      standIn: Generated<Flag>;
      createdAt: string;
      lastSignInAt: string | null;
      lastSingleSignOnAt: string | null;
    };
    /** `permissions` is a JSON array. */
    roles: { workspaceId: string; name: RoleName; permissions: string };
    userRoles: { userId: string; role: RoleName };
    teams: { id: string; workspaceId: string; name: string };
    teamMembers: { teamId: string; userId: string };
    /** `joinedAt` is null for those who joined before it was recorded. */
    queueMembers: { queueId: string; userId: string; joinedAt: string | null };
  }
}

export const userMigrations: Migrations = {
  '0001_030_users': async ({ db, text }) => {
    await db.schema
      .createTable('users')
      .addColumn('id', text, primary)
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('personId', text, (column) => belongsTo('people.id')(column).unique())
      .addColumn('name', text, required)
      .addColumn('email', text, required)
      .addColumn('searchText', text, required)
      .addColumn('passwordHash', text)
      .addColumn('active', 'smallint', required)
      .addColumn('createdAt', text, required)
      .addColumn('lastSignInAt', text)
      .addColumn('lastSingleSignOnAt', text)
      .addUniqueConstraint('usersEmail', ['workspaceId', 'email'])
      .execute();
    await db.schema.createIndex('usersByName').on('users').columns(['workspaceId', 'searchText', 'id']).execute();
    await db.schema
      .createTable('roles')
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('name', text, required)
      .addColumn('permissions', text, required)
      .addPrimaryKeyConstraint('rolesKey', ['workspaceId', 'name'])
      .execute();
    await db.schema
      .createTable('userRoles')
      .addColumn('userId', text, deletedWith('users.id'))
      .addColumn('role', text, required)
      .addPrimaryKeyConstraint('userRolesKey', ['userId', 'role'])
      .execute();
    await db.schema.createIndex('userRolesByRole').on('userRoles').column('role').execute();
    await db.schema
      .createTable('teams')
      .addColumn('id', text, primary)
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('name', text, required)
      .execute();
    await db.schema
      .createTable('teamMembers')
      .addColumn('teamId', text, deletedWith('teams.id'))
      .addColumn('userId', text, deletedWith('users.id'))
      .addPrimaryKeyConstraint('teamMembersKey', ['userId', 'teamId'])
      .execute();
  },
  '0002_030_stand_ins': async ({ db }) => {
    await db.schema
      .alterTable('users')
      .addColumn('standIn', 'smallint', (column) => column.notNull().defaultTo(0))
      .execute();
  },
  '0002_031_facilities_role': async ({ db }) => {
    const permissions = JSON.stringify([
      ...['tickets.ask', 'requests.submit', 'knowledge.read', 'services.read', 'notifications.read'],
      ...['tickets.work', 'assets.read', 'assets.edit', 'people.read', 'alerts.read', 'alerts.acknowledge'],
    ]);
    await sql`insert into roles ("workspaceId", name, permissions)
      select id, 'facilities', ${sql.lit(permissions)} from workspaces`.execute(db);
  },
};
