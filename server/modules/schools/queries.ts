import type { Category, School } from '@schooldesk/contract/schools/schemas';
import type { UserChange } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import { Problem } from '../../platform/problem';

const naturalOrder = new Intl.Collator('en', { numeric: true });

export async function listSchools(db: Db, workspaceId: string): Promise<School[]> {
  const rows = await db.selectFrom('schools').selectAll().where('workspaceId', '=', workspaceId).execute();
  return rows
    .map(({ id, name, retired }) => ({ id, name, retired: retired === 1 }))
    .sort((a, b) => naturalOrder.compare(a.name, b.name));
}

/** Oldest first, so that the usual ones lead and a new one moves none of them. */
export async function listCategories(db: Db, workspaceId: string): Promise<Category[]> {
  const own = db.selectFrom('categories').selectAll().where('workspaceId', '=', workspaceId);
  const rows = await own.orderBy('id').execute();
  return rows.map(({ id, name, kind, retired }) => ({ id, name, kind, retired: retired === 1 }));
}

type Choosing = Pick<UserChange, 'db' | 'workspaceId' | 'writtenAt'>;
type MaybeId = string | null | undefined;

/** A retired one may stay where it is. It may also come from a device's outbox, which cannot have known. */
function checkChoice<Row extends { id: string; name: string; retired: number }>(
  { writtenAt }: Choosing,
  field: string,
  what: string,
  row: Row | undefined,
  currentId: MaybeId,
): Row {
  if (!row) throw Problem.invalid(field, `That ${what} was not found.`);
  if (row.retired && row.id !== currentId && !writtenAt) {
    throw Problem.invalid(field, `${row.name} is retired. Choose another ${what}.`);
  }
  return row;
}

/** The school that `field` names, if any. One that cannot be chosen is an error in that field. */
export async function requireSchool(change: Choosing, field: string, id: MaybeId, currentId?: MaybeId) {
  if (!id) return undefined;
  const own = change.db.selectFrom('schools').selectAll().where('workspaceId', '=', change.workspaceId);
  return checkChoice(change, field, 'school', await own.where('id', '=', id).executeTakeFirst(), currentId);
}

export async function requireCategory(change: Choosing, field: string, id: MaybeId, currentId?: MaybeId) {
  if (!id) return undefined;
  const own = change.db.selectFrom('categories').selectAll().where('workspaceId', '=', change.workspaceId);
  return checkChoice(change, field, 'category', await own.where('id', '=', id).executeTakeFirst(), currentId);
}

/** For a new record that takes after another: the id, unless that entry has been retired since. */
export async function unlessRetired(db: Db, table: 'schools' | 'categories', id: MaybeId): Promise<string | undefined> {
  if (!id) return undefined;
  const row = await db.selectFrom(table).select('id').where('id', '=', id).where('retired', '=', 0).executeTakeFirst();
  return row?.id;
}
