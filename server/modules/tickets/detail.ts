import { compact } from 'es-toolkit';
import type { HistoryField, TicketDetail, TicketMessage } from '@schooldesk/contract/tickets/schemas';
import { sql, type SqlBool } from 'kysely';
import { can } from '../../platform/actor';
import type { Reading } from '../../platform/change';
import { keyed } from '../../platform/database/precompiled';
import type { Db, Tables } from '../../platform/database/tables';
import { found } from '../../platform/problem';
import { listAttachments } from '../attachments';
import { readablePeople, withCorrectedNames } from './correcting';
import { listFollowers } from './followers/queries';
import { requestBehind } from './origin';
import { listTimeEntries } from './timeEntries';
import { readLinks } from './links';
import { listMails } from './mailed';
import { findVisibleTicket, type TicketRights, ticketRightsOf, visibleTickets } from './policy';
import { selectTickets, toTicket } from './rows';
import { hasPublicSteps, listSteps } from './steps/list';

/** Requesters do not see these changes, which name assets, people or other people's tickets. */
const STAFF_ONLY_HISTORY: HistoryField[] = ['asset', 'person', 'boardTitle', 'duplicateOf'];

type Thread = { id: string; canWork: boolean };

/** A description has its ticket's id. */
const cameByEmail = (table: 'tickets' | 'ticketMessages') =>
  sql<SqlBool>`exists (select 1 from "receivedMails" where "messageId" = ${sql.table(table)}.id)`.as('byEmail');

const selectMessages = keyed((db, { id, canWork, onlyId }: Thread & { onlyId?: string }) => {
  let query = db
    .selectFrom('ticketMessages')
    .innerJoin('users', 'users.id', 'authorId')
    .selectAll('ticketMessages')
    .select(['users.name as authorName', cameByEmail('ticketMessages')])
    .where('ticketId', '=', id);
  if (!canWork) query = query.where('internal', '=', 0);
  if (onlyId) query = query.where('ticketMessages.id', '=', onlyId);
  return query.orderBy('ticketMessages.createdAt');
});

export async function listMessages(db: Db, { id, canWork }: Thread, onlyId?: string): Promise<TicketMessage[]> {
  const rows = await selectMessages(db, { id, canWork, onlyId });
  return rows.map((row) => ({
    ...row,
    authorName: row.formerAuthor ?? row.authorName,
    internal: Boolean(row.internal),
    byEmail: Boolean(row.byEmail),
    sharedId: canWork ? row.sharedId : null,
  }));
}

const selectHistory = keyed((db, { id, canWork }: Thread) =>
  db
    .selectFrom('ticketHistory')
    .leftJoin('users', 'users.id', 'byId')
    .selectAll('ticketHistory')
    .select('users.name as byName')
    .where('ticketId', '=', id)
    .$if(!canWork, (query) => query.where('field', 'not in', STAFF_ONLY_HISTORY))
    .orderBy('version'),
);

async function listHistory(db: Db, { id, canWork }: Thread) {
  const rows = await selectHistory(db, { id, canWork });
  return rows.map((row) => ({ ...row, automatic: Boolean(row.automatic), rule: canWork ? row.rule : null }));
}

type WithAsset = Record<'assetId' | 'assetTag' | 'assetName', string | null> & { canWork: boolean };

function assetOf({ actor }: Reading, { assetId, assetTag, assetName, canWork }: WithAsset) {
  return assetId && (canWork || can(actor, 'assets.read')) ? { id: assetId, tag: assetTag!, name: assetName! } : null;
}

const hasAny = <Table extends keyof Tables>(table: Table, column: keyof Tables[Table] & string) =>
  sql<SqlBool>`exists (select 1 from ${sql.table(table)} where ${sql.ref(column)} = tickets.id)`;

const selectDetail = keyed((db, { id, ...rights }: TicketRights & { id: string }) =>
  selectTickets(db, rights)
    .leftJoin('users as requester', 'requester.id', 'tickets.requesterId')
    .leftJoin('users as opener', 'opener.id', 'tickets.openedById')
    .leftJoin('people as record', (join) =>
      join.onRef('record.id', '=', 'requester.personId').on('record.kind', '!=', 'outside'),
    )
    .select((eb) => [
      eb.selectFrom('assets').select('tag').whereRef('assets.id', '=', 'tickets.assetId').as('assetTag'),
      eb.selectFrom('assets').select('name').whereRef('assets.id', '=', 'tickets.assetId').as('assetName'),
    ])
    .select(['record.id as requesterPersonId', 'duplicateOfId', 'followUpOfId'])
    .select((eb) => eb.fn.coalesce('opener.name', 'formerRequester').as('openedByName'))
    .select(['tickets.writtenAt', 'followerIds', 'formerNumber', 'formerAssignee'])
    .select(cameByEmail('tickets'))
    // Most tickets have none of these, and asking here costs less than a query for each.
    .select([
      hasAny('attachments', 'parentId').as('hasFiles'),
      hasAny('mails', 'recordId').as('hasMails'),
      hasAny('timeEntries', 'ticketId').as('hasTime'),
      hasAny('ticketSteps', 'ticketId').as('hasSteps'),
      hasAny('ticketHistory', 'ticketId').as('hasHistory'),
    ])
    .where('tickets.id', '=', id)
    .where(visibleTickets(rights)),
);

export async function readTicket(reading: Reading, id: string): Promise<TicketDetail> {
  const { db, actor } = reading;
  const [row] = await selectDetail(db, { id, ...ticketRightsOf(actor) });
  const ticket = toTicket(found(row, 'Ticket'));
  return {
    ...ticket,
    byEmail: Boolean(ticket.byEmail),
    asset: assetOf(reading, ticket),
    person: (await readablePeople(reading, compact([ticket.personId])))[0] ?? null,
    followers: await listFollowers(db, ticket),
    ofRequest: (await requestBehind(db, ticket)) !== null,
    isDuplicate: ticket.duplicateOfId !== null,
    ...(await readLinks(reading, ticket)),
    messages: await listMessages(db, ticket),
    attachments: ticket.hasFiles ? await listAttachments(db, { type: 'ticket', id, withInternal: ticket.canWork }) : [],
    mails: ticket.hasMails && ticket.canWork ? await listMails(db, { id }) : [],
    timeEntries: ticket.hasTime && ticket.canWork ? await listTimeEntries(db, id) : [],
    steps: ticket.hasSteps && (ticket.canWork || hasPublicSteps(ticket)) ? await listSteps(db, id) : [],
    statusChanges: ticket.hasHistory ? await withCorrectedNames(reading, await listHistory(db, ticket)) : [],
  };
}

export async function readMessage(reading: Reading, ticketId: string, messageId: string): Promise<TicketMessage> {
  const ticket = found(await findVisibleTicket(reading, ticketId), 'Ticket');
  const [message] = await listMessages(reading.db, ticket, messageId);
  return found(message, 'Message');
}

/** For a route under `/tickets/:id`. */
export const ticketInPath = (call: Reading & { params: { id: string } }) => readTicket(call, call.params.id);
export const currentTicket = { as: 'GET /tickets/:id', read: ticketInPath } as const;
