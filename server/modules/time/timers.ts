import type { NewTimer } from '@schooldesk/contract/time/inputs';
import type { Timers } from '@schooldesk/contract/time/schemas';
import type { Reading, UserChange } from '../../platform/change';
import { newId } from '../../platform/ids';
import { ticketToWork, workedTickets } from '../tickets/policy';

export async function readTimers({ db, actor }: Reading): Promise<Timers> {
  const timers = await db
    .selectFrom('timers')
    .leftJoin('tickets', 'tickets.id', 'timers.ticketId')
    .select(['timers.id', 'ticketId', 'startedAt', 'stoppedAt'])
    .select((eb) => [eb.ref('number').$notNull().as('ticketNumber'), eb.ref('subject').$notNull().as('ticketSubject')])
    .where('userId', '=', actor.id)
    .where((eb) => eb(eb.parens(workedTickets(actor)), 'is', true))
    .orderBy('startedAt')
    .execute();
  return {
    running: timers.find(({ stoppedAt }) => !stoppedAt) ?? null,
    unlogged: timers.flatMap(({ stoppedAt, ...timer }) => (stoppedAt ? { ...timer, stoppedAt } : [])),
  };
}

/** Starts can arrive out of order and from several devices. The latest runs, and no earlier one's time is dropped. */
export async function startTimer(
  change: UserChange,
  ticketId: string,
  { id = newId(), ...wish }: NewTimer,
): Promise<void> {
  const { db, actor, now } = change;
  const key = { id, userId: actor.id };
  for (const table of ['endedTimers', 'timers'] as const) {
    if (
      await db
        .selectFrom(table)
        .select('id')
        .where((eb) => eb.and(key))
        .executeTakeFirst()
    )
      return;
  }
  await ticketToWork(change, ticketId);
  const startedAt = wish.startedAt && wish.startedAt < now ? wish.startedAt : now;
  await db
    .updateTable('timers')
    .set({ stoppedAt: startedAt })
    .where('userId', '=', actor.id)
    .where('stoppedAt', 'is', null)
    .where('startedAt', '<=', startedAt)
    .execute();
  const later = await db
    .selectFrom('timers')
    .select('startedAt')
    .where('userId', '=', actor.id)
    .where('startedAt', '>', startedAt)
    .orderBy('startedAt')
    .executeTakeFirst();
  await db
    .insertInto('timers')
    .values({ ...key, ticketId, startedAt, stoppedAt: later?.startedAt })
    .execute();
  change.touch('timer');
}

/** Also for a timer whose start has not arrived yet. */
export async function endTimer(change: UserChange, id: string): Promise<void> {
  const key = { id, userId: change.actor.id };
  await change.db
    .deleteFrom('timers')
    .where((eb) => eb.and(key))
    .execute();
  await change.db
    .insertInto('endedTimers')
    .values(key)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  change.touch('timer');
}
