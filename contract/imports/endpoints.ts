import type { EndpointTable } from '../api';

export const importEndpoints = {} satisfies EndpointTable;
