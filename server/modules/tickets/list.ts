import type { Page } from '@schooldesk/contract/api';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { compact } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Reading } from '../../platform/change';
import { keyed } from '../../platform/database/precompiled';
import type { Dialect } from '../../platform/database/tables';
import { unindexed } from '../../platform/database/unindexed';
import { readCursor, toPage } from '../../platform/paging';
import { type Criteria, criteriaOf, inScope, filterConditions, type TicketFilter, withView } from './filter';
import { findQuietRooms } from './rooms';
import { selectTickets, toTicket } from './rows';
import { type SortPosition, type Run, runsFor } from './runs';

const cursorShape = z.object({ run: z.int().min(0).max(9), number: z.int32().min(0), dueAt: z.string().nullable() });

const MOST_CANDIDATES_AT_ONCE = 2000;

/** The numbers are bound as one text, so that any count of them makes the same statement. */
const selectNumbered = keyed((db, { numbers, ...criteria }: Criteria & { numbers: string }, dialect: Dialect) =>
  selectTickets(db, criteria)
    .where('tickets.workspaceId', '=', criteria.workspaceId)
    .where(
      dialect === 'sqlite'
        ? sql<SqlBool>`tickets.number in (select value from json_each('[' || ${numbers} || ']'))`
        : sql<SqlBool>`tickets.number = any (string_to_array(${numbers}, ',')::integer[])`,
    )
    .where((eb) => unindexed(eb.and([inScope(criteria), filterConditions(criteria)]))),
);

/** Those of the numbered tickets that the user may see and the filter lets through, in the given order. */
export async function loadTickets(
  { db, dialect, actor }: Reading,
  numbers: number[],
  filter: TicketFilter = {},
): Promise<Ticket[]> {
  if (numbers.length === 0) return [];
  const rows = await selectNumbered(db, { numbers: numbers.join(), ...criteriaOf(actor, filter) }, dialect);
  const byNumber = new Map(rows.map((row) => [row.number, row]));
  return compact(numbers.map((number) => byNumber.get(number))).map(toTicket);
}

async function readRun(
  reading: Reading,
  filter: TicketFilter,
  run: Run,
  start: SortPosition | undefined,
  wanted: number,
) {
  const tickets: Ticket[] = [];
  const skipped = await run.skips?.();
  let after = start;
  for (let take = wanted; tickets.length < wanted; take = Math.min(take * 4, MOST_CANDIDATES_AT_ONCE)) {
    const places = await run.next(after, take);
    const numbers = places.map(({ number }) => number).filter((number) => !skipped?.includes(number));
    tickets.push(...(await loadTickets(reading, numbers, run.unfiltered ? {} : filter)));
    if (places.length < take) break;
    after = places.at(-1);
  }
  return tickets;
}

export async function resolveFilter(reading: Reading, given: TicketFilter): Promise<TicketFilter> {
  const filter = withView(reading.actor, given);
  return filter.location ? { ...filter, quietRooms: await findQuietRooms(reading, filter.location) } : filter;
}

export async function listTickets(
  reading: Reading,
  { cursor, limit, ...given }: TicketFilter & { cursor?: string; limit: number },
): Promise<Page<Ticket>> {
  const filter = await resolveFilter(reading, given);
  const start = readCursor(cursor, cursorShape);
  const found: { ticket: Ticket; run: number }[] = [];
  for (const [index, run] of runsFor(reading, filter).entries()) {
    if (found.length > limit) break;
    if (start && index < start.run) continue;
    const after = index === start?.run ? start : undefined;
    const more = await readRun(reading, filter, run, after, limit + 1 - found.length);
    found.push(...more.map((ticket) => ({ ticket, run: index })));
  }
  const { items, nextCursor } = toPage(found, limit, ({ run, ticket: { number, dueAt } }) => ({ run, number, dueAt }));
  return { items: items.map(({ ticket }) => ticket), nextCursor };
}
