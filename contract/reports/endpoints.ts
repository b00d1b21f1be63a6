import type { EndpointTable } from '../api';

export const reportEndpoints = {} satisfies EndpointTable;
