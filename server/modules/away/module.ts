import { READS_ABSENCES } from '@schooldesk/contract/away/rules';
import { allows, type Permission } from '@schooldesk/contract/permissions';
import { sortBy, uniqBy } from 'es-toolkit';
import { can } from '../../platform/actor';
import { read, SIGNED_IN, write } from '../../platform/http/routes';
import type { ServerModule } from '../../platform/module';
import { usersWith } from '../users';
import { listAbsences } from './queries';
import { awayMigrations } from './schema';
import { absentee, setAway, setBack } from './service';

const routes = [
  read('GET /absences', SIGNED_IN, async ({ db, actor }) => {
    const absences = await listAbsences(db, actor.workspaceId);
    const items = absences.filter(({ userId }) => userId === actor.id || allows(actor, READS_ABSENCES));
    return { items, nextCursor: null };
  }),

  read('GET /users/:id/covers', READS_ABSENCES, async (call) => {
    const user = await absentee(call, call.params.id);
    const holders = (permission: Permission) =>
      usersWith(call.db, user.workspaceId, permission).select(['id', 'name', 'email']).where('id', '!=', user.id);
    const approvers = await holders('requests.decide').execute();
    const workers = await holders('tickets.work').union(holders('tickets.workAll')).execute();
    const approves = can(user, 'requests.decide');
    const works = can(user, 'tickets.work') || can(user, 'tickets.workAll');
    const covers = uniqBy([...(approves ? approvers : []), ...(works || !approves ? workers : [])], ({ id }) => id);
    const items = covers.map((cover) => ({ ...cover, approves: approvers.some(({ id }) => id === cover.id) }));
    return { items: sortBy(items, ['name']), nextCursor: null };
  }),

  write('PUT /users/:id/away', SIGNED_IN, {
    edits: {
      async stored(call) {
        const { id, workspaceId } = await absentee(call, call.params.id);
        return (await listAbsences(call.db, workspaceId)).find(({ userId }) => userId === id) ?? {};
      },
    },
    apply: (change, { params, body }) => setAway(change, params.id, body),
    answer: (_call, absence) => Promise.resolve(absence),
  }),

  write('DELETE /users/:id/away', SIGNED_IN, { apply: (change, { params }) => setBack(change, params.id) }),
];

export const awayModule: ServerModule = { migrations: awayMigrations, routes };
