/** The counters of `GET /changes`. */
export const COUNTERS = [
  'access',
  'settings',
  'tickets',
  'savedReplies',
  'timer',
  'requests',
  'assets',
  'people',
  'articles',
  'licenses',
  'reports',
  'notifications',
  'operations',
] as const;
export type Counter = (typeof COUNTERS)[number];

/** What an update can be about. `server/platform/updates.ts` says what each means and who hears of it. */
export const TOPICS = [
  ...COUNTERS,
  'everything',
  'workspace',
  'schools',
  'queues',
  'queueMembers',
  'absences',
  'recurring',
  'ticketLists',
  'ownTickets',
  'ticketLinks',
  'ticketCounts',
  'heldMail',
  'outages',
  'approvals',
  'requestForms',
  'services',
  'alerts',
  'mail',
  'mailChoices',
] as const;
export type Topic = (typeof TOPICS)[number];
