import { ADMINISTERS_TICKETS, USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { z } from 'zod';
import type { Reading } from '../../platform/change';
import { read, write } from '../../platform/http/routes';
import { readCursor, toPage } from '../../platform/paging';
import { found } from '../../platform/problem';
import { addQueue, editQueue, retireQueue } from './administration';
import { worksQueue } from './policy';
import { listQueueNames, listQueues } from './queries';

async function readQueue({ db, actor }: Reading, id: string) {
  const queues = await listQueues(db, actor.workspaceId);
  return found(
    queues.find((queue) => queue.id === id),
    'Queue',
  );
}

export const queueRoutes = [
  read('GET /queues', USES_TICKETS, async ({ db, actor, query }) => {
    const after = readCursor(query.cursor, z.string()) ?? '';
    const queues = (await listQueues(db, actor.workspaceId)).filter(({ id }) => id > after && worksQueue(actor, id));
    return toPage(queues, query.limit, ({ id }) => id);
  }),

  read('GET /queue-names', USES_TICKETS, async ({ db, actor }) => ({
    items: await listQueueNames(db, actor.workspaceId),
    nextCursor: null,
  })),

  read('GET /all-queues', ADMINISTERS_TICKETS, async ({ db, actor }) => ({
    items: await listQueues(db, actor.workspaceId),
    nextCursor: null,
  })),

  write('POST /queues', ADMINISTERS_TICKETS, {
    apply: (change, { body }) => addQueue(change, body),
    answer: readQueue,
  }),

  write('PATCH /queues/:id', ADMINISTERS_TICKETS, {
    edits: { stored: (call) => readQueue(call, call.params.id), sets: ['memberIds'] },
    apply: (change, { params, body }) => editQueue(change, params.id, body),
    answer: readQueue,
  }),

  write('DELETE /queues/:id', ADMINISTERS_TICKETS, { apply: (change, { params }) => retireQueue(change, params.id) }),
];
