import type { EndpointTable } from '../api';

export const knowledgeEndpoints = {} satisfies EndpointTable;
