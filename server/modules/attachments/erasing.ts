import type { Change } from '../../platform/change';
import { queueTask } from '../../platform/tasks/queue';
import type { Task } from '../../platform/tasks/task';
import { eraseFiles } from './disk';

/** A backup under way may have read the file's row, and not yet have taken its bytes. */
export const ERASE_DELAY_MS = 15 * 60_000;

export const eraseRemovedFile: Task<{ storageKey: string }> = {
  name: 'erase-removed-file',
  maxAttempts: Infinity,
  run: ({ filesDir }, { payload }) => eraseFiles(filesDir, payload.storageKey),
};

/** For the transaction that deletes the file's row. */
export const eraseLater = (change: Change, storageKey: string) =>
  queueTask(change, eraseRemovedFile, { storageKey }, { delayMs: ERASE_DELAY_MS });
