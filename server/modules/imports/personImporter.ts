import { type PersonEdit, personEditInput } from '@schooldesk/contract/people/inputs';
import type { PersonKind } from '@schooldesk/contract/people/rules';
import { compact, isUndefined, omitBy } from 'es-toolkit';
import { Problem } from '../../platform/problem';
import { personRow, selectAccounts } from '../people';
import { indexBy } from './indexBy';
import type { PersonField, RoleField } from './personColumns';
import {
  activeOf,
  departmentOf,
  fullName,
  kindOf,
  namesPartOf,
  renamingWarning,
  roleFinder,
  titleOf,
} from './personValues';
import {
  checked,
  claimOf,
  type Importer,
  labelFrom,
  LeftOut,
  lostZerosCheck,
  roundedIdentifier,
  type ImportTarget,
  wrong,
} from './plan';
import { schoolFinder } from './schoolColumn';
import type { Table, Values } from './table';

type Person = ReturnType<typeof personRow>;

const NAMES = {
  name: 'Name',
  kind: 'Kind',
  email: 'Email',
  externalId: 'School ID',
  role: 'Role',
  department: 'Department',
  schoolId: 'School',
  location: 'Location',
  active: 'Active',
};

export interface KindSources {
  kind?: PersonKind;
  roles?: Table<RoleField>;
}

export function requireKindSource(table: Table<PersonField>, { kind, roles }: KindSources): void {
  const flawed = roles?.rows.find(({ flaw }) => flaw);
  if (flawed) throw Problem.invalid('roles', `In the roles file, line ${flawed.line}: ${flawed.flaw}`);
  if (kind || roles || table.has('kind') || table.has('role') || table.has('studentMark')) return;
  const choose = 'choose which it holds (--kind staff or --kind student)';
  const advice = table.has('sourcedId')
    ? `Add OneRoster's roles.csv (--roles FILE), or ${choose}`
    : `Add a "Kind" column, or ${choose}`;
  throw new Problem(400, 'kind_needed', `This file does not say who is staff and who is a student. ${advice}.`);
}

function personFinder(people: Person[]) {
  const byId = indexBy(people, ({ externalId }) => externalId);
  const byEmail = indexBy(people, ({ email }) => email);
  const byNameAlone = indexBy(people, ({ name, externalId, email }) => (externalId || email ? null : name));
  const lostZeros = lostZerosCheck(people.map(({ externalId }) => externalId));
  const matchedByName = new Set<Person>();

  return (
    kind: PersonKind,
    { name, email, externalId }: PersonEdit,
    sourcedId?: string,
  ): Person | LeftOut | undefined => {
    const ofKind = (person: Person) => person.kind === kind;
    if (!email && !externalId && !sourcedId) {
      const namesake = byNameAlone(name).find((person) => ofKind(person) && !matchedByName.has(person));
      if (namesake) matchedByName.add(namesake);
      return namesake;
    }
    // A person first imported under OneRoster's key may now have a school ID, and the key may equal another person's
    // ID.
    const isSame = (person: Person) => !externalId || person.name === name || person.email === email;
    const alike = byId(externalId).filter(ofKind);
    const exact = alike.find((person) => person.externalId === externalId);
    if (!exact && alike.length > 1) return wrong('Several people here have this ID, in capitals and in small letters.');
    const withId = exact ?? alike[0] ?? byId(sourcedId).filter(ofKind).find(isSame);
    const withEmail = byEmail(email).find(ofKind);
    if (withId && withEmail && withId !== withEmail)
      return wrong('Its ID and its email belong to two different people here.');
    if (withId) return withId;
    const damaged = externalId ? lostZeros(externalId) : undefined;
    if (damaged) return damaged;
    if (withEmail?.externalId && externalId)
      return wrong(`Its email belongs to someone with the ID ${withEmail.externalId} here.`);
    const otherKind = withEmail ? undefined : byEmail(email)[0]?.kind;
    return otherKind
      ? wrong(`Its email belongs to ${otherKind === 'staff' ? 'a member of staff' : 'a student'} here.`)
      : withEmail;
  };
}

/** Finds a student who came in as staff by mistake, and so lacks a student's protection. */
function misfiledFinder(people: (Person & { joinedToId: string | null })[], accountHolders: Set<string>) {
  const byName = indexBy(
    people.filter(({ id, kind, joinedToId }) => kind === 'staff' && !accountHolders.has(id) && !joinedToId),
    ({ name }) => name,
  );
  const students = people.filter(({ kind }) => kind === 'student');
  const studentsById = indexBy(students, ({ externalId }) => externalId);
  const studentsByEmail = indexBy(students, ({ email }) => email);
  return ({ name, email, externalId }: PersonEdit) => {
    if (studentsById(externalId)[0] ?? studentsByEmail(email)[0]) return undefined;
    return byName(name).find((person) => (person.email ? person.email === email : person.externalId === externalId));
  };
}

export async function personImporter(
  workspace: ImportTarget,
  sources: KindSources,
): Promise<Importer<PersonField, Person>> {
  const { db, workspaceId } = workspace;
  const people = await db
    .selectFrom('people')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('kind', '!=', 'outside')
    .$narrowType<{ kind: PersonKind }>()
    .orderBy('id')
    .execute();
  const users = await selectAccounts(db, workspaceId).execute();
  const findExisting = personFinder(people);
  const findMisfiled = misfiledFinder(people, new Set(users.map(({ personId }) => personId)));
  const findSchool = await schoolFinder(workspace);
  const roleOf = roleFinder(sources.roles);
  const withRole = (read: Values<PersonField>) => ({ ...read, role: read.role ?? roleOf(read.sourcedId) });

  return {
    compared: NAMES,
    // The kind decides who may see a record, so the preview shows it.
    labelOf(values) {
      const kind = Object.keys(values).length > 0 ? kindOf(withRole(values), sources.kind) : undefined;
      return labelFrom(fullName(values), kind instanceof LeftOut ? undefined : kind, values.externalId, values.email);
    },
    propose(read) {
      const values = withRole(read);
      const { externalId, sourcedId, email, location } = values;
      const kind = kindOf(values, sources.kind);
      if (kind instanceof LeftOut) return kind;
      const active = activeOf(values);
      if (active instanceof LeftOut) return active;
      const fields = {
        name: fullName(values),
        role: titleOf(values),
        department: departmentOf(values),
        email,
        location,
        active,
      };
      const parsed =
        roundedIdentifier(externalId) ??
        checked(personEditInput, { ...fields, externalId: externalId ?? sourcedId }, NAMES);
      if (parsed instanceof LeftOut) return parsed;
      // No import turns a student back into staff, so staff become students only when the row itself says so.
      const misfiled = kindOf(values) === 'student' ? findMisfiled(parsed) : undefined;
      const before = misfiled ?? findExisting(kind, { ...parsed, externalId }, sourcedId);
      if (before instanceof LeftOut) return before;

      const given = omitBy(parsed, isUndefined);
      const name = before && namesPartOf(values, before.name) ? before.name : given.name;
      if (!name) return wrong('It has no name.');
      // OneRoster's own key stands in only for someone who has no school ID.
      const keptId = externalId ?? (before?.externalId || sourcedId);
      const school = findSchool(values.school, before?.schoolId);
      const row = personRow(workspace, {
        ...before,
        ...given,
        name,
        kind,
        externalId: keptId,
        schoolId: school.id,
        active: active ?? before?.active !== 0,
      });
      const claims: [string, string | null][] = [
        ['ID', row.externalId && `${kind} ${claimOf(row.externalId, before?.externalId)}`],
        ['email', row.email && `${kind} ${row.email}`],
      ];
      const warnings = compact([before && renamingWarning(before.name, name), school.warning]);
      return { row, before, claims, warning: warnings.join(' ') || undefined };
    },
  };
}
