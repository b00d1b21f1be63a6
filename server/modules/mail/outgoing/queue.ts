import type { Change } from '../../../platform/change';
import { insertRow } from '../../../platform/database/rows';
import { flag } from '../../../platform/database/tables';
import { newId } from '../../../platform/ids';
import { queueTask } from '../../../platform/tasks/queue';
import type { Task } from '../../../platform/tasks/task';
import { loadCorrespondent } from '../../users';
import { isMailOn } from '../../workspaces';
import type { MailRow } from '../schema';
import { newMailToken } from '../tokens';
import type { Letter } from './letters';

export const SENDING: Pick<Task<{ mailId: string }>, 'name'> = { name: 'send-mail' };

export const sendingLane = (workspaceId: string) => ({ ...SENDING, workspaceId });

export const queueSending = (change: Change, { id, urgent }: Pick<MailRow, 'id' | 'urgent'>, delayMs = 0) =>
  queueTask(change, SENDING, { mailId: id }, { delayMs, urgent: Boolean(urgent) });

type NewMail = Pick<MailRow, 'userId' | 'address' | 'kind' | 'recordId' | 'letter' | 'folds' | 'urgent' | 'readyAt'>;

export async function addMail(change: Change, mail: NewMail): Promise<string> {
  const { db, workspaceId, now } = change;
  const id = newId();
  await insertRow(db, 'mails', { ...mail, id, workspaceId, token: newMailToken(), state: 'waiting', createdAt: now });
  await queueSending(change, { ...mail, id }, Math.max(0, Date.parse(mail.readyAt) - Date.parse(now)));
  change.touch('mail');
  return id;
}

interface Posting {
  /** A user is written to at the address on record when the mail leaves. */
  to: { userId: string } | { address: string };
  /** Threads it with the ticket's other mail. It leaves only if the user sees the ticket, and they may answer it. */
  ticketId?: string;
  /** Goes before all that is not. */
  urgent?: boolean;
}

/** It waits for no delay and heeds no choices. Returns false when mail is off or the user cannot be written to. */
export async function queueLetter(change: Change, letter: Letter, { to, ticketId, urgent = false }: Posting) {
  if (!(await isMailOn(change.db, change.workspaceId))) return false;
  const address = 'address' in to ? to.address : (await loadCorrespondent(change.db, to.userId))?.email;
  if (!address) return false;
  await addMail(change, {
    userId: 'userId' in to ? to.userId : null,
    address,
    kind: ticketId ? 'ticket' : null,
    recordId: ticketId ?? null,
    letter: JSON.stringify(letter),
    folds: 0,
    urgent: flag(urgent),
    readyAt: change.now,
  });
  return true;
}
