/** Each write bumps the counters of its topics. A query key in the app starts with the topic that outdates it. */
export const TOPICS = [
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
export type Topic = (typeof TOPICS)[number];
