import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import type { Device, RequestDetail } from '@schooldesk/contract/requests/schemas';
import { foldedWords } from '@schooldesk/contract/text';
import { sortBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Reading, UserChange } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import { Problem } from '../../platform/problem';
import { assignAsset, returnAsset } from '../assets';
import { hideAuditEntries } from '../audit';
import { listRecordIdsOf } from '../people';
import { findEmployeeAccount } from './employee';
import type { StoredRequest } from './policy';
import { touchRequest } from './updates';
import { isLeaving, requestToWork } from './work';

const MOST_SPARES = 50;

const selectDevices = (db: Db) => db.selectFrom('assets').select(['id', 'tag', 'name', 'model']);

const movedFor = (db: Db, requestId: string) =>
  selectDevices(db)
    .where('id', 'in', db.selectFrom('requestAssets').select('assetId').where('requestId', '=', requestId))
    .orderBy('tag')
    .execute();

export async function listHandedOut(db: Db, request: StoredRequest): Promise<Device[]> {
  return REQUEST_DEFINITIONS[request.type].handsOutAssets ? movedFor(db, request.id) : [];
}

/** An employee with two records may hold devices under either. */
async function listHeld(db: Db, request: StoredRequest): Promise<Device[]> {
  const account = await findEmployeeAccount(db, request);
  const others = account ? await listRecordIdsOf(db, account) : [];
  return selectDevices(db)
    .where('assignedPersonId', 'in', [request.personId, ...others])
    .execute();
}

/** What a leaver still holds, and what has been checked in. */
export async function listToCollect(db: Db, request: StoredRequest): Promise<RequestDetail['toCollect']> {
  if (!isLeaving(request)) return [];
  const isOff = request.status === 'rejected' || request.status === 'cancelled';
  const held = isOff ? [] : await listHeld(db, request);
  const collected = (await movedFor(db, request.id)).filter(({ id }) => !held.some((device) => device.id === id));
  const devices = [...held, ...collected].map((device) => ({ ...device, collected: collected.includes(device) }));
  return sortBy(devices, ['tag']);
}

async function noteMove(change: UserChange, requestId: string, assetId: string): Promise<void> {
  await change.db
    .insertInto('requestAssets')
    .values({ requestId, assetId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  touchRequest(change, requestId);
}

export async function checkIn(change: UserChange, requestId: string, assetId: string): Promise<void> {
  const request = await requestToWork(change, requestId, 'canCollect');
  const device = (await listToCollect(change.db, request)).find(({ id }) => id === assetId);
  if (!device) throw Problem.conflict('not_held', 'This person does not hold that device.');
  if (device.collected) return;
  await returnAsset(change, assetId);
  await hideAuditEntries(change, request, { since: change.now, recordIds: [assetId] });
  await noteMove(change, requestId, assetId);
}

const selectSpares = ({ db, actor }: Reading) =>
  selectDevices(db)
    .where((eb) => eb.and({ workspaceId: actor.workspaceId, status: 'spare' }))
    .where('assignedPersonId', 'is', null);

/** What a plural shares with its singular, since people ask for "Headsets" and each asset is a "Headset". */
const stemOf = (word: string) => (word === 'mice' ? 'mouse' : word.replace(/(?<=\p{L}{3})(ies|es|s)$/u, ''));

export async function listSpares(reading: Reading, requestId: string, query: string): Promise<Device[]> {
  const { formData } = await requestToWork(reading, requestId, 'canHandOut');
  const words = (text: string) => foldedWords(text).slice(0, 8).map(stemOf);
  const mentions = (word: string) => sql<boolean>`("searchText" || lower(coalesce(model, ''))) like ${`%${word}%`}`;
  // A longer word says more: the 12 of "Headsets for room 12" is in many a tag.
  const hits = words(String(formData.item)).map(
    (word) => sql`case when ${mentions(word)} then ${sql.lit(word.length)} else 0 end`,
  );
  return selectSpares(reading)
    .where((eb) => eb.and(words(query).map(mentions)))
    .$if(hits.length > 0, (spares) => spares.orderBy(sql.join(hits, sql` + `), 'desc'))
    .orderBy('tag')
    .limit(MOST_SPARES)
    .execute();
}

async function recipientOf(db: Db, { requesterId }: StoredRequest): Promise<string> {
  const requester = db.selectFrom('users').select('personId').where('id', '=', requesterId);
  return (await requester.executeTakeFirstOrThrow()).personId;
}

export async function handOut(change: UserChange, requestId: string, assetId: string): Promise<void> {
  const { db } = change;
  const request = await requestToWork(change, requestId, 'canHandOut');
  const given = await listHandedOut(db, request);
  if (given.some(({ id }) => id === assetId)) return;
  if (given.length >= (request.formData.quantity ?? 1)) {
    throw Problem.conflict('all_handed_out', 'Everything that was approved has been handed out.');
  }
  if (!(await selectSpares(change).where('id', '=', assetId).executeTakeFirst())) {
    throw Problem.conflict('not_spare', 'That asset is not a spare. Choose another.');
  }
  await assignAsset(change, assetId, await recipientOf(db, request), { ticketId: request.linkedTicketId });
  await noteMove(change, requestId, assetId);
}

/** Undoes a hand-out, so that the right spare can be given in its place. */
export async function takeBack(change: UserChange, requestId: string, assetId: string): Promise<void> {
  const { db } = change;
  const request = await requestToWork(change, requestId, 'canHandOut');
  const move = await db
    .deleteFrom('requestAssets')
    .where((eb) => eb.and({ requestId, assetId }))
    .returning('assetId')
    .executeTakeFirst();
  if (!move) return;
  touchRequest(change, requestId);
  // It may have gone on to someone else since, who keeps it.
  const held = selectDevices(db).where('assignedPersonId', '=', await recipientOf(db, request));
  if (await held.where('id', '=', assetId).executeTakeFirst()) await returnAsset(change, assetId);
}
