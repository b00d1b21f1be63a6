import type { FieldChange } from '@schooldesk/contract/tickets/inputs';
import type { HistoryEntry } from '@schooldesk/contract/tickets/schemas';
import { compact, uniq } from 'es-toolkit';
import { can } from '../../platform/actor';
import { emit, type Reading, type UserChange } from '../../platform/change';
import { Problem } from '../../platform/problem';
import { holderOf } from '../assets';
import { loadActor, requesterFor } from '../users';
import { dropFollower } from './followers/following';
import { setField } from './history';
import { requestBehind } from './origin';
import { recordName, requireRecord } from './references';
import type { TicketRow } from './schema';
import { updateTicketRow } from './store';

declare module '../../platform/change' {
  interface Events {
    'ticket.requesterChanged': { ticket: TicketRow; byName: string };
  }
}

type Wish<Field> = Extract<FieldChange, { field: Field }>;

/** Those of the people whom the reader may look up. */
export async function readablePeople({ db, actor }: Reading, ids: string[]) {
  if (ids.length === 0) return [];
  const people = await db
    .selectFrom('people')
    .select(['id', 'name', 'kind'])
    .where('id', 'in', ids)
    .where('workspaceId', '=', actor.workspaceId)
    .where('kind', '!=', 'outside')
    .execute();
  return people.filter(({ kind }) => can(actor, kind === 'student' ? 'students.read' : 'people.read'));
}

async function refuseIfOfRequest({ db }: UserChange, ticket: TicketRow): Promise<void> {
  if (await requestBehind(db, ticket))
    throw Problem.conflict(
      'of_request',
      'This ticket comes from a request, which says who asked and whom it is about.',
    );
}

async function requireRequester(change: UserChange, { to, isStaffRecord }: Wish<'requester'>): Promise<string> {
  if (isStaffRecord) return requesterFor(change, 'to', to);
  if ((await loadActor(change.db, to))?.workspaceId === change.workspaceId) return to;
  throw Problem.invalid('to', 'Choose someone with an active account.');
}

export async function changeRequester(change: UserChange, before: TicketRow, wish: Wish<'requester'>): Promise<void> {
  const { id, requesterId: earlierId } = before;
  await refuseIfOfRequest(change, before);
  const to = await requireRequester(change, wish);
  if (to === earlierId) return;
  // The description stays in the name of whoever wrote it.
  if (!before.openedById) await updateTicketRow(change, id, { openedById: earlierId });
  await change.db.deleteFrom('passedTickets').where('ticketId', '=', id).execute();
  if (earlierId) await dropFollower(change, id, earlierId);
  const unfollowed = await dropFollower(change, id, to);
  const ticket = await setField(change, unfollowed, { field: 'requester', to, outboxId: wish.outboxId });
  await emit(change, 'ticket.requesterChanged', { ticket, byName: change.actor.name });
}

export async function changePerson(change: UserChange, ticket: TicketRow, { to, outboxId }: Wish<'person'>) {
  await refuseIfOfRequest(change, ticket);
  if (to && (await readablePeople(change, [to])).length === 0)
    throw Problem.invalid('to', 'That record was not found.');
  await setField(change, ticket, { field: 'person', to, outboxId });
}

/** The ticket comes to be about the new asset's holder, unless someone has said whom it is about. */
export async function changeAsset(change: UserChange, before: TicketRow, { to, outboxId }: Wish<'asset'>) {
  const toName = await requireRecord(change, 'assets', 'to', to);
  const fromName = await recordName(change, 'assets', before.assetId);
  const ticket = await setField(change, before, { field: 'asset', to, fromName, toName, outboxId });
  if (ticket.personId !== (await holderOf(change, before.assetId)) || (await requestBehind(change.db, ticket))) return;
  await setField(change, ticket, { field: 'person', to: await holderOf(change, to), automatic: true });
}

/**
 * These two fields store no names in history, since either may be a student's. They get today's, where the reader may
 * know them.
 */
export async function withCorrectedNames<Line extends Pick<HistoryEntry, 'field' | 'from' | 'to'>>(
  reading: Reading,
  lines: Line[],
): Promise<Line[]> {
  const idsOf = (field: HistoryEntry['field']) =>
    uniq(compact(lines.filter((line) => line.field === field).flatMap(({ from, to }) => [from, to])));
  const userIds = idsOf('requester');
  const users = reading.db.selectFrom('users').select(['id', 'name']).where('id', 'in', userIds);
  const known = {
    requester: userIds.length > 0 ? await users.execute() : [],
    person: await readablePeople(reading, idsOf('person')),
  };
  return lines.map((line) => {
    if (line.field !== 'requester' && line.field !== 'person') return line;
    const records: { id: string; name: string }[] = known[line.field];
    const nameOf = (id: string | null) => records.find((record) => record.id === id)?.name ?? null;
    return { ...line, fromName: nameOf(line.from), toName: nameOf(line.to) };
  });
}
