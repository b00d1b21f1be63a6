import {
  ACTIVE_STATUSES,
  PRIORITIES,
  STATUSES,
  TICKET_LIMITS,
  type Priority,
} from '@schooldesk/contract/tickets/rules';
import {
  foldRoom,
  TICKET_SORTS,
  TICKET_VIEWS,
  type TicketSort,
  type TicketView,
} from '@schooldesk/contract/tickets/views';

const STATUS_FILTERS = ['active', 'any', ...STATUSES] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

/** What the URL says about the list. Anyone can type one, so nothing in it is trusted until `readView`. */
export type ListParams = Partial<Record<Exclude<keyof ListView, 'priorities'> | 'priority', string>>;

export interface ListView {
  /** One of `view` and `queueId` says where the tickets come from. */
  view?: TicketView;
  queueId?: string;
  status: StatusFilter;
  priorities: Priority[];
  /** A user's id, or `none`. */
  assigneeId?: string;
  schoolId?: string;
  categoryId?: string;
  /** Part of a room's name. */
  location?: string;
  sort: TicketSort;
  q?: string;
}

/** Clears every filter when spread before new params, since `setParams` merges. The sort order stays. */
export const BLANK_VIEW: ListParams = {
  view: undefined,
  queueId: undefined,
  status: undefined,
  priority: undefined,
  assigneeId: undefined,
  schoolId: undefined,
  categoryId: undefined,
  location: undefined,
  q: undefined,
};

const oneOf = <Value extends string>(values: readonly Value[], given: unknown) =>
  values.find((value) => value === given);

/** A repeated param arrives as an array. */
export const textOf = (given: unknown, limit = 64) => (typeof given === 'string' && given.slice(0, limit)) || undefined;

const usualStatus = (view: TicketView | undefined): StatusFilter =>
  view === 'all' || view === 'asked' || view === 'following' ? 'any' : 'active';

export function readView(params: ListParams): ListView {
  const queueId = textOf(params.queueId);
  const view = queueId ? undefined : oneOf(TICKET_VIEWS, params.view);
  const asked = textOf(params.priority)?.split(',') ?? [];
  return {
    view,
    queueId,
    status: oneOf(STATUS_FILTERS, params.status) ?? usualStatus(view),
    priorities: PRIORITIES.filter((priority) => asked.includes(priority)),
    assigneeId: view === 'mine' || view === 'unassigned' ? undefined : textOf(params.assigneeId),
    schoolId: textOf(params.schoolId),
    categoryId: textOf(params.categoryId),
    location: textOf(params.location, TICKET_LIMITS.location),
    sort: oneOf(TICKET_SORTS, params.sort) ?? 'newest',
    q: textOf(params.q, TICKET_LIMITS.search),
  };
}

/** The shortest params that `readView` turns back into this view. */
export function paramsOf({ status, priorities, sort, ...rest }: ListView): ListParams {
  return {
    ...rest,
    status: status === usualStatus(rest.view) ? undefined : status,
    priority: priorities.join(',') || undefined,
    sort: sort === 'newest' ? undefined : sort,
  };
}

export const hasSource = ({ view, queueId }: ListView) => Boolean(view ?? queueId);

/** The server lists what a search finds newest first. */
export const sortOf = ({ sort, q }: ListView): TicketSort => (q ? 'newest' : sort);

export function isFiltered({
  view,
  status,
  priorities,
  assigneeId,
  schoolId,
  categoryId,
  location,
}: ListView): boolean {
  return (
    status !== usualStatus(view) || priorities.length > 0 || Boolean(assigneeId ?? schoolId ?? categoryId ?? location)
  );
}

export const unfiltered = ({ view, queueId, sort, q }: ListView) => readView({ view, queueId, sort, q });

const statusesOf = (filter: StatusFilter) =>
  filter === 'any' ? STATUSES : filter === 'active' ? ACTIVE_STATUSES : [filter];

export function queryOf({ status, priorities, q, ...rest }: ListView) {
  const unrestricted = status === 'any' && usualStatus(rest.view) === 'any';
  return {
    ...rest,
    status: unrestricted ? undefined : statusesOf(status).join(','),
    priority: priorities.join(',') || undefined,
    q: q?.trim() || undefined,
  };
}

interface Unsent {
  queueId: string;
  priority: Priority;
  schoolId?: string | null;
  categoryId?: string | null;
  location: string | null;
}

/** Whether the server will list a ticket here once it has it. Until then it is new, unassigned and not overdue. */
export function wouldList(view: ListView, ticket: Unsent, worksTickets: boolean): boolean {
  const inSource = view.queueId
    ? view.queueId === ticket.queueId
    : view.view !== 'overdue' && view.view !== 'following' && !(view.view === 'mine' && worksTickets);
  return (
    inSource &&
    !view.q &&
    statusesOf(view.status).includes('new') &&
    (view.priorities.length === 0 || view.priorities.includes(ticket.priority)) &&
    (view.assigneeId ?? 'none') === 'none' &&
    (!view.schoolId || view.schoolId === ticket.schoolId) &&
    (!view.categoryId || view.categoryId === ticket.categoryId) &&
    (!view.location || foldRoom(ticket.location ?? '').includes(foldRoom(view.location)))
  );
}
