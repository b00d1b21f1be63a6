import { CompiledQuery, type Dialect, PostgresAdapter, PostgresDialect } from 'kysely';
import pg from 'pg';
import { POSTGRES_POOL } from './limits';
import { keepingPlans } from './plannedOnce';

// Counts and sums come back as numbers, as they do from SQLite.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Kysely's own lock belongs to a session, which PgBouncer swaps between transactions. This one has a transaction. */
class MigrationLockAdapter extends PostgresAdapter {
  private holder: pg.PoolClient | undefined;

  constructor(private readonly pool: pg.Pool) {
    super();
  }

  override async acquireMigrationLock(): Promise<void> {
    const holder = await this.pool.connect();
    this.holder = holder;
    await holder.query("begin; select pg_advisory_xact_lock(hashtext('schooldesk'), hashtext('migrations'))");
  }

  override async releaseMigrationLock(): Promise<void> {
    const { holder } = this;
    this.holder = undefined;
    await holder?.query('rollback').finally(() => holder.release());
  }
}

export function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: POSTGRES_POOL.connections,
    // What a connection has prepared is given up with it.
    maxLifetimeSeconds: 600,
    connectionTimeoutMillis: POSTGRES_POOL.waitMs,
  });
  // A lost connection fails the query that uses it. Unheard, its error event would also end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const dialect = new PostgresDialect({
    pool: keepingPlans(pool),
    // Compiling a query costs more than any of ours takes to run. PgBouncer refuses this as a startup option.
    onCreateConnection: async (connection) => void (await connection.executeQuery(CompiledQuery.raw('set jit = off'))),
  });
  dialect.createAdapter = () => new MigrationLockAdapter(pool);
  return dialect;
}
