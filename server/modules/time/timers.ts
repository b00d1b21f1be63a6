import type { NewTimer } from '@schooldesk/contract/time/inputs';
import type { Timers } from '@schooldesk/contract/time/schemas';
import type { Change, Reading, UserChange } from '../../platform/change';
import { newId } from '../../platform/ids';
import { toUser } from '../../platform/updates';
import { ticketSeenBy, ticketToTime, workedTickets } from '../tickets';

const touchTimers = (change: Change, userId: string) => change.touch({ topic: 'timer', to: [toUser(userId)] });

export async function readTimers({ db, actor }: Reading): Promise<Timers> {
  const timers = await db
    .selectFrom('timers')
    .leftJoin('tickets', 'tickets.id', 'timers.ticketId')
    .select(['timers.id', 'ticketId', 'startedAt', 'stoppedAt'])
    .select((eb) => eb.ref('number').$notNull().as('ticketNumber'))
    .where('userId', '=', actor.id)
    .where((eb) => eb.or([eb('stoppedAt', 'is not', null), eb(eb.parens(workedTickets(actor)), 'is', true)]))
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
  for (const table of ['endedTimers', 'timers'] as const) {
    const known = db.selectFrom(table).select('id').where('userId', '=', actor.id).where('id', '=', id);
    if (await known.executeTakeFirst()) return;
  }
  await ticketToTime(change, ticketId);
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
    .values({ id, userId: actor.id, ticketId, startedAt, stoppedAt: later?.startedAt })
    .execute();
  // The start may have waited on a device while its ticket moved away.
  await stopStrandedTimers(change, { ticketId, userId: actor.id });
  touchTimers(change, actor.id);
}

/** A timer on a ticket that its user can no longer work stops, and waits to be logged. */
export async function stopStrandedTimers(change: Change, only: { ticketId?: string; userId?: string }): Promise<void> {
  const { db, workspaceId, now } = change;
  const running = await db
    .selectFrom('timers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['timers.id', 'userId', 'ticketId'])
    .where((eb) => eb.and({ workspaceId, ...only }))
    .where('stoppedAt', 'is', null)
    .execute();
  for (const { id, userId, ticketId } of running) {
    if ((await ticketSeenBy(change, userId, ticketId))?.canWork) continue;
    await db.updateTable('timers').set({ stoppedAt: now }).where('userId', '=', userId).where('id', '=', id).execute();
    touchTimers(change, userId);
  }
}

/** Finds the ticket of the user's stopped timer. They may log that time even though they no longer work the ticket. */
export function ticketOfStoppedTimer({ db, actor }: Reading, ticketId: string, id: string) {
  return db
    .selectFrom('timers')
    .innerJoin('tickets', 'tickets.id', 'timers.ticketId')
    .selectAll('tickets')
    .where('userId', '=', actor.id)
    .where('timers.id', '=', id)
    .where('ticketId', '=', ticketId)
    .where('stoppedAt', 'is not', null)
    .executeTakeFirst();
}

/** Ends a timer, even one whose start is still on its way from an offline device. */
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
  touchTimers(change, key.userId);
}
