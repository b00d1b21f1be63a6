import { READS_ALERTS } from '@schooldesk/contract/operations/rules';
import { allows } from '@schooldesk/contract/permissions';
import { USES_REQUESTS } from '@schooldesk/contract/requests/rules';
import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { compact } from 'es-toolkit';
import { expressionBuilder } from 'kysely';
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

async function scopesOf(reading: Reading): Promise<string[]> {
  const { actor } = reading;
  return compact([
    ...(allows(actor, USES_TICKETS) ? ['ticket', ...(await workedQueueIds(reading))] : []),
    allows(actor, USES_REQUESTS) && 'request',
    allows(actor, READS_ALERTS) && 'alert',
  ]);
}

/**
 * The user's items, less those whose record they have lost sight of since. The scopes let an index pass over a whole
 * queue that they have left; each record then decides. Callers choose ids, so records of two kinds may share one.
 */
export async function visibleItems(reading: Reading) {
  const { actor } = reading;
  const scopes = await scopesOf(reading);
  if (scopes.length === 0) return eb.lit(false);
  const ticket = eb.selectFrom('tickets').select('tickets.id').whereRef('tickets.id', '=', 'notifications.recordId');
  const request = eb
    .selectFrom('requests')
    .select('requests.id')
    .whereRef('requests.id', '=', 'notifications.recordId');
  return eb.and([
    eb('notifications.userId', '=', actor.id),
    eb('notifications.scope', 'in', scopes),
    // As `exists`, PostgreSQL would first collect every record that the user may see.
    eb
      .case('notifications.kind')
      .when('ticket')
      .then(eb(ticket.where(visibleTickets(actor)), 'is not', null))
      .when('request')
      .then(eb(request.where(visibleRequests(actor)), 'is not', null))
      .else(eb.lit(true))
      .end(),
  ]);
}
