import { allows } from '@schooldesk/contract/permissions';
import type { FilledForm, PickedPerson } from '@schooldesk/contract/requests/answers';
import type { Answers, Question } from '@schooldesk/contract/requests/definition';
import { USES_REQUESTS } from '@schooldesk/contract/requests/rules';
import { todayIn } from '@schooldesk/contract/workspaces/calendar';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import { type Actor, can, seatsOf } from '../../platform/actor';
import type { Reading } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import { unindexed } from '../../platform/database/unindexed';
import { notHiddenFrom, type Secrecy, secrecyOf } from '../../platform/secrecy';
import { type Audience, toHoldersOf, toSeat, toUser } from '../../platform/updates';
import { whoSeesTicket, type TicketRow, workedTickets } from '../tickets';
import type { RequestRow } from './schema';

const eb = expressionBuilder<Tables, 'requests'>();

/** Whether a row of `requestDeciders` asks the actor. An absence ends without a write, so its last day is checked here. */
export function isAskedToday(actor: Actor) {
  const asked = expressionBuilder<Tables, 'requestDeciders'>();
  const holds = asked('requestDeciders.until', 'is', null).or('requestDeciders.until', '>=', todayIn(actor.timeZone));
  return asked('requestDeciders.userId', '=', actor.id).and(holds);
}

/** For one request: its id if it waits for the actor, else null. */
export const awaitsActor = (actor: Actor) =>
  eb
    .selectFrom('requestDeciders')
    .select('requestId')
    .whereRef('requestId', '=', 'requests.id')
    .where(isAskedToday(actor));

/** Admins see all. An approver sees what has reached a stage of theirs, what they decided, and what they cover. */
function overseenRequests(actor: Actor): Expression<SqlBool> {
  if (can(actor, 'requests.oversee')) return eb.lit(true);
  if (!can(actor, 'requests.decide')) return eb.lit(false);
  const seated = eb
    .selectFrom('requestSeats')
    .select('seat')
    .whereRef('requestId', '=', 'requests.id')
    .where('seat', 'in', seatsOf(actor))
    .limit(sql.lit(1));
  return eb(seated, 'is not', null).or(awaitsActor(actor).where('forId', 'is not', null), 'is not', null);
}

/** Not `exists`, for which PostgreSQL may first gather every ticket that the user works. */
const worksItsTicket = (actor: Actor) =>
  eb(
    eb
      .selectFrom('tickets')
      .select('tickets.id')
      .whereRef('tickets.requestId', '=', 'requests.id')
      .where(unindexed(workedTickets(actor)))
      .limit(sql.lit(1)),
    'is not',
    null,
  );

/** Anyone else who sees a request works one of its tickets, and follows only that. */
export const followsAllWork = (actor: Actor) => eb('requests.requesterId', '=', actor.id).or(overseenRequests(actor));

/** Guards every read, list, count, file and notification of a request. */
export function visibleRequests(actor: Actor): Expression<SqlBool> {
  return eb.and([
    eb.lit(allows(actor, USES_REQUESTS)),
    eb('requests.workspaceId', '=', actor.workspaceId),
    notHiddenFrom('requests', actor.personId),
    eb.or([followsAllWork(actor), worksItsTicket(actor)]),
  ]);
}

/** The same rule turned round, for telling open apps of a change: who sees this request. */
export function whoSeesRequest(
  request: Pick<RequestRow, 'requesterId' | keyof Secrecy> & { seats: string[]; coverIds: string[] },
  tickets: TicketRow[] = [],
): Audience {
  const approvers = [...request.seats.map(toSeat), ...request.coverIds.map(toUser)];
  const workers = tickets.flatMap((ticket) => whoSeesTicket(ticket, { workersOnly: true }).to);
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
