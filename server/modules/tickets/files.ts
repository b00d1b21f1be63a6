import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { can } from '../../platform/actor';
import type { Reading } from '../../platform/change';
import { secrecyOf } from '../../platform/secrecy';
import type { FileRule, Parent } from '../attachments';
import { postMessage } from './messages';
import { findTicketToAddTo } from './movedAway';
import { findVisibleTicket, refuseIfClosed, type SeenTicket } from './policy';
import { touchTicket } from './updates';

function asParent({ db, actor }: Reading, ticket?: SeenTicket): Parent | undefined {
  if (!ticket) return undefined;
  const { id } = ticket;
  return {
    label: `ticket #${ticket.number}`,
    ...secrecyOf(ticket),
    seesInternal: ticket.canWork,
    moderates: can(actor, 'tickets.moderate'),
    touch: (change, file) => touchTicket(change, ticket, file),
    requireEditable: () => refuseIfClosed(ticket),
    postMessage: (change, message) => postMessage(change, id, message),
    async findOwnMessage(messageId) {
      // The description is the first message, and its requester always reads it.
      if (messageId === id)
        return (ticket.openedById ?? ticket.requesterId) === actor.id ? { internal: false } : undefined;
      const message = await db
        .selectFrom('ticketMessages')
        .select('internal')
        .where('id', '=', messageId)
        .where('ticketId', '=', id)
        .where('authorId', '=', actor.id)
        .executeTakeFirst();
      return message && { internal: Boolean(message.internal) };
    },
  };
}

export const ticketFileRule: FileRule = {
  access: USES_TICKETS,
  find: async (reading, id) => asParent(reading, await findVisibleTicket(reading, id)),
  // A file's message may be a note, also from someone who is now only the ticket's requester.
  findToAddTo: async (change, id, messageId) =>
    asParent(change, await findTicketToAddTo(change, id, { internal: Boolean(messageId) })),
};
