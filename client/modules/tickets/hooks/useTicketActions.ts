import { type Priority, statusAfterMessage, statusMovesFrom } from '@schooldesk/contract/tickets/rules';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { useMemo } from 'react';
import { useAccount } from '@/common/session/access';
import { newId } from '@/common/storage/ids';
import { offerToStopTimer } from '@/modules/time/services/prompts';
import { type NewItem, type Outcome, useOutbox } from '@/sync';
import {
  assigneeEdit,
  type FieldEdit,
  fieldItems,
  messageItem,
  type Named,
  statusEdits,
  type StatusChoice,
  type TicketRef,
} from '../services/changes';

type Bulk = { bulk?: boolean };

/**
 * `outcome` is the result of the first attempt to send the action. If any of its changes was not sent, it is that
 * change's result.
 */
export type QueuedAction = { outcome: Promise<Outcome> };

const overall = (outcomes: Outcome[]): Outcome =>
  outcomes.find(({ state }) => state !== 'sent') ?? { state: 'sent', answer: undefined };

/** Each action resolves once it is in the outbox, and throws only when the device is full. */
export function useTicketActions() {
  const outbox = useOutbox();
  const { user } = useAccount();

  return useMemo(() => {
    const store = async (...items: NewItem[]): Promise<QueuedAction> => {
      const { outcomes } = await outbox.enqueue(...items);
      return { outcome: outcomes.then(overall) };
    };
    const edit = (ticket: TicketRef, edits: FieldEdit[], { bulk }: Bulk = {}) =>
      store(...fieldItems(ticket, bulk ? edits.map((each) => ({ ...each, bulk })) : edits, newId()));

    return {
      edit,
      setPriority: (ticket: TicketRef, to: Priority, how?: Bulk) => edit(ticket, [{ field: 'priority', to }], how),
      assign: (ticket: TicketRef, to: Named | null, how?: Bulk) => edit(ticket, [assigneeEdit(to)], how),
      move: (ticket: TicketRef, to: Named, how?: Bulk) =>
        edit(ticket, [{ field: 'queue', to: to.id, shown: { toName: to.name } }], how),

      /** One of several replies. A status that the ticket cannot go to is left out. */
      async reply(ticket: Ticket, body: string, to?: 'pending' | 'resolved') {
        const id = newId();
        const status = statusAfterMessage(ticket, { internal: false, authorId: user.id });
        // Whoever resolves a new ticket takes it.
        const from = to === 'resolved' ? ticket.status : status;
        const edits = to && statusMovesFrom(status).includes(to) ? statusEdits(from, { to, bulk: true }, user) : [];
        const stored = await store(
          messageItem(ticket, { id, body, internal: false }),
          ...fieldItems(ticket, edits, id),
        );
        if (to === 'resolved') offerToStopTimer(ticket.id);
        return stored;
      },

      /** Takes a new ticket first. */
      async setStatus(ticket: TicketRef, wish: StatusChoice) {
        const stored = await edit(ticket, statusEdits(ticket.status, wish, user));
        if (wish.to === 'resolved') offerToStopTimer(ticket.id);
        return stored;
      },
    };
  }, [outbox, user]);
}
