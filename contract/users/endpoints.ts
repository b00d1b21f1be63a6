import type { EndpointTable } from '../api';

export const userEndpoints = {} satisfies EndpointTable;
