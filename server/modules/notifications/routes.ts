import { READS_NOTIFICATIONS } from '@schooldesk/contract/notifications/rules';
import { read, write } from '../../platform/http/routes';
import { countUnread } from './inbox/count';
import { markOneRead, markRead } from './inbox/marking';
import { listInbox, readItem } from './inbox/queries';

export const notificationRoutes = [
  read('GET /notifications', READS_NOTIFICATIONS, (call) => listInbox(call, call.query)),
  read('GET /notification-count', READS_NOTIFICATIONS, countUnread),
  write('POST /notifications/:id/read', READS_NOTIFICATIONS, {
    apply: (change, { params }) => markOneRead(change, params.id),
    answer: readItem,
  }),
  write('POST /notifications/read', READS_NOTIFICATIONS, { apply: (change, { body }) => markRead(change, body) }),
];
