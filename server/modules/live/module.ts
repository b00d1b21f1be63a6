import { precompiled } from '../../platform/database/precompiled';
import { open, read, SIGNED_IN } from '../../platform/http/routes';
import type { ServerModule } from '../../platform/module';

const selectCounters = precompiled((db, { workspaceId }: { workspaceId: string }) =>
  db.selectFrom('changeCounters').select(['topic', 'counter']).where('workspaceId', '=', workspaceId),
);

export const liveModule: ServerModule = {
  routes: [
    open('GET /health', async ({ db }) => {
      await db.selectFrom('meta').select('key').limit(1).execute();
      return { ok: true as const };
    }),

    read('GET /changes', SIGNED_IN, async ({ db, actor }) => {
      const rows = await selectCounters(db, { workspaceId: actor.workspaceId });
      return { counters: Object.fromEntries(rows.map(({ topic, counter }) => [topic, counter])) };
    }),
  ],
};
