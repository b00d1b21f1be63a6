import { allows } from '@schooldesk/contract/permissions';
import type { NewTicket } from '@schooldesk/contract/tickets/inputs';
import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { omit } from 'es-toolkit';
import { byDesk, type Change, emit, type UserChange } from '../../platform/change';
import { flag } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { Problem } from '../../platform/problem';
import { type Secrecy, secrecyOf } from '../../platform/secrecy';
import { holderOf } from '../assets';
import { rememberSchool } from '../schools';
import { assignTicket } from './assignment';
import { chooseDestination, type Routed } from './destination';
import { defaultDueAt } from './dueDates';
import { recordRouting } from './history';
import { findVisibleTicket } from './policy';
import { recordName, requireRecord } from './references';
import { nextTicketNumber } from './numbering';
import { placeTicket } from './placing';
import { chooseRequester, withRequesterOfRecord } from './requester';
import type { TicketRow } from './schema';
import { appendSteps } from './steps/changes';
import { insertTicketRow } from './store';

type Needed = 'queueId' | 'subject' | 'description' | 'priority' | 'requesterId';
type Optional =
  | 'id'
  | 'number'
  | 'openedById'
  | 'writtenAt'
  | 'assetId'
  | 'personId'
  | 'schoolId'
  | 'categoryId'
  | 'location'
  | 'dueAt'
  | 'requestId'
  | 'aboutName'
  | 'followUpOfId'
  | 'duplicateOfId'
  | keyof Secrecy
  | 'delegateId';
export type TicketFields = Pick<TicketRow, Needed> &
  Partial<Pick<TicketRow, Optional>> & { routed?: Routed; steps?: readonly string[] };

/** Numbers, stores and announces a ticket whose fields the caller has checked. Without `dueAt`, priority decides. */
export async function insertTicket(
  change: Change,
  { id = newId(), routed, steps = [], ...fields }: TicketFields,
): Promise<TicketRow> {
  const { workspaceId, now } = change;
  const stored = await insertTicketRow(change, {
    ...fields,
    id,
    workspaceId,
    personId: fields.personId === undefined ? await holderOf(change, fields.assetId) : fields.personId,
    number: fields.number ?? (await nextTicketNumber(change)),
    dueAt: fields.dueAt ?? (await defaultDueAt(change, fields.priority, now)),
    dueByHand: flag(Boolean(fields.dueAt)),
    ...(fields.duplicateOfId ? { status: 'resolved', resolvedAt: now } : { status: 'new' }),
    version: 1,
    totalMinutes: 0,
    createdAt: now,
    updatedAt: now,
  });
  await appendSteps(
    change,
    id,
    steps.map((label) => ({ label })),
  );
  const queueName = (await recordName(change, 'queues', stored.queueId)) ?? '';
  if (routed) await recordRouting(change, stored, { toName: queueName, rule: routed.rule });
  const ticket = await assignTicket(byDesk(change), stored, routed?.assigneeId ?? null, { automatic: true });
  await emit(change, 'ticket.created', { ticket, queueName });
  return ticket;
}

async function findPredecessor(change: UserChange, id?: string | null) {
  const earlier = id ? await findVisibleTicket(change, id) : undefined;
  if (id && !earlier) throw Problem.invalid('followUpOfId', 'That ticket was not found.');
  return earlier;
}

export async function createTicket(change: UserChange, given: NewTicket, secrecy?: Secrecy): Promise<string> {
  const input = await withRequesterOfRecord(change, given);
  const earlier = await findPredecessor(change, input.followUpOfId);
  const place = await placeTicket(change, input, earlier);
  const destination = await chooseDestination(change, input, place, earlier);
  const requesterId = await chooseRequester(change, destination.queueId, input, earlier);
  await requireRecord(change, 'assets', 'assetId', input.assetId);
  await requireRecord(change, 'people', 'personId', input.personId);
  const givenOrEarlier = (field: 'assetId' | 'personId' | 'location') =>
    input[field] === undefined ? earlier?.[field] : input[field];
  const ticket = await insertTicket(change, {
    ...omit(input, ['kind', 'outageId', 'requesterPersonId']),
    ...omit(place, ['kind']),
    ...destination,
    openedById: change.actor.id,
    writtenAt: change.writtenAt,
    requesterId,
    assetId: givenOrEarlier('assetId'),
    personId: givenOrEarlier('personId'),
    location: givenOrEarlier('location'),
    // A follow-up is as secret as the ticket that it continues.
    ...secrecyOf(earlier ?? secrecy),
    delegateId: earlier?.delegateId,
  });
  // Those who work tickets open them for any school, so theirs say nothing of where they belong.
  const isOwnReport = requesterId === change.actor.id && !allows(change.actor, WORKS_TICKETS);
  if (input.schoolId && isOwnReport) await rememberSchool(change, input.schoolId);
  if (earlier) await emit(change, 'ticket.followedUp', { ticket });
  return ticket.id;
}
