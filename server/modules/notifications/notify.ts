import { chunk } from 'es-toolkit';
import type { Change } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import { newId } from '../../platform/ids';

type Notice = Pick<Tables['notifications'], 'kind' | 'recordId' | 'title'>;

// A statement takes only so many parameters, and an alert may go to a whole district.
const ROWS_A_STATEMENT = 1000;

/** Tells each user once, and never of their own action. A title holds no message text and no student's name. */
export async function notify(change: Change, userIds: readonly (string | null)[], notice: Notice): Promise<void> {
  const rows = [...new Set(userIds)]
    .filter((userId): userId is string => userId !== null && userId !== change.actor?.id)
    .map((userId) => ({ ...notice, id: newId(), userId, read: 0 as const, createdAt: change.now }));
  if (rows.length === 0) return;
  for (const batch of chunk(rows, ROWS_A_STATEMENT)) {
    await change.db.insertInto('notifications').values(batch).execute();
  }
  change.touch('notifications');
}
