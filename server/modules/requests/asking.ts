import { difference, groupBy, isEqual } from 'es-toolkit';
import { type Change, emit } from '../../platform/change';
import { listDeciders } from './deciders';
import { saveRequest } from './history';
import type { RequestRow } from './schema';

export const askedIdsOf = ({ askedIds }: Pick<RequestRow, 'askedIds'>) => JSON.parse(askedIds ?? '[]') as string[];

/**
 * Works out for whom a submitted request waits, and announces any change in that.
 * Without an id it goes through all of them, as after a change of access.
 */
export async function askDeciders(change: Change, requestId?: string): Promise<void> {
  const { db, workspaceId } = change;
  let submitted = db
    .selectFrom('requests')
    .select(['id', 'type', 'status', 'requesterId', 'approverId', 'linkedTicketId', 'askedIds'])
    .where((eb) => eb.and({ workspaceId, status: 'submitted' }));
  if (requestId) submitted = submitted.where('id', '=', requestId);
  const deciders = groupBy(await listDeciders(db, workspaceId, requestId), (row) => row.requestId);

  for (const request of await submitted.execute()) {
    const asked = askedIdsOf(request);
    const due = (deciders[request.id] ?? []).map(({ userId }) => userId).sort();
    if (request.askedIds !== null && isEqual(due, asked)) continue;
    await saveRequest(change, request.id, { askedIds: JSON.stringify(due) });
    const [added, removed] = [difference(due, asked), difference(asked, due)];
    await emit(change, 'request.decidersChanged', { request, added, removed, remaining: due.length });
  }
}
