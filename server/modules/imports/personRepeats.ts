import type { PersonKind } from '@schooldesk/contract/people/rules';
import { isEqual } from 'es-toolkit';
import { indexBy } from './indexBy';
import type { PersonField } from './personColumns';
import { fullName } from './personValues';
import { LeftOut } from './plan';
import type { TableRow, Values } from './table';

type Row = Values<PersonField>;

interface Readers {
  kindOf(values: Row): PersonKind | LeftOut;
  isActive(values: Row): boolean;
}

/** Finds what only a whole roster shows: one person on several rows, and one email on several people's. */
export function findRepeats(rows: TableRow<PersonField>[], readers: Readers) {
  const repeated = new Map<Row, LeftOut>();
  const sharingEmail = new Set<Row>();
  const listed = rows.flatMap(({ line, values, flaw }) => {
    const kind = flaw || !(values.externalId ?? values.email) ? undefined : readers.kindOf(values);
    if (typeof kind !== 'string') return [];
    const person = `${kind} ${values.externalId ?? ''} ${fullName(values)?.toLowerCase()}`;
    return { line, values, kind, person };
  });
  const keyOf = ({ person, values }: (typeof listed)[number]) => `${person} ${values.email?.toLowerCase()}`;
  const kept = new Map<string, (typeof listed)[number]>();
  for (const row of listed) {
    const earlier = kept.get(keyOf(row));
    // A role that has ended does not make them inactive.
    if (!earlier || (!readers.isActive(earlier.values) && readers.isActive(row.values))) kept.set(keyOf(row), row);
  }
  const byEmail = indexBy([...kept.values()], ({ values }) => values.email ?? null);

  for (const row of listed) {
    const { values, person, kind } = row;
    const first = kept.get(keyOf(row)) ?? row;
    if (first !== row && !isEqual(first.values, values)) {
      const warning = kind === 'student' ? 'Its other details are left out.' : undefined;
      repeated.set(values, new LeftOut('skipped', `Line ${first.line} lists the same person.`, warning));
    }
    // A teacher keeps the address that their child is listed under.
    const isShared = byEmail(values.email).some(
      (other) => other.person !== person && (other.kind === kind || kind === 'student'),
    );
    if (isShared && (values.externalId ?? values.sourcedId)) sharingEmail.add(values);
  }
  return { repeated, sharingEmail };
}
