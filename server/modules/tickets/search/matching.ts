import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import { readSearch, type TypedPart } from '@schooldesk/contract/words';
import { compact } from 'es-toolkit';
import { type Actor, can } from '../../../platform/actor';
import type { Reading } from '../../../platform/change';
import { precompiled } from '../../../platform/database/precompiled';
import type { Db } from '../../../platform/database/tables';
import { workedQueues } from '../../queues';
import type { TicketFilter } from '../filter';
import { listRooms } from '../rooms';
import type { Match } from './engine';
import { type Audience, type Facet, facetToken, wordToken } from './tokens';

const MOST_ROOMS_AS_FACETS = 50;

const oneOf = (facet: Facet, values: readonly (string | null)[]) => ({
  any: [...new Set(values)].map((value): Match => ({ token: facetToken(facet, value) })),
});

const selectQueueIds = precompiled((db, { workspaceId }: { workspaceId: string }) =>
  db.selectFrom('queues').select('id').where('workspaceId', '=', workspaceId),
);

/**
 * Matches the tickets that the user works. Undefined when they work all, so that the index need not filter by queue.
 */
async function workedBy(db: Db, actor: Actor): Promise<Match | undefined> {
  const queues = workedQueues(actor);
  if (queues === 'all') return undefined;
  const existing = await selectQueueIds(db, { workspaceId: actor.workspaceId });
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
    { token: wordToken(audience, stem) },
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
  const worked = await workedBy(db, actor);
  const asked = oneOf('requesterId', [actor.id]);
  const { anywhere, whereWorked } = audiencesOf(actor);
  function matchPart(part: TypedPart): Match {
    const guarded = { any: tokensOf(part, whereWorked) };
    return { any: [...tokensOf(part, anywhere), worked ? { all: [guarded, worked] } : guarded] };
  }
  const wordMatches = words.map((readings) => ({ any: readings.map((parts) => ({ all: parts.map(matchPart) })) }));
  const facets = [
    scope === 'asked' ? asked : worked && (scope === 'worked' ? worked : { any: [worked, asked] }),
    queueId ? oneOf('queueId', [queueId]) : undefined,
    status && oneOf('status', status),
    priority && oneOf('priority', priority),
    assigneeId ? oneOf('assigneeId', [assigneeId === 'none' ? null : assigneeId]) : undefined,
    overdue ? oneOf('status', ACTIVE_STATUSES) : undefined,
    schoolId ? oneOf('schoolId', [schoolId]) : undefined,
    categoryId ? oneOf('categoryId', [categoryId]) : undefined,
    rooms && oneOf('location', rooms),
  ];
  return { all: [...wordMatches, ...compact(facets)] };
}
