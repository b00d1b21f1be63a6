import type { NewComment } from '@schooldesk/contract/requests/inputs';
import type { RequestComment } from '@schooldesk/contract/requests/schemas';
import { sql } from 'kysely';
import { emit, type Reading, type UserChange } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { found, Problem } from '../../platform/problem';
import { findVisibleTicket, postMessage, visibleTickets } from '../tickets';
import { askedIdsOf } from './asking';
import { asksRequester, listParts } from './parts';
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
  const request = found(await findVisibleRequest(reading, requestId), 'Request');
  const isWanted = (said: { id: string }) => said.id === id;
  const comment =
    (await listComments(reading.db, requestId)).find(isWanted) ??
    (await listParts(reading, request)).flatMap(({ replies }) => replies).find(isWanted);
  return { ...found(comment, 'Comment'), requestId };
}

/** The pending ticket that asked last. */
async function findAsker({ db, actor }: UserChange, requestId: string): Promise<string | undefined> {
  const asker = await db
    .selectFrom('tickets')
    .select('id')
    .where((eb) => eb.and({ requestId, requesterId: actor.id, status: 'pending' }))
    .where(visibleTickets(actor))
    .orderBy(sql`case when ${asksRequester} then 0 else 1 end`)
    .orderBy('updatedAt', 'desc')
    .executeTakeFirst();
  return asker?.id;
}

/**
 * With a `ticketId` it is a reply on that ticket alone, since the answer to a question there may be as private as the
 * question. A requester's comment that says nothing of tickets also answers one that waits for them.
 */
export async function addComment(change: UserChange, requestId: string, { id = newId(), body, ticketId }: NewComment) {
  const { db, actor, writtenAt } = change;
  const request = found(await findVisibleRequest(change, requestId), 'Request');
  const reply = { id, body, internal: false };
  if (ticketId) {
    const ticket = await findVisibleTicket(change, ticketId);
    if (ticket?.requestId !== requestId) throw Problem.invalid('ticketId', "Choose one of the request's tickets.");
    return postMessage(change, ticketId, reply);
  }
  const createdAt = await nextThreadTime(change, requestId);
  await db
    .insertInto('requestComments')
    .values({ id, requestId, authorId: actor.id, body, writtenAt, createdAt })
    .execute();
  touchRequest(change, requestId);
  await emit(change, 'request.commented', { request, commentId: id, deciderIds: askedIdsOf(request) });
  const askerId = ticketId === undefined && (await findAsker(change, requestId));
  if (askerId) await postMessage(change, askerId, reply);
  return id;
}
