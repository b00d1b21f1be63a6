import { z } from 'zod';
import type { EndpointTable } from '../api';
import { tokenInput } from '../auth/inputs';
import { sessionGrantSchema, sessionOptions } from '../auth/schemas';
import { setupInput } from '../workspaces/inputs';

export const setupEndpoints = {
  'POST /setup/check': { summary: 'Whether a set-up link still works', body: z.object({ token: tokenInput }) },
  'POST /setup': {
    summary: 'Create the first workspace and its admin, and sign in',
    body: setupInput.extend({ token: tokenInput, ...sessionOptions.shape }),
    response: sessionGrantSchema,
    creates: true,
  },
} satisfies EndpointTable;
