import { type Migrations, primary, required } from './migrate';

export const platformMigrations: Migrations = {
  '0001_000_platform': async ({ db, text }) => {
    await db.schema.createTable('meta').addColumn('key', text, primary).addColumn('value', text, required).execute();
    await db.schema
      .createTable('receipts')
      .addColumn('userId', text, required)
      .addColumn('key', text, required)
      .addColumn('payloadHash', text, required)
      .addColumn('outcome', text, required)
      .addColumn('createdAt', text, required)
      .addPrimaryKeyConstraint('receiptsKey', ['userId', 'key'])
      .execute();
    await db.schema
      .createTable('changeCounters')
      .addColumn('workspaceId', text, required)
      .addColumn('topic', text, required)
      .addColumn('counter', 'bigint', required)
      .addPrimaryKeyConstraint('changeCountersKey', ['workspaceId', 'topic'])
      .execute();
    await db.schema
      .createTable('settings')
      .addColumn('workspaceId', text, required)
      .addColumn('key', text, required)
      .addColumn('value', text, required)
      .addPrimaryKeyConstraint('settingsKey', ['workspaceId', 'key'])
      .execute();
    await db.schema
      .createTable('throttles')
      .addColumn('key', text, primary)
      .addColumn('count', 'integer', required)
      .addColumn('resetAt', text, required)
      .execute();
    await db.schema
      .createTable('jobRuns')
      .addColumn('name', text, primary)
      .addColumn('startedAt', text, required)
      .execute();
  },
};
