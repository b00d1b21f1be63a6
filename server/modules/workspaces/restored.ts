import { type Change, emit, type Store, transact } from '../../platform/change';
import { audit } from '../audit';

declare module '../../platform/change' {
  interface Events {
    /** The workspace is back at `backupAt`, while people and their devices remember what came after. */
    'workspace.restored': { backupAt: string };
  }
}

export async function announceRestore(store: Store, backupAt: string): Promise<void> {
  for (const { id } of await store.db.selectFrom('workspaces').select('id').execute()) {
    await transact(store, id, (change) => emit(change, 'workspace.restored', { backupAt }));
  }
}

export async function recordRestore(change: Change, { backupAt }: { backupAt: string }): Promise<void> {
  await audit(change, { action: 'workspace.restored', summary: `Restored the backup of ${backupAt}` });
  change.touch('everything');
}
