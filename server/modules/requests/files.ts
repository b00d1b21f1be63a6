import { USES_REQUESTS } from '@schooldesk/contract/requests/rules';
import { noop } from 'es-toolkit';
import { can } from '../../platform/actor';
import { secrecyOf } from '../../platform/secrecy';
import { addComment } from './comments';
import { findVisibleRequest } from './policy';
import type { FileRule } from '../attachments';
import { touchRequest } from './updates';

/** Whoever sees a request sees all of its files and may add one, in any status, as with its comments. */
export const requestFileRule: FileRule = {
  access: USES_REQUESTS,
  async find(reading, id) {
    const { db, actor } = reading;
    const request = await findVisibleRequest(reading, id);
    if (!request) return undefined;
    return {
      label: 'a request',
      ...secrecyOf(request),
      seesInternal: false,
      moderates: can(actor, 'requests.oversee'),
      touch: (change) => touchRequest(change, id),
      requireEditable: noop,
      postMessage: (change, message) => addComment(change, id, { ...message, ticketId: null }),
      async findOwnMessage(messageId) {
        if (messageId === id) return request.requesterId === actor.id ? { internal: false } : undefined;
        const comment = await db
          .selectFrom('requestComments')
          .select('id')
          .where('id', '=', messageId)
          .where('requestId', '=', id)
          .where('authorId', '=', actor.id)
          .executeTakeFirst();
        return comment && { internal: false };
      },
    };
  },
};
