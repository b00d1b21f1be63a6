import { z } from 'zod';
import type { EndpointTable } from '../api';
import { addressInput, workspaceHintsSchema, workspaceSchema } from './schemas';

export const workspaceEndpoints = {
  'GET /workspace-config': {
    summary: 'The public configuration of a workspace',
    query: z.object({ address: addressInput }),
    response: workspaceSchema,
  },
  'GET /workspace-hints': {
    summary: 'What the workspace entry screen can offer on this server',
    query: z.object({ host: addressInput.optional() }),
    response: workspaceHintsSchema,
  },
} satisfies EndpointTable;
