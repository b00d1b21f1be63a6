import { REQUEST_TYPES, type RequestType } from '@schooldesk/contract/requests/catalog';
import type { RequestListQuery } from '@schooldesk/contract/requests/inputs';
import { REQUEST_STATUSES, type RequestStatus } from '@schooldesk/contract/requests/rules';
import { intersection } from 'es-toolkit';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import { type Actor, can } from '../../platform/actor';
import type { Reading } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import { workedQueues } from '../queues';
import { type Approvers, decidableTypes, isDecider, typesOfTeams } from './deciders';
import { visibleRequests } from './policy';
import type { RequestRow } from './schema';

/** A part of a list that one index gives without reading what the user cannot see. Parts may overlap. */
interface Source {
  index: string;
  where: Expression<SqlBool>;
  types?: readonly RequestType[];
  statuses?: readonly RequestStatus[];
}

export type RequestFilter = Pick<RequestListQuery, 'view' | 'type' | 'status'>;

const eb = expressionBuilder<Tables, 'requests'>();

function throughTickets(actor: Actor): Source[] {
  const worked = workedQueues(actor);
  const queues = eb.selectFrom('queues').select('queues.id').where('queues.workspaceId', '=', actor.workspaceId);
  const inQueues = () => eb('requests.ticketQueueId', 'in', worked === 'all' ? queues : worked);
  const delegated = eb.selectFrom('tickets').select('tickets.id').where('tickets.delegateId', '=', actor.id);
  return [
    ...(worked.length > 0 ? [{ index: 'requestsByQueue', where: inQueues() }] : []),
    { index: 'requestsByTicket', where: eb('requests.linkedTicketId', 'in', delegated) },
  ];
}

function sourcesOf(actor: Actor, approvers: Approvers, view: RequestFilter['view']): Source[] {
  const overseesAll = can(actor, 'requests.oversee');
  const types = overseesAll ? REQUEST_TYPES : typesOfTeams(approvers, actor);
  const own = { index: 'requestsByRequesterAndKind', where: eb('requests.requesterId', '=', actor.id) };
  const overseen = { index: 'requestsByKind', where: eb.lit(true), types };
  switch (view) {
    case 'mine':
      return [own];
    case 'awaiting':
      return [
        {
          ...overseen,
          where: isDecider(approvers, actor),
          types: decidableTypes(approvers, actor),
          statuses: ['submitted'],
        },
      ];
    case 'decided':
      return [{ index: 'requestsByKindAndDecision', where: eb('requests.decidedAt', 'is not', null), types }];
    case 'all':
      return overseesAll ? [overseen] : [own, overseen, ...throughTickets(actor)];
  }
}

/**
 * Queries that together hold the filter's requests. Each names its types and statuses even when it wants them all, so
 * that one index serves every filter. SQLite is told that index; PostgreSQL has its statistics.
 */
export function selectFromSources({ db, dialect, actor }: Reading, approvers: Approvers, filter: RequestFilter) {
  return sourcesOf(actor, approvers, filter.view).flatMap((source) => {
    const types = intersection(source.types ?? REQUEST_TYPES, filter.type ?? REQUEST_TYPES);
    const statuses = intersection(source.statuses ?? REQUEST_STATUSES, filter.status ?? REQUEST_STATUSES);
    if (types.length === 0 || statuses.length === 0) return [];
    const hinted = sql<RequestRow>`(select * from requests indexed by ${sql.id(source.index)})`;
    return db
      .selectFrom((dialect === 'sqlite' ? hinted : sql<RequestRow>`requests`).as('requests'))
      .where('requests.type', 'in', types)
      .where('requests.status', 'in', statuses)
      .where(source.where)
      .where(visibleRequests(actor));
  });
}
