import { type RawBuilder, sql } from 'kysely';
import { precompiled } from '../../../platform/database/precompiled';
import type { Db } from '../../../platform/database/tables';
import { inWorkspace, type SearchEngine, spell, workspaceToken } from './engine';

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

/** A part's row id has its ticket's number in the high 32 bits. */
const partRowId = (number: number) => sql`(cast(${number} as integer) << 32)`;

const INDEXES = ['searchTickets', 'searchThreadTokens'].map((name) => sql.table(name));
const PAGES_A_STEP = 50;

/** FTS5 starts merging all of an index when `pages` is negative, and changes fewer than two rows once it is done. */
async function merge(db: Db, index: RawBuilder<unknown>, pages: number): Promise<boolean> {
  const changes = async () =>
    (await sql<{ count: number }>`select total_changes() as count`.execute(db)).rows[0]?.count ?? 0;
  const before = await changes();
  await sql`insert into ${index} (${index}, rank) values ('merge', ${sql.lit(pages)})`.execute(db);
  return (await changes()) - before >= 2;
}

const addPart = precompiled((db, part: { workspaceId: string; number: number; id: string }) =>
  db.insertInto('searchThreadParts').orIgnore().values(part),
);

export const sqliteSearch: SearchEngine = {
  async write(db, workspaceId, documents) {
    await sql`insert or ignore into "searchTicketSlots" ("workspaceId") values (${workspaceId})`.execute(db);
    const rows = documents.map(({ number, tokens }) => sql`(${rowId(workspaceId, number)}, ${tokens.join(' ')})`);
    await sql`insert or replace into "searchTickets" (rowid, tokens) values ${sql.join(rows)}`.execute(db);
  },

  listOf: (tokens) => sql`json_each(${JSON.stringify(tokens)})`,

  async refill(db, fill) {
    for (const index of INDEXES) await sql`insert into ${index} (${index}) values ('delete-all')`.execute(db);
    await fill();
    for (const index of INDEXES) await sql`insert into ${index} (${index}) values ('optimize')`.execute(db);
  },

  async find(db, workspaceId, { match, before, take }) {
    const { rows } = await sql<{ number: number }>`
      select rowid & 0xffffffff as number from "searchTickets"
      where "searchTickets" match ${spell(match, SYNTAX)}
        and rowid > ${rowId(workspaceId, 0)} and rowid < ${rowId(workspaceId, before)}
      order by rowid desc limit ${sql.lit(take)}`.execute(db);
    return rows.map(({ number }) => number);
  },

  holds: (
    workspaceId,
    token,
  ) => sql`exists (select 1 from "searchTickets" where "searchTickets" match '"' || ${token} || '"'
    and rowid > ${rowId(workspaceId, 0)} and rowid < ${rowId(workspaceId, 2 ** 32)})`,

  async writePart(db, workspaceId, number, { id, tokens }) {
    await addPart(db, { workspaceId, number, id });
    const slot = sql`(select slot from "searchThreadParts" where "workspaceId" = ${workspaceId} and number = ${number} and id = ${id})`;
    await sql`insert or replace into "searchThreadTokens" (rowid, tokens)
      values (${partRowId(number)} + ${slot}, ${[workspaceToken(workspaceId), ...tokens].join(' ')})`.execute(db);
  },

  partsMatching: (workspaceId, match, { after, before }) => sql`
    select rowid >> 32 as number from "searchThreadTokens"
    where "searchThreadTokens" match ${spell(inWorkspace(workspaceId, match), SYNTAX)}
      and rowid >= ${partRowId(after + 1)} and rowid < ${partRowId(before)}`,

  async compact(inTransaction) {
    for (const index of INDEXES) {
      let more = await inTransaction((db) => merge(db, index, -PAGES_A_STEP));
      while (more) more = await inTransaction((db) => merge(db, index, PAGES_A_STEP));
    }
  },
};
