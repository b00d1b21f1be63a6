import { allows, type Viewer } from '../permissions';
import { foldedWords } from '../text';
import { ACTIVE_STATUSES, type TicketStatus, WORKS_TICKETS } from './rules';

export const TICKET_VIEWS = ['mine', 'unassigned', 'overdue', 'asked', 'following', 'all'] as const;
export type TicketView = (typeof TICKET_VIEWS)[number];

/** A leading minus turns an order round. */
export const TICKET_SORTS = ['newest', 'oldest', 'priority', '-priority', 'due', '-due', 'status', '-status'] as const;
export type TicketSort = (typeof TICKET_SORTS)[number];

/** What the room filter compares: a name without its case, spaces and punctuation. */
export const foldRoom = (name: string) => foldedWords(name).join('') || name;

export interface ViewFilter {
  scope?: 'worked' | 'asked' | 'followed';
  status?: TicketStatus[];
  assigneeId?: string;
  overdue?: boolean;
}

/** What a named view holds. Lists, counts and widgets all start from this. */
export function viewFilter(view: TicketView, viewer: Viewer & { id: string }): ViewFilter {
  const works = allows(viewer, WORKS_TICKETS);
  const status = [...ACTIVE_STATUSES];
  const filters: Record<TicketView, ViewFilter> = {
    mine: works ? { scope: 'worked', status, assigneeId: viewer.id } : { status },
    unassigned: { scope: 'worked', status, assigneeId: 'none' },
    overdue: { scope: 'worked', status, overdue: true },
    // For someone who works no queue this is the only list, so it also holds what they follow or were delegated.
    asked: works ? { scope: 'asked' } : {},
    following: { scope: 'followed' },
    all: {},
  };
  return filters[view];
}
