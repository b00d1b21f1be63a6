import type { RequestDetail } from '@schooldesk/contract/requests/schemas';
import { can } from '../../platform/actor';
import type { Reading } from '../../platform/change';
import { found } from '../../platform/problem';
import { isHiddenFrom } from '../../platform/secrecy';
import { listAttachments } from '../attachments';
import { listComments } from './comments';
import { listHandedOut, listToCollect } from './devices';
import { findEmployeeAccount } from './employee';
import { loadRequests, toRequest } from './list';
import { readsOutcomeNote } from './outcomes';
import { listParts } from './parts';
import { parseRequest } from './policy';
import { findLeaverAccount } from './records';
import { readProgress } from './timeline';
import { rightsOver } from './work';

export async function readRequest(reading: Reading, id: string): Promise<RequestDetail> {
  const { db, actor } = reading;
  const row = found((await loadRequests(reading, [id]))[0], 'Request');
  const request = parseRequest(row);
  const rights = await rightsOver(reading, request);
  const tickets = await listParts(reading, request);
  const [ticket = null] = tickets;
  const isOtherQueue = ticket !== null && ticket.id !== request.linkedTicketId;
  // Submitting a request must not become a way to look up what someone holds.
  const seesDevices = rights.works || request.requesterId !== actor.id || can(actor, 'requests.oversee');
  const account = await findEmployeeAccount(db, request);
  const leaver = can(actor, 'workspace.administer') ? await findLeaverAccount(db, request) : undefined;
  const { timeline, ...progress } = await readProgress(reading, request);
  return {
    ...toRequest(row),
    ...rights,
    ...progress,
    timeline: timeline.map((event) =>
      event.kind !== 'not_carried_out' || readsOutcomeNote(row) ? event : { ...event, note: null },
    ),
    confidential: account?.active === 1 && isHiddenFrom(request, account.personId),
    account: account ? { ...account, active: account.active === 1 } : null,
    noAccount: request.noAccount === 1,
    questions: request.questions,
    comments: await listComments(db, id),
    attachments: await listAttachments(db, { type: 'request', id, withInternal: false }),
    tickets,
    ticket,
    linkedTicketId: ticket?.id ?? null,
    steps: ticket?.steps ?? [],
    canWork: tickets.some(({ canWork }) => canWork),
    toCollect: seesDevices && !isOtherQueue ? await listToCollect(db, request) : [],
    handedOut: isOtherQueue ? [] : await listHandedOut(db, request),
    accountToDeactivate: leaver ?? null,
  };
}
