import type { PersonKind } from '@schooldesk/contract/people/rules';
import { foldedWords } from '@schooldesk/contract/text';
import { memoize } from 'es-toolkit';
import { Problem } from '../../platform/problem';
import { type Ask, askAmong } from './answers';
import { kindMeant, type PersonField } from './personColumns';
import { labelFrom, LeftOut, wrong } from './plan';
import type { Table, Values } from './table';

type Row = Values<PersonField>;

const KINDS: Record<string, PersonKind> = { Staff: 'staff', Student: 'student' };

const STUDENTS = /\b(?<!(of|non) )(students|pupils|learners)\b|\b(student|pupil)( accounts| users)?$/;
const STAFF = /\b(?<!non )(staff|faculty|teachers?|employees?|administrators?)( accounts| users)?$/;
/** Most often pupils, though staff are also filed by grade. */
const GRADE = /\bgrades? ?(\d|p?k\b)|\b\d+(st|nd|rd|th)\b|\byear \d|\b(kindergarten|pre ?k)\b/;
const CLASS = /\bclass of\b|^(grad )?20\d\d$/;
const YOUNG = /\b(?<!of )(students?|pupils?|kids|children)\b(?! (services|support|teachers?|affairs))/;

/** Google Admin exports everyone in one file, and only their unit tells staff from students. */
export function placeUnit(path: string): { kind?: PersonKind; guess?: PersonKind } {
  const units = path.split('/').map((unit) => foldedWords(unit).join(' '));
  const has = (pattern: RegExp) => units.some((unit) => pattern.test(unit));
  if (has(STUDENTS)) return { kind: 'student' };
  if (has(STAFF)) return has(CLASS) || has(YOUNG) ? {} : { kind: 'staff' };
  return has(CLASS) || has(GRADE) ? { guess: 'student' } : {};
}

export function requireKindSource(table: Table<PersonField>, hasOtherSource: boolean): void {
  if (hasOtherSource || (['kind', 'role', 'studentMark', 'orgUnit'] as const).some((field) => table.has(field))) return;
  const choose = 'choose which it holds (--kind staff or --kind student)';
  const advice = table.has('sourcedId')
    ? `Add OneRoster's roles.csv (--roles FILE), or ${choose}`
    : `Add a "Kind" column, or ${choose}`;
  throw new Problem(400, 'kind_needed', `This file does not say who is staff and who is a student. ${advice}.`);
}

/** OneRoster gives a grade to students only. */
const isMarkedStudent = ({ studentMark, sourcedId, grade }: Row) => Boolean(studentMark ?? (sourcedId && grade));

/** A row's own kind wins over the one chosen for the file, which never makes staff of a unit that may hold pupils. */
export function kindReader(ask: Ask, table: Table<PersonField>, chosen?: PersonKind) {
  const askKind = askAmong(ask, 'Kind', KINDS);
  const askRole = askAmong(ask, 'Role', KINDS);
  const askUnit = askAmong(ask, 'Org unit path', KINDS);
  const place = memoize(placeUnit);
  const hasUnits = table.rows.some(({ values: { orgUnit = '/' } }) => orgUnit !== '/');
  const unclear = (what: string, advice: string) =>
    wrong(`${what} does not say whether this is staff or a student. ${advice}`);

  const kindAskedOf = (unit: string, guess?: PersonKind) =>
    askUnit(unit, guess) ?? unclear(`The unit "${labelFrom(unit)}"`, 'Say which it holds.');

  function kindOfUnit(unit: string) {
    const { kind, guess = chosen === 'student' ? chosen : undefined } = place(unit);
    return kind ?? kindAskedOf(unit, guess);
  }

  function kindOf(values: Row): PersonKind | LeftOut {
    const { kind, role, orgUnit = '/' } = values;
    const meant = kindMeant(kind ?? role ?? '');
    if (meant === 'family') return new LeftOut('skipped', 'Guardians and relatives are not imported.');
    // Pupils have titles such as Aide too.
    if (meant === 'staff' && !kind && place(orgUnit).kind === 'student') return kindAskedOf(orgUnit);
    if (meant) return meant;
    if (kind) return askKind(kind) ?? wrong(`The kind "${labelFrom(kind)}" is not known. Use Staff or Student.`);
    if (isMarkedStudent(values)) return place(orgUnit).kind ?? 'student';
    if (hasUnits) return kindOfUnit(orgUnit);
    const advice = 'Add a "Kind" column, or choose one kind for such rows.';
    if (!role) return chosen ?? unclear('It', advice);
    const isStaffTitle = chosen === 'staff' && !YOUNG.test(foldedWords(role).join(' '));
    if (isStaffTitle || chosen === 'student') return chosen;
    return askRole(role) ?? unclear(`The role "${labelFrom(role)}"`, advice);
  }

  /** Whether the row itself says so, and not only the choice for the whole file. */
  function statesStudent(values: Row): boolean {
    const { kind, role, orgUnit = '/' } = values;
    if (kindOf(values) !== 'student') return false;
    const unit = place(orgUnit);
    return (
      chosen !== 'student' ||
      Boolean(kind ?? kindMeant(role ?? '') ?? unit.kind ?? unit.guess) ||
      isMarkedStudent(values)
    );
  }
  return { kindOf, statesStudent };
}
