import type { EndpointTable } from '../api';

export const dashboardEndpoints = {} satisfies EndpointTable;
