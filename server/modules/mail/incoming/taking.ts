import { type Change, transact } from '../../../platform/change';
import { newId } from '../../../platform/ids';
import { reason } from '../../../platform/operatorError';
import type { Platform } from '../../../platform/platform';
import { Problem } from '../../../platform/problem';
import { claimLoose, eraseIfLoose } from '../../attachments';
import { markMail } from '../outgoing/outcome';
import { acknowledge } from './acknowledging';
import type { Arrival } from './arrival';
import { extractFiles, type Files, NO_FILES } from './files';
import { holdMail } from './held';
import { judge, type Verdict } from './judging';
import type { MailFile } from './parse';
import { advanceTo, type Place } from './position';
import { postAsMessage, postAsTicket } from './posting';
import { holdsSignInLink, withoutLinks } from './signInLinks';
import { findQuoted, type Quoted } from './threads';

export interface Fetched {
  place: Place;
  arrival: Arrival;
  /** Of the original. A mail that is too large has none. */
  storageKey?: string;
  /** The row of this very mail, if it was read before under another UID. */
  knownAs?: string;
}

/** Undoes a transaction that turns out to need files, which are too slow to store inside it. */
class NeedsFiles extends Error {
  constructor(readonly wanted: MailFile[]) {
    super();
  }
}

async function post(change: Change, verdict: Verdict, files: Files | undefined) {
  if (!('content' in verdict)) return undefined;
  const { actor, content } = verdict;
  if (!files && content.files.length > 0) throw new NeedsFiles(content.files);
  const asSender = { ...change, actor };
  if (verdict.becomes === 'message') return postAsMessage(asSender, { ...verdict, ...content }, files ?? NO_FILES);
  const posted = await postAsTicket(asSender, { ...verdict, ...content }, files ?? NO_FILES);
  await acknowledge(asSender, posted.ticketId);
  return posted;
}

async function noteBounce(change: Change, { bounceCause }: Arrival, { mails: [mail] }: Quoted): Promise<void> {
  if (bounceCause && mail?.triedAt) await markMail(change, mail, 'bounced', bounceCause);
}

async function isCopy({ db, workspaceId }: Change, { arrival, place, knownAs }: Fetched): Promise<boolean> {
  if (knownAs) {
    const moved = { numbering: place.numbering, uid: String(place.uid) };
    await db.updateTable('receivedMails').set(moved).where('id', '=', knownAs).execute();
    return true;
  }
  if (!arrival.headerId || arrival.flaw) return false;
  const same = db.selectFrom('receivedMails').select('id');
  return Boolean(
    await same.where((eb) => eb.and({ workspaceId, fingerprint: arrival.fingerprint })).executeTakeFirst(),
  );
}

/** The position moves in the transaction that records the mail, so a crash or a second server cannot count it twice. */
async function record(change: Change, fetched: Fetched, { files, refusal }: { files?: Files; refusal?: string }) {
  const { db, workspaceId, now } = change;
  const { place } = fetched;
  if (!(await advanceTo(change, place)) || (await isCopy(change, fetched))) return;
  const quoted = await findQuoted(change, fetched.arrival);
  const hasLink = holdsSignInLink(fetched.arrival, quoted);
  const arrival = hasLink ? withoutLinks(fetched.arrival) : fetched.arrival;
  const verdict: Verdict = refusal
    ? { becomes: 'held', reason: 'refused', refusal }
    : await judge(change, arrival, quoted);
  const isIgnored = verdict.becomes === 'nothing';
  const storageKey = isIgnored || hasLink ? undefined : fetched.storageKey;
  const id = newId();
  const row = {
    ...(await post(change, verdict, files)),
    id,
    workspaceId,
    fingerprint: arrival.fingerprint,
    numbering: place.numbering,
    uid: String(place.uid),
    headerId: arrival.headerId,
    sender: (!isIgnored && arrival.sender?.address) || '',
    storageKey,
    createdAt: now,
  };
  await db.insertInto('receivedMails').values(row).execute();
  if (storageKey) await claimLoose(db, storageKey);
  if (verdict.becomes === 'held') await holdMail(change, id, arrival, verdict, quoted.recordIds);
  await noteBounce(change, arrival, quoted);
}

const isPassing = (error: unknown) =>
  error instanceof Problem ? error.status >= 500 : error instanceof Error && 'syscall' in error;

/** Throws only when the disk or the database fails. Whatever else goes wrong holds this one mail, and lets the next through. */
export async function takeMail(platform: Platform, workspaceId: string, fetched: Fetched): Promise<void> {
  const { storageKey } = fetched;
  const tryWith = (given: Parameters<typeof record>[2]) =>
    transact(platform, workspaceId, (change) => record(change, fetched, given));
  try {
    await tryWith({}).catch(async (error: unknown) => {
      if (!(error instanceof NeedsFiles && storageKey)) throw error;
      await tryWith({ files: await extractFiles(platform, storageKey, error.wanted) });
    });
  } catch (error) {
    if (isPassing(error)) throw error;
    await tryWith({ refusal: reason(error) || 'No cause was given.' });
  }
  if (storageKey) await eraseIfLoose(platform, storageKey);
}
