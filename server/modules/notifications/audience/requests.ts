import { allows } from '@schooldesk/contract/permissions';
import { DECIDES_REQUESTS } from '@schooldesk/contract/requests/rules';
import { uniqBy } from 'es-toolkit';
import { type Change, emit, type Events, type Listeners } from '../../../platform/change';
import { findVisibleRequest, listComments } from '../../requests';
import { workersOf } from '../../tickets';
import { loadActor, usersWith } from '../../users';
import { inRole, type NewsType, type Recipient, tell, type Telling } from '../news';

/** Tells those of the candidates who may see the request today. */
async function tellOfRequest(
  change: Change,
  requestId: string,
  type: Extract<NewsType, `request.${string}`>,
  candidates: Recipient[],
  { messageId, ...telling }: Telling & { messageId?: string } = {},
) {
  const readers = [];
  for (const candidate of uniqBy(candidates, ({ userId }) => userId)) {
    const actor = await loadActor(change.db, candidate.userId);
    const request = actor && (await findVisibleRequest({ ...change, actor }, requestId));
    if (!request) continue;
    const approves = candidate.role === 'approver' && allows(actor, DECIDES_REQUESTS);
    readers.push(approves ? { ...candidate, viaRequestType: request.type } : candidate);
  }
  await tell(change, { kind: 'request', recordId: requestId, type, details: {}, messageId }, readers, telling);
}

const requesterOf = ({ requesterId }: { requesterId: string }) => inRole('requester', requesterId);

const CALLS = ['request.awaiting', 'request.stillAwaiting'] as const;

async function stopAsking(change: Change, recordId: string, userIds: string[], { erase = false } = {}) {
  if (userIds.length === 0) return;
  for (const type of CALLS) await emit(change, 'news.outdated', { type, recordId, userIds, erase });
}

/** A call to decide replaces any earlier one, and reaches even the admin whose own change brought it about. */
async function ask(
  change: Change,
  type: (typeof CALLS)[number],
  { request, deciderIds }: Events['request.stillWaiting'],
) {
  await stopAsking(change, request.id, deciderIds, { erase: true });
  const approvers = inRole('approver', ...deciderIds).map((approver) => ({
    ...approver,
    viaRequestType: request.type,
  }));
  await tell(change, { kind: 'request', recordId: request.id, type, details: {} }, approvers, { includeActor: true });
}

async function workersOfRequest(change: Change, requestId: string): Promise<Recipient[]> {
  const tickets = await change.db.selectFrom('tickets').selectAll().where('requestId', '=', requestId).execute();
  const workers = [];
  for (const ticket of tickets) {
    if (ticket.assigneeId) workers.push(...inRole('assignee', ticket.assigneeId));
    else workers.push(...inRole('queue', ...(await workersOf(change, ticket))));
  }
  return workers;
}

export const requestAudience: Listeners = {
  async 'request.decidersChanged'(change, { request, added, removed, remaining, isNewTurn }) {
    await stopAsking(change, request.id, removed, { erase: true });
    const hasJustSentIt = (id: string) => isNewTurn && id === request.requesterId && id === change.actor?.id;
    await ask(change, 'request.awaiting', { request, deciderIds: added.filter((id) => !hasJustSentIt(id)) });
    if (remaining > 0) return;
    await tellOfRequest(change, request.id, 'request.withoutDecider', requesterOf(request), { includeActor: true });
  },

  'request.stillWaiting': (change, waiting) => ask(change, 'request.stillAwaiting', waiting),

  'request.stageApproved': (change, { request, deciderIds }) => stopAsking(change, request.id, deciderIds),

  'request.amended': (change, { request, deciderIds }) => stopAsking(change, request.id, deciderIds, { erase: true }),

  async 'request.decided'(change, { request, decision, deciderIds, earlierIds }) {
    await stopAsking(change, request.id, deciderIds);
    const overruled = decision === 'rejected' ? inRole('approver', ...earlierIds) : [];
    await tellOfRequest(change, request.id, `request.${decision}`, [...requesterOf(request), ...overruled]);
  },

  async 'request.cancelled'(change, { request, deciderIds }) {
    await stopAsking(change, request.id, deciderIds);
    await tellOfRequest(change, request.id, 'request.cancelled', inRole('approver', ...deciderIds));
  },

  async 'request.commented'(change, { request, commentId, deciderIds }) {
    const comments = await listComments(change.db, request.id);
    const candidates = [
      ...requesterOf(request),
      ...inRole('approver', ...(request.status === 'submitted' ? deciderIds : [request.approverId])),
      ...inRole('commenter', ...comments.map(({ authorId }) => authorId)),
      ...(await workersOfRequest(change, request.id)),
    ];
    await tellOfRequest(change, request.id, 'request.commented', candidates, { messageId: commentId });
  },

  'request.started': (change, { request }) =>
    tellOfRequest(change, request.id, 'request.started', requesterOf(request)),

  'request.reopened': (change, { request }) =>
    tellOfRequest(change, request.id, 'request.reopened', requesterOf(request)),

  async 'request.finished'(change, { request, carriedOut }) {
    const candidates = [...requesterOf(request), ...inRole('approver', request.approverId)];
    await tellOfRequest(change, request.id, carriedOut ? 'request.fulfilled' : 'request.notCarriedOut', candidates);
  },

  async 'request.leaverStillActive'(change, { request }) {
    const rows = await usersWith(change.db, change.workspaceId, 'workspace.administer').select('id').execute();
    const admins = inRole('admin', ...rows.map(({ id }) => id));
    await tellOfRequest(change, request.id, 'request.leaverStillActive', admins, { includeActor: true });
  },
};
