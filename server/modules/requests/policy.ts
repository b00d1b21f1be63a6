import { allows } from '@schooldesk/contract/permissions';
import type { FilledForm, PickedPerson } from '@schooldesk/contract/requests/answers';
import { REQUEST_TYPES, type RequestType } from '@schooldesk/contract/requests/catalog';
import type { Answers, Question } from '@schooldesk/contract/requests/definition';
import { USES_REQUESTS } from '@schooldesk/contract/requests/rules';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import { type Actor, can } from '../../platform/actor';
import type { Reading } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import { notHiddenFrom, type Secrecy, secrecyOf } from '../../platform/secrecy';
import { type Audience, toHoldersOf, toTeamApprovers, toUser } from '../../platform/updates';
import { whoSeesTicket, type TicketRow, workedTickets } from '../tickets';
import type { RequestRow } from './schema';

const eb = expressionBuilder<Tables, 'requests'>();

const isOnATeam = (actor: Actor) => can(actor, 'requests.decide') && actor.teamIds.length > 0;

/** The types of `overseenRequests`. */
export async function overseenTypes({ db, actor }: Reading): Promise<readonly RequestType[]> {
  if (can(actor, 'requests.oversee')) return REQUEST_TYPES;
  if (!isOnATeam(actor)) return [];
  const workflows = await db
    .selectFrom('requestWorkflows')
    .select('type')
    .where('teamId', 'in', actor.teamIds)
    .execute();
  return workflows.map(({ type }) => type);
}

/** Admins, and the approvers whose team has the request's type today. */
export function overseenRequests(actor: Actor): Expression<SqlBool> {
  if (can(actor, 'requests.oversee')) return eb.lit(true);
  if (!isOnATeam(actor)) return eb.lit(false);
  const types = eb.selectFrom('requestWorkflows').select('requestWorkflows.type').where('teamId', 'in', actor.teamIds);
  return eb('requests.type', 'in', types);
}

/** Not `exists`, for which PostgreSQL may first gather every ticket that the user works. */
const worksItsTicket = (actor: Actor) =>
  eb(
    eb
      .selectFrom('tickets')
      .select('tickets.id')
      .whereRef('tickets.id', '=', 'requests.linkedTicketId')
      .where(workedTickets(actor)),
    'is not',
    null,
  );

/** Guards every read, list, count, file and notification of a request. */
export function visibleRequests(actor: Actor): Expression<SqlBool> {
  return eb.and([
    eb.lit(allows(actor, USES_REQUESTS)),
    eb('requests.workspaceId', '=', actor.workspaceId),
    notHiddenFrom('requests', actor.personId),
    eb.or([eb('requests.requesterId', '=', actor.id), overseenRequests(actor), worksItsTicket(actor)]),
  ]);
}

/** The same rule turned round, for telling open apps of a change: who sees this request. */
export function whoSeesRequest(
  request: Pick<RequestRow, 'requesterId' | keyof Secrecy> & { teamId: string | null },
  ticket?: TicketRow,
): Audience {
  const approvers = request.teamId ? [toTeamApprovers(request.teamId)] : [];
  const workers = ticket ? whoSeesTicket(ticket, { workersOnly: true }).to : [];
  return {
    to: [toUser(request.requesterId), toHoldersOf('requests.oversee'), ...approvers, ...workers],
    ...secrecyOf(request),
  };
}

export type StoredRequest = Omit<RequestRow, 'formData' | 'person' | 'questions'> & Required<FilledForm>;

export function parseRequest<Row extends RequestRow>({ formData, person, questions, ...row }: Row) {
  return {
    ...row,
    formData: JSON.parse(formData) as Answers,
    person: JSON.parse(person ?? 'null') as PickedPerson | null,
    questions: JSON.parse(questions ?? '[]') as Question[],
  };
}

export async function findVisibleRequest({ db, actor }: Reading, id: string): Promise<StoredRequest | undefined> {
  const row = await db
    .selectFrom('requests')
    .selectAll()
    .where('requests.id', '=', id)
    .where(visibleRequests(actor))
    .executeTakeFirst();
  return row && parseRequest(row);
}
