import { allows } from '@schooldesk/contract/permissions';
import type { FilledForm, PickedPerson } from '@schooldesk/contract/requests/answers';
import type { Answers, Question } from '@schooldesk/contract/requests/definition';
import { DECIDES_REQUESTS, USES_REQUESTS } from '@schooldesk/contract/requests/rules';
import { todayIn } from '@schooldesk/contract/workspaces/calendar';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import { type Actor, can, seatsOf } from '../../platform/actor';
import type { Reading } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import { unindexed } from '../../platform/database/unindexed';
import { notHiddenFrom, type Secrecy, secrecyOf } from '../../platform/secrecy';
import { type Audience, toHoldersOf, toSeat, toUser } from '../../platform/updates';
import { ticketRightsOf, whoSeesTicket, type TicketRow, workedTickets } from '../tickets';
import type { RequestRow } from './schema';

const eb = expressionBuilder<Tables, 'requests'>();

/** What the predicates need to know of a user, as plain values that a precompiled query can take. */
export const requestRightsOf = (actor: Actor) => ({
  ...ticketRightsOf(actor),
  usesRequests: allows(actor, USES_REQUESTS),
  oversees: can(actor, 'requests.oversee'),
  decides: allows(actor, DECIDES_REQUESTS),
  seats: seatsOf(actor),
  today: todayIn(actor.timeZone),
});
export type RequestRights = ReturnType<typeof requestRightsOf>;
type RequestViewer = Actor | RequestRights;

const toRights = (viewer: RequestViewer) => ('usesRequests' in viewer ? viewer : requestRightsOf(viewer));

/** Whether a row of `requestDeciders` asks the user. An absence ends without a write, so its last day is checked here. */
export function isAskedToday(viewer: RequestViewer) {
  const { userId, today } = toRights(viewer);
  const asked = expressionBuilder<Tables, 'requestDeciders'>();
  const holds = asked('requestDeciders.until', 'is', null).or('requestDeciders.until', '>=', today);
  return asked('requestDeciders.userId', '=', userId).and(holds);
}

/** For one request: its id if it waits for the user, else null. */
export const awaitsActor = (rights: RequestRights) =>
  eb
    .selectFrom('requestDeciders')
    .select('requestId')
    .whereRef('requestId', '=', 'requests.id')
    .where(isAskedToday(rights));

/** Admins see all. An approver sees what has reached a stage of theirs, what they decided, and what they cover. */
function overseenRequests(rights: RequestRights): Expression<SqlBool> {
  if (rights.oversees) return eb.lit(true);
  if (!rights.decides) return eb.lit(false);
  const seated = eb
    .selectFrom('requestSeats')
    .select('seat')
    .whereRef('requestId', '=', 'requests.id')
    .where('seat', 'in', rights.seats)
    .limit(sql.lit(1));
  return eb(seated, 'is not', null).or(awaitsActor(rights).where('forId', 'is not', null), 'is not', null);
}

/** Not `exists`, for which PostgreSQL may first gather every ticket that the user works. */
const worksItsTicket = (rights: RequestRights) =>
  eb(
    eb
      .selectFrom('tickets')
      .select('tickets.id')
      .whereRef('tickets.requestId', '=', 'requests.id')
      .where(unindexed(workedTickets(rights)))
      .limit(sql.lit(1)),
    'is not',
    null,
  );

/** Anyone else who sees a request works one of its tickets, and follows only that. */
export function followsAllWork(viewer: RequestViewer) {
  const rights = toRights(viewer);
  return eb('requests.requesterId', '=', rights.userId).or(overseenRequests(rights));
}

/** Guards every read, list, count, file and notification of a request. */
export function visibleRequests(viewer: RequestViewer): Expression<SqlBool> {
  const rights = toRights(viewer);
  return eb.and([
    eb.lit(rights.usesRequests),
    eb('requests.workspaceId', '=', rights.workspaceId),
    notHiddenFrom('requests', rights.personId),
    eb.or([followsAllWork(rights), worksItsTicket(rights)]),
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
