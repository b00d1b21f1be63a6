import type { HoldReason } from '@schooldesk/contract/mail/heldRules';
import { TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import type { Actor } from '../../../platform/actor';
import type { Change } from '../../../platform/change';
import { countUse } from '../../../platform/throttle';
import { findVisibleTicket } from '../../tickets';
import type { Arrival, Content } from './arrival';
import { isForRequester } from './publicAnswers';
import { type Quoted, threadOf } from './threads';
import { staffAt } from './writers';

export type Verdict =
  | { becomes: 'nothing' }
  | { becomes: 'held'; reason: HoldReason; refusal?: string }
  | { becomes: 'ticket'; actor: Actor; content: Content; subject: string; followUpOfId?: string }
  | { becomes: 'message'; actor: Actor; content: Content; ticketId: string; internal: boolean };

/** On one ticket. Two responders that pass for a teacher and her worker would otherwise answer each other for ever. */
const ANSWERS_EACH_SENDER = { most: 20, windowMs: 86_400_000 };

const held = (reason: HoldReason): Verdict => ({ becomes: 'held', reason });

/** A second answer to a closed ticket joins the follow-up that the first one opened. */
async function judgeAfterClosing(
  change: Change,
  actor: Actor,
  closed: { id: string; subject: string },
  content: Content,
) {
  const followUp = await change.db
    .selectFrom('tickets')
    .select('id')
    .where((eb) => eb.and({ followUpOfId: closed.id, requesterId: actor.id }))
    .where('status', '!=', 'closed')
    .executeTakeFirst();
  return followUp
    ? ({ becomes: 'message', actor, content, ticketId: followUp.id, internal: false } as const)
    : ({ becomes: 'ticket', actor, content, subject: closed.subject, followUpOfId: closed.id } as const);
}

/** Nothing for a mail that continues no thread in which its sender may still write. */
async function judgeAnswer(
  change: Change,
  arrival: Arrival,
  quoted: Quoted,
  sender: { address: string; staff?: Actor },
) {
  const thread = await threadOf(change, quoted, sender);
  if (!thread) return undefined;
  if (thread.answerAs === 'held') return held('several_tickets');
  const { ticketId, writers, mailId } = thread;
  for (const actor of writers) {
    const ticket = ticketId ? await findVisibleTicket({ ...change, actor }, ticketId) : undefined;
    if (!ticket || (thread.answerAs === 'note' && !ticket.canWork)) continue;
    const asWorker = ticket.canWork && ticket.requesterId !== actor.id;
    const internal = asWorker
      ? thread.answerAs !== 'reply' || !(await isForRequester(change, arrival, quoted, { mailId, ticket }))
      : thread.answerAs === 'note';
    if (ticket.status !== 'closed') {
      return { becomes: 'message', actor, content: arrival.reply, ticketId: ticket.id, internal } as const;
    }
    return asWorker || internal ? held('ticket_closed') : judgeAfterClosing(change, actor, ticket, arrival.reply);
  }
  return undefined;
}

async function judgeBySender(change: Change, arrival: Arrival, quoted: Quoted, address: string): Promise<Verdict> {
  const staff = await staffAt(change, address);
  const answer = await judgeAnswer(change, arrival, quoted, { address, staff });
  if (answer) return answer;
  if (!staff) return held('unknown_sender');
  if (quoted.mails.some(({ kind }) => kind === 'request')) return held('about_request');
  // A new ticket could land before the very person from whom the quoted one is hidden.
  if (quoted.secrecy.hiddenFromPersonId) return held('not_their_ticket');
  return { becomes: 'ticket', actor: staff, content: arrival.whole, subject: arrival.subject };
}

export async function judge(change: Change, arrival: Arrival, quoted: Quoted): Promise<Verdict> {
  const { origin, flaw, sender } = arrival;
  if (origin === 'automatic' || origin === 'bounce') return { becomes: 'nothing' };
  if (origin === 'forged') return held('dmarc_failed');
  if (flaw || !sender) return held(flaw ?? 'unreadable');
  if (origin === 'bulk') return held('bulk');
  const verdict = await judgeBySender(change, arrival, quoted, sender.address);
  if (verdict.becomes === 'message') {
    const { most, windowMs } = ANSWERS_EACH_SENDER;
    const { count } = await countUse(change.db, `answered:${verdict.actor.id}:${verdict.ticketId}`, windowMs);
    if (count > most) return held('looping');
  }
  return 'content' in verdict && verdict.content.body.length > TICKET_LIMITS.body ? held('too_long') : verdict;
}
