import { ONLY_KIND, personNameOf, ticketTextOf } from '@schooldesk/contract/requests/answers';
import { type Change, emit, type Events } from '../../platform/change';
import { flag } from '../../platform/database/tables';
import { secrecyOf } from '../../platform/secrecy';
import { endOfSchoolDay, insertTicket } from '../tickets';
import { handOverIfUnstaffed } from './handOver';
import { addEvent, moveRequest, saveRequest } from './history';
import { parseRequest, type StoredRequest } from './policy';
import { findLeaverAccount } from './records';
import { readWorkflow } from './workflows';

/** Part of the approval's transaction. The steps are copied, so that an admin's later edits leave them alone. */
export async function openLinkedTicket(change: Change, request: StoredRequest): Promise<void> {
  const { id: requestId, formData, requesterId, personId } = request;
  const workflow = await readWorkflow(change, request.type);
  const ticket = await insertTicket(change, {
    ...ticketTextOf(request),
    queueId: workflow.queueId,
    priority: 'normal',
    dueAt: formData.effectiveDate && (await endOfSchoolDay(change, formData.effectiveDate)),
    location: typeof formData.location === 'string' ? formData.location : null,
    schoolId: request.schoolId,
    requestId,
    requesterId,
    personId,
    aboutName: personNameOf(request),
    steps: workflow.steps[formData.changeKind ?? ONLY_KIND],
    ...secrecyOf(request),
  });
  await saveRequest(change, requestId, { linkedTicketId: ticket.id });
  await handOverIfUnstaffed(change, ticket);
}

async function finish(change: Change, request: StoredRequest, outcome: Events['ticket.statusChanged']['outcome']) {
  const { carriedOut = true, note = null } = outcome ?? {};
  const result = { carriedOut: flag(carriedOut), outcomeNote: note };
  if (request.status !== 'fulfilled') await moveRequest(change, request, 'fulfilled');
  await saveRequest(change, request.id, result);
  await addEvent(change, request, carriedOut ? 'fulfilled' : 'not_carried_out', note);
  const leaverStillActive = Boolean(await findLeaverAccount(change.db, { ...request, ...result }));
  await emit(change, 'request.finished', { request, carriedOut, leaverStillActive });
}

/** A request is in progress once its ticket opens, and fulfilled for good once that is first resolved. */
export async function followTicket(change: Change, { ticket, from, outcome }: Events['ticket.statusChanged']) {
  if (!ticket.requestId) return;
  const request = parseRequest(
    await change.db.selectFrom('requests').selectAll().where('id', '=', ticket.requestId).executeTakeFirstOrThrow(),
  );
  if (ticket.status === 'resolved') return finish(change, request, outcome);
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
