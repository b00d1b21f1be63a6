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

/** How long a check is trusted, unless it names its own figure. */
export const FRESH_MINUTES = 30;

export const isStale = ({ staleAt }: { staleAt: string | null }, now: number) =>
  staleAt !== null && Date.parse(staleAt) <= now;

/** Nobody knows the state of a service whose check is stale, so it never counts as well. */
export const needsAttention = (service: { state: ServiceState; staleAt: string | null }, now: number) =>
  service.state !== 'operational' || isStale(service, now);
