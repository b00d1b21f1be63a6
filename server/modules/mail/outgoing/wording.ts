import { summaryOf } from '@schooldesk/contract/requests/answers';
import { compact, uniq, uniqBy } from 'es-toolkit';
import type { Reading } from '../../../platform/change';
import { isUrgent, type NewsType, titleOf } from '../../notifications';
import { listComments } from '../../requests';
import type { MailRow } from '../schema';
import type { Content } from './content';
import { filesOf } from './files';
import type { Item, Report } from './items';
import { asksForIt } from './mailing';
import type { Shown } from './records';

type Blocks = Content['blocks'];

const MOST_LISTED = 50;

/** News that may be the first that its reader hears of a ticket, and so comes with the description. */
const INTRODUCES: NewsType[] = [
  'ticket.created',
  'ticket.moved',
  'ticket.backInQueue',
  'ticket.assigned',
  'ticket.turnedUrgent',
  'ticket.untouched',
  'ticket.overdue',
  'ticket.followerAdded',
  'ticket.requesterChanged',
];
const ASKS_FOR_DECISION: NewsType[] = ['request.awaiting', 'request.stillAwaiting'];
const DECIDED: NewsType[] = ['request.approved', 'request.rejected'];

const holds = (items: Item[], types: NewsType[]) => items.some(({ story }) => types.includes(story.type));

/** The same for all of a record's mails, since mail programs thread by it. */
export function subjectLine({ name, subject, ticket, titled }: Shown): string {
  const line = subject === undefined ? name : ticket ? `[${name}] ${subject}` : `${name}: ${subject}`;
  return ticket?.canWork && isUrgent(titled) ? `Urgent: ${line}` : line;
}

function titlesOf({ shown, items }: Report): string[] {
  if (shown.subject === undefined && !holds(items, ASKS_FOR_DECISION)) return [`${shown.name} has an update`];
  const told = shown.subject === undefined ? items.filter((item) => holds([item], ASKS_FOR_DECISION)) : items;
  // The subject line says that it is urgent.
  return uniq(told.map(({ story }) => titleOf(story, { ...shown.titled, priority: null })));
}

const nameOf = async ({ db }: Reading, userId: string | null) =>
  (await db.selectFrom('users').select('name').where('id', '=', userId).executeTakeFirst())?.name;

const factsBlock = (facts: { label: string; value?: string | null }[]): Blocks[number] => ({
  type: 'list',
  entries: facts.flatMap(({ label, value }) => (value ? [{ label, detail: value }] : [])),
});

async function ticketBody(reading: Reading, report: Report, ticket: NonNullable<Shown['ticket']>, mail: MailRow) {
  const { items } = report;
  const { blocks: fileBlocks, files } = await filesOf(reading, report, mail);
  const replies = uniqBy(compact(items.map(({ reply }) => reply)), ({ id }) => id);
  const isIntroduced = holds(items, INTRODUCES);
  const blocks: Blocks = compact([
    isIntroduced &&
      factsBlock([
        { label: 'From', value: await nameOf(reading, ticket.requesterId) },
        { label: 'Location', value: ticket.location },
      ]),
    isIntroduced && ticket.description && { type: 'quote', by: 'Description', text: ticket.description },
    ...replies.map(({ by, text }) => ({ type: 'quote', by, text }) as const),
    ...fileBlocks,
    ticket.status === 'pending' &&
      !holds(items, ['ticket.unanswered']) &&
      ticket.requesterId === reading.actor.id && { type: 'text', text: 'The desk is waiting for your answer.' },
  ]);
  return { blocks, files };
}

async function requestBody(reading: Reading, { items }: Report, request: NonNullable<Shown['request']>) {
  const commentIds = items.map(({ commentId }) => commentId);
  const comments = (await listComments(reading.db, request.id)).filter(({ id }) => commentIds.includes(id));
  const answers = [{ label: 'From', value: await nameOf(reading, request.requesterId) }, ...summaryOf(request)];
  const blocks: Blocks = compact([
    holds(items, ASKS_FOR_DECISION) && factsBlock(answers),
    holds(items, DECIDED) && request.decisionNote && { type: 'quote', by: 'Reason', text: request.decisionNote },
    ...comments.map(({ authorName, body }) => ({ type: 'quote', by: authorName, text: body }) as const),
  ]);
  return { blocks };
}

function bodyOf(reading: Reading, report: Report, mail: MailRow): Promise<Pick<Content, 'blocks' | 'files'>> {
  const { subject, ticket, request } = report.shown;
  if (subject !== undefined && ticket) return ticketBody(reading, report, ticket, mail);
  if (subject !== undefined && request) return requestBody(reading, report, request);
  return Promise.resolve({ blocks: [] });
}

export const linkTo = ({ kind, path }: Shown) => ({
  label: kind === 'alert' ? 'Open Operations' : `Open the ${kind}`,
  path,
});

export async function describeReport(reading: Reading, report: Report, mail: MailRow): Promise<Content> {
  const { shown, items } = report;
  const [heading = '', ...earlier] = titlesOf(report).reverse();
  const { blocks, files } = await bodyOf(reading, report, mail);
  // A quoted reply speaks for itself.
  const replyTitles = titlesOf({ shown, items: items.filter(({ reply }) => reply) });
  const others = earlier.reverse().filter((title) => !replyTitles.includes(title));
  return {
    subject: subjectLine(shown),
    heading,
    lead: shown.kind === 'alert' ? undefined : shown.subject,
    blocks: [...others.map((text) => ({ type: 'text', text }) as const), ...blocks],
    files,
    action: holds(items, ASKS_FOR_DECISION) ? { label: 'Approve or reject', path: shown.path } : linkTo(shown),
  };
}

/** Names each record and its latest news, and quotes nobody. Urgent ones come first. */
export function summarise(reports: Report[]): Content {
  const isPressing = ({ shown, items }: Report) =>
    shown.kind === 'alert' || (isUrgent(shown.titled) && !items.every(asksForIt));
  const pressing = reports.filter(isPressing);
  const listed = uniq([...pressing, ...reports]).slice(0, MOST_LISTED);
  const entries = listed.map((report) => ({
    label: subjectLine(report.shown),
    detail: titlesOf(report).at(-1),
    path: report.shown.path,
  }));
  const more = reports.length - listed.length;
  const heading = reports.length === 1 ? '1 update' : `${reports.length} updates`;
  return {
    subject: pressing.length > 0 ? `${heading}, ${pressing.length} urgent` : `${heading} from the desk`,
    heading,
    blocks: compact([{ type: 'list', entries }, more > 0 && { type: 'text', text: `And ${more} more.` }]),
    action: { label: 'Open the desk', path: '/' },
  };
}
