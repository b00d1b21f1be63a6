import { sql, type SqlBool } from 'kysely';

export const isSameText = (one: string, other: string) => one.toLowerCase() === other.toLowerCase();

/**
 * Narrows rows to those that `isSameText` may accept. Both databases lower only ASCII, so any other letter becomes a
 * wildcard, and only plain text can use an index on `lower(column)`.
 */
export function mayBeSameText(column: string, text: string) {
  const lowered = sql`lower(${sql.ref(column)})`;
  return /^[ -~]*$/.test(text)
    ? sql<SqlBool>`${lowered} = ${text.toLowerCase()}`
    : sql<SqlBool>`${lowered} like ${text.replace(/[^a-zA-Z\d]/gu, '_').toLowerCase()}`;
}
