import { type Change, emit, type Store, transact } from '../../platform/change';
import { audit } from '../audit';

declare module '../../platform/change' {
  interface Events {
    /**
     * The workspace is back at `backupAt`, while people and their devices remember what came after. A number that they
     * may have seen must not be given out again, so it jumps by `skip`.
     */
    'workspace.restored': { backupAt: string; skip: number };
  }
}

/** Far more than a district files. Growing with time, it also clears the numbers of an earlier restore of that backup. */
const SKIPPED = { atLeast: 1000, onePerMs: 60_000 };

export async function announceRestore(store: Store, backupAt: string): Promise<void> {
  const skip = SKIPPED.atLeast + Math.floor(Math.max(0, Date.now() - Date.parse(backupAt)) / SKIPPED.onePerMs);
  for (const { id } of await store.db.selectFrom('workspaces').select('id').execute()) {
    await transact(store, id, (change) => emit(change, 'workspace.restored', { backupAt, skip }));
  }
}

export async function recordRestore(change: Change, { backupAt }: { backupAt: string }): Promise<void> {
  await audit(change, { action: 'workspace.restored', summary: `Restored the backup of ${backupAt}` });
  change.touch('everything');
}
