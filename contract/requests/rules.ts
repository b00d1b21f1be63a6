import type { Access } from '../permissions';

export const REQUEST_STATUSES = ['submitted', 'approved', 'rejected', 'in_progress', 'fulfilled', 'cancelled'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const OPEN_STATUSES: readonly RequestStatus[] = ['submitted', 'approved', 'in_progress'];

export const REQUEST_VIEWS = ['mine', 'awaiting', 'decided', 'waiting', 'all'] as const;
export type RequestView = (typeof REQUEST_VIEWS)[number];

export const REQUEST_LIMITS = {
  queues: 5,
  otherWork: 20,
  line: 120,
  paragraph: 4000,
  quantity: 9999,
  stages: 4,
  cost: 1e9,
};
export const PICKER = { minLength: 3, maxNames: 10 };

export const USES_REQUESTS: Access = { module: 'requests' };
export const SUBMITS_REQUESTS: Access = { module: 'requests', permission: 'requests.submit' };
export const DECIDES_REQUESTS: Access = { module: 'requests', permission: ['requests.decide', 'requests.oversee'] };
export const OVERSEES_REQUESTS: Access = { module: 'requests', permission: 'requests.oversee' };
export const ROUTES_REQUESTS: Access = { module: 'requests', permission: 'workspace.administer' };

const MOVES: Record<RequestStatus, readonly RequestStatus[]> = {
  submitted: ['approved', 'rejected', 'cancelled'],
  approved: ['in_progress'],
  in_progress: ['fulfilled'],
  rejected: [],
  fulfilled: [],
  cancelled: [],
};

export const canMove = (from: RequestStatus, to: RequestStatus) => MOVES[from].includes(to);

export const dependOnCost = (stages: { minCost: number | null }[]) => stages.some(({ minCost }) => minCost !== null);

export const canResubmit = (status: RequestStatus) => status === 'rejected' || status === 'cancelled';
