import type { EntryEdit, NewCategory, NewSchool } from '@schooldesk/contract/schools/inputs';
import { CATEGORY_KINDS, SCHOOL_LIMITS, SUGGESTED_CATEGORIES } from '@schooldesk/contract/schools/rules';
import type { Category, School } from '@schooldesk/contract/schools/schemas';
import { foldText } from '@schooldesk/contract/text';
import { compact } from 'es-toolkit';
import type { Change } from '../../platform/change';
import { flag } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { found, Problem } from '../../platform/problem';
import { audit } from '../audit';
import { announceStaffSchools } from './events';
import { listCategories, listSchools } from './queries';

type Entry = School & Partial<Category>;
type Naming = Pick<Entry, 'name' | 'kind'>;

const LISTS = {
  schools: { noun: 'school', title: 'School', read: listSchools },
  categories: { noun: 'category', title: 'Category', read: listCategories },
};
type List = keyof typeof LISTS;

/** IT and facilities may each have an "Other". */
const findNamesake = (entries: Entry[], { name, kind }: Naming) =>
  entries.find((entry) => entry.kind === kind && foldText(entry.name) === foldText(name));

function refuseTakenName(list: List, others: Entry[], wanted: Naming): void {
  const namesake = findNamesake(others, wanted);
  if (!namesake) return;
  const { noun } = LISTS[list];
  const retired = `A retired ${noun} has this name. Bring it back, or rename it.`;
  throw Problem.invalid('name', namesake.retired ? retired : `Another ${noun} has this name.`);
}

export async function insertEntry(change: Change, list: List, { id = newId(), ...entry }: NewSchool | NewCategory) {
  const { db, workspaceId } = change;
  const others = await LISTS[list].read(db, workspaceId);
  if (others.length >= SCHOOL_LIMITS[list]) {
    throw Problem.invalid('name', `A workspace holds at most ${SCHOOL_LIMITS[list]} ${list}.`);
  }
  refuseTakenName(list, others, entry);
  await db
    .insertInto(list)
    .values({ ...entry, id, workspaceId, retired: 0 })
    .execute();
  change.touch('schools');
  return id;
}

export async function addEntry(change: Change, list: List, entry: NewSchool | NewCategory): Promise<string> {
  const { noun } = LISTS[list];
  const id = await insertEntry(change, list, entry);
  await audit(change, { action: `${noun}.created`, recordId: id, summary: `Added the ${noun} ${entry.name}` });
  return id;
}

/** One that the workspace has, even retired, is left as it is. */
export async function addSuggestedCategories(change: Change): Promise<void> {
  const existing = await listCategories(change.db, change.workspaceId);
  const suggested = CATEGORY_KINDS.flatMap((kind) => SUGGESTED_CATEGORIES[kind].map((name) => ({ name, kind })));
  for (const category of suggested) {
    if (!findNamesake(existing, category)) await insertEntry(change, 'categories', category);
  }
}

export async function editEntry(change: Change, list: List, id: string, edit: EntryEdit): Promise<void> {
  const { noun, title, read } = LISTS[list];
  const entries: Entry[] = await read(change.db, change.workspaceId);
  const before = found(
    entries.find((entry) => entry.id === id),
    title,
  );
  const { name = before.name, retired = before.retired } = edit;
  const others = entries.filter((entry) => entry !== before);
  refuseTakenName(list, others, { name, kind: before.kind });
  await change.db
    .updateTable(list)
    .set({ name, retired: flag(retired) })
    .where('id', '=', id)
    .execute();
  const summaries = compact([
    name !== before.name && `Renamed the ${noun} ${before.name} to ${name}`,
    retired !== before.retired && `${retired ? 'Retired' : 'Brought back'} the ${noun} ${name}`,
  ]);
  for (const summary of summaries) await audit(change, { action: `${noun}.changed`, recordId: id, summary });
  change.touch('schools');
  if (list === 'schools' && retired !== before.retired) await announceStaffSchools(change);
}
