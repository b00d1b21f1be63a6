import type { Outcome } from '@schooldesk/contract/tickets/inputs';
import type { TicketStatus } from '@schooldesk/contract/tickets/rules';
import type { TicketRow } from './schema';

// `ticket` is as the event left it. A listener that throws a Problem undoes the change.
declare module '../../platform/change' {
  interface Events {
    'ticket.created': { ticket: TicketRow; queueName: string };
    /** `ticket` is the new follow-up. */
    'ticket.followedUp': { ticket: TicketRow };
    /** It has lost an assignee who does not work in the new queue. */
    'ticket.moved': { ticket: TicketRow; queueName: string };
    'ticket.assigned': { ticket: TicketRow };
    'ticket.turnedUrgent': { ticket: TicketRow };
    /** Its assignee was deactivated, or can no longer work it. */
    'ticket.handedBack': { ticket: TicketRow };
    /** Any change of status, including those that follow from a reply or an assignment. */
    'ticket.statusChanged': { ticket: TicketRow; from: TicketStatus; outcome?: Outcome };
    /** A worker picked the status, and all that follows from that has happened. */
    'ticket.statusChosen': { ticket: TicketRow; from: TicketStatus; byName: string };
    'ticket.messagePosted': {
      ticket: TicketRow;
      messageId: string;
      internal: boolean;
      fromRequester: boolean;
      byName: string;
    };
    /** `ticket` is a duplicate that now waits for an active original. */
    'duplicate.attached': { ticket: TicketRow };
    'duplicate.originalResolved': { ticket: TicketRow; byName: string };
    /** `messageId` is the duplicate's own copy of a reply on the original. */
    'duplicate.replyShared': { ticket: TicketRow; messageId: string; byName: string };
    /** The message was removed, or made internal. */
    'ticket.messageWithdrawn': { ticket: TicketRow; messageId: string };
  }
}
