import { sql } from 'kysely';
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
  '0002_000_tasks': async ({ db, text }) => {
    await db.schema
      .createTable('tasks')
      .addColumn('id', text, primary)
      .addColumn('name', text, required)
      .addColumn('workspaceId', text, required)
      .addColumn('payload', text, required)
      .addColumn('attempts', 'integer', required)
      .addColumn('scheduledAt', text, required)
      .addColumn('dueAt', text)
      .addColumn('leaseId', text)
      .addColumn('lastError', text)
      .execute();
    await db.schema.createIndex('tasksByLane').on('tasks').columns(['name', 'workspaceId', 'dueAt']).execute();
    await db.schema.createIndex('tasksByDue').on('tasks').columns(['dueAt', 'name', 'workspaceId']).execute();
    // The last job tells when the desk last ran, so a wrong clock is noticed at the very first start.
    const { rows } = await sql<{ at: string | null }>`select max("startedAt") as at from "jobRuns"`.execute(db);
    if (rows[0]?.at) {
      const clock = JSON.stringify({ seenAt: Date.parse(rows[0].at), jumps: [] });
      await sql`insert into meta (key, value) values ('clock', ${clock})`.execute(db);
    }
    await db.schema.dropTable('jobRuns').execute();
  },
  '0002_300_task_ranks_and_pauses': async ({ db, text }) => {
    await db.schema
      .alterTable('tasks')
      .addColumn('rank', 'smallint', (column) => column.notNull().defaultTo(1))
      .execute();
    await db.schema.dropIndex('tasksByLane').execute();
    await db.schema.createIndex('tasksByLane').on('tasks').columns(['name', 'workspaceId', 'rank', 'dueAt']).execute();
    await db.schema
      .createTable('taskPauses')
      .addColumn('name', text, required)
      .addColumn('workspaceId', text, required)
      .addColumn('since', text, required)
      .addColumn('until', text)
      .addPrimaryKeyConstraint('taskPausesKey', ['name', 'workspaceId'])
      .execute();
  },
};
