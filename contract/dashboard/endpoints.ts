import type { EndpointTable } from '../api';
import { pageOf } from '../fields';
import { widgetSnapshotSchema } from './schemas';

export const dashboardEndpoints = {
  'GET /widgets': {
    summary: 'The widgets that the user may see, in order',
    response: pageOf(widgetSnapshotSchema.pick({ key: true })),
  },
  'GET /widgets/:key': { summary: "One widget's figure", response: widgetSnapshotSchema },
} satisfies EndpointTable;
