import type { RequestType } from '@schooldesk/contract/requests/catalog';
import type { RequestStatus } from '@schooldesk/contract/requests/rules';
import { sql } from 'kysely';
import { belongsTo, type Migrations, references, required } from '../../platform/database/migrate';

/** With copies of what lists filter and sort by, so that an approver's come from one index. */
interface Listed {
  requestId: string;
  type: RequestType;
  createdAt: string;
}

declare module '../../platform/database/tables' {
  interface Tables {
    /** Which approvers see a request: the seats of the stages that it has reached, and whoever decided one. */
    requestSeats: Listed & { seat: string; status: RequestStatus; decidedAt: string | null };
    /** For whom a submitted request waits. One who stands in for someone away does so `until` their last day. */
    requestDeciders: Listed & { userId: string; forId: string | null; until: string | null };
  }
}

export const stageMigrations: Migrations = {
  '0002_400_workflow_stages': async ({ db, text }) => {
    const workflows = db.schema.alterTable('requestWorkflows');
    await workflows.addColumn('sameSchool', 'smallint', (column) => column.notNull().defaultTo(0)).execute();
    await workflows.addColumn('laterStages', text, (column) => column.notNull().defaultTo('[]')).execute();
  },
  '0002_401_request_stages': async ({ db, text }) => {
    const requests = db.schema.alterTable('requests');
    await requests.addColumn('stages', text, (column) => column.notNull().defaultTo('[]')).execute();
    await requests.addColumn('version', 'integer', (column) => column.notNull().defaultTo(1)).execute();
    for (const column of ['stageTeamId', 'waitingFor', 'askedAt', 'currency']) {
      await requests.addColumn(column, text).execute();
    }
    const events = db.schema.alterTable('requestEvents');
    await events.addColumn('stageName', text).execute();
    await events.addColumn('forId', text, references('users.id')).execute();
    await events.addColumn('overridden', 'smallint').execute();

    const listed = (table: string) =>
      db.schema
        .createTable(table)
        .addColumn('requestId', text, belongsTo('requests.id'))
        .addColumn('type', text, required)
        .addColumn('createdAt', text, required);
    await listed('requestSeats')
      .addColumn('seat', text, required)
      .addColumn('status', text, required)
      .addColumn('decidedAt', text)
      .addPrimaryKeyConstraint('requestSeatsKey', ['requestId', 'seat'])
      .execute();
    await listed('requestDeciders')
      .addColumn('userId', text, belongsTo('users.id'))
      .addColumn('forId', text, references('users.id'))
      .addColumn('until', text)
      .addPrimaryKeyConstraint('requestDecidersKey', ['requestId', 'userId'])
      .execute();
    const indexes = [
      ['requestSeatsByKind', 'requestSeats', ['seat', 'type', 'status', 'createdAt', 'requestId']],
      ['requestSeatsByKindAndDecision', 'requestSeats', ['seat', 'type', 'status', 'decidedAt', 'requestId']],
      ['requestSeatsByTime', 'requestSeats', ['seat', 'createdAt', 'requestId']],
      ['requestSeatsByDecision', 'requestSeats', ['seat', 'decidedAt', 'requestId']],
      ['requestDecidersByTime', 'requestDeciders', ['userId', 'createdAt', 'requestId', 'type', 'until']],
    ] as const;
    for (const [name, table, columns] of indexes) {
      await db.schema
        .createIndex(name)
        .on(table)
        .columns([...columns])
        .execute();
    }

    // Each request has had one stage, that of its type's team, and waits for those who were last asked.
    await sql`update requests set "stageTeamId" = (select "teamId" from "requestWorkflows" as workflow
      where workflow."workspaceId" = requests."workspaceId" and workflow.type = requests.type)`.execute(db);
    await sql`update requests set stages = '[{"teamId":' || coalesce('"' || "stageTeamId" || '"', 'null')
      || ',"sameSchool":false,"minCost":null,"reached":true}]'`.execute(db);
    for (const seat of [sql.id('stageTeamId'), sql.id('approverId')]) {
      await sql`insert into "requestSeats" ("requestId", type, "createdAt", seat, status, "decidedAt")
        select id, type, "createdAt", ${seat}, status, "decidedAt" from requests where ${seat} is not null`.execute(db);
    }
    await sql`insert into "requestDeciders" ("requestId", type, "createdAt", "userId")
      select requests.id, type, requests."createdAt", users.id from requests
      join users on users."workspaceId" = requests."workspaceId" and "askedIds" like '%"' || users.id || '"%'
      where status = 'submitted'`.execute(db);
    const asks = sql`select 1 from "requestDeciders" as asked where asked."requestId" = requests.id`;
    await sql`update requests set "askedAt" = (select max(at) from "requestEvents"), "waitingFor" = case
      when not exists (${asks}) then 'nobody'
      when exists (${asks} and asked."userId" = requests."requesterId") then 'requester'
      when exists (${asks} and asked."userId" in
        (select "userId" from "teamMembers" where "teamId" = requests."stageTeamId")) then 'team'
      else 'admins' end where status = 'submitted'`.execute(db);
  },
};
