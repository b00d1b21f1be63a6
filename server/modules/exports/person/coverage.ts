import type { Tables } from '../../../platform/database/tables';

/** Every table that refers to a person or a user is in one of these three lists, and a test holds them to it. */

type Table = keyof Tables;

/** Their rows are written out. */
export const SHOWN: Table[] = [
  ...(['people', 'assets', 'custody', 'auditEntries', 'attachments'] as const),
  ...(['users', 'userRoles', 'teamMembers', 'queueMembers', 'namedSchools', 'absences'] as const),
  ...(['sessions', 'ssoIdentities', 'mailChoices', 'mails', 'receivedMails', 'heldMails'] as const),
  ...(['tickets', 'ticketMessages', 'ticketHistory', 'ticketFollowers', 'timeEntries'] as const),
  ...(['requests', 'requestEvents', 'requestComments'] as const),
];

interface Tally {
  label: string;
  table: Table;
  /** Holds the user's id. */
  by: string;
  /** Holds the id of the ticket or request that the reader must be able to see. */
  on?: string;
}

/** An employee's work is mostly about other people, so it is only counted. */
export const COUNTED: Tally[] = [
  { label: 'Tickets assigned to them', table: 'tickets', by: 'assigneeId', on: 'id' },
  { label: 'Tickets delegated to them', table: 'tickets', by: 'delegateId', on: 'id' },
  { label: 'Tickets that they entered', table: 'tickets', by: 'openedById', on: 'id' },
  { label: 'Replies and notes written', table: 'ticketMessages', by: 'authorId', on: 'ticketId' },
  { label: 'Changes made to tickets', table: 'ticketHistory', by: 'byId', on: 'ticketId' },
  { label: 'Time entries', table: 'timeEntries', by: 'userId', on: 'ticketId' },
  { label: 'Timers not yet logged', table: 'timers', by: 'userId', on: 'ticketId' },
  { label: 'Steps taken on requests', table: 'requestEvents', by: 'byId', on: 'requestId' },
  { label: 'Comments on requests', table: 'requestComments', by: 'authorId', on: 'requestId' },
  { label: 'Requests that await their decision', table: 'requestDeciders', by: 'userId', on: 'requestId' },
  { label: 'Files added', table: 'attachments', by: 'uploadedBy', on: 'parentId' },
  { label: 'Notifications', table: 'notifications', by: 'userId', on: 'recordId' },
  { label: 'Articles written', table: 'articles', by: 'authorId' },
  { label: 'Alerts acknowledged', table: 'alerts', by: 'acknowledgedBy' },
  { label: 'Recurring tickets planned', table: 'recurringTickets', by: 'createdById' },
  { label: 'Routing rules that assign to them', table: 'routingRules', by: 'assigneeId' },
  { label: 'Colleagues whom they cover', table: 'absences', by: 'coverId' },
];

/** The download says that it leaves these out, in these words. */
export const LEFT_OUT: Record<string, Table[]> = {
  'Passwords, authenticator keys, recovery codes and sign-in links, which are secrets.': [
    'authenticators',
    'recoveryCodes',
    'oneTimeTokens',
  ],
  'The wording of mail that the desk sent, which is made from the tickets and requests.': ['mailItems'],
  'Technical bookkeeping: indexes, limits, queued work and receipts of changes.': [
    'receipts',
    'updateLog',
    'throttles',
    'tasks',
    'endedTimers',
    'passedTickets',
    'requestSeats',
  ],
};
