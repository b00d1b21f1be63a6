import type { NewComment } from '@schooldesk/contract/requests/inputs';
import type { RequestDetail, RequestPart } from '@schooldesk/contract/requests/schemas';
import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import { sortBy, uniqBy } from 'es-toolkit';
import { requestStrings } from '@/i18n/en/requests';
import { type NewItem, usePending } from '@/sync';
import { requestName, requestPath } from '../looks';

const ENDPOINT = 'POST /requests/:id/comments';

export function commentItem({ id, type }: RequestDetail, comment: NewComment & { id: string }): NewItem {
  return {
    key: comment.id,
    lane: id,
    endpoint: ENDPOINT,
    params: { id },
    body: comment,
    label: requestStrings.t('comments.on', { request: requestName(type) }),
    text: comment.body,
    link: requestPath(id),
  };
}

type Said = Omit<RequestDetail['comments'][number], 'requestId'> & { ticket?: RequestPart };

/** The request's comments and its tickets' replies, in order. A comment that also answered a ticket comes once. */
export function conversationOf({ comments, tickets }: RequestDetail): Said[] {
  const replies = tickets.flatMap((ticket) => ticket.replies.map((reply) => ({ ...reply, ticket })));
  return sortBy(
    uniqBy<Said, string>([...comments, ...replies], ({ id }) => id),
    ['createdAt'],
  );
}

/** The tickets that the requester can write to from here, and the one that they are most likely answering. */
export function addresseesOf(request: RequestDetail) {
  const open = request.tickets.filter(({ canOpen, status }) => canOpen && ACTIVE_STATUSES.includes(status));
  const latestFirst = conversationOf(request).reverse();
  const asker = latestFirst.find(({ ticket }) => ticket?.awaitsAnswer) ?? latestFirst[0];
  return { open, likely: open.find(({ id }) => id === asker?.ticket?.id) };
}

export function useUnsentComments(request: RequestDetail) {
  const said = conversationOf(request);
  return usePending(ENDPOINT, request.id).filter(({ body }) => !said.some(({ id }) => id === body.id));
}
