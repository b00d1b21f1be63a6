import { z } from 'zod';
import type { EndpointTable } from '../api';
import { instantInput, pageOf, pageQuery } from '../fields';
import { notificationSchema } from './schemas';

export const notificationEndpoints = {
  'GET /notifications': {
    summary: "The user's inbox, newest first, less what concerns records that they can no longer see",
    query: pageQuery,
    response: pageOf(notificationSchema),
  },
  'GET /notification-count': { summary: 'How much of the inbox is unread', response: z.object({ unread: z.number() }) },
  'POST /notifications/:id/read': { summary: 'Mark one item read', response: notificationSchema },
  'POST /notifications/read': {
    summary: 'Mark the inbox read, or only what had arrived by `until`',
    body: z.object({ until: instantInput.optional() }),
  },
} satisfies EndpointTable;
