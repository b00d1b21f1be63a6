import { tokensIn } from '../tokens';
import type { ParsedMail } from './parse';

/** The desk's own address, and that of a Google Group in front of it. */
export interface Addresses {
  address: string;
  group?: string | null;
}

/** `automatic` is an answer that a program wrote, and `bulk` a mail that a program or a list began. */
export type Origin = 'bounce' | 'automatic' | 'bulk' | 'forged' | 'person';

const ADDRESS = /^[^\s@<>(),;:"]{1,64}@[^\s@<>(),;:"]{1,189}$/;
const AUTOMATIC_SUBJECT = /^\s*(automatic reply|(out of (the )?office )?auto[- ]?reply|respuesta automática):/i;
/** A teacher may begin a question in this way too. */
const ABSENCE_SUBJECT = /^\s*out of (the )?office:/i;

const says = (mail: ParsedMail, name: string, pattern: RegExp) => mail.headers(name).some((text) => pattern.test(text));

function cameThroughGroup(mail: ParsedMail, { group }: Addresses): boolean {
  if (!group) return false;
  const listId = `<${group.replace('@', '.')}>`;
  return (
    mail.from[0]?.address === group ||
    mail.headers('list-id').some((text) => text.toLowerCase().includes(listId)) ||
    mail.headers('mailing-list').some((text) => text.toLowerCase().startsWith(`list ${group};`))
  );
}

/** Who wrote it. A mail that names nobody, or several, has no sender. */
export function senderOf(mail: ParsedMail, { group }: Addresses) {
  const [from, ...others] = mail.from;
  if (!from || others.length > 0 || mail.headers('from').length > 1) return undefined;
  const writer = from.address === group ? mail.headers('x-original-sender')[0] : undefined;
  const sender = writer
    ? { address: writer.toLowerCase(), name: /^'(.*)' via /.exec(from.name.slice(0, 300))?.[1] ?? '' }
    : from;
  return ADDRESS.test(sender.address) ? sender : undefined;
}

const isBounce = (mail: ParsedMail) =>
  says(mail, 'content-type', /report-type="?(global-)?delivery-status/i) ||
  mail.headers('x-failed-recipients').length > 0 ||
  /^mailer-daemon@/.test(mail.from[0]?.address ?? '');

/** Only a failure counts: mail within one Microsoft tenant says `dmarc=none`. A group passes on its own check. */
const failedDmarc = (mail: ParsedMail) =>
  ['authentication-results', 'x-original-authentication-results'].some((name) =>
    says(mail, name, /(^|;)\s*dmarc\s*=\s*fail\b/i),
  );

export function originOf(mail: ParsedMail, addresses: Addresses): Origin {
  if (isBounce(mail)) return 'bounce';
  const isGenerated =
    says(mail, 'auto-submitted', /^(?!no\b)/i) ||
    says(mail, 'precedence', /^(bulk|junk)/i) ||
    says(mail, 'return-path', /^<>$/) ||
    ABSENCE_SUBJECT.test(mail.subject);
  const isAnswer =
    says(mail, 'auto-submitted', /^auto-replied/i) ||
    says(mail, 'precedence', /^auto_reply/i) ||
    says(mail, 'content-type', /^multipart\/report/i) ||
    ['x-autoreply', 'x-autorespond'].some((name) => mail.headers(name).length > 0) ||
    AUTOMATIC_SUBJECT.test(mail.subject) ||
    (isGenerated && (mail.answers.length > 0 || tokensIn(mail.text + mail.html).length > 0));
  if (isAnswer || senderOf(mail, addresses)?.address === addresses.address) return 'automatic';
  if (failedDmarc(mail)) return 'forged';
  const isListed = says(mail, 'precedence', /^list/i) || mail.headers('list-id').length > 0;
  return isGenerated || (isListed && !cameThroughGroup(mail, addresses)) ? 'bulk' : 'person';
}

/** Why a mail did not arrive. Nothing for a report of a delay or a delivery. */
export function causeOfBounce({ text }: ParsedMail): string | undefined {
  const actions = text.match(/^Action: *\w+/gim) ?? [];
  if (actions.length > 0 && !actions.some((action) => /failed$/i.test(action))) return undefined;
  return /^Diagnostic-Code: *(?:smtp; *)?(.{1,200})/im.exec(text)?.[1]?.trim() ?? 'The mail came back undelivered.';
}
