import type { EndpointTable } from '../api';

export const attachmentEndpoints = {} satisfies EndpointTable;
