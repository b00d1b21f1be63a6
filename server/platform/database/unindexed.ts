import { type Expression, sql, type SqlBool } from 'kysely';

/** Wraps a condition so that the planner uses no index for it, and picks a better one for the rest of the query. */
export const unindexed = (condition: Expression<SqlBool>) => sql<SqlBool>`(${condition}) is true`;
