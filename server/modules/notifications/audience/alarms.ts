import { type Change, emit, type Listeners } from '../../../platform/change';
import { followersOf, type TicketRow } from '../../tickets';
import { usersWith } from '../../users';
import { inRole, type Recipient, tell } from '../news';
import { newsOf, queueOf, thoseWhoSee } from './tickets';

const askersOf = (ticket: TicketRow) => [
  ...inRole('requester', ticket.requesterId),
  ...inRole('follower', ...followersOf(ticket)),
];

/** The assignee or else the queue, and the dispatchers, who work every queue. */
async function thoseAnswerable(change: Change, ticket: TicketRow): Promise<Recipient[]> {
  if (!ticket.assigneeId) return queueOf(change, ticket);
  const dispatchers = await usersWith(change.db, change.workspaceId, 'tickets.workAll').select('id').execute();
  const candidates = [...inRole('assignee', ticket.assigneeId), ...inRole('queue', ...dispatchers.map(({ id }) => id))];
  return thoseWhoSee(change, ticket, candidates);
}

export const alarmAudience: Listeners = {
  async 'ticket.alarmRang'(change, { ticket, kind }) {
    const audience =
      kind === 'unanswered' ? thoseWhoSee(change, ticket, askersOf(ticket)) : thoseAnswerable(change, ticket);
    await tell(change, newsOf(ticket, { type: `ticket.${kind}`, details: {} }), await audience);
  },

  async 'ticket.statusChanged'(change, { ticket, from }) {
    if (from !== 'pending') return;
    const userIds = askersOf(ticket).map(({ userId }) => userId);
    await emit(change, 'news.outdated', { type: 'ticket.unanswered', recordId: ticket.id, userIds });
  },
};
