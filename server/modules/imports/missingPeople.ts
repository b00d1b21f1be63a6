import { IMPORT_LIMITS } from '@schooldesk/contract/imports/rules';
import { PERSON_KINDS, type PersonKind } from '@schooldesk/contract/people/rules';
import type { personRow } from '../people';
import { indexBy } from './indexBy';
import type { PersonField } from './personColumns';
import { labelFrom } from './plan';
import type { TableRow } from './table';

type Person = ReturnType<typeof personRow>;
type Stored = Person & { joinedToId: string | null };

/** Follows whom a roster lists, to say whom it lacks. It speaks only for its own kinds and, if it names them, schools. */
export function rollCall(people: Stored[], rows: TableRow<PersonField>[]) {
  const present = new Set<string>();
  const listed = { staff: 0, student: 0 };
  const schools = { staff: new Set<string | null>(), student: new Set<string | null>() };

  function missingOf(kind: PersonKind): Stored[] {
    // Someone on a row that was skipped is still on the roster.
    const byId = indexBy(rows, ({ values }) => values.externalId ?? values.sourcedId ?? null);
    const byEmail = indexBy(rows, ({ values }) => (values.externalId ? null : (values.email ?? null)));
    const joined = new Set(people.filter(({ id }) => present.has(id)).map(({ joinedToId }) => joinedToId));
    const isListed = ({ id, joinedToId, externalId, email }: Stored) =>
      present.has(id) ||
      joined.has(id) ||
      present.has(joinedToId ?? '') ||
      byId(externalId).length + byEmail(email).length > 0;
    const namesSchools = [...schools[kind]].some(Boolean);
    const isCovered = ({ schoolId }: Stored) => !namesSchools || schools[kind].has(schoolId);
    return people.filter((person) => person.kind === kind && person.active && isCovered(person) && !isListed(person));
  }

  return {
    note({ id, kind }: Person, namedSchoolId: string | null): void {
      present.add(id);
      listed[kind] += 1;
      schools[kind].add(namedSchoolId);
    },
    missing: () =>
      PERSON_KINDS.filter((kind) => listed[kind] > 0)
        .map((kind) => ({ kind, absent: missingOf(kind) }))
        .filter(({ absent }) => absent.length > 0)
        .map(({ kind, absent }) => ({
          kind,
          absent,
          count: absent.length,
          // A file that lacks most of them is a list of changes.
          looksFull: absent.length <= listed[kind],
          names: absent.slice(0, IMPORT_LIMITS.listedRows).map(({ name, externalId }) => labelFrom(name, externalId)),
        })),
  };
}
