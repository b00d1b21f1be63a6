import { deviceStore } from '@/common/storage/deviceStore';
import { newOrderedId } from '@/common/storage/orderedIds';
import { withRoom } from '@/common/storage/room';
import { draftPrefix } from '../drafts/drafts';
import { outboxPrefix } from '../outbox/ledger';
import type { PickedFile, StoredFile } from './types';
import { fileVault } from './vault';

/** Copies a file to durable storage. Throws StorageFullError when it does not fit. */
export async function keepFile(scope: string, picked: PickedFile): Promise<StoredFile> {
  const id = newOrderedId();
  await withRoom(() => fileVault.keep(scope, id, picked));
  return { id, name: picked.name, mimeType: picked.mimeType, sizeBytes: picked.sizeBytes };
}

/** It searches raw text, so that an item which this release cannot read keeps its file too. */
export async function unownedFiles(scope: string, ids: readonly string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  // Drafts first: a file that moves meanwhile moves from a draft to an item.
  const owners: (string | null)[] = [];
  for (const prefix of [draftPrefix(scope), outboxPrefix(scope)]) {
    owners.push(...(await Promise.all((await deviceStore.keys(prefix)).map((key) => deviceStore.get(key)))));
  }
  return ids.filter((id) => !owners.some((text) => text?.includes(id)));
}

/** Removes those of the files that no draft and no item holds. */
export async function releaseFiles(scope: string, ids: readonly string[]): Promise<void> {
  for (const id of await unownedFiles(scope, ids)) await fileVault.remove(scope, id);
}
