import type { MailTopic } from '@schooldesk/contract/mail/rules';
import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import { compact } from 'es-toolkit';
import { isUrgent, type NewsDetails, type NewsType, type Recipient, type Story } from '../../notifications';
import { askedIdsOf } from '../../requests';
import type { Facts } from './records';

type Case = Facts & Pick<Recipient, 'userId' | 'role'>;
type Topics = (MailTopic | false | undefined)[];

export const asksForIt = ({ role }: Pick<Recipient, 'role'>) => role === 'requester' || role === 'follower';

const isUrgentTicket = ({ ticket }: Facts) => ticket !== undefined && isUrgent({ ...ticket, requestType: null });
export const isPressing = (facts: Facts) => isUrgentTicket(facts) || facts.alert !== undefined;

const never = () => [];
const toAskers = (told: Case): Topics => [asksForIt(told) && 'ownTickets'];
const toWorkers = (told: Case): Topics => [
  told.role === 'queue' ? 'queues' : 'assigned',
  isUrgentTicket(told) && 'urgent',
];
const toBothSides = (told: Case) => (asksForIt(told) ? toAskers(told) : toWorkers(told));
const escalated = (told: Case): Topics => ['urgent', ...toWorkers(told)];
const whileActive = (topicsOf: (told: Case) => Topics) => (told: Case) =>
  told.ticket && ACTIVE_STATUSES.includes(told.ticket.status) ? topicsOf(told) : [];
const toDeciders = ({ request, userId }: Case): Topics => [
  request?.status === 'submitted' && askedIdsOf(request).includes(userId) && 'approvals',
];
const toSubmitter = ({ role }: Case): Topics => [role === 'requester' && 'ownRequests'];

/**
 * The topics that each type of news falls under. It is mailed to a user who has chosen any of them. This is asked again
 * just before sending, so news that no longer holds has none.
 */
const TOPICS: { [Type in NewsType]: (told: Case, details: NewsDetails[Type]) => Topics } = {
  'ticket.created': whileActive(toWorkers),
  'ticket.moved': whileActive(toWorkers),
  'ticket.backInQueue': whileActive(toWorkers),
  'ticket.assigned': (told) => (told.ticket?.assigneeId === told.userId ? toWorkers(told) : []),
  'ticket.alreadyReported': (told) => (told.ticket?.duplicateOfId ? toAskers(told) : []),
  'ticket.duplicateReplied': toWorkers,
  'ticket.replied': toBothSides,
  'ticket.fileAdded': toBothSides,
  'ticket.noted': () => ['notes'],
  'ticket.mentioned': () => ['assigned'],
  'ticket.followerAdded': toAskers,
  'ticket.requesterChanged': toAskers,
  'ticket.statusChosen': (told, { status }) =>
    status === 'resolved' && told.ticket?.status === status && !told.ticket.originalStatus ? toAskers(told) : [],
  'ticket.turnedUrgent': (told) => (isUrgentTicket(told) ? toWorkers(told) : []),
  'ticket.untouched': whileActive(escalated),
  'ticket.overdue': whileActive(escalated),
  'ticket.unanswered': (told) => (told.ticket?.status === 'pending' ? toAskers(told) : []),
  'request.awaiting': toDeciders,
  'request.stillAwaiting': toDeciders,
  'request.withoutDecider': toSubmitter,
  'request.approved': toSubmitter,
  'request.rejected': toSubmitter,
  'request.cancelled': never,
  'request.commented': (told) => {
    if (told.role === 'approver') return ['approvals'];
    return told.role === 'requester' || told.role === 'commenter' ? ['ownRequests'] : toWorkers(told);
  },
  'request.started': never,
  'request.fulfilled': toSubmitter,
  'request.notCarriedOut': toSubmitter,
  'request.reopened': never,
  'request.leaverStillActive': () => ['approvals'],
  'alert.raised': ({ alert }, { severity }) => [severity === 'critical' && !alert?.acknowledgedAt && 'alerts'],
  sentence: never,
};

export const topicsOf = <Type extends NewsType>({ type, details }: Story<Type>, told: Case) =>
  compact(TOPICS[type](told, details));
