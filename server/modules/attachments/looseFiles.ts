import { surelyAgo } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';
import type { Job } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import { eraseFiles } from './disk';

/** Four times as long as a request may take, so that an upload under way on any server is left alone. */
export const LOOSE_FOR_MS = 60 * 60_000;

/**
 * Lists files for the sweep. It erases only listed files, so a server on the wrong database cannot empty the folder.
 */
export async function markLoose(db: Db, storageKey: string): Promise<void> {
  await db.insertInto('looseFiles').values({ storageKey, since: new Date().toISOString() }).execute();
}

/** Takes a file off the sweep's list. Call it in the transaction that inserts the file's attachment. */
export async function claimLoose(db: Db, storageKey: string): Promise<void> {
  await db
    .deleteFrom('looseFiles')
    .where('storageKey', '=', storageKey)
    .returning('storageKey')
    .executeTakeFirstOrThrow();
}

async function erase({ db, filesDir }: Platform, rows: { storageKey: string }[]): Promise<void> {
  for (const { storageKey } of rows) {
    await eraseFiles(filesDir, storageKey);
    await db.deleteFrom('looseFiles').where('storageKey', '=', storageKey).execute();
  }
}

const selectLoose = ({ db }: Platform) => db.selectFrom('looseFiles').select('storageKey');

export async function eraseIfLoose(platform: Platform, storageKey: string): Promise<void> {
  await erase(platform, await selectLoose(platform).where('storageKey', '=', storageKey).execute());
}

export const sweepLooseFiles: Job = {
  name: 'sweep-loose-files',
  everyMs: 15 * 60_000,
  async run(platform) {
    const before = await surelyAgo(platform.db, LOOSE_FOR_MS);
    await erase(platform, await selectLoose(platform).where('since', '<', before).execute());
  },
};
