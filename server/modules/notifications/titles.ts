import { REQUEST_DEFINITIONS, type RequestType } from '@schooldesk/contract/requests/catalog';
import { ACTIVE_STATUSES, PATIENCE, type Priority, type TicketStatus } from '@schooldesk/contract/tickets/rules';
import { capitalize } from 'es-toolkit';
import type { NewsDetails, NewsType, Story } from './news';

/** The record as it is when the title is read. What does not apply to its kind is null. */
export interface Titled {
  number: number | null;
  priority: Priority | null;
  status: TicketStatus | null;
  requestType: RequestType | null;
}

// A ticket goes by its number and a request by its type: a subject may name a student, and titles reach lock screens.
const TITLES: { [Type in NewsType]: (record: string, details: NewsDetails[Type]) => string } = {
  'ticket.created': (ticket, { queueName }) => `New ticket ${ticket} in ${queueName}`,
  'ticket.moved': (ticket, { queueName }) => `${ticket} was moved to ${queueName}`,
  'ticket.backInQueue': (ticket) => `${ticket} is back in its queue`,
  'ticket.assigned': (ticket) => `${ticket} was assigned to you`,
  'ticket.turnedUrgent': (ticket) => `${ticket} was raised to the top priority`,
  'ticket.alreadyReported': (ticket) => `${ticket} was already reported. You will hear when it is fixed`,
  'ticket.duplicateReplied': (ticket) => `A duplicate of ${ticket} in another queue has a reply`,
  'ticket.replied': (ticket, { byName }) => `${byName} replied on ${ticket}`,
  'ticket.fileAdded': (ticket, { byName }) => `${byName} added a file to a reply on ${ticket}`,
  'ticket.noted': (ticket, { byName }) => `${byName} added a note to ${ticket}`,
  'ticket.mentioned': (ticket, { byName }) => `${byName} named you in a note on ${ticket}`,
  'ticket.followerAdded': (ticket, { byName }) => `${byName} added you as a follower of ${ticket}`,
  'ticket.requesterChanged': (ticket, { byName }) => `${byName} made you the requester of ${ticket}`,
  'ticket.statusChosen': (ticket, { byName, status }) => `${byName} set ${ticket} to ${status}`,
  'ticket.untouched': (ticket) => `${ticket} went ${PATIENCE.untouchedSchoolMinutes} minutes without a response`,
  'ticket.overdue': (ticket) => `${ticket} fell overdue`,
  'ticket.unanswered': (ticket) => `Reminder: ${ticket} is waiting for an answer`,
  'request.awaiting': (request) => `${request} awaits your approval`,
  'request.stillAwaiting': (request) => `${request} still awaits your approval`,
  'request.withoutDecider': (request) => `${request} has nobody to decide it`,
  'request.approved': (request) => `${request} was approved`,
  'request.rejected': (request) => `${request} was rejected`,
  'request.cancelled': (request) => `${request} was cancelled`,
  'request.commented': (request) => `${request} has a new comment`,
  'request.started': (request) => `${request} is in progress`,
  'request.fulfilled': (request) => `${request} was fulfilled`,
  'request.notCarriedOut': (request) => `${request} was not carried out`,
  'request.reopened': (request) => `${request} had its ticket reopened`,
  'request.leaverStillActive': (request) => `${request} is done: deactivate the leaver's account`,
  'alert.raised': (_alert, { severity, title }) => `${capitalize(severity)}: ${title}`,
  sentence: (_record, { text }) => text,
};

export const isUrgent = ({ priority, status }: Titled) =>
  priority === 'urgent' && status !== null && ACTIVE_STATUSES.includes(status);

export function titleOf<Type extends NewsType>({ type, details }: Story<Type>, record: Titled): string {
  const name = record.requestType ? `${REQUEST_DEFINITIONS[record.requestType].label} request` : `#${record.number}`;
  const title = TITLES[type](name, details);
  return isUrgent(record) ? `Urgent: ${title}` : title;
}

/** The types of news that fold, and what several of one type in one queue are called. */
export const BURST_TITLES: Partial<Record<NewsType, (count: number, queueName: string) => string>> = {
  'ticket.created': (count, queueName) => `${count} new tickets in ${queueName}`,
  'ticket.moved': (count, queueName) => `${count} tickets were moved to ${queueName}`,
  'ticket.backInQueue': (count, queueName) => `${count} tickets are back in ${queueName}`,
  'ticket.overdue': (count, queueName) => `${count} tickets in ${queueName} fell overdue`,
};
