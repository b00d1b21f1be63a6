import { compact, uniq } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';

/** Who must not learn of a record, whatever their roles: the employee whom it concerns, and anyone who may be them. */
export interface Secrecy {
  hiddenFromPersonId: string | null;
  /** The ids of any further people, separated by spaces. Null on nearly every record. */
  alsoHiddenFrom: string | null;
}

export const secrecyOf = ({ hiddenFromPersonId = null, alsoHiddenFrom = null }: Partial<Secrecy> = {}): Secrecy => ({
  hiddenFromPersonId,
  alsoHiddenFrom,
});

export const hiddenPeople = ({ hiddenFromPersonId, alsoHiddenFrom }: Partial<Secrecy>) =>
  compact([hiddenFromPersonId, ...(alsoHiddenFrom?.split(' ') ?? [])]);

export const isHiddenFrom = (record: Partial<Secrecy>, personId: string) => hiddenPeople(record).includes(personId);

/** Secrecy only grows: there is no way to take a person out again. */
export function hidingAlso(record: Partial<Secrecy>, personIds: string[]): Secrecy {
  const [first = null, ...others] = uniq([...hiddenPeople(record), ...personIds]);
  return { hiddenFromPersonId: first, alsoHiddenFrom: others.join(' ') || null };
}

/** For each table, a column that tells a workspace's rows apart and is in the indexes of its lists. */
const KEYS = { tickets: 'number', requests: 'id', auditEntries: 'id' };

/** `isHiddenFrom` turned round, in SQL. The few rows with further people are looked up, so lists stay on their indexes. */
export function notHiddenFrom(table: keyof typeof KEYS, personId: string) {
  const [first, key] = [sql.ref(`${table}.hiddenFromPersonId`), sql.ref(`${table}.${KEYS[table]}`)];
  return sql<SqlBool>`(${first} is null or ${first} != ${personId} and ${key} not in (select ${key}
    from ${sql.table(table)} where "alsoHiddenFrom" is not null and "alsoHiddenFrom" like '%' || ${personId} || '%'))`;
}
