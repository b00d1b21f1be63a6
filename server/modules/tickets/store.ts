import { compact, uniq } from 'es-toolkit';
import type { ExpressionBuilder, Insertable } from 'kysely';
import type { Change } from '../../platform/change';
import { findRow, insertRow, updateRow } from '../../platform/database/rows';
import { flag, type Tables } from '../../platform/database/tables';
import { upsertRows } from '../../platform/database/upsertRows';
import { queueTask } from '../../platform/tasks/queue';
import { noteRooms } from './rooms';
import type { TicketRow } from './schema';
import { indexAtCommit } from './search/atCommit';
import { NAMED_LINKS, wordsOfMessage, wordsWrittenIn, WRITTEN_COLUMNS } from './search/documents';
import { eraseRemovedWords } from './search/erasing';
import { indexNewTickets } from './search/rebuild';
import { FACETS } from './search/tokens';
import { touchTicketFields } from './updates';

/**
 * Every write to a ticket or its messages passes through this file, which keeps the search index in step. It also
 * tells open apps of changed fields, though not of messages.
 */

export const readTicketRow = async ({ db }: Change, id: string): Promise<TicketRow> =>
  (await findRow(db, 'tickets', id))!;

async function noteRoom({ db, workspaceId }: Change, name?: string | null): Promise<void> {
  if (name) await noteRooms(db, [{ workspaceId, name }]);
}

export async function insertTicketRow(change: Change, row: Insertable<TicketRow>): Promise<TicketRow> {
  const ticket = await change.db.insertInto('tickets').values(row).returningAll().executeTakeFirstOrThrow();
  indexAtCommit(change, { ticketId: ticket.id, reworded: true });
  await noteRoom(change, ticket.location);
  touchTicketFields(change, ticket);
  return ticket;
}

/** Columns that put a ticket on no list and in nobody's sight. Whoever changes only these says who hears of it. */
const UNLISTED = ['version', 'updatedAt', 'totalMinutes', 'dueByHand', 'description'];

export async function updateTicketRow(change: Change, ticketId: string, patch: Partial<TicketRow>): Promise<void> {
  if (Object.keys(patch).some((column) => !UNLISTED.includes(column))) {
    const before = await readTicketRow(change, ticketId);
    touchTicketFields(change, { ...before, ...patch }, before);
  }
  const changesAny = (columns: readonly string[]) => columns.some((column) => column in patch);
  if (changesAny(WRITTEN_COLUMNS)) {
    indexAtCommit(change, {
      ticketId,
      reworded: true,
      oldWords: wordsWrittenIn(await readTicketRow(change, ticketId)),
    });
  } else if (changesAny([...NAMED_LINKS, ...FACETS]))
    indexAtCommit(change, { ticketId, reworded: changesAny(NAMED_LINKS) });
  if (patch.description === '') await queueTask(change, eraseRemovedWords, {});
  await noteRoom(change, patch.location);
  await updateRow(change.db, 'tickets', ticketId, patch);
}

/** A device may hold versions that a restore has lost. They are noted and never used again, so that they conflict. */
export async function skipLostVersions({ db, workspaceId }: Change, skip: number): Promise<void> {
  const changeable = (eb: ExpressionBuilder<Tables, 'tickets'>) =>
    eb('workspaceId', '=', workspaceId).and('status', '!=', 'closed');
  const skipped = (eb: ExpressionBuilder<Tables, 'tickets'>) => eb('version', '+', skip);
  await db
    .insertInto('lostVersions')
    .columns(['ticketId', 'restoredAs', 'resumedAs'])
    .expression(
      db
        .selectFrom('tickets')
        .select((eb) => ['id', 'version', skipped(eb).as('resumedAs')])
        .where(changeable),
    )
    .execute();
  await db.updateTable('tickets').set('version', skipped).where(changeable).execute();
}

export type MessageRow = Tables['ticketMessages'];
const editOf = ({ id, ticketId }: MessageRow) => ({ ticketId, messageId: id });

export async function insertMessageRow(change: Change, message: MessageRow): Promise<void> {
  await insertRow(change.db, 'ticketMessages', message);
  indexAtCommit(change, { ...editOf(message), newWords: wordsOfMessage(message) });
}

export async function insertMessageRows(change: Change, messages: MessageRow[]): Promise<void> {
  await upsertRows(change, 'ticketMessages', messages);
  for (const message of messages) indexAtCommit(change, { ...editOf(message), newWords: wordsOfMessage(message) });
}

/** Many new tickets, numbered in a row, with their messages. The caller tells open apps. */
export async function insertThreads(change: Change, tickets: Insertable<TicketRow>[], messages: MessageRow[]) {
  const { db, workspaceId } = change;
  await upsertRows(change, 'tickets', tickets);
  await upsertRows(change, 'ticketMessages', messages);
  const rooms = uniq(compact(tickets.map(({ location }) => location)));
  await noteRooms(
    db,
    rooms.map((name) => ({ workspaceId, name })),
  );
  await indexNewTickets(change, tickets[0]!.number);
}

export async function renameFormerAuthor({ db }: Change, ticketId: string, formerAuthor: string, to: string) {
  await db
    .updateTable('ticketMessages')
    .set({ formerAuthor: to })
    .where((eb) => eb.and({ ticketId, formerAuthor }))
    .execute();
}

export async function makeMessageRowInternal(change: Change, message: MessageRow): Promise<void> {
  const internal = flag(true);
  await change.db.updateTable('ticketMessages').set({ internal }).where('id', '=', message.id).execute();
  const [oldWords, newWords] = [message, { ...message, internal }].map(wordsOfMessage);
  indexAtCommit(change, { ...editOf(message), oldWords, newWords });
}

const queueErasing = (change: Change) => queueTask(change, eraseRemovedWords, {});

export async function deleteMessageRow(change: Change, message: MessageRow): Promise<void> {
  await change.db.deleteFrom('ticketMessages').where('id', '=', message.id).execute();
  indexAtCommit(change, { ...editOf(message), oldWords: wordsOfMessage(message) });
  change.beforeCommit(queueErasing);
}
