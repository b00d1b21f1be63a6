import { type Expression, sql, type SqlBool } from 'kysely';

/** The same condition, wrapped so that it cannot tempt a planner away from a better index. */
export const unindexed = (condition: Expression<SqlBool>) => sql<SqlBool>`(${condition}) is true`;
