import type { QueueKind } from '@schooldesk/contract/queues/rules';
import { belongsTo, deletedWith, type Migrations, primary, required } from '../../platform/database/migrate';

declare module '../../platform/database/tables' {
  interface Tables {
    /** Ids grow with time, so ordering by id gives the order of creation. */
    queues: { id: string; workspaceId: string; name: string; kind: QueueKind; retiredAt: string | null };
  }
}

export const queueMigrations: Migrations = {
  '0001_070_queues': async ({ db, text }) => {
    await db.schema
      .createTable('queues')
      .addColumn('id', text, primary)
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('name', text, required)
      .addColumn('kind', text, required)
      .execute();
    await db.schema.createIndex('queuesByWorkspace').on('queues').column('workspaceId').execute();
    await db.schema
      .createTable('queueMembers')
      .addColumn('queueId', text, deletedWith('queues.id'))
      .addColumn('userId', text, deletedWith('users.id'))
      .addPrimaryKeyConstraint('queueMembersKey', ['userId', 'queueId'])
      .execute();
  },
  '0002_070_joined_at': async ({ db, text }) => {
    await db.schema.alterTable('queueMembers').addColumn('joinedAt', text).execute();
  },
  '0002_070_retired_queues': async ({ db, text }) => {
    await db.schema.alterTable('queues').addColumn('retiredAt', text).execute();
  },
};
