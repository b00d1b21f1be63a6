import { fillSavedReply } from '@schooldesk/contract/tickets/placeholders';
import type { TicketDetail } from '@schooldesk/contract/tickets/schemas';

/** Every report of the problem, or this ticket's requester alone. */
export type Audience = 'all' | 'one';

type Addressed = Pick<TicketDetail, 'canWork' | 'duplicateCount' | 'requesterName'>;
type Written = { body: string; internal: boolean; audience?: Audience };

/** Undefined where there is no choice. Words begun before there was one were meant for one reader. */
export function audienceOf({ canWork, duplicateCount }: Addressed, { body, audience }: Written): Audience | undefined {
  return canWork && duplicateCount ? (audience ?? (body ? 'one' : 'all')) : undefined;
}

/** Where the audience can change, names stay placeholders until sending. The server fills in those of a shared reply. */
export function addressed(ticket: Addressed, draft: Written): { body: string; toDuplicates?: true } {
  const body = draft.body.trim();
  if (!draft.internal && audienceOf(ticket, draft) === 'all') return { body, toDuplicates: true };
  return { body: draft.audience ? fillSavedReply(body, ticket.requesterName) : body };
}

/** Who reads a worker's reply that goes to no duplicate. A recurring ticket has no requester. */
export function readersOf({ requesterName, followers = [] }: Pick<TicketDetail, 'requesterName' | 'followers'>) {
  if (followers.length > 0) return requesterName ? 'both' : 'followers';
  return requesterName ? 'requester' : 'nobody';
}
