import { compact, partition } from 'es-toolkit';
import type { Arrival, Content } from './arrival';
import { isAttachedMail } from './parse';
import type { Quoted } from './threads';

// Whoever read a sign-in link on a ticket could take its owner's account.

const SIGN_IN_LINK = /welcome(#|%23)[\w-]{43}/i;

/** A filter may have rewritten the link past knowing, so any mail of ours with no record behind it counts. */
export const holdsSignInLink = ({ subject, whole }: Arrival, { mails }: Quoted) =>
  mails.some(({ letter, recordId }) => letter && !recordId) || SIGN_IN_LINK.test(`${subject} ${whole.body}`);

const unlinked = (text: string) =>
  text.replace(/https?:\/\/\S+/gi, '[link removed]').replace(new RegExp(SIGN_IN_LINK, 'gi'), '[link removed]');

function strip({ body, files }: Content): Content {
  const [attached, others] = partition(files, isAttachedMail);
  return {
    body: compact([unlinked(body), attached.length > 0 && '[attached email removed]']).join('\n\n'),
    files: others,
  };
}

export const withoutLinks = (arrival: Arrival): Arrival => ({
  ...arrival,
  subject: unlinked(arrival.subject),
  whole: strip(arrival.whole),
  reply: strip(arrival.reply),
});
