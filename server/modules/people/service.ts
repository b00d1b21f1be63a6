import type { NewPerson, PersonEdit } from '@schooldesk/contract/people/inputs';
import { personSearchText } from '@schooldesk/contract/lookup/matching';
import type { PersonKind } from '@schooldesk/contract/people/rules';
import { isUndefined, omitBy, sortBy } from 'es-toolkit';
import { type Change, emit } from '../../platform/change';
import { isSameText, mayBeSameText } from '../../platform/database/sameText';
import { flag } from '../../platform/database/tables';
import { type OnSaved, upsertRows } from '../../platform/database/upsertRows';
import { newId } from '../../platform/ids';
import { found, Problem } from '../../platform/problem';
import { toHoldersOf } from '../../platform/updates';
import { audit } from '../audit';
import { announceStaffSchools, requireSchool } from '../schools';
import { findLinkedAccount } from './accounts';
import { selectPeople } from './queries';

const TAKEN = { externalId: 'Someone else has this ID.', email: 'Someone else has this email address.' };

/** Who has an ID or an email, whatever its case. An exact match comes first. */
export async function listPeopleWith(
  { db, workspaceId }: Change,
  kind: PersonKind,
  field: keyof typeof TAKEN,
  value: string | null | undefined,
) {
  if (!value) return [];
  const rows = await selectPeople(db)
    .where((eb) => eb.and({ workspaceId, kind }))
    .where((eb) => (field === 'email' ? eb(field, '=', value) : mayBeSameText(field, value)))
    .execute();
  const same = rows.filter((row) => isSameText(row[field] ?? '', value));
  return sortBy(same, [(row) => row[field] !== value]);
}

/** Imports and invitations recognise people by these two fields. A value that a record has already may stay. */
async function refuseTaken(change: Change, kind: PersonKind, id: string, fields: PersonEdit) {
  for (const field of ['externalId', 'email'] as const) {
    const holders = await listPeopleWith(change, kind, field, fields[field]);
    const isUnchanged = holders.some((holder) => holder.id === id && holder[field] === fields[field]);
    if (!isUnchanged && holders.some((holder) => holder.id !== id)) throw Problem.invalid(field, TAKEN[field]);
  }
}

export function personRow(
  { workspaceId, now }: Pick<Change, 'workspaceId' | 'now'>,
  person: NewPerson & { userName?: string | null },
) {
  return {
    id: person.id ?? newId(),
    workspaceId,
    name: person.name,
    kind: person.kind,
    email: person.email ?? null,
    externalId: person.externalId ?? '',
    userName: person.userName ?? null,
    role: person.role ?? null,
    department: person.department ?? null,
    schoolId: person.schoolId ?? null,
    location: person.location ?? null,
    active: flag(person.active ?? true),
    searchText: personSearchText(person),
    createdAt: now,
  };
}

const touchPerson = (change: Change, kind: PersonKind) =>
  change.touch({ topic: 'people', to: [toHoldersOf(kind === 'student' ? 'students.read' : 'people.read')] });

/** Makes a directory record, which never grants sign-in. */
export async function createPerson(change: Change, person: NewPerson): Promise<string> {
  const row = personRow(change, person);
  await refuseTaken(change, row.kind, row.id, person);
  await requireSchool(change, 'schoolId', row.schoolId);
  await change.db.insertInto('people').values(row).execute();
  touchPerson(change, row.kind);
  if (row.kind === 'student') await emit(change, 'students.listed', undefined);
  return row.id;
}

/** The record of someone outside the district, which no list, search or import shows. */
export async function outsiderRecord(change: Change, person: { name: string; email: string }): Promise<string> {
  const { db, workspaceId } = change;
  const kind = 'outside';
  const known = await selectPeople(db)
    .where((eb) => eb.and({ workspaceId, kind, email: person.email }))
    .executeTakeFirst();
  if (known) return known.id;
  const row = { ...personRow(change, { ...person, kind: 'staff', active: false }), kind, searchText: '' } as const;
  await db.insertInto('people').values(row).execute();
  return row.id;
}

/** For a pupil who came in as staff, and so lacks a student's protection. */
async function correctToStudent(change: Change, id: string, fields: PersonEdit): Promise<void> {
  if (fields.kind !== 'student') throw Problem.invalid('kind', 'A student cannot be made staff. Add a new record.');
  if (await findLinkedAccount(change.db, { workspaceId: change.workspaceId, personId: id })) {
    throw Problem.invalid('kind', 'Someone with an account cannot be made a student.');
  }
  await refuseTaken(change, 'student', id, fields);
  await audit(change, { action: 'person.corrected', recordId: id, summary: 'Corrected a staff record to a student' });
  change.touch('people');
}

/** Changes the fields that are given. The person's account, if any, keeps its own name, address and state. */
export async function updatePerson(change: Change, id: string, { active, ...edit }: PersonEdit): Promise<void> {
  const { db, workspaceId } = change;
  const own = selectPeople(db).where('workspaceId', '=', workspaceId).where('kind', '!=', 'outside');
  const person = found(await own.where('id', '=', id).executeTakeFirst(), 'Person');
  await refuseTaken(change, person.kind, id, edit);
  await requireSchool(change, 'schoolId', edit.schoolId, person.schoolId);
  const given = omitBy(edit, isUndefined);
  const hasNewKind = edit.kind !== undefined && edit.kind !== person.kind;
  if (hasNewKind) await correctToStudent(change, id, { ...person, ...given, active });
  await db
    .updateTable('people')
    .set({
      ...given,
      active: flag(active ?? person.active === 1),
      searchText: personSearchText({ ...person, ...given }),
    })
    .where('id', '=', id)
    .execute();
  touchPerson(change, person.kind);
  // Assets show the name of their holder.
  const held = await db.selectFrom('assets').select('id').where('assignedPersonId', '=', id).execute();
  for (const asset of held) change.touch({ topic: 'assets', id: asset.id });
  const isRenamed = hasNewKind || (edit.name && edit.name !== person.name);
  if (isRenamed) await emit(change, 'person.renamed', { personId: id });
  const hasNewSchool = edit.schoolId !== undefined && edit.schoolId !== person.schoolId;
  if (hasNewSchool && person.kind === 'staff') await announceStaffSchools(change);
  const hasNewEmail = edit.email !== undefined && edit.email !== person.email;
  if (hasNewEmail && person.kind === 'staff') await emit(change, 'person.linksChanged', { personId: id });
  const isStudent = (edit.kind ?? person.kind) === 'student';
  if (isStudent && (isRenamed || hasNewEmail)) await emit(change, 'students.listed', undefined);
}

/** Adds rows, or replaces those whose id exists. The caller has checked them against each other and the workspace. */
export async function savePeople(
  change: Change,
  rows: ReturnType<typeof personRow>[],
  onSaved?: OnSaved,
): Promise<void> {
  await upsertRows(change, 'people', rows, onSaved);
  if (rows.length > 0) change.touch('assets', 'people');
  if (rows.some(({ kind, schoolId }) => kind === 'staff' && schoolId)) await announceStaffSchools(change);
  if (rows.some(({ kind }) => kind === 'student')) await emit(change, 'students.listed', undefined);
}
