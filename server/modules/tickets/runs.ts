import { PRIORITIES, STATUSES } from '@schooldesk/contract/tickets/rules';
import { once, orderBy, sortBy, uniq } from 'es-toolkit';
import { expressionBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Reading } from '../../platform/change';
import { precompiled } from '../../platform/database/precompiled';
import type { Dialect, Tables } from '../../platform/database/tables';
import { type Criteria, criteriaOf, type TicketFilter } from './filter';
import { findByFormerNumber } from './imported/formerNumbers';
import { findTickets } from './search/find';
import { matchFor } from './search/matching';
import { queuesOf, selectFromSource, selectFromSources, type Source, sourcesFor } from './sources';

export interface SortPosition {
  number: number;
  dueAt?: string | null;
}

/**
 * A stretch of a list with one plain order, such as its urgent tickets or those without a due date. A list is its runs
 * one after another, so every sort is read straight from an index.
 */
export interface Run {
  /** The next `take` candidates. The list then applies the visibility predicate, which may drop some. */
  next(after: SortPosition | undefined, take: number): Promise<SortPosition[]>;
  /** The tickets that an earlier run has given already. */
  skips?(): Promise<number[]>;
  /** Whatever view or filter the list has, the user may get these. */
  unfiltered?: boolean;
}

const HIGHEST_NUMBER = 2 ** 31 - 1;
const AFTER_EVERY_DATE = '~';
const eb = expressionBuilder<Tables, 'tickets'>();

const selectNewest = precompiled(
  (
    db,
    { before, undated, ...criteria }: Criteria & { before?: number; undated: boolean },
    { dialect, take }: { dialect: Dialect; take: number },
  ) => {
    const parts = sourcesFor(criteria).map((source) =>
      selectFromSource({ db, dialect }, source, criteria)
        .select('number')
        .$if(undated, (tickets) => tickets.where('tickets.dueAt', 'is', null))
        .$if(before !== undefined, (tickets) => tickets.where('tickets.number', '<', before!))
        .orderBy('number', 'desc')
        .limit(eb.lit(take)),
    );
    const numbers = parts.map((part) => sql`select number from ${part} as part`);
    return sql<SortPosition>`${sql.join(numbers, sql` union all `)}`;
  },
);

function newestFirst({ db, dialect, actor }: Reading, filter: TicketFilter, { undated = false } = {}): Run {
  return {
    async next(after, take) {
      if (filter.quietRooms?.length === 0) return [];
      const wanted = { before: after?.number, undated, ...criteriaOf(actor, filter) };
      return sortBy(await selectNewest(db, wanted, { dialect, take }), [({ number }) => -number]).slice(0, take);
    },
  };
}

/**
 * Reads a query that starts from the earliest tickets. PostgreSQL would walk through years of closed ones to reach
 * those that are open, so it is asked for the start of each queue and status. SQLite merges those by itself.
 */
async function readEarliest(
  { db, dialect, actor }: Reading,
  {
    source,
    filter,
    order,
    take,
  }: { source: Source; filter: TicketFilter; order: (keyof SortPosition)[]; take: number },
  query: SelectQueryBuilder<Tables, 'tickets', SortPosition>,
): Promise<SortPosition[]> {
  if (dialect === 'sqlite' || !source.byQueue) return query.execute();
  const ofEach = query.where(sql<boolean>`tickets."queueId" = each_queue.id and tickets.status = each_status`);
  const { rows } = await sql<SortPosition>`
    select starts.*
    from ${queuesOf(actor.workspaceId)} as each_queue,
      unnest(${uniq(filter.status ?? STATUSES)}::text[]) as each_status,
      lateral ${ofEach} as starts
    order by ${sql.join(order.map((column) => sql.ref(column)))} limit ${sql.lit(take)}`.execute(db);
  return rows;
}

function oldestFirst(reading: Reading, filter: TicketFilter): Run {
  return {
    async next(after, take) {
      const parts = selectFromSources(reading, filter).map(({ source, tickets }) => {
        const query = tickets
          .select('number')
          .where('tickets.number', '>', after?.number ?? 0)
          .orderBy('number')
          .limit(eb.lit(take));
        return readEarliest(reading, { source, filter, order: ['number'], take }, query);
      });
      return sortBy((await Promise.all(parts)).flat(), ['number']).slice(0, take);
    },
  };
}

function byDueDate(reading: Reading, filter: TicketFilter, direction: 'asc' | 'desc'): Run {
  const [beyond, start] = direction === 'asc' ? (['>', ''] as const) : (['<', AFTER_EVERY_DATE] as const);
  const order: (keyof SortPosition)[] = ['dueAt', 'number'];
  return {
    async next(after, take) {
      const further = eb(eb.refTuple('dueAt', 'number'), beyond, eb.tuple(after?.dueAt ?? start, after?.number ?? 0));
      const parts = selectFromSources(reading, filter).map(({ source, tickets }) => {
        const query = tickets
          .select(['dueAt', 'number'])
          .where(further)
          .orderBy('dueAt', direction)
          .orderBy('number', direction)
          .limit(eb.lit(take));
        return direction === 'asc' ? readEarliest(reading, { source, filter, order, take }, query) : query.execute();
      });
      return orderBy((await Promise.all(parts)).flat(), order, [direction]).slice(0, take);
    },
  };
}

/**
 * "#12" means that ticket, and any that an old desk numbered so. "12" means those first, then whatever mentions 12. Both
 * find them from any view.
 */
function searchRuns(reading: Reading, filter: TicketFilter): Run[] {
  const { db, dialect, actor } = reading;
  const { q = '' } = filter;
  const [, sign, digits] = /^(#\s*)?(\d{1,9})$/.exec(q) ?? [];
  const named = once(async () =>
    uniq([...(digits ? [Number(digits)] : []), ...(await findByFormerNumber(db, actor.workspaceId, q))]),
  );
  const mentions: Run = {
    skips: named,
    async next(after, take) {
      const match = await matchFor(reading, filter);
      if (!match) return [];
      const search = { match, before: after?.number ?? HIGHEST_NUMBER, take };
      return (await findTickets({ db, dialect, workspaceId: actor.workspaceId }, search)).map((number) => ({ number }));
    },
  };
  const exact: Run = {
    unfiltered: true,
    async next(after, take) {
      const numbers = await named();
      const from = after ? numbers.indexOf(after.number) + 1 : 0;
      return numbers.slice(from, from + take).map((number) => ({ number }));
    },
  };
  return sign ? [exact] : [exact, mentions];
}

export function runsFor(reading: Reading, filter: TicketFilter): Run[] {
  if (filter.q) return searchRuns(reading, filter);
  const { sort = 'newest' } = filter;
  switch (sort) {
    case 'newest':
      return [newestFirst(reading, filter)];
    case 'oldest':
      return [oldestFirst(reading, filter)];
    case 'due':
    case '-due':
      return [
        byDueDate(reading, filter, sort === 'due' ? 'asc' : 'desc'),
        newestFirst(reading, filter, { undated: true }),
      ];
    case 'priority':
    case '-priority':
      return (sort === 'priority' ? PRIORITIES.toReversed() : PRIORITIES)
        .filter((priority) => filter.priority?.includes(priority) ?? true)
        .map((priority) => newestFirst(reading, { ...filter, priority: [priority] }));
    case 'status':
    case '-status':
      return (sort === 'status' ? STATUSES : STATUSES.toReversed())
        .filter((status) => filter.status?.includes(status) ?? true)
        .map((status) => newestFirst(reading, { ...filter, status: [status] }));
  }
}
