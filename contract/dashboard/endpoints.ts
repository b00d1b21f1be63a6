import type { EndpointTable } from '../api';
import { pageOf } from '../fields';
import { setupStepSchema, widgetSnapshotSchema } from './schemas';

export const dashboardEndpoints = {
  'GET /widgets': {
    summary: 'The widgets that the user may see, in order',
    response: pageOf(widgetSnapshotSchema.pick({ key: true })),
  },
  'GET /widgets/:key': { summary: "One widget's figure", response: widgetSnapshotSchema },
  'GET /setup-checklist': {
    summary: "A new workspace's set-up steps; none once they are dismissed",
    response: pageOf(setupStepSchema),
  },
  'DELETE /setup-checklist': { summary: 'Dismiss the set-up checklist for every admin' },
} satisfies EndpointTable;
