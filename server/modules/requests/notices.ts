import { groupBy, isEqual, uniq } from 'es-toolkit';
import type { Change } from '../../platform/change';
import { notify } from '../notifications/notify';
import { loadActor } from '../users';
import { listDeciders } from './deciders';
import { requestLabel, saveRequest } from './history';
import { findVisibleRequest } from './policy';
import type { RequestRow } from './schema';

type Known = Pick<RequestRow, 'id' | 'type'>;

const AWAITS = 'awaits your approval';

const notice = (request: Known, news: string) =>
  ({ kind: 'request', recordId: request.id, title: `${requestLabel(request)} ${news}` }) as const;

/** Tells those of the users who may see the request today. `news` finishes "Equipment request …" and names nobody. */
export async function tell(change: Change, request: Known, userIds: (string | null | undefined)[], news: string) {
  const readers: string[] = [];
  for (const userId of uniq(userIds)) {
    const actor = userId && userId !== change.actor?.id && (await loadActor(change.db, userId));
    if (actor && (await findVisibleRequest({ ...change, actor }, request.id))) readers.push(actor.id);
  }
  await notify(change, readers, notice(request, news));
}

export const askedIdsOf = ({ askedIds }: Pick<RequestRow, 'askedIds'>) => JSON.parse(askedIds ?? '[]') as string[];

/** Once a request is settled, the call to decide it no longer counts as unread. */
export async function stopAsking(change: Change, request: Known & Pick<RequestRow, 'askedIds'>): Promise<void> {
  const asked = askedIdsOf(request);
  if (asked.length === 0) return;
  await change.db
    .updateTable('notifications')
    .set({ read: 1 })
    .where('userId', 'in', asked)
    .where((eb) => eb.and({ read: 0, ...notice(request, AWAITS) }))
    .execute();
  change.touch('notifications');
}

/**
 * Tells everyone for whom a submitted request has begun to wait, or its requester when it now waits for nobody.
 * Without an id it goes through all of them, as after a change of access.
 */
export async function askDeciders(change: Change, requestId?: string): Promise<void> {
  const { db, workspaceId } = change;
  let submitted = db
    .selectFrom('requests')
    .select(['id', 'type', 'requesterId', 'askedIds'])
    .where((eb) => eb.and({ workspaceId, status: 'submitted' }));
  if (requestId) submitted = submitted.where('id', '=', requestId);
  const deciders = groupBy(await listDeciders(db, workspaceId, requestId), (row) => row.requestId);

  for (const request of await submitted.execute()) {
    const asked = askedIdsOf(request);
    const due = (deciders[request.id] ?? []).map(({ userId }) => userId).sort();
    if (request.askedIds !== null && isEqual(due, asked)) continue;
    await saveRequest(change, request.id, { askedIds: JSON.stringify(due) });
    const unasked = due.filter((userId) => !asked.includes(userId));
    await notify(change, unasked, notice(request, AWAITS));
    // Without an actor, so that it also reaches a requester who has only just submitted it.
    if (due.length === 0)
      await tell({ ...change, actor: null }, request, [request.requesterId], 'has nobody to decide it');
  }
}
