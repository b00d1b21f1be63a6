import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { z } from 'zod';
import { read } from '../../platform/http/routes';
import { readCursor, toPage } from '../../platform/paging';
import { listWorkedQueues } from './queries';

export const queueRoutes = [
  read('GET /queues', USES_TICKETS, async (call) => {
    const after = readCursor(call.query.cursor, z.string()) ?? '';
    const queues = (await listWorkedQueues(call)).filter(({ id }) => id > after);
    return toPage(queues, call.query.limit, ({ id }) => id);
  }),
];
