import { personEditInput } from '@schooldesk/contract/people/inputs';
import type { PersonKind } from '@schooldesk/contract/people/rules';
import { compact, isUndefined, omitBy } from 'es-toolkit';
import { personRow, selectAccounts } from '../people';
import { rollCall } from './missingPeople';
import type { Roster } from './oneRoster';
import type { PersonField } from './personColumns';
import { misfiledFinder, type Person, personFinder, relativeFinder } from './personFinders';
import { kindReader } from './personKinds';
import { findRepeats } from './personRepeats';
import { activeReader, departmentOf, fullName, namesPartOf, renamingWarning, titleOf } from './personValues';
import {
  checked,
  claimOf,
  type Importer,
  labelFrom,
  LeftOut,
  roundedIdentifier,
  type ImportTarget,
  type Plan,
  planRows,
  wrong,
} from './plan';
import { schoolFinder } from './schoolColumn';
import type { Table } from './table';

const NAMES = {
  name: 'Name',
  kind: 'Kind',
  email: 'Email',
  externalId: 'School ID',
  userName: 'User name',
  role: 'Role',
  department: 'Department',
  schoolId: 'School',
  location: 'Location',
  active: 'Active',
};

export interface RosterOptions {
  roster: Roster;
  kind?: PersonKind;
  markLeft?: PersonKind[];
}

export async function planPeople(
  workspace: ImportTarget,
  table: Table<PersonField>,
  { roster, kind: chosenKind, markLeft = [] }: RosterOptions,
): Promise<Plan<Person>> {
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
  const hasRelativesEmail = relativeFinder(people);
  const schools = await schoolFinder(workspace);
  const roll = rollCall(people, table.rows);
  const { kindOf, statesStudent } = kindReader(workspace.ask, table, chosenKind);
  const activeOf = activeReader(workspace.ask);
  const { repeated, sharingEmail } = findRepeats(table.rows, { kindOf, isActive: (row) => activeOf(row) !== false });

  const importer: Importer<PersonField, Person> = {
    compared: NAMES,
    // The kind decides who may see a record, so the preview shows it.
    labelOf(values) {
      const kind = Object.keys(values).length > 0 ? kindOf(values) : undefined;
      return labelFrom(fullName(values), kind instanceof LeftOut ? undefined : kind, values.externalId, values.email);
    },
    propose(values) {
      const { externalId, sourcedId, email, location } = values;
      const kind = repeated.get(values) ?? kindOf(values);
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
      const sharesEmail = sharingEmail.has(values) || (kind === 'student' && hasRelativesEmail(parsed));
      if (sharesEmail) parsed.email = undefined;
      // No import turns a student back into staff, so staff become students only when the row itself says so.
      const misfiled = statesStudent(values) ? findMisfiled(parsed) : undefined;
      const before = misfiled ?? findExisting(kind, { ...parsed, externalId }, sourcedId);
      if (before instanceof LeftOut) return before;

      const given = omitBy(parsed, isUndefined);
      const name = before && namesPartOf(values, before.name) ? before.name : given.name;
      if (!name) return wrong('It has no name.');
      // OneRoster's own key stands in only for someone who has no school ID.
      const keptId = externalId ?? (before?.externalId || sourcedId);
      const school = schools.find(values.school, before?.schoolId);
      if (school instanceof LeftOut) return school;
      const row = personRow(workspace, {
        ...before,
        ...given,
        name,
        kind,
        externalId: keptId,
        userName: values.userName ? labelFrom(values.userName) : before?.userName,
        schoolId: school.id,
        active: active ?? before?.active !== 0,
      });
      const claims: [string, string | null][] = [
        ['ID', row.externalId && `${kind} ${claimOf(row.externalId, before?.externalId)}`],
        ['email', row.email && `${kind} ${row.email}`],
      ];
      const warnings = compact([
        before && renamingWarning(before.name, name),
        school.warning,
        sharesEmail && 'Someone else has this email too, so it is left out.',
        before?.active === 0 && active === undefined && 'They are inactive here, and stay so.',
      ]);
      roll.note(row, values.school ? row.schoolId : null);
      return { row, before, claims, warning: warnings.join(' ') || undefined };
    },
  };

  const plan = await planRows(workspace, table, importer);
  const listedSchools = roster.schoolNames.map((name) => schools.find(name));
  const newSchools = schools.newIn([
    ...plan.changes,
    ...listedSchools.flatMap((school) => (school instanceof LeftOut ? [] : { schoolId: school.id })),
  ]);
  // A wrong row may be anyone's.
  const missing = (plan.counts.wrong > 0 || roster.isDelta ? [] : roll.missing()).map(({ absent, ...group }) => {
    const marked = markLeft.includes(group.kind);
    if (marked) for (const person of absent) plan.changes.push(personRow(workspace, { ...person, active: false }));
    return { ...group, marked };
  });
  return { ...plan, newSchools, missing };
}
