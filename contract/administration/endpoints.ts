import { z } from 'zod';
import type { EndpointTable } from '../api';
import { requiredText } from '../fields';
import { MODULES } from '../permissions';
import { timeZoneInput, workspaceSchema } from '../workspaces/schemas';

export const workspaceSettingsInput = z.object({
  displayName: requiredText(100, 'Name your school or district.'),
  timeZone: timeZoneInput,
  enabledModules: z
    .array(z.enum(MODULES))
    .max(MODULES.length)
    .refine((chosen) => chosen.includes('tickets') || !chosen.includes('requests'), {
      error: 'Approved requests become tickets, so Requests needs Tickets.',
    }),
});

export const administrationEndpoints = {
  'PUT /workspace': {
    summary: "Change the workspace's name, time zone and modules",
    body: workspaceSettingsInput,
    response: workspaceSchema,
  },
} satisfies EndpointTable;
