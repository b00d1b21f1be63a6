import { z } from 'zod';
import type { EndpointTable } from '../api';
import { pageOf } from '../fields';
import { MOST_COUNTED } from './rules';
import { inboxQuery, itemsReadInput, notificationSchema } from './schemas';

export const notificationEndpoints = {
  'GET /notifications': {
    summary:
      "The user's inbox, newest first, less what concerns records that they can no longer see. `fold` makes one row of a burst",
    query: inboxQuery,
    response: pageOf(notificationSchema),
  },
  'GET /notification-count': {
    summary: `How many items are unread, up to ${MOST_COUNTED}`,
    response: z.object({ unread: z.number() }),
  },
  'POST /notifications/:id/read': { summary: 'Mark one item read', response: notificationSchema },
  'POST /notifications/read': {
    summary: 'Mark the inbox read, or only the items in `ids`, or what had arrived by `until`',
    body: itemsReadInput,
  },
} satisfies EndpointTable;
