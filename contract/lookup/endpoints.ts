import type { EndpointTable } from '../api';

export const lookupEndpoints = {} satisfies EndpointTable;
