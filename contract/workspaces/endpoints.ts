import { z } from 'zod';
import type { EndpointTable } from '../api';
import { tokenInput } from '../auth/inputs';
import { sessionGrantSchema, sessionOptions } from '../auth/schemas';
import { setupInput } from './inputs';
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
  'POST /setup/check': { summary: 'Whether a set-up link still works', body: z.object({ token: tokenInput }) },
  'POST /setup': {
    summary: 'Create the first workspace and its admin, and sign in',
    body: setupInput.extend({ token: tokenInput, ...sessionOptions.shape }),
    response: sessionGrantSchema,
    creates: true,
  },
} satisfies EndpointTable;
