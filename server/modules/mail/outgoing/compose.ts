import type { Change, Reading } from '../../../platform/change';
import { hasAccount, loadCorrespondent } from '../../users';
import type { MailRow } from '../schema';
import type { Content } from './content';
import { currentReports, type Item } from './items';
import { type Letter, writeLetter } from './letters';
import { type Shown, showRecord } from './records';
import { describeReport, linkTo, subjectLine, summarise } from './wording';

export interface Composed extends Pick<MailRow, 'address' | 'answerAs'> {
  content: Content;
  /** What the mail says will become of an answer. */
  answerHint?: string;
  signsIn: boolean;
}

type Answering = Pick<Composed, 'answerAs' | 'answerHint'>;

/** A worker's answer is a note, unless the mail holds nothing but the requester's words and says that it goes to them. */
function answering({ ticket, request, subject }: Shown, items: Item[] = []): Answering {
  if (request)
    return { answerAs: null, answerHint: 'An answer to this email decides nothing. Open the request instead.' };
  if (!ticket) return { answerAs: null };
  if (!ticket.canWork) {
    const saidFixed = ticket.status === 'resolved' && !ticket.originalStatus;
    const invitation = saidFixed ? 'Not fixed? Answer this email.' : 'You can answer this email.';
    return { answerAs: 'reply', answerHint: invitation };
  }
  const requester = items[0]?.reply?.by;
  if (subject !== undefined && requester && items.every(({ reply }) => reply?.authorId === ticket.requesterId)) {
    return { answerAs: 'reply', answerHint: `Your answer to this email goes to ${requester}.` };
  }
  return { answerAs: 'note', answerHint: 'Your answer to this email becomes an internal note.' };
}

async function composeNews(reading: Reading, mail: MailRow, fetches: boolean) {
  const reports = await currentReports(reading, mail.id);
  const [report] = reports;
  if (!report) return undefined;
  if (!mail.recordId)
    return { content: summarise(reports), answerAs: 'held', answerHint: 'To answer one of these, open it.' } as const;
  // Where no mail is fetched, it says nothing of answers.
  return {
    content: await describeReport(reading, report, mail),
    ...answering(report.shown, fetches ? report.items : []),
  };
}

async function composeLetter(change: Change, reading: Reading | undefined, mail: MailRow, letter: Letter) {
  const { kind, recordId } = mail;
  const shown = reading && kind && recordId ? await showRecord(reading, { kind, recordId }) : undefined;
  if (reading && recordId && !shown) return undefined;
  const content = await writeLetter(change, letter, mail);
  if (!content || !shown) return content && { content, answerAs: null };
  return { content: { action: linkTo(shown), ...content, subject: subjectLine(shown) }, ...answering(shown) };
}

/** Writes a mail under the rights that its recipient has now. Undefined when nothing is left to tell them. */
export async function compose(change: Change, mail: MailRow, fetches: boolean): Promise<Composed | undefined> {
  const actor = mail.userId ? await loadCorrespondent(change.db, mail.userId) : undefined;
  if (mail.userId && !actor) return undefined;
  const reading = actor && { ...change, actor };
  const written = mail.letter
    ? await composeLetter(change, reading, mail, JSON.parse(mail.letter) as Letter)
    : reading && (await composeNews(reading, mail, fetches));
  if (!written) return undefined;
  const signsIn = actor !== undefined && hasAccount(actor);
  const content = actor && !signsIn ? { ...written.content, action: undefined } : written.content;
  // An earlier try may have arrived, and promised that an answer stays internal.
  if (mail.answerAs === 'note' && written.answerAs === 'reply') {
    return { content, signsIn, address: actor?.email ?? mail.address, answerAs: 'note' };
  }
  return { ...written, content, signsIn, address: actor?.email ?? mail.address };
}
