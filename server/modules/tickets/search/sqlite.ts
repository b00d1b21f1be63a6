import { sql } from 'kysely';
import { type SearchEngine, spell } from './engine';

const SYNTAX = {
  token: (token: string, prefix: boolean) => `"${token}"${prefix ? '*' : ''}`,
  and: ' AND ',
  or: ' OR ',
};

/**
 * A row id has the workspace's slot in its high 32 bits and the ticket's number in the low, so each workspace is one
 * ordered range.
 */
const rowId = (workspaceId: string, number: number) =>
  sql`((select slot from "searchTicketSlots" where "workspaceId" = ${workspaceId}) << 32) + cast(${number} as integer)`;

export const sqliteSearch: SearchEngine = {
  async write(db, workspaceId, documents) {
    await sql`insert or ignore into "searchTicketSlots" ("workspaceId") values (${workspaceId})`.execute(db);
    const rows = documents.map(({ number, tokens }) => sql`(${rowId(workspaceId, number)}, ${tokens.join(' ')})`);
    await sql`insert or replace into "searchTickets" (rowid, tokens) values ${sql.join(rows)}`.execute(db);
  },

  listOf: (tokens) => sql`json_each(${JSON.stringify(tokens)})`,

  async refill(db, fill) {
    await sql`insert into "searchTickets" ("searchTickets") values ('delete-all')`.execute(db);
    await fill();
    await sql`insert into "searchTickets" ("searchTickets") values ('optimize')`.execute(db);
  },

  async find(db, workspaceId, { match, before, take }) {
    const { rows } = await sql<{ number: number }>`
      select rowid & 0xffffffff as number from "searchTickets"
      where "searchTickets" match ${spell(match, SYNTAX)}
        and rowid > ${rowId(workspaceId, 0)} and rowid < ${rowId(workspaceId, before)}
      order by rowid desc limit ${sql.lit(take)}`.execute(db);
    return rows.map(({ number }) => number);
  },
};
