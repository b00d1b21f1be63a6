import type { z } from 'zod';
import type { Change } from './change';
import type { Db } from './database/tables';

/** A group of workspace settings. Every field of the schema has a default, which holds until an admin changes it. */
export function defineSettings<Schema extends z.ZodObject>(key: string, schema: Schema) {
  return {
    async read(db: Db, workspaceId: string): Promise<z.output<Schema>> {
      const row = await db
        .selectFrom('settings')
        .select('value')
        .where('workspaceId', '=', workspaceId)
        .where('key', '=', key)
        .executeTakeFirst();
      return schema.parse(JSON.parse(row?.value ?? '{}'));
    },

    async write(change: Change, settings: z.output<Schema>): Promise<void> {
      const value = JSON.stringify(settings);
      await change.db
        .insertInto('settings')
        .values({ workspaceId: change.workspaceId, key, value })
        .onConflict((conflict) => conflict.columns(['workspaceId', 'key']).doUpdateSet({ value }))
        .execute();
      change.touch('settings');
    },
  };
}
