import type { EndpointTable } from '../api';

export const auditEndpoints = {} satisfies EndpointTable;
