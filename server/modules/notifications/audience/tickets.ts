import { type Change, emit, type Events, type Listeners } from '../../../platform/change';
import { followersOf, namedInNote, type TicketRow, ticketSeenBy, workersOf } from '../../tickets';
import { inRole, type News, type Recipient, type Story, tell } from '../news';

export const newsOf = (ticket: TicketRow, story: Story): News => ({ ...story, kind: 'ticket', recordId: ticket.id });

const asWorker = ({ queueId, delegateId }: TicketRow, recipient: Recipient): Recipient =>
  recipient.userId === delegateId ? recipient : { ...recipient, viaQueueId: queueId };

export async function queueOf(change: Change, ticket: TicketRow): Promise<Recipient[]> {
  const workers = inRole('queue', ...(await workersOf(change, ticket)));
  const delegate = await thoseWhoSee(change, ticket, inRole('queue', ticket.delegateId));
  return [...workers.map((worker) => asWorker(ticket, worker)), ...delegate];
}

/** Leaves out a follower who can no longer see the ticket, and anyone else who can no longer work it. */
export async function thoseWhoSee(
  change: Change,
  ticket: TicketRow,
  candidates: Recipient[],
  { internal = false } = {},
): Promise<Recipient[]> {
  const recipients: Recipient[] = [];
  for (const candidate of candidates.filter(({ userId }) => userId !== change.actor?.id)) {
    const seen = await ticketSeenBy(change, candidate.userId, ticket.id);
    if (seen && !internal && ['requester', 'follower'].includes(candidate.role)) recipients.push(candidate);
    else if (seen?.canWork) recipients.push(asWorker(ticket, candidate));
    else if (!internal && candidate.role === 'requester') recipients.push({ ...candidate, byMailOnly: true });
  }
  return recipients;
}

export const assigneeOf = (change: Change, ticket: TicketRow) =>
  thoseWhoSee(change, ticket, inRole('assignee', ticket.assigneeId));

/** The requester, the assignee and the followers. */
export const bothSidesOf = (change: Change, ticket: TicketRow) =>
  thoseWhoSee(change, ticket, [
    ...inRole('requester', ticket.requesterId),
    ...inRole('assignee', ticket.assigneeId),
    ...inRole('follower', ...followersOf(ticket)),
  ]);

/** Only those who work the ticket hear of a note, and each of them once. */
async function tellOfNote(change: Change, ticket: TicketRow, { messageId, byName }: Events['ticket.messagePosted']) {
  const tellWorkers = async (type: 'ticket.mentioned' | 'ticket.noted', candidates: Recipient[]) => {
    const workers = await thoseWhoSee(change, ticket, candidates, { internal: true });
    await tell(change, { ...newsOf(ticket, { type, details: { byName } }), messageId }, workers);
  };
  const named = await namedInNote(change, ticket, messageId);
  const others = [...inRole('assignee', ticket.assigneeId), ...inRole('follower', ...followersOf(ticket))];
  await tellWorkers('ticket.mentioned', inRole('named', ...named));
  await tellWorkers(
    'ticket.noted',
    others.filter(({ userId }) => !named.includes(userId)),
  );
}

async function tellQueue(change: Change, ticket: TicketRow, story: Story) {
  await tell(change, newsOf(ticket, story), await queueOf(change, ticket));
}

export const ticketAudience: Listeners = {
  // One that a rule has assigned is news to its assignee alone, unless it is urgent.
  async 'ticket.created'(change, { ticket, queueName }) {
    if (ticket.duplicateOfId || (ticket.assigneeId && ticket.priority !== 'urgent')) return;
    const others = (await queueOf(change, ticket)).filter(({ userId }) => userId !== ticket.assigneeId);
    await tell(change, newsOf(ticket, { type: 'ticket.created', details: { queueName } }), others);
  },

  async 'ticket.moved'(change, { ticket, queueName }) {
    if (!ticket.assigneeId) await tellQueue(change, ticket, { type: 'ticket.moved', details: { queueName } });
  },

  'ticket.handedBack': (change, { ticket }) => tellQueue(change, ticket, { type: 'ticket.backInQueue', details: {} }),

  async 'ticket.assigned'(change, { ticket }) {
    await tell(change, newsOf(ticket, { type: 'ticket.assigned', details: {} }), await assigneeOf(change, ticket));
  },

  // The inbox marks the ticket's earlier news as urgent instead.
  async 'ticket.turnedUrgent'(change, { ticket }) {
    const handlers = await (ticket.assigneeId ? assigneeOf : queueOf)(change, ticket);
    await tell(
      change,
      newsOf(ticket, { type: 'ticket.turnedUrgent', details: {} }),
      handlers.map((handler) => ({ ...handler, byMailOnly: true })),
    );
  },

  async 'ticket.statusChosen'(change, { ticket, from, byName }) {
    const news = newsOf(ticket, { type: 'ticket.statusChosen', details: { byName, status: ticket.status } });
    await tell(change, news, await bothSidesOf(change, ticket));
    const isReopenedForNobody = from === 'resolved' && !ticket.assigneeId;
    if (isReopenedForNobody) await tellQueue(change, ticket, { type: 'ticket.backInQueue', details: {} });
  },

  async 'ticket.messagePosted'(change, posted) {
    const { ticket, messageId, internal, fromRequester, byName } = posted;
    if (internal) return tellOfNote(change, ticket, posted);
    // That one is for whoever works the original: see `duplicates.ts`.
    if (ticket.originalStatus && fromRequester) return;
    const news = newsOf(ticket, { type: 'ticket.replied', details: { byName } });
    const queue = fromRequester && !ticket.assigneeId ? await queueOf(change, ticket) : [];
    await tell(change, { ...news, messageId }, [...(await bothSidesOf(change, ticket)), ...queue]);
  },

  async 'ticket.followerAdded'(change, { ticket, follower, byName }) {
    const news = newsOf(ticket, { type: 'ticket.followerAdded', details: { byName } });
    await tell(change, news, await thoseWhoSee(change, ticket, inRole('follower', follower.id)));
  },

  async 'ticket.requesterChanged'(change, { ticket, byName }) {
    const news = newsOf(ticket, { type: 'ticket.requesterChanged', details: { byName } });
    await tell(change, news, await thoseWhoSee(change, ticket, inRole('requester', ticket.requesterId)));
  },

  'ticket.messageWithdrawn': (change, { ticket, messageId }) =>
    emit(change, 'news.withdrawn', { recordId: ticket.id, messageId }),
};
