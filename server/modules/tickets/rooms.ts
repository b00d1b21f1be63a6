import { foldRoom } from '@schooldesk/contract/tickets/views';
import { chunk } from 'es-toolkit';
import { expressionBuilder, sql } from 'kysely';
import type { Reading } from '../../platform/change';
import type { Db, Tables } from '../../platform/database/tables';

const ROWS_A_STATEMENT = 1000;

/** Up to this many tickets are read room by room. More are common enough to be met soon on the way down a queue. */
const FEW_TICKETS = 4000;

const eb = expressionBuilder<Tables, never>();

/** The pattern for `roomsLike` that finds names with this part. */
export const roomPattern = (part: string) => `%${foldRoom(part).replace(/[!%_]/g, '!$&')}%`;

/** A query for names. Rooms are far fewer than tickets, so a filter reads these and then matches whole names. */
export const roomsLike = (workspaceId: string, pattern: string) =>
  eb
    .selectFrom('searchTicketRooms as rooms')
    .select('rooms.name')
    .where('rooms.workspaceId', '=', workspaceId)
    .where(sql<boolean>`rooms.folded like ${pattern} escape '!'`);

export async function noteRooms(db: Db, rooms: { workspaceId: string; name: string }[]): Promise<void> {
  for (const batch of chunk(rooms, ROWS_A_STATEMENT)) {
    await db
      .insertInto('searchTicketRooms')
      .values(batch.map((room) => ({ ...room, folded: foldRoom(room.name) })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function rebuildRooms(db: Db): Promise<void> {
  await db.deleteFrom('searchTicketRooms').execute();
  const rooms = await db
    .selectFrom('tickets')
    .select((eb) => ['workspaceId', eb.ref('location').$notNull().as('name')])
    .distinct()
    .where('location', 'is not', null)
    .execute();
  await noteRooms(db, rooms);
}

/** The rooms with this part in their names, unless they are more than `most`. */
export async function listRooms({ db, actor }: Reading, part: string, most: number): Promise<string[] | undefined> {
  const matching = roomsLike(actor.workspaceId, roomPattern(part)).limit(most + 1);
  const rows = await db.selectFrom(matching.as('matching')).select('name').execute();
  return rows.length > most ? undefined : rows.map(({ name }) => name);
}

/** The rooms with this part in their names, if they hold few tickets between them. */
export async function findQuietRooms(reading: Reading, part: string): Promise<string[] | undefined> {
  const { db, actor } = reading;
  const rooms = await listRooms(reading, part, FEW_TICKETS);
  if (!rooms?.length) return rooms;
  const oneTooMany = await db
    .selectFrom('tickets')
    .select('location')
    .where('workspaceId', '=', actor.workspaceId)
    .where('location', 'in', rooms)
    .limit(1)
    .offset(FEW_TICKETS)
    .executeTakeFirst();
  return oneTooMany ? undefined : rooms;
}
