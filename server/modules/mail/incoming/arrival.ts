import { createHash } from 'node:crypto';
import { TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import { compact, uniq } from 'es-toolkit';
import { tokensIn, withoutTokens } from '../tokens';
import { type Addresses, causeOfBounce, type Origin, originOf, senderOf } from './origin';
import type { MailFile, ParsedMail } from './parse';
import { isForward, withoutHistory } from './quoted';
import { isConvertible, markOfPicture, tidy, wordsOf } from './words';

export interface Content {
  body: string;
  files: MailFile[];
}

/** All that the desk makes of a mail before it looks anything up. */
export interface Arrival {
  /** The same for each copy of one mail. */
  fingerprint: string;
  headerId?: string;
  origin: Origin;
  sender?: { address: string; name: string };
  subject: string;
  answers: string[];
  /** The surest first. */
  tokens: string[];
  isForward: boolean;
  bounceCause?: string;
  whole: Content;
  /** Without its quoted history. */
  reply: Content;
  flaw?: 'too_large' | 'too_long' | 'unreadable';
}

const MOST_REFERENCES = 50;
const SIGNATURE_TYPE = /^application\/(x-)?(pkcs7|pgp)-signature$/;

export const cut = (text: string, length: number) =>
  text.length > length ? `${text.slice(0, length - 1).toWellFormed()}…` : text;

const oneLine = (text: string) => withoutTokens(text).replace(/\s+/g, ' ').trim();

/** Leaves out what servers add on the way, since a mail sent to both the desk and its group arrives twice. */
function fingerprintOf({ messageId, headers, subject, text, html, files }: ParsedMail, sender = ''): string {
  const identity = messageId ?? [headers('date'), headers('received')];
  const parts = [identity, sender, subject, text, html, files.map(({ digest }) => digest)];
  return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}

export async function readArrival(mail: ParsedMail, addresses: Addresses): Promise<Arrival> {
  const sender = senderOf(mail, addresses);
  const origin = originOf(mail, addresses);
  const words = await wordsOf(mail);
  const files = mail.files.filter(({ type }) => !SIGNATURE_TYPE.test(type));
  const whole = { body: tidy(withoutTokens(words)), files };

  const kept = withoutHistory(words, {
    addresses: compact([addresses.address, addresses.group, sender?.address]),
    hasToken: (line) => tokensIn(line).length > 0,
  });
  const isQuotedPicture = ({ cid }: MailFile) =>
    cid !== undefined && words.includes(markOfPicture(cid)) && !kept.includes(markOfPicture(cid));
  const trimmed = { body: tidy(withoutTokens(kept)), files: files.filter((file) => !isQuotedPicture(file)) };
  const forwards = isForward(mail.subject, kept);
  // With nothing above the quote, the answer must be inside it.
  const isEmpty = !trimmed.body && trimmed.files.length === 0;

  return {
    fingerprint: fingerprintOf(mail, sender?.address),
    headerId: mail.messageId,
    origin,
    sender: sender && { ...sender, name: cut(oneLine(sender.name), 100) },
    subject: cut(oneLine(mail.subject), TICKET_LIMITS.body),
    answers: mail.answers.slice(0, MOST_REFERENCES),
    tokens: uniq([mail.answers.join(), mail.text, mail.html].flatMap(tokensIn)).slice(0, MOST_REFERENCES),
    isForward: forwards,
    bounceCause: origin === 'bounce' ? causeOfBounce(mail) : undefined,
    whole,
    reply: forwards || isEmpty ? whole : trimmed,
    flaw: !mail.text.trim() && !isConvertible(mail.html) ? 'too_long' : undefined,
  };
}
