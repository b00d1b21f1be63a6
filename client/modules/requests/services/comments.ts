import type { RequestDetail } from '@schooldesk/contract/requests/schemas';
import { requestStrings } from '@/i18n/en/requests';
import { type NewItem, usePending } from '@/sync';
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

export const useUnsentComments = ({ id, comments }: RequestDetail) =>
  usePending(ENDPOINT, id).filter(({ body }) => !comments.some((comment) => comment.id === body.id));
