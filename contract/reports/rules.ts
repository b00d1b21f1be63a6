import type { Access } from '../permissions';

export const READS_REPORTS: Access = { module: 'reports', permission: ['reports.read', 'reports.edit'] };
export const EDITS_REPORTS: Access = { module: 'reports', permission: 'reports.edit' };

/** The labels double as the headings of a result. */
export const GROUPINGS = {
  queue: 'Queue',
  location: 'Location',
  priority: 'Priority',
  status: 'Status',
  assignee: 'Assignee',
  asset: 'Asset',
  technician: 'Technician',
  ticket: 'Ticket',
  type: 'Type',
} as const;
export type Grouping = keyof typeof GROUPINGS;

export const MEASURES = {
  tickets: { label: 'Tickets opened', groupings: ['queue', 'location', 'priority', 'status', 'assignee', 'asset'] },
  minutes: { label: 'Minutes logged', groupings: ['technician', 'queue', 'location', 'asset', 'ticket'] },
  hoursToResolve: { label: 'Average hours to resolve', groupings: ['queue', 'priority', 'assignee', 'location'] },
  requests: { label: 'Requests submitted', groupings: ['type', 'status'] },
} as const satisfies Record<string, { label: string; groupings: readonly Grouping[] }>;
export type Measure = keyof typeof MEASURES;

export const groupingsOf = (measure: Measure): readonly Grouping[] => MEASURES[measure].groupings;

/** Each reaches that many days back from the moment of the run. */
export const PERIODS = {
  week: { label: 'Last 7 days', days: 7 },
  month: { label: 'Last 30 days', days: 30 },
  quarter: { label: 'Last 90 days', days: 90 },
  year: { label: 'Last 365 days', days: 365 },
  all: { label: 'All time', days: null },
} as const;

export const MAX_REPORT_ROWS = 500;
