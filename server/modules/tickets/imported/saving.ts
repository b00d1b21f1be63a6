import { compact, groupBy, memoize, partition, uniq } from 'es-toolkit';
import type { Insertable } from 'kysely';
import type { Change } from '../../../platform/change';
import { flag } from '../../../platform/database/tables';
import { upsertRows } from '../../../platform/database/upsertRows';
import { newId } from '../../../platform/ids';
import { toUser } from '../../../platform/updates';
import { formerDeskUser, userOfStaff } from '../../users';
import { nextTicketNumber } from '../numbering';
import { whoSeesTicket } from '../policy';
import type { TicketRow } from '../schema';
import {
  insertMessageRows,
  insertThreads,
  makeMessageRowInternal,
  type MessageRow,
  readTicketRow,
  updateTicketRow,
} from '../store';
import { touchTicket } from '../updates';
import {
  compareImport,
  type FormerMessage,
  type FormerPerson,
  type FormerTicket,
  type ImportComparison,
  minuteOf,
  storedImports,
} from './comparing';

type NewRow = Insertable<TicketRow> & Pick<TicketRow, 'requesterId' | 'assigneeId'>;

/** Turns what the old desk says into columns. Staff with no account get their stand-ins on the way. */
function columnsIn(change: Change) {
  const standInOf = memoize(({ staff, name }: FormerPerson) => userOfStaff(change, staff!.personId, name), {
    getCacheKey: ({ staff }) => staff!.personId,
  });
  const userOf = async (person?: FormerPerson) =>
    person?.staff ? (person.staff.accountId ?? (await standInOf(person))) : null;
  let formerDeskId: string | undefined;

  async function ofRequester({ requester }: FormerTicket) {
    const requesterId = await userOf(requester);
    return { requesterId, formerRequester: requesterId ? null : (requester?.name ?? null) };
  }

  async function ofMessages(ticketId: string, { messages }: ImportComparison): Promise<MessageRow[]> {
    const rows = [];
    for (const { author, byWorker, body, internal, createdAt } of messages) {
      const userId = await userOf(author);
      rows.push({
        id: newId(),
        ticketId,
        authorId: userId ?? (formerDeskId ??= await formerDeskUser(change)),
        formerAuthor: userId ? null : author.name,
        body,
        internal: flag(internal),
        replyVersion: byWorker || internal ? null : 1,
        createdAt,
      });
    }
    return rows;
  }

  const ofFields = async (ticket: FormerTicket) => ({
    ...ticket.fields,
    ...(await ofRequester(ticket)),
    dueByHand: flag(ticket.fields.dueAt !== null),
  });
  return { ofRequester, ofMessages, ofFields };
}

/** One line for each queue, where a line for each ticket would flood every open app. */
function touchLists(change: Change, rows: NewRow[]): void {
  for (const [queueId, tickets] of Object.entries(groupBy(rows, (row) => row.queueId))) {
    const owners = uniq(compact(tickets.flatMap(({ requesterId, assigneeId }) => [requesterId, assigneeId])));
    const to = [...whoSeesTicket({ queueId } as TicketRow).to, ...owners.map(toUser)];
    change.touch({ topic: 'ticketLists', id: queueId, to }, { topic: 'ticketCounts', to });
    if (owners.length > 0) change.touch({ topic: 'ownTickets', to: owners.map(toUser) });
  }
}

async function addTickets(change: Change, columns: ReturnType<typeof columnsIn>, added: ImportComparison[]) {
  if (added.length === 0) return;
  const first = await nextTicketNumber(change);
  const rows: NewRow[] = [];
  const messages: MessageRow[] = [];
  for (const comparison of added) {
    const { formerNumber, description, createdAt } = comparison.ticket;
    const id = newId();
    rows.push({
      ...(await columns.ofFields(comparison.ticket)),
      id,
      workspaceId: change.workspaceId,
      number: first + rows.length,
      formerNumber,
      description,
      createdAt,
      totalMinutes: 0,
      version: 1,
    });
    messages.push(...(await columns.ofMessages(id, comparison)));
  }
  await insertThreads(change, rows, messages);
  const records = added.map(({ record }, at) => ({ id: rows[at]!.id, ...record }));
  await upsertRows(change, 'ticketImports', records);
  touchLists(change, rows);
}

/** An earlier file gave these as public. */
async function makeNotesOf(change: Change, ticket: TicketRow, notes: FormerMessage[]) {
  const thread = change.db.selectFrom('ticketMessages').selectAll().where('ticketId', '=', ticket.id);
  const keyOf = ({ createdAt, body }: Pick<MessageRow, 'createdAt' | 'body'>) => minuteOf(createdAt) + body;
  const keys = new Set(notes.map(keyOf));
  for (const reply of await thread.where('internal', '=', 0).execute()) {
    if (keys.has(keyOf(reply))) await makeMessageRowInternal(change, reply);
  }
  touchTicket(change, ticket);
}

async function updateTickets(change: Change, columns: ReturnType<typeof columnsIn>, known: ImportComparison[]) {
  const messages: MessageRow[] = [];
  const records = [];
  for (const comparison of known) {
    const { ticket, stored, updates, describes, identifies, nowNotes, record } = comparison;
    const before = await readTicketRow(change, stored!.id);
    const personId = before.personId ?? ticket.fields.personId;
    const patch = {
      ...(updates && (await columns.ofFields(ticket))),
      ...(identifies && { ...(await columns.ofRequester(ticket)), personId }),
      ...(describes && { description: ticket.description }),
    };
    if (Object.keys(patch).length > 0) await updateTicketRow(change, before.id, patch);
    if (nowNotes.length > 0) await makeNotesOf(change, before, nowNotes);
    messages.push(...(await columns.ofMessages(before.id, comparison)));
    const [notes, replies] = partition(comparison.messages, ({ internal }) => internal);
    if (describes || replies.length > 0) touchTicket(change, before);
    else if (notes.length > 0) touchTicket(change, before, { internal: true });
    records.push({ id: before.id, ...record });
  }
  await insertMessageRows(change, messages);
  await upsertRows(change, 'ticketImports', records);
}

/**
 * Adds an old desk's tickets, and brings those that are here up to date. It compares them afresh, since another import
 * may have saved them meanwhile. Open it with no listeners: nothing is routed, told or given an alarm.
 */
export async function saveFormerTickets(change: Change, tickets: FormerTicket[]): Promise<void> {
  const namesakesOf = await storedImports(
    change,
    tickets.map(({ formerNumber }) => formerNumber),
  );
  const compared = tickets.map((ticket) => compareImport(ticket, namesakesOf(ticket.formerNumber)));
  const [known, added] = partition(compared, ({ stored }) => stored !== undefined);
  const columns = columnsIn(change);
  await addTickets(change, columns, added);
  await updateTickets(change, columns, known);
}
