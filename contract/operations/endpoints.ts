import type { EndpointTable } from '../api';

export const operationEndpoints = {} satisfies EndpointTable;
