import { ACTIVE_STATUSES, TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import { compact } from 'es-toolkit';
import type { Actor } from '../../../platform/actor';
import { workedQueues } from '../../queues/policy';
import type { TicketFilter } from '../filter';
import type { Match } from './engine';
import { type Facet, facetToken, typedWords, wordToken } from './tokens';

const oneOf = (facet: Facet, values: readonly (string | null)[]) => ({
  any: [...new Set(values)].map((value): Match => ({ token: facetToken(facet, value) })),
});

/** Undefined for someone who works every ticket. */
function workedBy(actor: Actor): Match | undefined {
  const queues = workedQueues(actor);
  return queues === 'all' ? undefined : { any: [...oneOf('queueId', queues).any, oneOf('delegateId', [actor.id])] };
}

/**
 * What to ask the index, or undefined when `q` holds no word. A word of a note counts only on a ticket that the user
 * works. The facets spare the list from reading matches that its own conditions would drop.
 */
export function matchFor(actor: Actor, filter: TicketFilter): Match | undefined {
  const { q = '', scope, queueId, status, priority, assigneeId, overdue, location } = filter;
  const words = typedWords(q).slice(0, TICKET_LIMITS.searchWords);
  if (words.length === 0) return undefined;
  const worked = workedBy(actor);
  const asked = oneOf('requesterId', [actor.id]);
  const wordMatches = words.map((word, index): Match => {
    const prefix = index === words.length - 1;
    const inNote = { all: compact([{ token: wordToken('internal', word), prefix }, worked]) };
    return { any: [{ token: wordToken('public', word), prefix }, inNote] };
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
