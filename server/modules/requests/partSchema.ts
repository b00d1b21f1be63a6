import type { RequestType } from '@schooldesk/contract/requests/catalog';
import type { RequestStatus } from '@schooldesk/contract/requests/rules';
import { sql } from 'kysely';
import { belongsTo, type Migrations, required } from '../../platform/database/migrate';

declare module '../../platform/database/tables' {
  interface Tables {
    /** The queues that hold a request's tickets, with what lists find their workers' requests by. It grants nothing. */
    requestQueues: { requestId: string; queueId: string; type: RequestType; status: RequestStatus; createdAt: string };
  }
}

export const partMigrations: Migrations = {
  '0002_422_work_for_several_queues': async ({ db, text }) => {
    await db.schema.alterTable('requestWorkflows').addColumn('otherWork', text).execute();
    await db.schema.alterTable('requests').addColumn('outcomes', text).execute();
    await db.schema
      .createTable('requestQueues')
      .addColumn('requestId', text, belongsTo('requests.id'))
      .addColumn('queueId', text, belongsTo('queues.id'))
      .addColumn('type', text, required)
      .addColumn('status', text, required)
      .addColumn('createdAt', text, required)
      .addPrimaryKeyConstraint('requestQueuesKey', ['requestId', 'queueId'])
      .execute();
    await sql`insert into "requestQueues" ("requestId", "queueId", type, status, "createdAt")
      select id, "ticketQueueId", type, status, "createdAt" from requests where "ticketQueueId" is not null`.execute(
      db,
    );
    await db.schema
      .createIndex('requestQueuesByKind')
      .on('requestQueues')
      .columns(['queueId', 'type', 'status', 'createdAt', 'requestId'])
      .execute();
    await db.schema.dropIndex('requestsByQueue').execute();
    await db.schema.alterTable('requests').dropColumn('ticketQueueId').execute();
    await sql`create index "requestsNotCarriedOut" on requests ("workspaceId", "createdAt", id)
      where "carriedOut" = 0`.execute(db);
  },
  // SQLite merges the ranges of several types and statuses in order. PostgreSQL would sort them whole.
  '0002_602_requests_by_time': async ({ db, dialect }) => {
    if (dialect === 'sqlite') return;
    await db.schema.dropIndex('requestSeatsByTime').execute();
    for (const [table, whose] of Object.entries({ requestSeats: 'seat', requestQueues: 'queueId' })) {
      const columns = [whose, 'createdAt', 'requestId', 'type', 'status'];
      await db.schema.createIndex(`${table}ByTime`).on(table).columns(columns).execute();
    }
  },
};
