import { transact } from '../../../platform/change';
import type { Task } from '../../../platform/tasks/task';
import { searchEngines } from './engines';

/** No search finds a removed text's words, but the index's own pages hold them until they are rewritten. */
export const eraseRemovedWords: Task<object> = {
  name: 'erase-removed-words',
  timeoutMs: 30 * 60_000,
  async run(platform, { workspaceId, signal }) {
    await searchEngines[platform.dialect].compact((step) => {
      signal.throwIfAborted();
      return transact(platform, workspaceId, ({ db }) => step(db));
    });
  },
};
