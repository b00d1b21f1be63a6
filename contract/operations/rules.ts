import type { Access } from '../permissions';

const module = 'operations';
export const READS_SERVICES: Access = { module, permission: ['services.read', 'operations.manage'] };
export const ALERT_READERS = ['alerts.read', 'alerts.acknowledge', 'operations.manage'] as const;
export const READS_ALERTS: Access = { module, permission: ALERT_READERS };
export const ACKNOWLEDGES_ALERTS: Access = { module, permission: 'alerts.acknowledge' };
export const MANAGES_OPERATIONS: Access = { module, permission: 'operations.manage' };
export const USES_OPERATIONS: Access = { module, permission: ['services.read', ...ALERT_READERS] };

export const SERVICE_STATES = ['operational', 'degraded', 'outage'] as const;
export type ServiceState = (typeof SERVICE_STATES)[number];

export const SEVERITIES = ['info', 'warning', 'critical'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const isWorse = (severity: Severity, than: Severity) => SEVERITIES.indexOf(severity) > SEVERITIES.indexOf(than);

export const MAX_SERVICES = 200;

/** How long a state is trusted. Monitoring may name its own figure with each check. */
export const FRESH_MINUTES = { monitored: 30, byHand: 24 * 60 };

export const isStale = ({ staleAt }: { staleAt: string }, now: number) => Date.parse(staleAt) <= now;

/** Nobody knows the state of a service whose check is stale, so it never counts as well. */
export const needsAttention = (service: { state: ServiceState; staleAt: string }, now: number) =>
  service.state !== 'operational' || isStale(service, now);
