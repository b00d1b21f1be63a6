import {
  ACKNOWLEDGES_ALERTS,
  MANAGES_OPERATIONS,
  READS_ALERTS,
  READS_SERVICES,
} from '@schooldesk/contract/operations/rules';
import { open, read, write } from '../../platform/http/routes';
import { Problem } from '../../platform/problem';
import { shownOnce } from '../auth';
import { acknowledgeAlert, listAlerts, raiseAlert, readAlert, reopenAlert } from './alerts';
import { addKey, listKeys, newSecret, revokeKey, withKey } from './keys';
import {
  addService,
  findService,
  findServiceNamed,
  listServices,
  readService,
  recordCheck,
  removeService,
  setService,
} from './services';

export const operationRoutes = [
  read('GET /services', READS_SERVICES, (call) => listServices(call, call.query)),
  write('POST /services', MANAGES_OPERATIONS, {
    apply: (change, { body }) => addService(change, body),
    answer: readService,
  }),
  write('PUT /services/:id', MANAGES_OPERATIONS, {
    edits: { stored: (call) => readService(call, call.params.id) },
    apply: (change, { params, body }) => setService(change, params.id, body),
    answer: readService,
  }),
  write('DELETE /services/:id', MANAGES_OPERATIONS, {
    apply: (change, { params }) => removeService(change, params.id),
  }),

  read('GET /alerts', READS_ALERTS, (call) => listAlerts(call, call.query)),
  read('GET /alerts/:id', READS_ALERTS, (call) => readAlert(call, call.params.id)),
  write('POST /alerts', MANAGES_OPERATIONS, {
    async apply(change, { body }) {
      if (body.serviceId && !(await findService(change, body.serviceId))) {
        throw Problem.invalid('serviceId', 'Choose a service from the board.');
      }
      return (await raiseAlert(change, body)).id;
    },
    answer: readAlert,
  }),
  write('DELETE /alerts/:id/ack', ACKNOWLEDGES_ALERTS, {
    apply: (change, { params }) => reopenAlert(change, params.id),
    answer: readAlert,
  }),
  write('POST /alerts/:id/ack', ACKNOWLEDGES_ALERTS, {
    apply: (change, { params }) => acknowledgeAlert(change, params.id),
    answer: readAlert,
  }),

  read('GET /monitoring-keys', MANAGES_OPERATIONS, async (call) => ({ items: await listKeys(call), nextCursor: null })),
  write('POST /monitoring-keys', MANAGES_OPERATIONS, {
    prepare: () => Promise.resolve(newSecret()),
    apply: (change, { body, prepared }) => addKey(change, body, prepared),
    answer: (call, key) => Promise.resolve(shownOnce(call, { ...key, secret: call.prepared })),
  }),
  write('DELETE /monitoring-keys/:id', MANAGES_OPERATIONS, {
    apply: (change, { params }) => revokeKey(change, params.id),
  }),

  open('POST /monitoring/checks', async (call) => {
    await withKey(call, (change) => recordCheck(change, call.body));
  }),
  open('POST /monitoring/alerts', (call) =>
    withKey(call, async (change) => {
      const { service, ...alert } = call.body;
      const known = service ? await findServiceNamed(change, service) : undefined;
      // An alert about an unknown service is kept, with the service's name in its title.
      const title = service && !known ? `${service}: ${alert.title}` : alert.title;
      return raiseAlert(change, { ...alert, title, serviceId: known?.id });
    }),
  ),
];
