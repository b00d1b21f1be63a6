import { z } from 'zod';
import type { EndpointTable } from '../api';
import { addressInput, workspaceSchema } from './schemas';

export const workspaceEndpoints = {
  'GET /workspace-config': {
    summary: 'The public configuration of a workspace',
    query: z.object({ address: addressInput }),
    response: workspaceSchema,
  },
} satisfies EndpointTable;
