import type { MailSettings } from '@schooldesk/contract/mail/schemas';
import type { Change, Listeners } from '../../../platform/change';
import type { Db, Tables } from '../../../platform/database/tables';

/** A mailbox that is renumbered is read again from this long before its last mail, and not from its first. */
const REREAD_MS = 7 * 86_400_000;

export type Position = Tables['mailboxPositions'];

/** Where a mail lies in the mailbox. */
export interface Place {
  numbering: string;
  uid: number;
  arrivedAt: Date;
}

export const readPosition = (db: Db, workspaceId: string): Promise<Position | undefined> =>
  db.selectFrom('mailboxPositions').selectAll().where('workspaceId', '=', workspaceId).executeTakeFirst();

const update = ({ db, workspaceId }: Change, patch: Partial<Position>) =>
  db.updateTable('mailboxPositions').set(patch).where('workspaceId', '=', workspaceId).execute();

export const mailboxOf = ({ imap, address }: MailSettings) => (imap?.user || address).toLowerCase();

export const positionListeners: Listeners = {
  async 'mail.settingsSaved'({ db, workspaceId, now }, { after }) {
    const mailbox = after.enabled && after.imap ? mailboxOf(after) : undefined;
    if (mailbox === (await readPosition(db, workspaceId))?.mailbox) return;
    await db.deleteFrom('mailboxPositions').where('workspaceId', '=', workspaceId).execute();
    if (!mailbox) return;
    // IMAP knows a mail's arrival to the second.
    const since = `${now.slice(0, 19)}.000Z`;
    await db
      .insertInto('mailboxPositions')
      .values({ workspaceId, mailbox, numbering: '', lastUid: '0', firstNewUid: '1', since })
      .execute();
  },
};

/** `startsNow` passes over all that is there. Otherwise the dates decide, and fingerprints catch what was read before. */
export async function adoptNumbering(
  change: Change,
  mailbox: string,
  numbering: string,
  nextUid: number,
  startsNow: boolean,
) {
  const position = await readPosition(change.db, change.workspaceId);
  if (position?.mailbox !== mailbox || position.numbering === numbering) return;
  const start =
    startsNow && !position.numbering ? { lastUid: String(nextUid - 1), since: change.now } : { lastUid: '0' };
  await update(change, { numbering, firstNewUid: String(nextUid), ...start });
}

/** For a first connection that failed: mail may arrive before the next, and must not be passed over. */
export async function startByDate(change: Change): Promise<void> {
  if ((await readPosition(change.db, change.workspaceId))?.numbering === '')
    await update(change, { numbering: 'unknown' });
}

export const isAhead = (position: Position | undefined, { numbering, uid }: Pick<Place, 'numbering' | 'uid'>) =>
  position?.numbering === numbering && uid > Number(position.lastUid);

/** False if the mail is not this transaction's to take: another server has had it, or fetching was turned off. */
export async function advanceTo(change: Change, place: Place): Promise<boolean> {
  const position = await readPosition(change.db, change.workspaceId);
  if (!position || !isAhead(position, place)) return false;
  const reread = new Date(Math.min(place.arrivedAt.getTime(), Date.parse(change.now)) - REREAD_MS).toISOString();
  const isRereading = place.uid < Number(position.firstNewUid);
  const since = !isRereading && reread > position.since ? reread : position.since;
  await update(change, { lastUid: String(place.uid), since });
  return true;
}
