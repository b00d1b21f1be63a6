import type { Reading, UserChange } from '../../../platform/change';
import type { Platform } from '../../../platform/platform';
import { found } from '../../../platform/problem';
import { isHiddenFrom } from '../../../platform/secrecy';
import { audit } from '../../audit';
import { loadCorrespondent, outsiderFor } from '../../users';
import { extractFiles, NO_FILES } from './files';
import { findHeldMail, releaseHeldMail } from './held';
import { postAsTicket } from './posting';
import { readStored } from './reading';
import { staffAt } from './writers';

const UNREAD = 'The desk could not read this email. It is still in the mailbox.';

/** The slow part, which comes before the transaction. Gives nothing without an original that can be read. */
export async function openHeldMail(call: Reading & { platform: Platform }, id: string) {
  const storageKey = (await findHeldMail(call, id))?.storageKey;
  if (!storageKey) return undefined;
  const { subject, whole, flaw } = await readStored(call.platform, storageKey, { address: '' });
  if (flaw) return undefined;
  return { subject, body: whole.body, files: await extractFiles(call.platform, storageKey, whole.files) };
}

async function writerAt(change: UserChange, email: string, name: string) {
  const staff = await staffAt(change, email);
  return staff ?? found(await loadCorrespondent(change.db, await outsiderFor(change, { name, email })), 'Sender');
}

/** The ticket is its sender's. It is the dispatcher's own if there is no sender, or it must be kept from them. */
export async function admitHeldMail(
  change: UserChange,
  id: string,
  opened: Awaited<ReturnType<typeof openHeldMail>>,
): Promise<string> {
  const { held, secrecy } = await releaseHeldMail(change, id);
  const { files, ...words } = opened ?? { subject: held.subject, body: held.excerpt || UNREAD, files: NO_FILES };
  const writer = held.from ? await writerAt(change, held.from, held.fromName) : undefined;
  const actor = writer && !isHiddenFrom(secrecy, writer.personId) ? writer : change.actor;
  const posted = await postAsTicket({ ...change, actor }, { ...words, secrecy }, files);
  await change.db.updateTable('receivedMails').set(posted).where('id', '=', id).execute();
  const summary = 'Made a held mail a ticket';
  await audit(change, { action: 'ticket.mailAdmitted', recordId: posted.ticketId, summary, ...secrecy });
  return posted.ticketId;
}
