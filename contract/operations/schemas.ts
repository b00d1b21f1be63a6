import { z } from 'zod';
import { id, idInput, instant, optionalText, requiredText } from '../fields';
import { FRESH_MINUTES, SERVICE_STATES, SEVERITIES } from './rules';

export const serviceSchema = z.object({
  id,
  service: z.string(),
  state: z.enum(SERVICE_STATES),
  message: z.string().nullable(),
  lastCheckedAt: instant,
  /** Null for a state that was set by hand, which stands until it is changed. */
  staleAt: instant.nullable(),
});
export type ServiceHealth = z.infer<typeof serviceSchema>;

export const alertSchema = z.object({
  id,
  severity: z.enum(SEVERITIES),
  title: z.string(),
  serviceId: id.nullable(),
  serviceName: z.string().nullable(),
  /** How often it was raised, the first time included. */
  occurrences: z.number(),
  lastRaisedAt: instant,
  acknowledgedBy: id.nullable(),
  acknowledgedByName: z.string().nullable(),
  acknowledgedAt: instant.nullable(),
  createdAt: instant,
});
export type Alert = z.infer<typeof alertSchema>;

export const monitoringKeySchema = z.object({
  id,
  name: z.string(),
  createdAt: instant,
  lastUsedAt: instant.nullable(),
});
export type MonitoringKey = z.infer<typeof monitoringKeySchema>;

export const serviceInput = z.object({
  service: requiredText(100, 'Name the service.'),
  state: z.enum(SERVICE_STATES, `Use one of ${SERVICE_STATES.join(', ')}.`),
  message: optionalText(300),
});
export type ServiceFields = z.output<typeof serviceInput>;

export const checkInput = serviceInput.extend({
  freshMinutes: z.int().min(1).max(10_080).default(FRESH_MINUTES),
});

const alertFields = z.object({
  severity: z.enum(SEVERITIES, `Use one of ${SEVERITIES.join(', ')}.`),
  title: requiredText(200, 'Say what is wrong.'),
});
export const alertInput = alertFields.extend({ serviceId: idInput.nullish() });
export const monitoredAlertInput = alertFields.extend({ service: optionalText(100), fingerprint: optionalText(200) });

export const monitoringKeyInput = z.object({ name: requiredText(100, 'Name the system that will use it.') });
