import type { Access } from '../permissions';

export const PRIORITIES = ['low', 'normal', 'high', 'urgent'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const STATUSES = ['new', 'open', 'pending', 'resolved', 'closed'] as const;
export type TicketStatus = (typeof STATUSES)[number];

export const ACTIVE_STATUSES: readonly TicketStatus[] = ['new', 'open', 'pending'];

export const TICKET_LIMITS = {
  subject: 200,
  body: 20_000,
  location: 200,
  search: 200,
  boardTitle: 100,
  onBoard: 20,
  outcomeNote: 2000,
  savedReplyTitle: 80,
  savedReplies: 200,
  steps: 30,
  step: 200,
  followers: 20,
  /** The fewest that a search for a colleague takes. */
  colleagueLetters: 2,
};

/** How long an urgent ticket may go untouched, and a pending one unanswered, before someone is told. */
export const PATIENCE = { untouchedSchoolMinutes: 15, pendingSchoolDays: 3 };

export const USES_TICKETS: Access = {
  module: 'tickets',
  permission: ['tickets.ask', 'tickets.work', 'tickets.workAll'],
};
export const WORKS_TICKETS: Access = { module: 'tickets', permission: ['tickets.work', 'tickets.workAll'] };
export const MODERATES_TICKETS: Access = { module: 'tickets', permission: 'tickets.moderate' };
export const ADMINISTERS_TICKETS: Access = { permission: 'workspace.administer' };

/** Nobody chooses new to open or resolved to closed: a reply, an assignment or the closing job does. */
const CHOSEN_MOVES: Record<TicketStatus, readonly TicketStatus[]> = {
  new: [],
  open: ['pending', 'resolved'],
  pending: ['open', 'resolved'],
  resolved: ['open'],
  closed: [],
};

export function statusMovesFrom(status: TicketStatus): readonly TicketStatus[] {
  return CHOSEN_MOVES[status];
}

export function statusAfterAssignment(status: TicketStatus, assigneeId: string | null): TicketStatus {
  return status === 'new' && assigneeId ? 'open' : status;
}

/** A ticket as the author of a message sees it. */
type Addressed = { status: TicketStatus; canWork: boolean; requesterId: string | null; assigneeId: string | null };

/** Staff ask for help too, and count as the requester of such a ticket unless they have taken it themselves. */
export const writesAsRequester = ({ canWork, requesterId, assigneeId }: Addressed, authorId: string) =>
  !canWork || (requesterId === authorId && assigneeId !== authorId);

export function statusAfterMessage(
  ticket: Addressed & { originalStatus?: TicketStatus | null },
  message: { internal: boolean; authorId: string },
): TicketStatus {
  const { status, canWork } = ticket;
  if (message.internal || status === 'closed' || ticket.originalStatus) return status;
  const opens = status === 'new' ? canWork : writesAsRequester(ticket, message.authorId);
  return opens ? 'open' : status;
}

export function isOverdue(ticket: { status: TicketStatus; dueAt: string | null }, now: number): boolean {
  return ticket.dueAt !== null && Date.parse(ticket.dueAt) < now && ACTIVE_STATUSES.includes(ticket.status);
}
