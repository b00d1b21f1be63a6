import { FILE_MESSAGE } from '@schooldesk/contract/attachments/rules';
import { TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import { compact } from 'es-toolkit';
import type { UserChange } from '../../../platform/change';
import type { Secrecy } from '../../../platform/secrecy';
import { addAttachment } from '../../attachments';
import { createTicket, postMessage, ticketFileRule } from '../../tickets';
import type { Files } from './files';
import { cut } from './arrival';

// A mail is written through the functions that the app's calls use, as its sender, so every rule of tickets holds.

export interface Posted {
  ticketId: string;
  messageId: string;
}

const MOST_NAMED_FILES = 20;

function withLeftOut(body: string, { leftOut }: Files): string {
  const lines = leftOut.slice(0, MOST_NAMED_FILES).map((line) => `Not attached: ${line}`);
  if (leftOut.length > MOST_NAMED_FILES) lines.push(`Not attached: ${leftOut.length - MOST_NAMED_FILES} more files.`);
  const notice = lines.join('\n');
  return compact([cut(body, TICKET_LIMITS.body - (notice ? notice.length + 2 : 0)), notice]).join('\n\n');
}

async function attach(change: UserChange, posted: Posted, { stored }: Files): Promise<Posted> {
  const fields = { parentType: 'ticket', parentId: posted.ticketId, messageId: posted.messageId } as const;
  for (const content of stored) await addAttachment(change, ticketFileRule, fields, content);
  return posted;
}

type Opening = { subject: string; body: string; followUpOfId?: string; secrecy?: Secrecy };

export async function postAsTicket(change: UserChange, { subject, body, ...rest }: Opening, files: Files) {
  const title = cut(subject || body.split('\n', 1)[0] || 'No subject', TICKET_LIMITS.subject);
  // Some people write the whole message in the subject.
  const words = subject.length > TICKET_LIMITS.subject ? `${subject}\n\n${body}`.trim() : body;
  const input = { subject: title, description: withLeftOut(words, files), followUpOfId: rest.followUpOfId };
  const ticketId = await createTicket(change, { ...input, requesterId: null }, rest.secrecy);
  return attach(change, { ticketId, messageId: ticketId }, files);
}

type Answer = { ticketId: string; body: string; internal: boolean };

export async function postAsMessage(change: UserChange, { ticketId, body, internal }: Answer, files: Files) {
  const words = withLeftOut(body, files) || (files.stored.length > 0 ? FILE_MESSAGE : 'Sent an empty email.');
  const messageId = await postMessage(change, ticketId, { body: words, internal });
  return attach(change, { ticketId, messageId }, files);
}
