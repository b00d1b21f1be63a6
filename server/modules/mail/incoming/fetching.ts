import { setImmediate as nextTurn } from 'node:timers/promises';
import { MAX_MAIL_MEGABYTES } from '@schooldesk/contract/mail/heldRules';
import { compact, sumBy } from 'es-toolkit';
import type { ImapFlow, ImapFlowError, MessageStructureObject } from 'imapflow';
import { LRUCache } from 'lru-cache';
import { transact } from '../../../platform/change';
import type { Platform } from '../../../platform/platform';
import type { MailAccount } from '../account';
import type { Arrival } from './arrival';
import { storeOriginal } from './originals';
import { advanceTo, isAhead, type Place, type Position, readPosition } from './position';
import { readHeaders, readStored } from './reading';
import { type Fetched, takeMail } from './taking';

const MEGABYTE = 1024 * 1024;
/** Small mails share a round trip. A larger one comes alone, in pieces, straight to disk. */
const BATCH = { mails: 20, bytes: MEGABYTE };
/** Unlike files, text is read into memory. */
const MOST_TEXT_BYTES = 10 * MEGABYTE;
const MOST_REFUSALS = 4;
const BY_UID = { uid: true };

export interface Session {
  platform: Platform;
  account: MailAccount;
  client: ImapFlow;
  signal: AbortSignal;
}

type Listed = Place & { size: number };

async function listUnread({ client }: Session, position: Position) {
  const { numbering, lastUid, firstNewUid, since } = position;
  const unread: Listed[] = [];
  let last: Listed | undefined;
  const listing = client.fetch(`${Number(lastUid) + 1}:*`, { size: true, internalDate: true }, BY_UID);
  for await (const { uid, size, internalDate } of listing) {
    // A range that ends in * always holds the last mail, and a server may slip in news of another mail's flags.
    if (size === undefined || uid <= Number(lastUid)) continue;
    const mail = { numbering, uid, size, arrivedAt: internalDate instanceof Date ? internalDate : new Date() };
    if (uid > (last?.uid ?? 0)) last = mail;
    if (uid >= Number(firstNewUid) || mail.arrivedAt >= new Date(since)) unread.push(mail);
  }
  return { unread: unread.sort((a, b) => a.uid - b.uid), last };
}

/** How often the server has failed to hand over a mail. */
const refusals = new LRUCache<string, number>({ max: 1000 });
const keyOf = ({ account }: Session, { numbering, uid }: Place) => `${account.workspaceId}/${numbering}/${uid}`;

/** Mails that failed together come one by one, which shows whose fault it was. */
function inBatches(session: Session, mails: Listed[]): Listed[][] {
  const fitTogether = (batch: Listed[]) =>
    batch.length <= BATCH.mails &&
    sumBy(batch, ({ size }) => size) <= BATCH.bytes &&
    !batch.some((mail) => refusals.has(keyOf(session, mail)));
  const batches: Listed[][] = [];
  for (const mail of mails) {
    const batch = batches.at(-1);
    if (batch && fitTogether([...batch, mail])) batch.push(mail);
    else batches.push([mail]);
  }
  return batches;
}

const textBytesOf = ({ type, disposition, size = 0, childNodes = [] }: MessageStructureObject): number =>
  type.startsWith('text/') && disposition !== 'attachment' ? size : sumBy(childNodes, textBytesOf);

const addressesOf = ({ address, groupAddress }: MailAccount) => ({ address, group: groupAddress });

async function downloadLarge({ platform, account, client }: Session, place: Listed): Promise<Fetched[]> {
  const outline = await client.fetchOne(String(place.uid), { headers: true, bodyStructure: true }, BY_UID);
  if (!outline || !outline.headers) return [];
  const textBytes = outline.bodyStructure ? textBytesOf(outline.bodyStructure) : 0;
  if (place.size > MAX_MAIL_MEGABYTES * MEGABYTE || textBytes > MOST_TEXT_BYTES) {
    return [{ place, arrival: await readHeaders(outline.headers, 'too_large', addressesOf(account)) }];
  }
  const { content } = await client.download(String(place.uid), undefined, { ...BY_UID, chunkSize: MEGABYTE });
  if (!content) return [];
  const storageKey = await storeOriginal(platform, account.workspaceId, content);
  return [{ place, storageKey, arrival: await readStored(platform, storageKey, addressesOf(account)) }];
}

/** Leaves out a mail that someone has moved or deleted since it was listed. */
async function download(session: Session, batch: Listed[]): Promise<Fetched[]> {
  const { platform, account, client } = session;
  if (batch[0] && batch[0].size > BATCH.bytes) return downloadLarge(session, batch[0]);
  const mails = await client.fetchAll(batch.map(({ uid }) => uid).join(), { source: true }, BY_UID);
  // Side by side, since most of the time goes in waiting for the disk.
  const stored = batch.map(async (place) => {
    const source = mails.find((mail) => mail.uid === place.uid && mail.source)?.source;
    if (!source) return undefined;
    const storageKey = await storeOriginal(platform, account.workspaceId, [source]);
    return { place, storageKey, arrival: await readStored(platform, storageKey, addressesOf(account), [source]) };
  });
  return compact(await Promise.all(stored));
}

/** A connection that has ended can answer as though the mailbox were empty. */
function requireOpen({ client }: Session): void {
  if (!client.usable || !client.mailbox) throw new Error('The server closed the connection.');
}

/** Throws unless the server hands over some other mail, as in an outage of its storage or past a quota. */
async function requireOtherMail(session: Session, isNewest: boolean): Promise<void> {
  const { client } = session;
  const other = (client.mailbox ? client.mailbox.exists : 0) - (isNewest ? 1 : 0);
  if (other > 0) await client.fetchOne(String(other), { source: { maxLength: 1024 } });
  requireOpen(session);
}

/** A server may refuse a damaged mail, or hang up as Dovecot does. Once the fault is clearly that mail's, it is held. */
async function downloadPastRefusals(session: Session, batch: Listed[], newest?: Listed): Promise<Fetched[]> {
  const place = batch[0]!;
  const count = refusals.get(keyOf(session, place)) ?? 0;
  if (count >= MOST_REFUSALS) {
    return [{ place, arrival: await readHeaders(Buffer.alloc(0), 'unreadable', addressesOf(session.account)) }];
  }
  if (count === MOST_REFUSALS - 1) await requireOtherMail(session, place === newest);
  try {
    const mails = await download(session, batch);
    requireOpen(session);
    return mails;
  } catch (error) {
    if ((error as ImapFlowError).responseStatus === 'NO' || !session.client.usable) {
      for (const mail of batch) refusals.set(keyOf(session, mail), count + 1);
    }
    throw error;
  }
}

/** Two mails without a Message-ID may be alike to the byte. One is an earlier one only if that has left its place. */
async function findMoved({ platform, account, client }: Session, arrival: Arrival, { numbering }: Place) {
  if (arrival.headerId && !arrival.flaw) return undefined;
  const alike = await platform.db
    .selectFrom('receivedMails')
    .select(['id', 'numbering', 'uid'])
    .where((eb) => eb.and({ workspaceId: account.workspaceId, fingerprint: arrival.fingerprint }))
    .execute();
  const uids = alike.filter((row) => row.numbering === numbering).map(({ uid }) => uid);
  const present = uids.length > 0 ? await client.fetchAll(uids.join(), { uid: true }, BY_UID) : [];
  return alike.find((row) => row.numbering !== numbering || !present.some(({ uid }) => String(uid) === row.uid))?.id;
}

/** Takes in all that lies past the position, in order. */
export async function fetchUnread(session: Session, position: Position): Promise<void> {
  const { platform, signal } = session;
  const { workspaceId } = position;
  const { unread, last } = await listUnread(session, position);
  for (const batch of inBatches(session, unread)) {
    const present = await readPosition(platform.db, workspaceId);
    const due = batch.filter((mail) => isAhead(present, mail));
    const mails = due.length > 0 ? await downloadPastRefusals(session, due, last) : [];
    for (const fetched of mails) {
      const knownAs = await findMoved(session, fetched.arrival, fetched.place);
      signal.throwIfAborted();
      requireOpen(session);
      await takeMail(platform, workspaceId, { ...fetched, knownAs });
      await nextTurn();
    }
    requireOpen(session);
  }
  if (last && last !== unread.at(-1)) await transact(platform, workspaceId, (change) => advanceTo(change, last));
}
