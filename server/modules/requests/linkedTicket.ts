import { ONLY_KIND, personNameOf, ticketTextOf } from '@schooldesk/contract/requests/answers';
import { appliesTo } from '@schooldesk/contract/requests/questions';
import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import { type Change, emit, type Events } from '../../platform/change';
import { flag } from '../../platform/database/tables';
import { secrecyOf } from '../../platform/secrecy';
import { endOfSchoolDay, insertTicket } from '../tickets';
import { handOverIfUnstaffed } from './handOver';
import { addEvent, moveRequest, saveRequest } from './history';
import { outcomesOf, type PartOutcome } from './outcomes';
import { selectNamedParts } from './parts';
import { parseRequest, type StoredRequest } from './policy';
import { findLeaverAccount } from './records';
import { readWorkflow } from './workflows';

/** Part of the approval's transaction. The steps are copied, so that an admin's later edits leave them alone. */
export async function openLinkedTicket(change: Change, request: StoredRequest): Promise<void> {
  const { id: requestId, formData, requesterId, personId } = request;
  const workflow = await readWorkflow(change, request.type);
  const first = { queueId: workflow.queueId, steps: workflow.steps[formData.changeKind ?? ONLY_KIND] };
  const shared = {
    ...ticketTextOf(request),
    priority: 'normal' as const,
    dueAt: formData.effectiveDate && (await endOfSchoolDay(change, formData.effectiveDate)),
    location: typeof formData.location === 'string' ? formData.location : null,
    schoolId: request.schoolId,
    requestId,
    requesterId,
    personId,
    aboutName: personNameOf(request),
    ...secrecyOf(request),
  };
  for (const work of [first, ...workflow.otherWork.filter((other) => appliesTo(other, formData))]) {
    const ticket = await insertTicket(change, { ...shared, queueId: work.queueId, steps: work.steps });
    if (work === first) await saveRequest(change, requestId, { linkedTicketId: ticket.id });
    await handOverIfUnstaffed(change, ticket);
  }
}

/** The request was carried out only if every part was. Its note then says which were not, and why. */
function sumUp(parts: { id: string; queueName: string }[], outcomes: Record<string, PartOutcome>): PartOutcome {
  const undone = parts.filter(({ id }) => outcomes[id]?.carriedOut === false);
  const notes = undone.map(({ id, queueName }) => `${queueName}: ${outcomes[id]?.note ?? ''}`);
  return { carriedOut: undone.length === 0, note: notes.join('\n') || null };
}

async function fulfil(change: Change, request: StoredRequest, { carriedOut, note }: PartOutcome): Promise<void> {
  if (request.status !== 'fulfilled') await moveRequest(change, request, 'fulfilled');
  await saveRequest(change, request.id, { carriedOut: flag(carriedOut), outcomeNote: note });
  await addEvent(change, request, carriedOut ? 'fulfilled' : 'not_carried_out', note);
  await emit(change, 'request.finished', { request, carriedOut });
}

async function finishPart(change: Change, request: StoredRequest, ticketId: string, outcome: PartOutcome) {
  const parts = await selectNamedParts(change.db, request.id).execute();
  const outcomes = { ...outcomesOf(request), [ticketId]: outcome };
  const stored = { outcomes: JSON.stringify(outcomes) };
  await saveRequest(change, request.id, stored);
  const isLast = !parts.some(({ id, status }) => id !== ticketId && ACTIVE_STATUSES.includes(status));
  if (isLast) await fulfil(change, request, parts.length === 1 ? outcome : sumUp(parts, outcomes));
  if (ticketId === request.linkedTicketId && (await findLeaverAccount(change.db, { ...request, ...stored }))) {
    await emit(change, 'request.leaverStillActive', { request });
  }
}

/** A request is in progress once any of its tickets opens, and fulfilled for good once all are resolved. */
export async function followTicket(change: Change, { ticket, from, outcome }: Events['ticket.statusChanged']) {
  if (!ticket.requestId) return;
  const request = parseRequest(
    await change.db.selectFrom('requests').selectAll().where('id', '=', ticket.requestId).executeTakeFirstOrThrow(),
  );
  if (ticket.status === 'resolved')
    return finishPart(change, request, ticket.id, {
      carriedOut: outcome?.carriedOut ?? true,
      note: outcome?.note ?? null,
    });
  if (ticket.status !== 'open') return;
  if (from === 'resolved') {
    await addEvent(change, request, 'reopened');
    await emit(change, 'request.reopened', { request });
  } else if (request.status === 'approved') {
    await moveRequest(change, request, 'in_progress');
    await addEvent(change, request, 'in_progress');
    await emit(change, 'request.started', { request });
  }
}
