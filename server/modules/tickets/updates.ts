import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import { compact, groupBy, isEqual } from 'es-toolkit';
import { type Change, type CommitStep, emit } from '../../platform/change';
import { toUser } from '../../platform/updates';
import { followersOf, whoSeesTicket } from './policy';
import type { TicketRow } from './schema';

declare module '../../platform/change' {
  interface Events {
    /** Once for each ticket whose fields a write has changed, just before the commit. A new ticket has no `before`. */
    'ticket.edited': { before?: TicketRow; after: TicketRow };
  }
}

/** Tells open apps of a change to a ticket's thread, files or time. Of an `internal` one, only its workers hear. */
export function touchTicket(change: Change, ticket: TicketRow, { internal = false } = {}): void {
  change.touch({ topic: 'tickets', id: ticket.id, ...whoSeesTicket(ticket, { workersOnly: internal }) });
}

/** Makes those who see a ticket give up their copies of it, unless the same write also touches it for them. */
export function recallTicket(change: Change, ticket: TicketRow): void {
  change.touch({ topic: 'tickets', id: ticket.id, withdrawn: true, ...whoSeesTicket(ticket) });
}

/** Tells open apps of a new ticket, or of changed fields. Whoever can no longer see the ticket gives it up. */
export function touchTicketFields(change: Change, after: TicketRow, before?: TicketRow): void {
  change.beforeCommit(announceEdits, { before, after });
}

const countedBy = ({ status, originalStatus, queueId, assigneeId, dueAt }: TicketRow) =>
  [ACTIVE_STATUSES.includes(status), Boolean(originalStatus), queueId, assigneeId, dueAt] as const;

const announceEdits: CommitStep<{ before?: TicketRow; after: TicketRow }> = async (change, edits) => {
  for (const steps of Object.values(groupBy(edits, ({ after }) => after.id))) {
    const [{ before }, { after }] = [steps[0]!, steps.at(-1)!];
    const changesHands = !before || !isEqual(whoSeesTicket(before), whoSeesTicket(after));
    const recounted = changesHands || !isEqual(countedBy(before), countedBy(after));
    const relinked = before
      ? changesHands || before.duplicateOfId !== after.duplicateOfId
      : (after.followUpOfId ?? after.duplicateOfId);
    if (before && changesHands) recallTicket(change, before);
    touchTicket(change, after);
    if (before && before.boardTitle !== after.boardTitle) change.touch('outages');
    for (const ticket of compact([before, after])) {
      const audience = whoSeesTicket(ticket);
      const owners = compact([ticket.assigneeId, ticket.requesterId, ticket.delegateId, ...followersOf(ticket)]).map(
        toUser,
      );
      change.touch(
        { topic: 'ticketLists', id: ticket.queueId, ...audience },
        { topic: 'ownTickets', ...audience, to: owners },
      );
      if (relinked) change.touch({ topic: 'ticketLinks', ...audience });
      // The board links each reader to their own ticket for an outage.
      if (relinked && (ticket.boardTitle ?? ticket.duplicateOfId)) change.touch({ topic: 'outages', ...audience });
      if (recounted) change.touch({ topic: 'ticketCounts', ...audience });
    }
    await emit(change, 'ticket.edited', { before, after });
  }
};
