import type { Change } from '../../platform/change';
import { Problem } from '../../platform/problem';

type NamedTable = 'assets' | 'categories' | 'people' | 'queues' | 'schools' | 'users';

/** What history calls a record of this workspace: an asset by its tag, the rest by name. */
export async function recordName(
  { db, workspaceId }: Change,
  table: NamedTable,
  id?: string | null,
): Promise<string | null> {
  if (!id) return null;
  const row = await db
    .selectFrom(table)
    .select(table === 'assets' ? 'tag as name' : 'name')
    .where('id', '=', id)
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirst();
  return row?.name ?? null;
}

/** Like `recordName`, but refuses an unknown id as an error in `field`. */
export async function requireRecord(change: Change, table: NamedTable, field: string, id?: string | null) {
  const name = await recordName(change, table, id);
  if (id && name === null) throw Problem.invalid(field, 'That record was not found.');
  return name;
}
