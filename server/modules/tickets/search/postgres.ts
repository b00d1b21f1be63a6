import { sql } from 'kysely';
import { type SearchEngine, spell } from './engine';

const SYNTAX = { token: (token: string, prefix: boolean) => `'${token}'${prefix ? ':*' : ''}`, and: ' & ', or: ' | ' };

/** How many of the latest tickets are read in order before the word index is asked. */
const RECENT = 3000;

const workspaceToken = (workspaceId: string) => `w${workspaceId.replaceAll('-', '')}`;

export const postgresSearch: SearchEngine = {
  async write(db, workspaceId, documents) {
    const rows = documents.map(({ number, tokens }) => {
      const text = [workspaceToken(workspaceId), ...tokens].join(' ');
      return sql`(${workspaceId}, ${number}, array_to_tsvector(string_to_array(${text}, ' ')))`;
    });
    await sql`insert into "searchTickets" values ${sql.join(rows)}
      on conflict ("workspaceId", number) do update set tokens = excluded.tokens`.execute(db);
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
    const query = spell({ all: [{ token: workspaceToken(workspaceId) }, match] }, SYNTAX);
    const recent = await sql<{ number: number }>`
      select number from (
        select number, tokens from "searchTickets" where "workspaceId" = ${workspaceId} and number < ${before}
        order by number desc limit ${RECENT}
      ) recent where tokens @@ ${query}::tsquery order by number desc limit ${take}`.execute(db);
    const { rows } =
      recent.rows.length === take
        ? recent
        : await sql<{ number: number }>`
            with hits as materialized (select number from "searchTickets" where tokens @@ ${query}::tsquery)
            select number from hits where number < ${before} order by number desc limit ${take}`.execute(db);
    return rows.map(({ number }) => number);
  },
};
