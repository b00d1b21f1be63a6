import type { Db, Dialect } from './database/tables';
import { readMeta } from './meta';

export interface SearchModule {
  /** Refills the module's `search…` tables, which differ between the databases and so stay out of backups. */
  rebuildSearch?(db: Db, dialect: Dialect): Promise<void>;
}

type Connection = { db: Db; dialect: Dialect };

/** A migration that changes what is indexed adds this key to `meta`, since it may not run today's code itself. */
const OUTDATED = 'searchOutdated';

export function rebuildSearch({ db, dialect }: Connection, modules: readonly SearchModule[], { always = false } = {}) {
  return db.transaction().execute(async (tx) => {
    // Of two servers that start together, the second waits here and then finds nothing to do.
    const outdated = await tx.deleteFrom('meta').where('key', '=', OUTDATED).returning('key').executeTakeFirst();
    if (outdated || always) for (const module of modules) await module.rebuildSearch?.(tx, dialect);
  });
}

/** Looks first, so that an ordinary start does not wait for a write lock. */
export async function rebuildOutdatedSearch(connection: Connection, modules: readonly SearchModule[]): Promise<void> {
  if (await readMeta(connection.db, OUTDATED)) await rebuildSearch(connection, modules);
}
