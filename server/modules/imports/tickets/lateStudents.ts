import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import { type Change, transact } from '../../../platform/change';
import { queueTask } from '../../../platform/tasks/queue';
import type { Task } from '../../../platform/tasks/task';
import { findFormerNames, hasImportedTickets, hideFormerStudent } from '../../tickets';
import { personFinder } from './people';

const NAMES_A_WRITE = 50;
const MOST_MS = 30 * 60_000;

/** A student who is listed after an old desk's tickets came in is hidden in them, as though the roster had come first. */
export const hideLateStudents: Task<object> = {
  name: 'hide-late-students',
  timeoutMs: MOST_MS,
  async run(platform, { workspaceId }) {
    const personNamed = await personFinder({ db: platform.db, workspaceId });
    const found = await findFormerNames(platform, workspaceId, (name) => Boolean(personNamed(name)?.student));
    for (const batch of chunk(found, NAMES_A_WRITE)) {
      await transact(platform, workspaceId, async (change) => {
        for (const place of batch) await hideFormerStudent(change, place, personNamed(place.name)!.student!.personId);
      });
      await nextTurn();
    }
  },
};

export async function noteLateStudents(change: Change): Promise<void> {
  if (await hasImportedTickets(change)) await queueTask(change, hideLateStudents, {});
}
