import { compact } from 'es-toolkit';
import type { SendMailOptions } from 'nodemailer';
import type { Db } from '../../../platform/database/tables';
import type { MailAccount } from '../account';
import type { MailRow } from '../schema';

type Addressed = Pick<MailRow, 'address' | 'token'> &
  Partial<Pick<MailRow, 'kind' | 'recordId'>> & { openerId?: string };

/** The Message-ID of the mail with which the recipient opened the ticket, so that ours join it. */
export async function findOpenerId(db: Db, { kind, recordId, address, answerAs }: MailRow) {
  if (kind !== 'ticket' || answerAs !== 'reply') return undefined;
  const opener = db.selectFrom('receivedMails').select('headerId').where('messageId', '=', recordId);
  return (await opener.where('sender', '=', address).executeTakeFirst())?.headerId ?? undefined;
}

/** All of a mail but what it says. Addresses are given as objects, which nodemailer never splits into several. */
export function envelopeOf(account: MailAccount, mail: Addressed, senderName = 'Schooldesk'): SendMailOptions {
  const idOf = (local: string) => `<${local}@${account.address.split('@')[1]}>`;
  // A record's mails share a first reference, and hold no other mail's token, so an answer names the mail it answers.
  const thread = mail.openerId ?? (mail.recordId ? idOf(`${mail.kind}.${mail.recordId}`) : undefined);
  return {
    from: { name: senderName, address: account.address },
    to: { name: '', address: mail.address },
    messageId: idOf(mail.token),
    inReplyTo: thread,
    references: compact([thread, idOf(`ref.${mail.token}`)]),
    headers: { 'Auto-Submitted': 'auto-generated', 'X-Auto-Response-Suppress': 'OOF, AutoReply' },
  };
}
