import type { InboxItem } from '@schooldesk/contract/notifications/schemas';
import type { Severity } from '@schooldesk/contract/operations/rules';
import type { RequestType } from '@schooldesk/contract/requests/catalog';
import type { TicketStatus } from '@schooldesk/contract/tickets/rules';
import { partition, uniqBy } from 'es-toolkit';
import { type Change, emit } from '../../platform/change';

type Nothing = Record<string, never>;

/**
 * Each type of news, with what its title needs beyond the record. These are stored, so a type keeps its name and its
 * fields. They hold no message text and no student's name.
 */
export interface NewsDetails {
  'ticket.created': { queueName: string };
  'ticket.moved': { queueName: string };
  'ticket.backInQueue': Nothing;
  'ticket.assigned': Nothing;
  'ticket.turnedUrgent': Nothing;
  'ticket.alreadyReported': Nothing;
  'ticket.duplicateReplied': Nothing;
  'ticket.replied': { byName: string };
  'ticket.fileAdded': { byName: string; fileId: string };
  'ticket.noted': { byName: string };
  'ticket.mentioned': { byName: string };
  'ticket.followerAdded': { byName: string };
  'ticket.requesterChanged': { byName: string };
  'ticket.statusChosen': { byName: string; status: TicketStatus };
  'ticket.untouched': Nothing;
  'ticket.overdue': Nothing;
  'ticket.unanswered': Nothing;
  'request.awaiting': Nothing;
  'request.stillAwaiting': Nothing;
  'request.withoutDecider': Nothing;
  'request.approved': Nothing;
  'request.rejected': Nothing;
  'request.cancelled': Nothing;
  'request.commented': Nothing;
  'request.started': Nothing;
  'request.fulfilled': Nothing;
  'request.notCarriedOut': Nothing;
  'request.reopened': Nothing;
  'request.leaverStillActive': Nothing;
  'alert.raised': { severity: Severity; title: string };
  /** A title from format 0001 that is none of the above. */
  sentence: { text: string };
}
export type NewsType = keyof NewsDetails;

export type Story<Type extends NewsType = NewsType> = { [One in Type]: { type: One; details: NewsDetails[One] } }[Type];

export type News = Story &
  Pick<InboxItem, 'kind' | 'recordId'> & {
    /** The message or comment that this is news of. */
    messageId?: string;
  };

export interface Recipient {
  userId: string;
  /** Why they hear of it, which a channel may use to leave them in peace. */
  role: 'requester' | 'follower' | 'named' | 'assignee' | 'queue' | 'approver' | 'commenter' | 'admin' | 'alertReader';
  /** Set when it concerns them only for as long as they work this queue. */
  viaQueueId?: string;
  /** Set when it concerns them only for as long as they approve requests. */
  viaRequestType?: RequestType;
  /** The inbox is left out, as for a requester with no account. */
  byMailOnly?: true;
}

// What a channel, such as the inbox, listens to.
declare module '../../platform/change' {
  interface Events {
    /** Each recipient comes once, is active, and may see the record now. */
    'news.told': { news: News; recipients: Recipient[] };
    /** The same for `byMailOnly` recipients, whose rights the channel has to check itself. */
    'news.toldByMail': { news: News; recipients: Recipient[] };
    /** What was told no longer asks anything of these users. With `erase`, it would mislead or come twice if it stayed. */
    'news.outdated': Pick<News, 'type' | 'recordId'> & { userIds: string[]; erase?: boolean };
    /** A message was removed or made internal, so nobody may go on hearing of it. */
    'news.withdrawn': Required<Pick<News, 'recordId' | 'messageId'>>;
  }
}

export interface Telling {
  /** People are spared news of their own actions, unless it asks something of them. */
  includeActor?: boolean;
}

/** Hands news to every channel. Someone who is listed twice hears in their first role. */
export async function tell(change: Change, news: News, audience: Recipient[], { includeActor }: Telling = {}) {
  const recipients = uniqBy(audience, ({ userId }) => userId).filter(
    ({ userId }) => includeActor || userId !== change.actor?.id,
  );
  const [mailed, others] = partition(recipients, ({ byMailOnly }) => byMailOnly === true);
  if (others.length > 0) await emit(change, 'news.told', { news, recipients: others });
  if (mailed.length > 0) await emit(change, 'news.toldByMail', { news, recipients: mailed });
}

export const inRole = (role: Recipient['role'], ...userIds: (string | null | undefined)[]): Recipient[] =>
  userIds.flatMap((userId) => (userId ? [{ userId, role }] : []));
