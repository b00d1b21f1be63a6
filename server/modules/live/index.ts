import { open, read, SIGNED_IN } from '../../platform/http/routes';
import type { ServerModule } from '../../platform/module';

export const live: ServerModule = {
  routes: [
    open('GET /health', async ({ db }) => {
      await db.selectFrom('meta').select('key').limit(1).execute();
      return { ok: true as const };
    }),

    read('GET /changes', SIGNED_IN, async ({ db, actor }) => {
      const rows = await db
        .selectFrom('changeCounters')
        .selectAll()
        .where('workspaceId', '=', actor.workspaceId)
        .execute();
      return { counters: Object.fromEntries(rows.map(({ topic, counter }) => [topic, counter])) };
    }),
  ],
};
