import { type Change, emit, type Events, type Listeners } from '../../../platform/change';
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

const audienceOf = (change: Change, { ticket, kind }: Events['ticket.alarmRang']) =>
  kind === 'unanswered' ? thoseWhoSee(change, ticket, askersOf(ticket)) : thoseAnswerable(change, ticket);

export const alarmAudience: Listeners = {
  async 'ticket.alarmRang'(change, alarm) {
    const news = newsOf(alarm.ticket, { type: `ticket.${alarm.kind}`, details: {} });
    await tell(change, news, await audienceOf(change, alarm));
  },

  async 'ticket.alarmRangEarly'(change, alarm) {
    const userIds = (await audienceOf(change, alarm)).map(({ userId }) => userId);
    await emit(change, 'news.outdated', {
      type: `ticket.${alarm.kind}`,
      recordId: alarm.ticket.id,
      userIds,
      erase: true,
    });
  },

  async 'ticket.statusChanged'(change, { ticket, from }) {
    if (from !== 'pending') return;
    const userIds = askersOf(ticket).map(({ userId }) => userId);
    await emit(change, 'news.outdated', { type: 'ticket.unanswered', recordId: ticket.id, userIds });
  },
};
