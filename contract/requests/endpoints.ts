import type { EndpointTable } from '../api';

export const requestEndpoints = {} satisfies EndpointTable;
