import { ACTIVE_STATUSES, TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import { compact } from 'es-toolkit';
import type { Actor } from '../../../platform/actor';
import type { Reading } from '../../../platform/change';
import { precompiled } from '../../../platform/database/precompiled';
import type { Db } from '../../../platform/database/tables';
import { workedQueues } from '../../queues';
import type { TicketFilter } from '../filter';
import type { Match } from './engine';
import { type Audience, type Facet, facetToken, typedWords, wordToken } from './tokens';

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

/**
 * What to ask the index, or undefined when nothing can match. A word of a note counts only on a ticket that the user
 * works. The facets spare the list from reading matches that its own conditions would drop.
 */
export async function matchFor({ db, actor }: Reading, filter: TicketFilter): Promise<Match | undefined> {
  const { q = '', scope, queueId, status, priority, assigneeId, overdue, location } = filter;
  const words = typedWords(q).slice(0, TICKET_LIMITS.searchWords);
  if (words.length === 0) return undefined;
  const worked = await workedBy(db, actor);
  const asked = oneOf('requesterId', [actor.id]);
  const wordMatches = words.map((word, index): Match => {
    const matchAs = (audience: Audience) => ({ token: wordToken(audience, word), prefix: index === words.length - 1 });
    return { any: [matchAs('public'), worked ? { all: [matchAs('internal'), worked] } : matchAs('internal')] };
  });
  const facets = [
    scope === 'asked' ? asked : worked && (scope === 'worked' ? worked : { any: [worked, asked] }),
    queueId ? oneOf('queueId', [queueId]) : undefined,
    status && oneOf('status', status),
    priority && oneOf('priority', priority),
    assigneeId ? oneOf('assigneeId', [assigneeId === 'none' ? null : assigneeId]) : undefined,
    overdue ? oneOf('status', ACTIVE_STATUSES) : undefined,
    location ? oneOf('location', [location]) : undefined,
  ];
  return { all: [...wordMatches, ...compact(facets)] };
}
