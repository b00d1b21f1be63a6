import type { RequestType } from '@schooldesk/contract/requests/catalog';
import type { RequestStatus } from '@schooldesk/contract/requests/rules';
import type { Deciders, RequestComment, RequestEvent } from '@schooldesk/contract/requests/schemas';
import { sql } from 'kysely';
import { belongsTo, type Migrations, primary, references, required } from '../../platform/database/migrate';
import type { Flag } from '../../platform/database/tables';
import { type Secrecy } from '../../platform/secrecy';

export interface RequestRow extends Secrecy {
  id: string;
  workspaceId: string;
  type: RequestType;
  status: RequestStatus;
  /** JSON. */
  formData: string;
  /** JSON: the person as the picker showed them, so that the request reads the same after a rename. */
  person: string | null;
  /** JSON: the district's own questions, as they were asked. */
  questions: string | null;
  personId: string | null;
  /** The account that the submitter picked, where no link to one was known. */
  accountId: string | null;
  /** Whether the submitter confirmed instead that there is none. */
  noAccount: Flag | null;
  schoolId: string | null;
  requesterId: string;
  approverId: string | null;
  linkedTicketId: string | null;
  createdAt: string;
  decidedAt: string | null;
  decisionNote: string | null;
  carriedOut: Flag | null;
  outcomeNote: string | null;
  /** JSON: see `outcomesOf`. */
  outcomes: string | null;
  recordChangedAt: string | null;
  /** JSON: the users who were last told that it waits for them. Null before anyone is told. */
  askedIds: string | null;
  /** JSON: the stages that it began with, and how far it has come. */
  stages: string;
  /** The team of the stage that it waits at, or ended at. */
  stageTeamId: string | null;
  waitingFor: Deciders | null;
  /** When its stage began, or its deciders were last reminded. */
  askedAt: string | null;
  /** Rises with each amendment and each stage's approval. */
  version: number;
  /** That of its cost. */
  currency: string | null;
}

declare module '../../platform/database/tables' {
  interface Tables {
    requests: RequestRow;
    requestEvents: Omit<RequestEvent, 'byName' | 'forName' | 'overridden'> & {
      requestId: string;
      forId: string | null;
      overridden: Flag | null;
    };
    requestComments: Omit<RequestComment, 'authorName'>;
    /** Devices that were checked in or handed out for a request. */
    requestAssets: { requestId: string; assetId: string };
    /** `steps` is JSON and holds only the kinds that an admin has edited. */
    requestWorkflows: {
      workspaceId: string;
      type: RequestType;
      teamId: string | null;
      sameSchool: Flag;
      /** JSON. */
      laterStages: string;
      queueId: string | null;
      steps: string;
      /** JSON. */
      otherWork: string | null;
    };
  }
}

export const requestMigrations: Migrations = {
  '0001_110_requests': async ({ db, text }) => {
    await db.schema
      .createTable('requests')
      .addColumn('id', text, primary)
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('type', text, required)
      .addColumn('status', text, required)
      .addColumn('formData', text, required)
      .addColumn('person', text)
      .addColumn('personId', text, references('people.id'))
      .addColumn('hiddenFromPersonId', text, references('people.id'))
      .addColumn('requesterId', text, belongsTo('users.id'))
      .addColumn('approverId', text, references('users.id'))
      .addColumn('linkedTicketId', text, (column) => column.references('tickets.id').unique())
      .addColumn('createdAt', text, required)
      .addColumn('decidedAt', text)
      .addColumn('decisionNote', text)
      .addColumn('carriedOut', 'smallint')
      .addColumn('outcomeNote', text)
      .addColumn('recordChangedAt', text)
      .addColumn('askedIds', text)
      .execute();
    await db.schema
      .createTable('requestEvents')
      .addColumn('id', text, primary)
      .addColumn('requestId', text, belongsTo('requests.id'))
      .addColumn('kind', text, required)
      .addColumn('byId', text, references('users.id'))
      .addColumn('note', text)
      .addColumn('at', text, required)
      .execute();
    await db.schema
      .createTable('requestComments')
      .addColumn('id', text, primary)
      .addColumn('requestId', text, belongsTo('requests.id'))
      .addColumn('authorId', text, belongsTo('users.id'))
      .addColumn('body', text, required)
      .addColumn('createdAt', text, required)
      .execute();
    await db.schema
      .createTable('requestSteps')
      .addColumn('id', text, primary)
      .addColumn('requestId', text, belongsTo('requests.id'))
      .addColumn('label', text, required)
      .addColumn('done', 'smallint', required)
      .execute();
    await db.schema
      .createTable('requestAssets')
      .addColumn('requestId', text, belongsTo('requests.id'))
      .addColumn('assetId', text, belongsTo('assets.id'))
      .addPrimaryKeyConstraint('requestAssetsKey', ['requestId', 'assetId'])
      .execute();
    await db.schema
      .createTable('requestWorkflows')
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('type', text, required)
      .addColumn('teamId', text, (column) => column.references('teams.id').onDelete('set null'))
      .addColumn('queueId', text, (column) => column.references('queues.id').onDelete('set null'))
      .addColumn('steps', text, required)
      .addPrimaryKeyConstraint('requestWorkflowsKey', ['workspaceId', 'type'])
      .execute();

    const indexes = [
      ['requestsByRequester', 'requests', ['requesterId', 'createdAt', 'id']],
      ['requestsByStatus', 'requests', ['workspaceId', 'status', 'createdAt', 'id']],
      ['requestsByTime', 'requests', ['workspaceId', 'createdAt', 'id']],
      ['requestsByDecision', 'requests', ['workspaceId', 'decidedAt', 'id']],
      ['requestEventsByRequest', 'requestEvents', ['requestId']],
      ['requestCommentsByRequest', 'requestComments', ['requestId']],
      ['requestStepsByRequest', 'requestSteps', ['requestId']],
    ] as const;
    for (const [name, table, columns] of indexes) {
      await db.schema
        .createIndex(name)
        .on(table)
        .columns([...columns])
        .execute();
    }
  },
  '0002_110_comments_written_at': async ({ db, text }) => {
    await db.schema.alterTable('requestComments').addColumn('writtenAt', text).execute();
  },
  '0002_110_events_written_at': async ({ db, text }) => {
    await db.schema.alterTable('requestEvents').addColumn('writtenAt', text).execute();
  },
  '0002_110_request_lists': async ({ db, text }) => {
    await db.schema.alterTable('requests').addColumn('ticketQueueId', text).execute();
    await sql`update requests set "ticketQueueId" = (select "queueId" from tickets where id = "linkedTicketId")
      where "linkedTicketId" is not null`.execute(db);
    const byKind = ['type', 'status', 'createdAt', 'id'];
    // With these, counting the requests that wait for someone reads no rows.
    const involved = ['requesterId', 'personId', 'hiddenFromPersonId', 'linkedTicketId'];
    const indexes = {
      requestsByKind: ['workspaceId', ...byKind, ...involved],
      requestsByKindAndDecision: ['workspaceId', 'type', 'status', 'decidedAt', 'id'],
      requestsByRequesterAndKind: ['requesterId', ...byKind],
      requestsByQueue: ['ticketQueueId', ...byKind],
      requestsByTicket: ['linkedTicketId'],
    };
    for (const [name, columns] of Object.entries(indexes)) {
      await db.schema.createIndex(name).on('requests').columns(columns).execute();
    }
  },
  '0002_111_request_accounts': async ({ db, text }) => {
    await db.schema.alterTable('requests').addColumn('accountId', text, references('users.id')).execute();
    await db.schema.alterTable('requests').addColumn('noAccount', 'smallint').execute();
    // Before its record was made, a hire could be tied to one only by name. It stays hidden from that person.
    await sql`update requests set "personId" = null
      where type = 'employee_change' and person is null and "recordChangedAt" is null`.execute(db);
  },
  '0002_112_request_secrecy': async ({ db, text }) => {
    await db.schema.alterTable('requests').addColumn('alsoHiddenFrom', text).execute();
    await sql`create index "requestsHiddenFromSeveral" on "requests" ("alsoHiddenFrom", id)
      where "alsoHiddenFrom" is not null`.execute(db);
  },
};
