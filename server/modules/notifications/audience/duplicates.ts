import { differenceBy } from 'es-toolkit';
import type { Change, Listeners } from '../../../platform/change';
import { readTicketRow, type TicketRow } from '../../tickets';
import { type Recipient, type Story, tell } from '../news';
import { assigneeOf, bothSidesOf, newsOf, queueOf, thoseWhoSee } from './tickets';

/** The requester and the followers. Whoever attached forty reports is their assignee, and should not hear of each. */
const askersOf = (change: Change, ticket: TicketRow) => bothSidesOf(change, { ...ticket, assigneeId: null });

const handlersOf = (change: Change, ticket: TicketRow) => (ticket.assigneeId ? assigneeOf : queueOf)(change, ticket);

async function tellAskers(change: Change, ticket: TicketRow, story: Story, messageId?: string) {
  await tell(change, { ...newsOf(ticket, story), messageId }, await askersOf(change, ticket));
}

/** A link grants nothing, so a handler who cannot open the duplicate hears only that there is a reply. */
async function passOnReply(change: Change, ticket: TicketRow, messageId: string, byName: string) {
  const original = await readTicketRow(change, ticket.duplicateOfId!);
  const handlers = await handlersOf(change, original);
  const candidates = handlers.map(({ userId, role }): Recipient => ({ userId, role }));
  const readers = await thoseWhoSee(change, ticket, candidates);
  // Someone who can read it must hear of it.
  const workers = readers.length > 0 ? readers : await handlersOf(change, ticket);
  const news = newsOf(ticket, { type: 'ticket.replied', details: { byName } });
  await tell(change, { ...news, messageId }, [...(await askersOf(change, ticket)), ...workers]);
  if (ticket.hiddenFromPersonId) return;
  const others = differenceBy(handlers, readers, ({ userId }) => userId);
  await tell(change, newsOf(original, { type: 'ticket.duplicateReplied', details: {} }), others);
}

export const duplicateAudience: Listeners = {
  'duplicate.attached': (change, { ticket }) =>
    tellAskers(change, ticket, { type: 'ticket.alreadyReported', details: {} }),

  'duplicate.originalResolved': (change, { ticket, byName }) =>
    tellAskers(change, ticket, { type: 'ticket.statusChosen', details: { byName, status: 'resolved' } }),

  'duplicate.replyShared': (change, { ticket, messageId, byName }) =>
    tellAskers(change, ticket, { type: 'ticket.replied', details: { byName } }, messageId),

  async 'ticket.messagePosted'(change, { ticket, messageId, internal, fromRequester, byName }) {
    if (ticket.originalStatus && fromRequester && !internal) await passOnReply(change, ticket, messageId, byName);
  },
};
