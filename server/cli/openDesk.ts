import { existsSync, readdirSync, readFileSync } from 'node:fs';
import type { Workspace } from '@schooldesk/contract/workspaces/schemas';
import { modules } from '../app';
import { type AnyDb, listRecordTables } from '../backup/tables';
import { findWorkspace } from '../modules/workspaces';
import { readMeta, writeMeta } from '../platform/meta';
import { OperatorError, reason } from '../platform/operatorError';
import { connect, dataLayout, openPlatform, type Platform, type Storage } from '../platform/platform';
import { keyedHash } from '../platform/secrets';

const KEY_PRINT = 'keyPrint';
const printOf = (secret: Buffer) => keyedHash(secret, 'print', '');

interface Contents {
  holds: 'nothing' | 'demo' | 'records';
  /** A fingerprint of the key that the database was written with. */
  keyPrint?: string;
}

/** Looks at a database without creating, migrating or changing anything. */
export async function inspect(storage: Storage): Promise<Contents> {
  if (!storage.databaseUrl && !existsSync(dataLayout(storage.dataDir).database)) return { holds: 'nothing' };
  let connection: ReturnType<typeof connect> | undefined;
  try {
    const { db, dialect } = (connection = connect(storage));
    const tables = await listRecordTables(db as unknown as AnyDb, dialect);
    if (tables.length === 0) return { holds: 'nothing' };
    if (!tables.includes('meta')) throw new Error("it holds another program's tables. Choose an empty one.");
    return { holds: (await readMeta(db, 'demo')) ? 'demo' : 'records', keyPrint: await readMeta(db, KEY_PRINT) };
  } catch (error) {
    throw new OperatorError(`Cannot open the database: ${reason(error)}`);
  } finally {
    await connection?.db.destroy();
  }
}

const otherKey = (dataDir: string) =>
  new OperatorError(
    `${dataDir} does not hold the secret.key of this database. Give the --data folder that its servers use. ` +
      'If the key is lost for good, run "serve" once with --accept-new-key.',
  );

/**
 * Refuses a database whose files and key are not in this folder, or the reverse. Using them apart would damage both.
 */
export function requireOneDesk(
  { dataDir, databaseUrl }: Storage,
  found: Contents,
  { acceptNewKey = false } = {},
): void {
  const { database, files, secret } = dataLayout(dataDir);
  if (databaseUrl && existsSync(database)) {
    throw new OperatorError(
      `${dataDir} holds a SQLite database. To move it to PostgreSQL, back it up and restore it into an empty folder.`,
    );
  }
  if (found.holds === 'nothing') {
    // Servers that start together on an empty PostgreSQL database may find the key that the first has just made.
    if (databaseUrl ? existsSync(files) && readdirSync(files).length > 0 : existsSync(secret)) {
      throw new OperatorError(`${dataDir} belongs to another database. Give the --database-url that its servers use.`);
    }
  } else if (!acceptNewKey) {
    if (!existsSync(secret)) throw otherKey(dataDir);
    if (found.keyPrint && found.keyPrint !== printOf(readFileSync(secret))) throw otherKey(dataDir);
  }
}

/** For a command that works on a desk and must not start one. */
export async function requireDesk(storage: Storage): Promise<void> {
  const found = await inspect(storage);
  if (found.holds === 'nothing') {
    throw new OperatorError(
      `There is no desk in ${storage.databaseUrl ? 'that database' : storage.dataDir}. ` +
        'Give the --data and --database-url that the server uses.',
    );
  }
  requireOneDesk(storage, found);
}

/** Opens the data for one task, and closes it after. Opening creates and migrates, so call `requireOneDesk` first. */
export async function usingPlatform<Result>(storage: Storage, task: (platform: Platform) => Promise<Result>) {
  const platform = await openPlatform(storage, modules);
  try {
    const print = printOf(platform.secret);
    if (print !== (await readMeta(platform.db, KEY_PRINT))) await writeMeta(platform.db, KEY_PRINT, print);
    return await task(platform);
  } finally {
    await platform.db.destroy();
  }
}

export async function usingWorkspace<Result>(
  storage: Storage,
  address: string,
  task: (platform: Platform, workspace: Workspace) => Promise<Result>,
) {
  await requireDesk(storage);
  return usingPlatform(storage, async (platform) => {
    const workspace = await findWorkspace(platform.db, 'address', address.trim().toLowerCase());
    if (!workspace) throw new OperatorError(`No workspace has the address ${address}.`);
    return task(platform, workspace);
  });
}
