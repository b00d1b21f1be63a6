import type { Access } from '../permissions';

export const READS_REPORTS: Access = { module: 'reports', permission: ['reports.read', 'reports.edit'] };
export const EDITS_REPORTS: Access = { module: 'reports', permission: 'reports.edit' };

/** The labels double as the headings of a result. */
export const GROUPINGS = {
  queue: 'Queue',
  school: 'School',
  category: 'Category',
  month: 'Month',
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

const OF_TICKETS = ['queue', 'school', 'category', 'month', 'location'] as const;
const OF_SERVICE = [...OF_TICKETS, 'priority', 'assignee'] as const;

export const MEASURES = {
  tickets: { label: 'Tickets opened', groupings: [...OF_SERVICE, 'status', 'asset'] },
  onTime: { label: 'Percent resolved on time', groupings: OF_SERVICE },
  hoursToFirstReply: { label: 'Average school hours to first reply', groupings: OF_SERVICE },
  hoursToResolve: { label: 'Average hours to resolve', groupings: OF_SERVICE },
  minutes: { label: 'Minutes logged', groupings: ['technician', ...OF_TICKETS, 'asset', 'ticket'] },
  requests: { label: 'Requests submitted', groupings: ['type', 'status', 'school', 'month'] },
} as const satisfies Record<string, { label: string; groupings: readonly Grouping[] }>;
export type Measure = keyof typeof MEASURES;

export const groupingsOf = (measure: Measure): readonly Grouping[] => MEASURES[measure].groupings;

/** `days` reach back from the moment of the run. */
export const PERIODS = {
  week: { label: 'Last 7 days', days: 7 },
  month: { label: 'Last 30 days', days: 30 },
  quarter: { label: 'Last 90 days', days: 90 },
  year: { label: 'Last 365 days', days: 365 },
  all: { label: 'All time', days: null },
  range: { label: 'Between two dates', days: null },
} as const;

export const MAX_REPORT_ROWS = 500;
