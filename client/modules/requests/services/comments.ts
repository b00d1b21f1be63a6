import type { RequestDetail } from '@schooldesk/contract/requests/schemas';
import { requestStrings } from '@/i18n/en/requests';
import { type NewItem, useParked, usePending } from '@/sync';
import { requestName, requestPath } from '../looks';

const ENDPOINT = 'POST /requests/:id/comments';

export function commentItem({ id, type }: RequestDetail, comment: { id: string; body: string }): NewItem {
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

/** The comments that are on their way, and the first that the server refused. */
export function useUnsentComments(request: RequestDetail) {
  const { comments } = request;
  const pending = usePending(ENDPOINT, request.id).filter(({ body }) => !comments.some(({ id }) => id === body.id));
  const refused = useParked(request.id).find(({ endpoint }) => endpoint === ENDPOINT);
  return { pending, refused };
}
