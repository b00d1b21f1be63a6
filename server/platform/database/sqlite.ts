import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { isLockTimeout } from './errors';
import { WRITE_LIMITS } from './limits';
import type { Db } from './tables';

const BETWEEN_TRIES_MS = 4;

/** The library builds a row's object more slowly than JavaScript does, so rows are fetched as arrays. */
function withQuickRows(statement: Sqlite.Statement) {
  let names: string[] = [];
  // A copy of this has room for every column. An object that grows key by key becomes a slow hash table.
  let blank: Record<string, unknown> = {};
  function toRow(values: unknown[]) {
    // A migration can widen `select *`.
    if (names.length !== values.length) {
      names = statement.columns().map(({ name }) => name);
      blank = { ...Object.fromEntries(names.map((name) => [name, null])) };
    }
    const row = { ...blank };
    names.forEach((name, column) => (row[name] = values[column]));
    return row;
  }
  return {
    reader: statement.reader,
    readonly: statement.readonly,
    run: (parameters: readonly unknown[]) => statement.run(parameters),
    all: (parameters: readonly unknown[]) => (statement.raw(true).all(parameters) as unknown[][]).map(toRow),
    iterate: (parameters: readonly unknown[]) => statement.raw(false).iterate(parameters),
  };
}

function open(file: string | Buffer) {
  const connection = new Sqlite(file, { timeout: WRITE_LIMITS.waitMs });
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  // The log grows to the size of the largest write, and would otherwise stay that large.
  connection.pragma(`journal_size_limit = ${16 * 2 ** 20}`);
  connection.pragma('foreign_keys = ON');
  // SQLite's own wait would stop the whole process, so `whenUnlocked` does the waiting from here on.
  connection.pragma('busy_timeout = 0');
  const statements = new LRUCache<string, ReturnType<typeof withQuickRows>>({
    max: 500,
    memoMethod: (sql) => withQuickRows(connection.prepare(sql)),
  });
  return {
    prepare: (sql: string) => statements.memo(sql),
    close: () => void connection.close(),
    // A full disk makes SQLite roll back by itself. Kysely must know, or its own failed rollback hides the cause.
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}

/** Another process, such as an import, may hold the write lock for seconds. */
async function whenUnlocked<Result>(run: () => Result | Promise<Result>, since = performance.now()): Promise<Result> {
  for (;;) {
    try {
      return await run();
    } catch (error) {
      if (!isLockTimeout(error) || performance.now() - since > WRITE_LIMITS.waitMs) throw error;
      await sleep(BETWEEN_TRIES_MS);
    }
  }
}

/** One connection takes its users in turn. While it is taken, a second one answers plain reads from what is committed. */
class Driver extends SqliteDriver {
  private readonly reader: ReturnType<typeof open> | undefined;
  private readonly users = new Map<DatabaseConnection, Promise<DatabaseConnection>>();

  constructor(file: string | Buffer) {
    super({ database: open(file) });
    this.reader = file === ':memory:' || Buffer.isBuffer(file) ? undefined : open(file);
  }

  override acquireConnection(): Promise<DatabaseConnection> {
    const { reader, users } = this;
    const takeTurn = () => {
      const turn = users.get(user) ?? super.acquireConnection();
      users.set(user, turn);
      return turn;
    };
    const user: DatabaseConnection = {
      async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
        if (reader && users.size > 0 && !users.has(user) && /^\s*(select|with)\b/i.test(query.sql)) {
          const statement = await whenUnlocked(() => reader.prepare(query.sql));
          if (statement.readonly) return { rows: (await whenUnlocked(() => statement.all(query.parameters))) as Row[] };
        }
        const since = performance.now();
        const connection = await takeTurn();
        return whenUnlocked(() => connection.executeQuery<Row>(query), since);
      },
      async *streamQuery<Row>(query: CompiledQuery, chunkSize?: number) {
        yield* (await takeTurn()).streamQuery<Row>(query, chunkSize);
      },
    };
    return Promise.resolve(user);
  }

  override async releaseConnection(user?: DatabaseConnection): Promise<void> {
    if (user && this.users.delete(user)) await super.releaseConnection();
  }

  // A deferred transaction fails instead of waiting when another process, such as the CLI, writes first.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  override async destroy(): Promise<void> {
    this.reader?.close();
    await super.destroy();
  }
}

// SQLite can roll back schema changes, so a migration that is cut short leaves nothing behind.
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/**
 * Writes that share a commit each copy the pages that they change, and copying to a file doubles their cost. Only a server
 * may ask for this, once it has migrated: it then sorts nothing large.
 */
export async function keepScratchInMemory(db: Db): Promise<void> {
  await db.executeQuery(CompiledQuery.raw('pragma temp_store = memory'));
}

export function sqliteDialect(file: string | Buffer): Dialect {
  const driver = new Driver(file);
  return {
    createDriver: () => driver,
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
