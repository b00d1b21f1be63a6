import { difference, groupBy, isEqual, keyBy, pick } from 'es-toolkit';
import { type Change, emit } from '../../platform/change';
import { toUser } from '../../platform/updates';
import { type Decider, decidersOf, loadRoster } from './deciders';
import { saveRequest } from './history';
import { parseRequest, type StoredRequest } from './policy';
import type { RequestRow } from './schema';

export const askedIdsOf = ({ askedIds }: Pick<RequestRow, 'askedIds'>) => JSON.parse(askedIds ?? '[]') as string[];

async function storeDeciders(change: Change, { id: requestId, type, createdAt }: StoredRequest, deciders: Decider[]) {
  const { db } = change;
  const former = await db.deleteFrom('requestDeciders').where('requestId', '=', requestId).returningAll().execute();
  const covers = former.filter(({ forId }) => forId).map(({ userId }) => toUser(userId));
  // A cover may see it no longer.
  if (covers.length > 0) {
    change.touch({ topic: 'requests', id: requestId, withdrawn: true, to: covers }, { topic: 'approvals', to: covers });
  }
  const rows = deciders.map((decider) => ({ ...decider, requestId, type, createdAt }));
  if (rows.length > 0) await db.insertInto('requestDeciders').values(rows).execute();
}

/** Ends a stage's turn, so that whoever has the next is asked afresh. */
export async function stopAsking(change: Change, request: StoredRequest): Promise<void> {
  await storeDeciders(change, request, []);
  await saveRequest(change, request.id, { askedIds: null, waitingFor: null });
}

const byUser = (deciders: Decider[] = []) =>
  keyBy(
    deciders.map((decider) => pick(decider, ['userId', 'forId', 'until'])),
    ({ userId }) => userId,
  );

/**
 * Works out for whom a submitted request waits, and stores and announces any change in that. Without an id it goes
 * through all of them, as it must after a change of anyone's rights, school or absence.
 */
export async function askDeciders(change: Change, requestId?: string): Promise<void> {
  const { db, workspaceId } = change;
  const submitted = db
    .selectFrom('requests')
    .where((eb) => eb.and(requestId ? { id: requestId } : { workspaceId }))
    .where('status', '=', 'submitted');
  const requests = await submitted.selectAll().execute();
  if (requests.length === 0) return;
  const roster = await loadRoster(db, workspaceId);
  const rows = db.selectFrom('requestDeciders').selectAll().where('requestId', 'in', submitted.select('id'));
  const stored = groupBy(await rows.execute(), (row) => row.requestId);

  for (const request of requests.map(parseRequest)) {
    const { waitingFor, deciders } = decidersOf(request, roster);
    if (waitingFor === request.waitingFor && isEqual(byUser(deciders), byUser(stored[request.id]))) continue;
    const [asked, due] = [askedIdsOf(request), deciders.map(({ userId }) => userId)];
    await storeDeciders(change, request, deciders);
    await saveRequest(change, request.id, { askedIds: JSON.stringify(due), waitingFor });
    const [added, removed] = [difference(due, asked), difference(asked, due)];
    const isNewTurn = request.askedIds === null;
    await emit(change, 'request.decidersChanged', { request, added, removed, remaining: due.length, isNewTurn });
  }
}
