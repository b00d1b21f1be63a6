import { type News, titleOf } from '../modules/notifications';
import type { Db } from '../platform/database/tables';

/** All that users were told, oldest first, including what their inbox now hides. */
export async function storedTitles(db: Db, filter: { userId?: string; recordId?: string } = {}): Promise<string[]> {
  const rows = await db
    .selectFrom(
      db
        .selectFrom('notifications')
        .selectAll()
        .where((eb) => eb.and(filter))
        .as('item'),
    )
    .leftJoin('tickets', 'tickets.id', 'item.recordId')
    .leftJoin('requests', 'requests.id', 'item.recordId')
    .select(['item.type', 'details', 'number', 'priority', 'tickets.status', 'requests.type as requestType'])
    .orderBy('item.id')
    .execute();
  return rows.map((row) => titleOf({ type: row.type, details: JSON.parse(row.details) as unknown } as News, row));
}
