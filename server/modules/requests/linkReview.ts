import { type Change, transact } from '../../platform/change';
import type { Task } from '../../platform/tasks/task';
import { askDeciders } from './asking';
import { listLinkedByEmail, reviewChangesAbout } from './confidentiality';
import { reviewFollowers } from './followers';
import { reviewHandOvers } from './handOver';
import { touchSchoolApprovers } from './updates';

/** Hides the changes about these records from any account that they have come to be linked to. */
export async function reviewLinks(change: Change, personIds: string[]): Promise<void> {
  for (const personId of personIds) await reviewChangesAbout(change, personId);
  await touchSchoolApprovers(change);
  reviewFollowers(change);
  await askDeciders(change);
  await reviewHandOvers(change);
}

/** A task, since an import's own process has no listeners to tell anyone of a ticket that is handed back. */
export const reviewImportedLinks: Task<object> = {
  name: 'review-imported-links',
  run: (platform, { workspaceId }) =>
    transact(platform, workspaceId, async (change) => reviewLinks(change, await listLinkedByEmail(change))),
};
