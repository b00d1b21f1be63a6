import type { Update } from '@schooldesk/contract/live/schemas';
import type { Topic } from '@schooldesk/contract/live/topics';
import type { TicketCounts, TicketDetail } from '@schooldesk/contract/tickets/schemas';
import type { ReadKey } from '@/common/api/types';
import type { Read } from '../reading/keys';
import { mentions, rowsOf } from '../reading/rows';

/** The app adds two topics of its own: `clock` once a minute, and `ownWrite` after a write that needs a connection. */
export type News = Omit<Update, 'topic'> & { topic: Topic | 'clock' | 'ownWrite' };

/** `data` is there for an answer in memory, and not for one that is only saved. */
type Test = (news: News, read: Read, data: unknown) => boolean;
type Rule = News['topic'] | Test;

const meets = (rules: readonly Rule[], news: News, read: Read, data: unknown) =>
  rules.some((rule) => (typeof rule === 'string' ? rule === news.topic : rule(news, read, data)));

/** The record in the path changed, or unnamed records of its kind did. */
const itsOwn =
  (topic: Topic): Test =>
  (news, { params }) =>
    news.topic === topic && (!news.id || news.id === params?.id);

const oneOfItsRows =
  (topic: Topic): Test =>
  (news, _read, data) =>
    news.topic === topic && (rowsOf(data) as { id: string }[]).some(({ id }) => id === news.id);

const whileInMemory =
  (topic: Topic): Test =>
  (news, _read, data) =>
    news.topic === topic && data !== undefined;

const anythingWithdrawn: Test = ({ topic, withdrawn }) => withdrawn === true && ['tickets', 'requests'].includes(topic);

const oneThatItNames =
  (topic: Topic): Test =>
  (news, _read, data) =>
    news.topic === topic && news.id !== undefined && mentions(data, [news.id]);

const itsPerson: Test = ({ topic }, _read, data) =>
  topic === 'people' && Boolean((data as TicketDetail | undefined)?.person);

const whatItsViewHolds: Test = ({ topic, id }, { query }) => {
  const { view, overdue, queueId } = (query ?? {}) as { view?: string; overdue?: unknown; queueId?: string };
  if (topic === 'clock') return view === 'overdue' || Boolean(overdue);
  if (view === 'mine' || view === 'asked' || view === 'following') return topic === 'ownTickets';
  return topic === 'ticketLists' && (!queueId || queueId === id);
};

const overdueCount: Test = ({ topic }, _read, data) =>
  topic === 'clock' && Boolean((data as TicketCounts | undefined)?.queues.length);

/** The ticket tiles are absent: once loaded, they follow the ticket counts. */
const WIDGETS: Record<string, Rule[]> = {
  'pending-approvals': ['approvals'],
  'service-health': ['services'],
  'latest-alerts': ['alerts'],
};
const itsWidget: Test = (news, read, data) => meets(WIDGETS[read.params?.key ?? ''] ?? [], news, read, data);

/** No update tells of a backup, so the clock stands in. */
const whileSettingUp: Test = ({ topic }, _read, data) =>
  ['ownWrite', 'clock', 'settings', 'people'].includes(topic) &&
  (rowsOf(data) as { done: boolean }[]).some(({ done }) => !done);

/** What outdates each answer, besides the topic `everything`. */
const OUTDATED_BY: Record<ReadKey, readonly Rule[]> = {
  'GET /tickets': [whatItsViewHolds, oneOfItsRows('tickets'), 'queues'],
  // A ticket also shows its asset, its person and the tickets linked to it.
  'GET /tickets/:id': [
    itsOwn('tickets'),
    oneThatItNames('tickets'),
    oneThatItNames('assets'),
    itsPerson,
    whileInMemory('ticketLinks'),
    whileInMemory('queues'),
  ],
  'GET /ticket-counts': ['ticketCounts', 'queues', overdueCount],
  'GET /held-mail': ['heldMail'],
  'GET /held-mail-count': ['heldMail'],
  'GET /held-mail/:id/original': [],
  'GET /tickets/:id/messages/:messageId/original': [],
  'GET /me/report-defaults': ['ownTickets'],
  'GET /outages': ['outages'],
  'GET /ticket-locations': [],
  'GET /ticket-settings': ['settings'],
  'GET /user-limits': ['settings'],
  'GET /requesters': [],
  'GET /colleagues': [],
  'GET /saved-replies': ['savedReplies'],
  'GET /timer': ['timer'],
  'GET /queues': ['queues', 'queueMembers'],
  'GET /schools': ['schools'],
  'GET /categories': ['schools'],
  'GET /me/school': ['schools'],
  'GET /routing-rules': ['settings', 'schools', 'queues', 'access'],
  'GET /routing-trial': ['settings', 'queues', 'access', 'absences'],
  'GET /recurring-tickets': ['recurring', 'queues', oneThatItNames('assets')],
  'GET /absences': ['absences', 'queueMembers'],
  'GET /users/:id/covers': ['queueMembers'],
  'GET /queue-names': ['queues'],
  'GET /all-queues': ['queues', 'access'],
  'GET /attachments/:id/content': [],
  'GET /attachments/:id/thumbnail': [],

  'GET /requests': ['requests'],
  // A request also shows its tickets' files, and a leaver's devices.
  'GET /requests/:id': [
    itsOwn('requests'),
    oneThatItNames('tickets'),
    whileInMemory('assets'),
    whileInMemory('access'),
  ],
  'GET /requests/:id/spares': ['assets'],
  'GET /request-counts': ['approvals'],
  'GET /request-form/types': ['requestForms'],
  'GET /request-form/people': ['people'],
  'GET /request-form/accounts': ['people'],
  'GET /request-form/suggestions': ['assets', 'people', 'schools'],
  'GET /request-workflows': ['settings', 'access'],

  'GET /search': ['assets', 'people'],
  'GET /assets': ['assets'],
  'GET /assets/:id': [itsOwn('assets')],
  'GET /assets/:id/custody': [itsOwn('assets'), 'people', anythingWithdrawn],
  'GET /people/:id/custody': ['assets', anythingWithdrawn],
  'GET /tickets/:id/spares': ['assets', itsOwn('tickets')],
  'GET /asset-index': ['assets'],
  // Fetching a student is logged as opening their record, so other people's writes must not cause it.
  'GET /people/:id': [],
  'GET /exports/assets': [],
  'GET /exports/people': [],
  'GET /exports/tickets': [],
  'GET /exports/requests': [],
  'GET /exports/audit': [],
  'GET /people/:id/export': [],

  // An item shows its ticket's subject and urgency.
  'GET /notifications': ['notifications', anythingWithdrawn, oneThatItNames('tickets')],
  'GET /notification-count': ['notifications', anythingWithdrawn],
  'GET /setup-checklist': [whileSettingUp],
  'GET /widgets': [],
  'GET /widgets/:key': [itsWidget],
  'GET /services': ['services'],
  'GET /alerts': ['alerts'],
  'GET /alerts/:id': [itsOwn('alerts')],
  'GET /monitoring-keys': ['operations'],

  'GET /articles': ['articles'],
  'GET /article-tags': ['articles'],
  'GET /articles/:id': [itsOwn('articles')],
  'GET /licenses': ['licenses'],
  'GET /reports': ['reports'],
  'GET /reports/:id': [itsOwn('reports')],
  'GET /reports/:id/result': [itsOwn('reports')],
  'GET /reports/:id/csv': [],

  'GET /users': ['access'],
  'GET /users/:id': ['access', 'ownWrite'],
  'GET /users/:id/lockout': ['access', 'ownWrite'],
  'GET /invitable-staff': ['access', 'people'],
  'GET /teams': ['access', 'schools', 'settings'],
  'GET /roles': ['access'],
  'GET /audit': ['access'],
  'GET /sign-in-policy': ['settings'],
  'GET /sso-settings': ['settings'],
  'GET /mail-settings': ['settings'],
  'GET /mail-status': ['mail'],
  'GET /mailed-files/:mailId/:key/:id': [],
  'GET /me/mail-choices': ['mailChoices', 'workspace'],
  'GET /me': ['workspace'],
  'GET /me/security': ['workspace', 'ownWrite'],
  'GET /me/sessions': ['ownWrite'],

  'GET /health': [],
  'GET /changes': [],
  'GET /updates': [],
  'GET /workspace-config': [],
  'GET /workspace-hints': [],
  'GET /auth/sso/start': [],
  'GET /auth/sso/return': [],
};

export function isOutdated(news: readonly News[], read: Read, data?: unknown): boolean {
  const rules = ['everything' as const, ...(OUTDATED_BY[read.endpoint as ReadKey] ?? [])];
  return news.some((item) => meets(rules, item, read, data));
}

/** Too large or too private to fetch unless a screen asks. After `everything`, such a copy is dropped. */
export const isFetchedOnlyWhenAsked = ({ endpoint }: Read) =>
  ['GET /people/:id', 'GET /asset-index'].includes(endpoint);
