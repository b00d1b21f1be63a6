import { allows, type Viewer } from '../permissions';
import { ACTIVE_STATUSES, type TicketStatus, WORKS_TICKETS } from './rules';

export const TICKET_VIEWS = ['mine', 'unassigned', 'overdue', 'asked', 'all'] as const;
export type TicketView = (typeof TICKET_VIEWS)[number];

export const TICKET_SORTS = ['newest', 'priority', 'due'] as const;
export type TicketSort = (typeof TICKET_SORTS)[number];

export interface ViewFilter {
  scope?: 'worked' | 'asked';
  status?: TicketStatus[];
  assigneeId?: string;
  overdue?: boolean;
}

/** What a named view holds. Lists, counts and widgets all start from this. */
export function viewFilter(view: TicketView, viewer: Viewer & { id: string }): ViewFilter {
  const status = [...ACTIVE_STATUSES];
  const filters: Record<TicketView, ViewFilter> = {
    mine: allows(viewer, WORKS_TICKETS)
      ? { scope: 'worked', status, assigneeId: viewer.id }
      : { scope: 'asked', status },
    unassigned: { scope: 'worked', status, assigneeId: 'none' },
    overdue: { scope: 'worked', status, overdue: true },
    asked: { scope: 'asked' },
    all: {},
  };
  return filters[view];
}
