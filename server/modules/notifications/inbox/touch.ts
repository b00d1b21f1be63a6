import { uniq } from 'es-toolkit';
import type { Change } from '../../../platform/change';
import { toUser } from '../../../platform/updates';

export function touchInboxes(change: Change, owners: readonly { userId: string }[]): void {
  const to = uniq(owners.map(({ userId }) => toUser(userId)));
  if (to.length > 0) change.touch({ topic: 'notifications', to });
}
