import { z } from 'zod';
import type { EndpointTable } from '../api';
import { clientMadeId, pageOf, pageQuery, queryFlag, seenFields } from '../fields';
import {
  alertInput,
  alertSchema,
  checkInput,
  monitoredAlertInput,
  monitoringKeyInput,
  monitoringKeySchema,
  serviceInput,
  serviceSchema,
} from './schemas';

export const operationEndpoints = {
  'GET /services': {
    summary: 'Services by name; with attention=true, those that are degraded, out or stale',
    query: pageQuery.extend({ attention: queryFlag }),
    response: pageOf(serviceSchema),
  },
  'POST /services': {
    summary: 'Add a service to the board',
    body: serviceInput.extend({ id: clientMadeId }),
    response: serviceSchema,
    creates: true,
  },
  'PUT /services/:id': {
    summary: "Set a service's name and state",
    body: serviceInput.extend(seenFields),
    response: serviceSchema,
  },
  'DELETE /services/:id': { summary: 'Take a service off the board' },

  'GET /alerts': {
    summary: 'Alerts, newest first. A list of the open ones starts with the most severe.',
    query: pageQuery.extend({ acknowledged: queryFlag }),
    response: pageOf(alertSchema),
  },
  'GET /alerts/:id': { summary: 'One alert', response: alertSchema },
  'POST /alerts': {
    summary: 'Raise an alert, or count a repeat of an open one',
    body: alertInput.extend({ id: clientMadeId }),
    response: alertSchema,
    creates: true,
  },
  'DELETE /alerts/:id/ack': { summary: 'Take back your own acknowledgement', response: alertSchema },
  'POST /alerts/:id/ack': { summary: 'Acknowledge an alert; the first acknowledgement stands', response: alertSchema },

  'GET /monitoring-keys': { summary: 'Monitoring keys, without their secrets', response: pageOf(monitoringKeySchema) },
  'POST /monitoring-keys': {
    summary: 'Make a monitoring key, whose secret is given only here. It replaces an unused key with the same id.',
    body: monitoringKeyInput.extend({ id: clientMadeId }),
    response: monitoringKeySchema.extend({ secret: z.string() }),
    creates: true,
  },
  'DELETE /monitoring-keys/:id': { summary: 'Revoke a monitoring key' },

  'POST /monitoring/checks': {
    summary: "Report a service's state, with a monitoring key as the bearer token",
    body: checkInput,
  },
  'POST /monitoring/alerts': {
    summary: 'Raise an alert, with a monitoring key as the bearer token',
    body: monitoredAlertInput,
    response: alertSchema.pick({ id: true, occurrences: true }),
  },
} satisfies EndpointTable;
