import type { EndpointTable } from '../api';

export const ssoEndpoints = {} satisfies EndpointTable;
