import { z } from 'zod';
import type { EndpointTable } from '../api';
import { seenFields } from '../fields';
import { MODULES } from '../permissions';
import { foundingInput } from '../workspaces/inputs';
import { workspaceSchema } from '../workspaces/schemas';
import { userLimitsSchema } from './limits';

export const workspaceSettingsInput = foundingInput.pick({ displayName: true, timeZone: true }).extend({
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Enter a three-letter code, such as USD.')
    .optional(),
  enabledModules: z
    .array(z.enum(MODULES))
    .max(MODULES.length)
    .refine((chosen) => chosen.includes('tickets') || !chosen.includes('requests'), {
      error: 'Approved requests become tickets, so Requests needs Tickets.',
    }),
});

export const administrationEndpoints = {
  'PUT /workspace': {
    summary: "Change the workspace's name, time zone, currency and modules",
    body: workspaceSettingsInput.extend(seenFields),
    response: workspaceSchema,
  },
  'GET /user-limits': { summary: 'How much one user may add', response: userLimitsSchema },
  'PATCH /user-limits': {
    summary: 'Raise how much one user may add',
    body: userLimitsSchema.partial().extend(seenFields),
    response: userLimitsSchema,
  },
} satisfies EndpointTable;
