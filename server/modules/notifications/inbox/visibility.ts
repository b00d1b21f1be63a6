import { READS_ALERTS } from '@schooldesk/contract/operations/rules';
import { allows } from '@schooldesk/contract/permissions';
import { REQUEST_TYPES } from '@schooldesk/contract/requests/catalog';
import { DECIDES_REQUESTS, USES_REQUESTS } from '@schooldesk/contract/requests/rules';
import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { compact } from 'es-toolkit';
import { expressionBuilder } from 'kysely';
import type { Actor } from '../../../platform/actor';
import type { Reading } from '../../../platform/change';
import type { Tables } from '../../../platform/database/tables';
import { listQueueNames, workedQueues } from '../../queues';
import { visibleRequests } from '../../requests';
import { visibleTickets } from '../../tickets';

const eb = expressionBuilder<Tables, 'notifications'>();

async function workedQueueIds({ db, actor }: Reading): Promise<string[]> {
  const worked = workedQueues(actor);
  return worked === 'all' ? (await listQueueNames(db, actor.workspaceId)).map(({ id }) => id) : worked;
}

/** Testing these first lets an index pass over all that came from a queue or a role which the user has left. */
export async function scopesOf(reading: Reading): Promise<string[]> {
  const { actor } = reading;
  return compact([
    ...(allows(actor, USES_TICKETS) ? ['ticket', ...(await workedQueueIds(reading))] : []),
    allows(actor, USES_REQUESTS) && 'request',
    ...(allows(actor, DECIDES_REQUESTS) ? REQUEST_TYPES : []),
    allows(actor, READS_ALERTS) && 'alert',
  ]);
}

export const ownItemsIn = (actor: Actor, scopes: string[]) =>
  scopes.length === 0
    ? eb.lit(false)
    : eb('notifications.userId', '=', actor.id).and('notifications.scope', 'in', scopes);

/** A user may have lost sight of a record since they were told. Callers choose ids, so two kinds may share one. */
export function recordIsVisible(actor: Actor) {
  const ticket = eb.selectFrom('tickets').select('tickets.id').whereRef('tickets.id', '=', 'notifications.recordId');
  const request = eb
    .selectFrom('requests')
    .select('requests.id')
    .whereRef('requests.id', '=', 'notifications.recordId');
  // With `exists`, PostgreSQL might first collect every record that the user may see.
  return eb
    .case('notifications.kind')
    .when('ticket')
    .then(eb(ticket.where(visibleTickets(actor)), 'is not', null))
    .when('request')
    .then(eb(request.where(visibleRequests(actor)), 'is not', null))
    .else(eb.lit(allows(actor, READS_ALERTS)))
    .end();
}

export const visibleItems = async (reading: Reading) =>
  eb.and([ownItemsIn(reading.actor, await scopesOf(reading)), recordIsVisible(reading.actor)]);
