import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import { isAmong, readSearch, type TypedPart } from '@schooldesk/contract/words';
import { compact, partition } from 'es-toolkit';
import { sql } from 'kysely';
import { type Actor, can } from '../../../platform/actor';
import type { Reading } from '../../../platform/change';
import { keyed } from '../../../platform/database/precompiled';
import { workedQueues } from '../../queues';
import { listsByOriginal, type TicketFilter } from '../filter';
import { listRooms } from '../rooms';
import { allOf, anyOf, type Match } from './engine';
import { type Audience, type Facet, facetToken, termsOfName, wordToken } from './tokens';

const MOST_ROOMS_AS_FACETS = 50;

const oneOf = (facet: Facet, values: readonly (string | null)[]) => ({
  any: [...new Set(values)].map((value): Match => ({ token: facetToken(facet, value) })),
});

type Listed = { facet: 'queueId' | 'schoolId' | 'categoryId'; id: string; name: string };

/** Schools and categories are few, so their names are read at each search, and a rename rewrites nothing. */
const selectLists = keyed((db, { workspaceId }: { workspaceId: string }) => {
  const rowsOf = (table: 'queues' | 'schools' | 'categories', facet: Listed['facet']) =>
    db
      .selectFrom(table)
      .select([sql.lit(facet).as('facet'), 'id', 'name'])
      .where('workspaceId', '=', workspaceId);
  return rowsOf('queues', 'queueId')
    .unionAll(rowsOf('schools', 'schoolId'))
    .unionAll(rowsOf('categories', 'categoryId'));
});

/**
 * Matches the tickets that the user works. Undefined when they work all, so that the index need not filter by queue.
 */
function workedBy(actor: Actor, existing: Listed[]): Match | undefined {
  const queues = workedQueues(actor);
  if (queues === 'all') return undefined;
  if (existing.every(({ id }) => queues.includes(id))) return undefined;
  return { any: [...oneOf('queueId', queues).any, oneOf('delegateId', [actor.id])] };
}

/** Whose words the user may read on any ticket that they see, and whose only on one that they work. */
function audiencesOf(actor: Actor): Record<'anywhere' | 'whereWorked', Audience[]> {
  const readsAssets = can(actor, 'assets.read');
  return {
    anywhere: compact(['public', readsAssets && 'asset']),
    whereWorked: compact([
      'internal',
      !readsAssets && 'asset',
      can(actor, 'people.read') && 'staff',
      can(actor, 'students.read') && 'student',
    ]),
  };
}

const tokensOf = ({ stem, written, unfinished }: TypedPart, audiences: Audience[]) =>
  audiences.flatMap((audience): Match[] => [
    ...(unfinished && stem.startsWith(written) ? [] : [{ token: wordToken(audience, stem) }]),
    ...(unfinished ? [{ token: wordToken(audience, written), prefix: true }] : []),
  ]);

/**
 * What to ask the index, or undefined when nothing can match. A word counts only where the user may read it. The
 * facets spare the list from reading matches that its own conditions would drop.
 */
export async function matchFor(reading: Reading, filter: TicketFilter): Promise<Match | undefined> {
  const { db, actor } = reading;
  const { q = '', scope, queueId, status, priority, assigneeId, overdue, schoolId, categoryId, location } = filter;
  const words = readSearch(q);
  const rooms = location ? await listRooms(reading, location, MOST_ROOMS_AS_FACETS) : undefined;
  if (words.length === 0 || rooms?.length === 0) return undefined;
  const lists = await selectLists(db, { workspaceId: actor.workspaceId });
  const [queues, named] = partition(lists, ({ facet }) => facet === 'queueId');
  const worked = workedBy(actor, queues);
  const asked = oneOf('requesterId', [actor.id]);
  const followed = oneOf('followerIds', [actor.id]);
  const scopes = { asked, followed, worked, any: worked && { any: [worked, asked, followed] } };
  const { anywhere, whereWorked } = audiencesOf(actor);
  function matchPart(part: TypedPart): Match {
    const guarded = { any: tokensOf(part, whereWorked) };
    const byName = named
      .filter(({ name }) => isAmong(part, termsOfName(name)))
      .map(({ facet, id }) => oneOf(facet, [id]));
    return anyOf([...tokensOf(part, anywhere), ...byName, worked ? { all: [guarded, worked] } : guarded]);
  }
  const wordMatches = words.map((readings) => anyOf(readings.map((parts) => allOf(parts.map(matchPart)))));
  const facets = [
    scopes[scope ?? 'any'],
    queueId ? oneOf('queueId', [queueId]) : undefined,
    status && oneOf('status', listsByOriginal(actor, filter) ? [...status, 'resolved'] : status),
    priority && oneOf('priority', priority),
    assigneeId ? oneOf('assigneeId', [assigneeId === 'none' ? null : assigneeId]) : undefined,
    overdue ? oneOf('status', ACTIVE_STATUSES) : undefined,
    schoolId ? oneOf('schoolId', [schoolId]) : undefined,
    categoryId ? oneOf('categoryId', [categoryId]) : undefined,
    rooms && oneOf('location', rooms),
  ];
  return allOf([...wordMatches, ...compact(facets)]);
}
