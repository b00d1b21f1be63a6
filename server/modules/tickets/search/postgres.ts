import { sql } from 'kysely';
import { planOnce } from '../../../platform/database/plannedOnce';
import { inWorkspace, type SearchEngine, spell, workspaceToken } from './engine';

const SYNTAX = { token: (token: string, prefix: boolean) => `'${token}'${prefix ? ':*' : ''}`, and: ' & ', or: ' | ' };

/** How many of the latest tickets are read in order before the word index is asked. */
const RECENT = 3000;

const vectorOf = (workspaceId: string, tokens: string[]) =>
  sql`array_to_tsvector(string_to_array(${[workspaceToken(workspaceId), ...tokens].join(' ')}, ' '))`;

export const postgresSearch: SearchEngine = {
  async write(db, workspaceId, documents) {
    const rows = documents.map(
      ({ number, tokens }) => sql`(${workspaceId}, ${number}, ${vectorOf(workspaceId, tokens)})`,
    );
    await sql`insert into "searchTickets" values ${sql.join(rows)}
      on conflict ("workspaceId", number) do update set tokens = excluded.tokens${planOnce}`.execute(db);
  },

  listOf: (tokens) => sql`json_array_elements_text(${JSON.stringify(tokens)})`,

  async refill(db, fill) {
    await sql`truncate "searchTickets"`.execute(db);
    // Building the word index once is far quicker than keeping it up to date row by row.
    const { rows: indexes } = await sql<{ definition: string }>`
      select pg_get_indexdef('"searchTicketsByToken"'::regclass) as definition`.execute(db);
    await sql`drop index "searchTicketsByToken"`.execute(db);
    // After a bulk load the planner knows nothing of these yet, and would read every message for each batch.
    await sql`analyze tickets, "ticketMessages"`.execute(db);
    await fill();
    for (const { definition } of indexes) await sql.raw(definition).execute(db);
    await sql`analyze "searchTickets"`.execute(db);
  },

  /**
   * A common word is found fastest by reading tickets newest first, and a rare one through the index. The planner
   * cannot tell which a prefix is, so this reads the latest tickets first and uses the index if they hold too few
   * matches.
   */
  async find(db, workspaceId, { match, before, take }) {
    const query = spell(inWorkspace(workspaceId, match), SYNTAX);
    const recent = await sql<{ number: number }>`
      select number from (
        select number, tokens from "searchTickets" where "workspaceId" = ${workspaceId} and number < ${before}
        order by number desc limit ${RECENT}
      ) recent where tokens @@ ${spell(match, SYNTAX)}::tsquery order by number desc limit ${take}`.execute(db);
    const { rows } =
      recent.rows.length === take
        ? recent
        : await sql<{ number: number }>`
            with hits as materialized (select number from "searchTickets" where tokens @@ ${query}::tsquery)
            select number from hits where number < ${before} order by number desc limit ${take}`.execute(db);
    return rows.map(({ number }) => number);
  },

  // Materialized, or the planner would hope for an early match and read every ticket.
  holds: (workspaceId, token) => sql`exists (with hits as materialized (select from "searchTickets"
    where tokens @@ (${`'${workspaceToken(workspaceId)}' & `} || quote_literal(${token}))::tsquery) select from hits)`,

  async writePart(db, workspaceId, number, { id, tokens }) {
    await sql`insert into "searchThreadParts" values (${workspaceId}, ${number}, ${id}, ${vectorOf(workspaceId, tokens)})
      on conflict ("workspaceId", number, id) do update set tokens = excluded.tokens${planOnce}`.execute(db);
  },

  partsMatching: (workspaceId, match, { after, before }) => sql`
    select number from "searchThreadMatches"(${spell(inWorkspace(workspaceId, match), SYNTAX)}::tsquery) as number
    where number > ${after} and number < ${before}`,

  // PostgreSQL vacuums by itself, and lets no query read what is left until then.
  compact: () => Promise.resolve(),
};
