import { ADMINISTERS_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { Reading } from '../../platform/change';
import { read, write } from '../../platform/http/routes';
import type { ServerModule } from '../../platform/module';
import { listCategories } from '../schools';
import { readRoutingTable } from './queries';
import { routeTicket } from './route';
import { refuseIfRoutedTo, saveRules } from './saveRules';
import { routingMigrations } from './schema';

const readTable = ({ db, actor }: Reading) => readRoutingTable(db, actor.workspaceId);

const routes = [
  read('GET /routing-rules', ADMINISTERS_TICKETS, readTable),

  write('PUT /routing-rules', ADMINISTERS_TICKETS, {
    apply: (change, { body }) => saveRules(change, body),
    answer: readTable,
    current: { as: 'GET /routing-rules', read: readTable },
  }),

  read('GET /routing-trial', ADMINISTERS_TICKETS, async ({ db, actor: { workspaceId }, query }) => {
    const category = (await listCategories(db, workspaceId)).find(({ id }) => id === query.categoryId);
    return routeTicket({ db, workspaceId }, { ...query, kind: category?.kind ?? query.kind });
  }),
];

export const routingModule: ServerModule = {
  migrations: routingMigrations,
  routes,
  listeners: { 'queue.retiring': refuseIfRoutedTo },
};
