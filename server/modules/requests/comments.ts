import type { NewComment } from '@schooldesk/contract/requests/inputs';
import type { RequestComment } from '@schooldesk/contract/requests/schemas';
import { emit, type Reading, type UserChange } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { found } from '../../platform/problem';
import { askedIdsOf } from './asking';
import { findVisibleRequest } from './policy';
import { nextThreadTime } from './threadOrder';
import { touchRequest } from './updates';

export function listComments(db: Db, requestId: string): Promise<RequestComment[]> {
  return db
    .selectFrom('requestComments')
    .innerJoin('users', 'users.id', 'authorId')
    .selectAll('requestComments')
    .select('users.name as authorName')
    .where('requestId', '=', requestId)
    .orderBy('requestComments.createdAt')
    .execute();
}

export async function readComment(reading: Reading, requestId: string, id: string): Promise<RequestComment> {
  found(await findVisibleRequest(reading, requestId), 'Request');
  return found(
    (await listComments(reading.db, requestId)).find((comment) => comment.id === id),
    'Comment',
  );
}

export async function addComment(change: UserChange, requestId: string, { id = newId(), body }: NewComment) {
  const { db, actor, writtenAt } = change;
  const request = found(await findVisibleRequest(change, requestId), 'Request');
  const createdAt = await nextThreadTime(change, requestId);
  await db
    .insertInto('requestComments')
    .values({ id, requestId, authorId: actor.id, body, writtenAt, createdAt })
    .execute();
  touchRequest(change, requestId);
  await emit(change, 'request.commented', { request, commentId: id, deciderIds: askedIdsOf(request) });
  return id;
}
