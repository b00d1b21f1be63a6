import { compact, uniq, uniqBy } from 'es-toolkit';
import type { Actor } from '../../../platform/actor';
import type { Change } from '../../../platform/change';
import type { Secrecy } from '../../../platform/secrecy';
import { loadCorrespondent } from '../../users';
import type { MailRow } from '../schema';
import { findMailByToken } from '../tokens';
import type { Arrival } from './arrival';
import { secrecyOfRecords } from './held';

/** What a mail quotes or answers. */
export interface Quoted {
  /** Our mails whose tokens it bears, the surest first. */
  mails: MailRow[];
  /** Earlier mails that opened a ticket. */
  openers: { sender: string; ticketId: string; openedById: string | null }[];
  recordIds: string[];
  secrecy: Secrecy;
}

async function listOpeners({ db, workspaceId }: Change, headerIds: string[]): Promise<Quoted['openers']> {
  if (headerIds.length === 0) return [];
  return db
    .selectFrom('receivedMails')
    .innerJoin('tickets', 'tickets.id', 'messageId')
    .select(['sender', 'tickets.id as ticketId', 'openedById'])
    .where('receivedMails.workspaceId', '=', workspaceId)
    .where('headerId', 'in', headerIds)
    .orderBy('receivedMails.id', 'desc')
    .execute();
}

export async function findQuoted(change: Change, { tokens, answers }: Arrival): Promise<Quoted> {
  const { db, workspaceId } = change;
  const mails: MailRow[] = [];
  const recordIds: (string | null)[] = [];
  for (const token of tokens) {
    const mail = await findMailByToken(db, workspaceId, token);
    if (!mail) continue;
    const items = await db.selectFrom('mailItems').select('recordId').where('mailId', '=', mail.id).execute();
    mails.push(mail);
    recordIds.push(mail.recordId, ...items.map(({ recordId }) => recordId));
  }
  const openers = await listOpeners(change, answers);
  const ids = uniq(compact([...recordIds, ...openers.map(({ ticketId }) => ticketId)]));
  return { mails, openers, recordIds: ids, secrecy: await secrecyOfRecords(db, ids) };
}

type Sender = { address: string; staff?: Actor };

/** Whom the sender writes as, if they are this user. The tickets of a stand-in may have passed to an account since. */
async function writersFor({ db }: Change, userId: string | null, { address, staff }: Sender): Promise<Actor[]> {
  if (!userId) return [];
  if (staff?.id === userId) return [staff];
  const holder = await loadCorrespondent(db, userId);
  return holder?.email === address ? uniqBy(compact([holder, staff]), ({ id }) => id) : [];
}

/** The thread that is the sender's own: by a token that we gave them, or else by the mail with which they opened it. */
export async function threadOf(change: Change, { mails, openers }: Quoted, sender: Sender) {
  for (const { id, userId, kind, recordId, answerAs } of mails) {
    const writers = answerAs ? await writersFor(change, userId, sender) : [];
    if (writers.length === 0) continue;
    // An answer that also quotes a mail for workers may repeat a note.
    const quotesNote = answerAs === 'reply' && mails.some((mail) => mail.answerAs === 'note' && mail.userId === userId);
    const ticketId = kind === 'ticket' ? recordId : null;
    return { writers, ticketId, answerAs: quotesNote ? 'note' : answerAs, mailId: id };
  }
  const opener = openers.find((each) => each.sender === sender.address);
  if (!opener) return undefined;
  const writers = await writersFor(change, opener.openedById, sender);
  return { writers, ticketId: opener.ticketId, answerAs: null, mailId: null };
}
