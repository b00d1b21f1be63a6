import { precompiled } from '../../platform/database/precompiled';
import { open, polled, read, SIGNED_IN } from '../../platform/http/routes';
import type { ServerModule } from '../../platform/module';
import { addMilestone, logTrimming } from './log';
import { readUpdates } from './poll';
import { liveMigrations } from './schema';

const selectCounters = precompiled((db, { workspaceId }: { workspaceId: string }) =>
  db.selectFrom('changeCounters').select(['topic', 'counter']).where('workspaceId', '=', workspaceId),
);

export const liveModule: ServerModule = {
  migrations: liveMigrations,
  routes: [
    open('GET /health', async ({ db }) => {
      await db.selectFrom('meta').select('key').limit(1).execute();
      return { ok: true as const };
    }),

    read('GET /changes', SIGNED_IN, async ({ db, actor }) => {
      const rows = await selectCounters(db, { workspaceId: actor.workspaceId });
      return { counters: Object.fromEntries(rows.map(({ topic, counter }) => [topic, counter])) };
    }),

    polled('GET /updates', (call) => readUpdates({ ...call, since: call.query.since })),
  ],
  listeners: { 'workspace.created': addMilestone },
  jobs: [logTrimming],
};
