import type { PersonKind } from '@schooldesk/contract/people/rules';
import { foldedWords } from '@schooldesk/contract/text';
import { compact, intersection, isSubset, upperFirst } from 'es-toolkit';
import { keyword } from './headings';
import { indexBy } from './indexBy';
import { answerMeant, kindMeant, type PersonField, type RoleField, stateMeant } from './personColumns';
import { labelFrom, LeftOut, wrong } from './plan';
import type { Table, Values } from './table';

type Person = Values<PersonField>;

const holds = (whole: string, part: string) => isSubset(foldedWords(whole), foldedWords(part));

export function fullName({ name, givenName, familyName }: Person): string | undefined {
  // Beside a surname and no first name, "Name" is the first name.
  if (name) return familyName && !givenName && !holds(name, familyName) ? `${name} ${familyName}` : name;
  return compact([givenName, familyName]).join(' ') || undefined;
}

/** Whether the row gives only part of the stored name, which must then not replace it. */
export const namesPartOf = ({ name, givenName, familyName }: Person, known: string) =>
  !name && !(givenName && familyName) && holds(known, givenName ?? familyName ?? '');

/** A wholly new name suggests that the ID is someone else's, as when a file's "ID" only numbers its rows. */
export function renamingWarning(known: string, name: string): string | undefined {
  if (known === name || intersection(foldedWords(known), foldedWords(name)).length > 0) return undefined;
  return `Their name was ${known}. Check that this is the same person.`;
}

/** Gives a user's role in the school. Someone who also is a parent is there as staff, and a student is always a student. */
export function roleFinder(roles: Table<RoleField> | undefined) {
  const current =
    roles?.rows.map(({ values }) => values).filter(({ status = '' }) => stateMeant(status) !== 'inactive') ?? [];
  const byUser = indexBy(current, ({ user }) => user ?? null);
  const rank = ({ role = '', roleType = '' }: Values<RoleField>) =>
    ({ student: 0, staff: 1, family: 3 })[kindMeant(role) ?? 'staff'] + (keyword(roleType) === 'primary' ? 0 : 0.5);
  return (sourcedId: string | undefined) => byUser(sourcedId).toSorted((a, b) => rank(a) - rank(b))[0]?.role;
}

/** Google Admin exports everyone in one file, and only a unit such as /Students/Middle tells them apart. */
function kindOfUnit(path = ''): PersonKind | undefined {
  const kinds = path.split('/').map(kindMeant);
  const named = (['student', 'staff'] as const).find((kind) => kinds.includes(kind));
  return named ?? (/\b(?<!of )students\b|\bstudent (accounts|users)\b/i.test(path) ? 'student' : undefined);
}

/** The row's own kind wins over the kind chosen for the whole file. */
export function kindOf({ kind, role, orgUnit, studentMark }: Person, chosen?: PersonKind): PersonKind | LeftOut {
  const word = kind ?? role;
  const implied = kindOfUnit(orgUnit) ?? (studentMark ? 'student' : chosen);
  const meant = kindMeant(word ?? '') ?? (kind ? undefined : implied);
  if (meant === 'family') return new LeftOut('skipped', 'Guardians and relatives are not imported.');
  if (meant) return meant;
  if (kind) return wrong(`The kind "${labelFrom(kind)}" is not known. Use Staff or Student.`);
  return wrong(
    `${word ? `The role "${labelFrom(word)}"` : 'It'} does not say whether this is staff or a student. Add a "Kind" column, or choose one kind for such rows.`,
  );
}

/** A role that only said staff or student is no job title. */
export function titleOf({ kind, role }: Person): string | undefined {
  if (kind || !role) return role;
  return kindMeant(role) === 'student' || keyword(role) === 'staff' ? undefined : upperFirst(role);
}

export const departmentOf = ({ department, grade }: Person) =>
  department ?? (grade && (/^grade/i.test(grade) ? grade : `Grade ${grade.replace(/^0(?=\d$)/, '')}`));

/** Any column that says inactive makes them so. Undefined when the row does not say. */
export function activeOf({ status, enabled, suspended }: Person): boolean | LeftOut | undefined {
  const readings = [
    { text: status, meaning: stateMeant(status ?? ''), active: 'active', advice: 'Active or Inactive' },
    { text: enabled, meaning: answerMeant(enabled ?? ''), active: 'yes', advice: 'Yes or No' },
    { text: suspended, meaning: answerMeant(suspended ?? ''), active: 'no', advice: 'Yes or No' },
  ].filter(({ text }) => text);
  const unclear = readings.find(({ meaning }) => !meaning);
  if (unclear)
    return wrong(`"${labelFrom(unclear.text)}" does not say whether they are active. Use ${unclear.advice}.`);
  return readings.length > 0 ? readings.every(({ meaning, active }) => meaning === active) : undefined;
}
