import type { EndpointTable } from '../api';

export const administrationEndpoints = {} satisfies EndpointTable;
