export const POSTGRES_POOL = { connections: 10, waitMs: 10_000 };

export const WRITE_LIMITS = {
  /** The rest of PostgreSQL's pool is always there for reads. */
  connections: POSTGRES_POOL.connections / 2,
  /** For one workspace, in one process. */
  waiting: 1000,
  waitMs: 60_000,
  /** How long the holder of a lock may leave PostgreSQL waiting while another write wants it. */
  silenceMs: 10_000,
};
