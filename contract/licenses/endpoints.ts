import type { EndpointTable } from '../api';

export const licenseEndpoints = {} satisfies EndpointTable;
