import type { EndpointTable } from '../api';

export const notificationEndpoints = {} satisfies EndpointTable;
