import { uniq } from 'es-toolkit';
import type { Change } from '../../../platform/change';
import type { TicketRow } from '../../tickets';
import { tokensIn } from '../tokens';
import type { Arrival } from './arrival';
import type { Quoted } from './threads';

/** One id may stand before our token, since a server may have given our mail a Message-ID of its own. */
function answersDirectly({ answers }: Arrival): boolean {
  const ids = uniq(answers);
  const ours = ids.findIndex((id) => tokensIn(id).length > 0);
  return (ours < 0 ? ids.length : ours) <= 1;
}

/**
 * Whether a worker's answer to a mail that invited one may be public. A forward, a talk with colleagues since, or another
 * mail of ours in the quote may hold what is for workers alone. And the mail named the requester that it had then.
 */
export async function isForRequester(
  { db }: Change,
  arrival: Arrival,
  { mails }: Quoted,
  { mailId, ticket }: { mailId: string | null; ticket: TicketRow },
): Promise<boolean> {
  if (arrival.isForward || !answersDirectly(arrival)) return false;
  if (mails.some(({ answerAs, recordId }) => answerAs !== 'reply' || recordId !== ticket.id)) return false;
  const byAnother = db
    .selectFrom('mailItems')
    .innerJoin('ticketMessages as message', 'message.id', 'messageId')
    .select('authorId')
    .where('mailId', '=', mailId)
    .where('authorId', '!=', ticket.requesterId);
  return !(await byAnother.executeTakeFirst());
}
