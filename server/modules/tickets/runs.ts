import { PRIORITIES } from '@schooldesk/contract/tickets/rules';
import { compact, sortBy } from 'es-toolkit';
import { expressionBuilder } from 'kysely';
import type { Reading } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import type { Condition, TicketFilter } from './filter';
import { findTickets } from './search/find';
import { matchFor } from './search/matching';
import { selectFromSource, sourcesFor } from './sources';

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
  /** A ticket that an earlier run has given already. */
  skips?: number;
  /** Whatever view or filter the list has, the user may get these. */
  unfiltered?: boolean;
}

const HIGHEST_NUMBER = 2 ** 31 - 1;
const eb = expressionBuilder<Tables, 'tickets'>();

function newestFirst(reading: Reading, filter: TicketFilter, ...conditions: Condition[]): Run {
  return {
    async next(after, take) {
      const wanted = eb.and(compact([...conditions, after && eb('tickets.number', '<', after.number)]));
      const parts = sourcesFor(reading.actor, filter).map((source) =>
        selectFromSource(reading, source, filter)
          .select('number')
          .where(wanted)
          .orderBy('number', 'desc')
          .limit(eb.lit(take))
          .execute(),
      );
      return sortBy((await Promise.all(parts)).flat(), [({ number }) => -number]).slice(0, take);
    },
  };
}

function soonestFirst(reading: Reading, filter: TicketFilter): Run {
  return {
    async next(after, take) {
      const later = eb(eb.refTuple('dueAt', 'number'), '>', eb.tuple(after?.dueAt ?? '', after?.number ?? 0));
      const parts = sourcesFor(reading.actor, filter).map((source) =>
        selectFromSource(reading, source, filter)
          .select(['dueAt', 'number'])
          .where(later)
          .orderBy('dueAt')
          .orderBy('number')
          .limit(eb.lit(take))
          .execute(),
      );
      return sortBy((await Promise.all(parts)).flat(), ['dueAt', 'number']).slice(0, take);
    },
  };
}

/** "#12" means that ticket alone. "12" means that ticket first, then whatever mentions 12. Both find it from any view. */
function searchRuns(reading: Reading, filter: TicketFilter): Run[] {
  const { db, dialect, actor } = reading;
  const [, sign, digits] = /^(#\s*)?(\d{1,9})$/.exec(filter.q ?? '') ?? [];
  const mentions: Run = {
    skips: digits ? Number(digits) : undefined,
    async next(after, take) {
      const match = await matchFor(reading, filter);
      if (!match) return [];
      const search = { match, before: after?.number ?? HIGHEST_NUMBER, take };
      return (await findTickets({ db, dialect, workspaceId: actor.workspaceId }, search)).map((number) => ({ number }));
    },
  };
  if (!digits) return [mentions];
  const exact: Run = { unfiltered: true, next: (after) => Promise.resolve(after ? [] : [{ number: Number(digits) }]) };
  return sign ? [exact] : [exact, mentions];
}

export function runsFor(reading: Reading, filter: TicketFilter): Run[] {
  if (filter.q) return searchRuns(reading, filter);
  if (filter.sort === 'due') {
    return [soonestFirst(reading, filter), newestFirst(reading, filter, eb('tickets.dueAt', 'is', null))];
  }
  if (filter.sort !== 'priority') return [newestFirst(reading, filter)];
  return PRIORITIES.filter((priority) => filter.priority?.includes(priority) ?? true)
    .reverse()
    .map((priority) => newestFirst(reading, { ...filter, priority: [priority] }));
}
