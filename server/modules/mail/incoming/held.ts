import type { HeldMail } from '@schooldesk/contract/mail/held';
import type { HoldReason } from '@schooldesk/contract/mail/heldRules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Change, Reading, UserChange } from '../../../platform/change';
import type { Db } from '../../../platform/database/tables';
import { readCursor, toPage } from '../../../platform/paging';
import { found } from '../../../platform/problem';
import { hiddenPeople, hidingAlso, notHiddenFrom, type Secrecy } from '../../../platform/secrecy';
import { audit } from '../../audit';
import { cut, type Arrival } from './arrival';
import { eraseOriginal } from './originals';

const EXCERPT_LENGTH = 2000;

export type Hold = { reason: HoldReason; refusal?: string };

export async function secrecyOfRecords(db: Db, ids: string[]): Promise<Secrecy> {
  if (ids.length === 0) return hidingAlso({}, []);
  const secrecyIn = (table: 'tickets' | 'requests') =>
    db.selectFrom(table).select(['hiddenFromPersonId', 'alsoHiddenFrom']).where('id', 'in', ids);
  const records = await secrecyIn('tickets').unionAll(secrecyIn('requests')).execute();
  return hidingAlso({}, records.flatMap(hiddenPeople));
}

export async function holdMail(change: Change, id: string, arrival: Arrival, hold: Hold, recordIds: string[]) {
  const { db, workspaceId } = change;
  const words = {
    fromName: arrival.sender?.name ?? '',
    subject: cut(arrival.subject, 200),
    excerpt: cut(arrival.whole.body, EXCERPT_LENGTH),
  };
  await db
    .insertInto('heldMails')
    .values({ id, workspaceId, ...words, reason: hold.reason, refusal: hold.refusal })
    .execute();
  for (const recordId of recordIds) await db.insertInto('heldMailRecords').values({ mailId: id, recordId }).execute();
  change.touch({ topic: 'heldMail', ...(await secrecyOfRecords(db, recordIds)) });
}

/** Guards every read of held mail. */
function visibleHeldMail({ db, actor }: Reading) {
  const hiddenBy = (table: 'tickets' | 'requests') => sql<string>`(select "mailId" from "heldMailRecords"
    cross join ${sql.table(table)} where id = "recordId" and not ${notHiddenFrom(table, actor.personId)})`;
  return db
    .selectFrom('heldMails')
    .where('heldMails.workspaceId', '=', actor.workspaceId)
    .where('heldMails.id', 'not in', hiddenBy('tickets'))
    .where('heldMails.id', 'not in', hiddenBy('requests'));
}

const selectHeld = (reading: Reading) =>
  visibleHeldMail(reading)
    .innerJoin('receivedMails', 'receivedMails.id', 'heldMails.id')
    .selectAll('heldMails')
    .select(['sender as from', 'storageKey', 'createdAt']);

export const findHeldMail = (reading: Reading, id: string) =>
  selectHeld(reading).where('heldMails.id', '=', id).executeTakeFirst();

export async function listHeldMail(reading: Reading, { cursor, limit }: { cursor?: string; limit: number }) {
  const before = readCursor(cursor, z.string());
  const rows = await selectHeld(reading)
    .$if(before !== undefined, (query) => query.where('heldMails.id', '<', before ?? ''))
    .orderBy('heldMails.id', 'desc')
    .limit(limit + 1)
    .execute();
  const items = rows.map((row): HeldMail => ({ ...row, hasOriginal: row.storageKey !== null }));
  return toPage(items, limit, ({ id }) => id);
}

export async function countHeldMail(reading: Reading) {
  const { count } = await visibleHeldMail(reading)
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return { count: Number(count) };
}

/** Takes a mail off the list, and gives it with the secrecy that it had there. */
export async function releaseHeldMail(change: UserChange, id: string) {
  const { db } = change;
  const held = found(await findHeldMail(change, id), 'Held mail');
  const links = await db.deleteFrom('heldMailRecords').where('mailId', '=', id).returning('recordId').execute();
  const secrecy = await secrecyOfRecords(
    db,
    links.map(({ recordId }) => recordId),
  );
  await db.deleteFrom('heldMails').where('id', '=', id).execute();
  change.touch({ topic: 'heldMail', ...secrecy });
  return { held, secrecy };
}

export async function discardHeldMail(change: UserChange, id: string): Promise<void> {
  const { secrecy } = await releaseHeldMail(change, id);
  await eraseOriginal(change, { id });
  await change.db.updateTable('receivedMails').set({ sender: '' }).where('id', '=', id).execute();
  await audit(change, { action: 'ticket.mailDiscarded', recordId: id, summary: 'Discarded a held mail', ...secrecy });
}
