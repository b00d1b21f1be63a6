import { IMPORT_LIMITS } from '@schooldesk/contract/imports/rules';
import { type Layout, meanings } from '../headings';
import { SCHOOL_HEADINGS } from '../schoolColumn';
import type { Values } from '../table';

const NUMBER_HEADINGS = ['Number', 'Ticket number', 'Ticket ID', 'Ticket', 'Ticket no'] as const;

const ticketHeadings = {
  number: [...NUMBER_HEADINGS, 'ID'],
  subject: ['Subject', 'Title', 'Summary'],
  description: ['Description', 'Details', 'Issue details'],
  status: ['Status', 'Current status'],
  priority: ['Priority'],
  // Freshservice's Department is the requester's, so its Group comes first.
  queue: ['Queue', 'Group', 'Department'],
  requester: ['Requester', 'Requester name', 'From', 'Requested by'],
  requesterEmail: ['Requester email', 'From email'],
  assignee: ['Assignee', 'Agent', 'Agent assigned', 'Assigned to', 'Technician'],
  assigneeEmail: ['Assignee email', 'Agent email'],
  created: ['Created', 'Created at', 'Created time', 'Date created', 'Created date', 'Opened'],
  updated: ['Updated', 'Updated at', 'Last updated', 'Last updated time'],
  due: ['Due', 'Due date', 'Due by time', 'SLA due date'],
  resolved: ['Resolved', 'Resolved at', 'Resolved time', 'Solved at', 'Closed', 'Closed time', 'Closed date'],
  resolution: ['Resolution note'],
  school: SCHOOL_HEADINGS,
  category: ['Category', 'Help topic'],
  room: ['Room', 'Location'],
} as const;
export type TicketField = keyof typeof ticketHeadings;

export const ticketLayout: Layout<TicketField> = {
  headings: ticketHeadings,
  required: [['number'], ['subject', 'description'], ['created']],
  prose: ['subject', 'description', 'resolution'],
};

const messageHeadings = {
  // A message's own ID is no ticket's number.
  number: NUMBER_HEADINGS,
  author: ['Author', 'Author name', 'From', 'Poster'],
  authorEmail: ['Author email', 'From email'],
  date: ['Date', 'Created', 'Created at', 'Created time'],
  text: ['Text', 'Body', 'Message', 'Comment'],
  internal: ['Internal', 'Is internal'],
  private: ['Private', 'Is private'],
  public: ['Public', 'Is public'],
  visibility: ['Visibility'],
} as const;
export type MessageField = keyof typeof messageHeadings;

export const messageLayout: Layout<MessageField> = {
  headings: messageHeadings,
  required: [['number'], ['date'], ['text']],
  prose: ['text'],
  mostRows: IMPORT_LIMITS.messages.rows,
};

export const statusMeant = meanings({
  new: 'new',
  open: 'open, in progress, assigned, reopened',
  pending: 'pending, hold, on hold, waiting, waiting on customer, waiting on third party',
  resolved: 'resolved, solved',
  closed: 'closed, archived',
  deleted: 'deleted, spam',
});

export const priorityMeant = meanings({
  low: 'low',
  normal: 'normal, medium',
  high: 'high',
  urgent: 'urgent, emergency, critical',
});

const answerMeant = meanings({ yes: 'yes, y, true, t, 1', no: 'no, n, false, f, 0', public: 'public' });

/** What each column says of a public message, besides the word itself. */
const PUBLIC_ANSWERS = [
  ['internal', 'no'],
  ['private', 'no'],
  ['public', 'yes'],
  ['visibility', 'public'],
] as const;

/** One column must say so, and none may say anything else. */
export function isPlainlyPublic(values: Values<MessageField>): boolean {
  const stated = PUBLIC_ANSWERS.filter(([field]) => values[field]);
  return (
    stated.length > 0 &&
    stated.every(([field, answer]) => [answer, 'public'].includes(answerMeant(values[field]!) ?? ''))
  );
}
