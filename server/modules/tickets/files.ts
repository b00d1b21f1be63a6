import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { can } from '../../platform/actor';
import { postMessage } from './messages';
import { findVisibleTicket, refuseIfClosed } from './policy';
import type { FileRule } from '../attachments';
import { touchTicket } from './updates';

export const ticketFileRule: FileRule = {
  access: USES_TICKETS,
  async find(reading, id) {
    const { db, actor } = reading;
    const ticket = await findVisibleTicket(reading, id);
    if (!ticket) return undefined;
    return {
      label: `ticket #${ticket.number}`,
      hiddenFromPersonId: ticket.hiddenFromPersonId,
      seesInternal: ticket.canWork,
      moderates: can(actor, 'tickets.moderate'),
      touch: (change, file) => touchTicket(change, ticket, file),
      requireEditable: () => refuseIfClosed(ticket),
      postMessage: (change, body) => postMessage(change, id, { body, internal: false }),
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
  },
};
