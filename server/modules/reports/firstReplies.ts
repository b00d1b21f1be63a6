import { setImmediate as nextTurn } from 'node:timers/promises';
import { orderBy, round } from 'es-toolkit';
import { sql } from 'kysely';
import { unindexed } from '../../platform/database/unindexed';
import { readCalendar, schoolHoursBetween, workedTickets } from '../tickets';
import { type Figure, GROUPS, labelOf } from './groups';
import { inPeriod, type Scope } from './periods';

const TICKETS_A_TURN = 500;

/** Each slice of ticket numbers, with the tickets in it that were opened in the period. */
async function* readWaits(scope: Scope) {
  const { db, actor, definition } = scope;
  const own = db.selectFrom('tickets').where('tickets.workspaceId', '=', actor.workspaceId);
  const { highest } = await own.select((eb) => eb.fn.max('number').as('highest')).executeTakeFirstOrThrow();
  const openedAt = sql.ref<string>('tickets.createdAt');
  const waits = own
    .where(unindexed(workedTickets(actor)))
    .where(inPeriod(openedAt, scope))
    .select([GROUPS[definition.groupBy].keyOf(openedAt, scope).as('key'), openedAt.as('openedAt')])
    .select((eb) =>
      eb
        .selectFrom('ticketMessages')
        .select(({ fn }) => fn.min('ticketMessages.createdAt').as('at'))
        .whereRef('ticketId', '=', 'tickets.id')
        .where('internal', '=', 0)
        // A reply has a version unless a worker wrote it.
        .where('replyVersion', 'is', null)
        .whereRef('authorId', 'is distinct from', 'tickets.requesterId')
        .as('repliedAt'),
    );
  for (let after = 0; after < highest; after += TICKETS_A_TURN) {
    const slice = waits.where('number', '>', after).where('number', '<=', after + TICKETS_A_TURN);
    yield await db.selectFrom(slice.as('groups')).selectAll().select(labelOf(definition.groupBy)).execute();
    await nextTurn();
  }
}

/** School hours follow the calendar, which SQL does not know. Other requests are answered between the slices. */
export async function measureFirstReplies(scope: Scope): Promise<Figure[]> {
  const { db, actor, definition } = scope;
  const calendar = await readCalendar({ db, workspaceId: actor.workspaceId });
  const groups = new Map<string | null | undefined, { label: string | null; hours: number; count: number }>();
  for await (const waits of readWaits(scope)) {
    for (const { key, label, openedAt, repliedAt } of waits) {
      if (!repliedAt) continue;
      const folded = GROUPS[definition.groupBy].typed ? key?.toLowerCase() : key;
      const group = groups.get(folded) ?? { label, hours: 0, count: 0 };
      group.hours += schoolHoursBetween(Date.parse(openedAt), Date.parse(repliedAt), calendar);
      group.count += 1;
      groups.set(folded, group);
    }
  }
  const figures = [...groups.values()].map(({ label, hours, count }) => ({ label, figure: round(hours / count, 1) }));
  return orderBy(figures, ['figure', 'label'], ['desc', 'asc']);
}
