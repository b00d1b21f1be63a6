import { sql } from 'kysely';
import type { Change } from '../../platform/change';
import { stampAfter } from '../../platform/clock';
import { keyed } from '../../platform/database/precompiled';
import type { TicketRow } from './schema';

const selectLatest = keyed((db, { id }: { id: string }) =>
  db.selectNoFrom([
    db
      .selectFrom('ticketMessages')
      .select('createdAt')
      .where('ticketId', '=', id)
      .orderBy('createdAt', 'desc')
      .limit(sql.lit(1))
      .as('message'),
    db
      .selectFrom('ticketHistory')
      .select('at')
      .where('ticketId', '=', id)
      .orderBy('version', 'desc')
      .limit(sql.lit(1))
      .as('entry'),
  ]),
);

/** The time for a ticket's next message or line of history. Both are shown in the order of their times. */
export async function nextThreadTime({ db, now }: Change, { id, updatedAt }: TicketRow): Promise<string> {
  const [latest] = await selectLatest(db, { id });
  return stampAfter(now, updatedAt, latest?.message, latest?.entry);
}
