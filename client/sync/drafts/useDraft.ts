import { isEqual, noop } from 'es-toolkit';
import { useStore } from 'zustand';
import { useSync } from '../context';
import { keepFile, releaseFiles } from '../files/keptFiles';
import type { PickedFile, StoredFile } from '../files/types';
import type { NewItem, Outcome } from '../outbox/types';

export interface Draft<Value> {
  /** The id of the record to be, and its idempotency key. Further items take keys such as `${id}:resolve`. */
  id: string;
  value: Value;
  files: StoredFile[];
  dirty: boolean;
  /** The device is full, so the draft would not survive a reload. */
  unsaved: boolean;
  set: (change: Partial<Value>) => void;
  /** Throws StorageFullError when the file does not fit. */
  addFile: (picked: PickedFile) => Promise<StoredFile>;
  removeFile: (fileId: string) => Promise<void>;
  /** Stores the items in the outbox and only then starts afresh. If it throws, the draft is as it was. */
  send: (...items: NewItem[]) => Promise<{ outcomes: Promise<Outcome[]> }>;
  clear: () => Promise<void>;
}

/** What the user is writing. It survives navigation, a reload and signing out, and only its author sees it. */
export function useDraft<Value extends object>(name: string, initial: Value): Draft<Value> {
  const { scope, drafts, outbox } = useSync();
  const { id, value: typed, files, unsaved = false } = useStore(drafts.changes, () => drafts.get(name));
  const value = typed ? { ...initial, ...typed } : initial;

  const release = (ids: string[]) => releaseFiles(scope, ids).catch(noop);
  const clear = async () => {
    await drafts.clear(name, id);
    await release(files.map((file) => file.id));
  };

  return {
    id,
    value,
    files,
    unsaved,
    dirty: files.length > 0 || !isEqual(value, initial),
    clear,
    set(change) {
      void drafts.update(name, (record) => {
        const next = { ...initial, ...record.value, ...change };
        return { value: isEqual(next, initial) ? undefined : next };
      });
    },
    async addFile(picked) {
      const file = await keepFile(scope, picked);
      await drafts.update(name, (record) => ({ files: [...record.files, file] }));
      return file;
    },
    async removeFile(fileId) {
      await drafts.update(name, (record) => ({ files: record.files.filter((file) => file.id !== fileId) }));
      await release([fileId]);
    },
    async send(...items) {
      const stored = await outbox.enqueue(...items);
      await clear();
      return stored;
    },
  };
}
