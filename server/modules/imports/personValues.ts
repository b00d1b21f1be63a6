import { foldedWords } from '@schooldesk/contract/text';
import { compact, intersection, isSubset, upperFirst } from 'es-toolkit';
import { type Ask, askAmong } from './answers';
import { keyword } from './headings';
import { answerMeant, kindMeant, type PersonField, stateMeant } from './personColumns';
import { labelFrom, LeftOut, wrong } from './plan';
import type { Values } from './table';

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

/** A role that only said staff or student is no job title. */
export function titleOf({ kind, role }: Person): string | undefined {
  if (kind || !role) return role;
  return kindMeant(role) === 'student' || keyword(role) === 'staff' ? undefined : upperFirst(role);
}

export const departmentOf = ({ department, grade }: Person) =>
  department ?? (grade && (/^grade/i.test(grade) ? grade : `Grade ${grade.replace(/^0(?=\d$)/, '')}`));

const STATES = { Active: 'active', Inactive: 'inactive' } as const;
const ANSWERS = { Yes: 'yes', No: 'no' } as const;

/** Any column that says inactive makes them so. Undefined when the row does not say. */
export function activeReader(ask: Ask) {
  const columns = [
    { field: 'status', meant: stateMeant, asked: askAmong(ask, 'Status', STATES), active: 'active' },
    { field: 'enabled', meant: answerMeant, asked: askAmong(ask, 'Active', ANSWERS), active: 'yes' },
    { field: 'suspended', meant: answerMeant, asked: askAmong(ask, 'Suspended', ANSWERS), active: 'no' },
  ] as const;
  return (values: Person): boolean | LeftOut | undefined => {
    let isActive: boolean | undefined;
    for (const { field, meant, asked, active } of columns) {
      const text = values[field];
      if (!text) continue;
      const meaning = meant(text) ?? asked(text);
      if (meaning instanceof LeftOut) return meaning;
      const advice = field === 'status' ? 'Active or Inactive' : 'Yes or No';
      if (!meaning) return wrong(`"${labelFrom(text)}" does not say whether they are active. Use ${advice}.`);
      isActive = isActive !== false && meaning === active;
    }
    return isActive;
  };
}
