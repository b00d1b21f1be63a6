import { z } from 'zod';
import type { EndpointTable } from '../api';
import { assetSchema } from '../assets/schemas';
import { idInput, pageOf } from '../fields';
import { ticketDetailSchema } from '../tickets/schemas';

/** Naming the loaner keeps a change that waited offline from ending a later loan. */
const ending = { body: z.object({ assetId: idInput.optional() }), response: ticketDetailSchema };

export const loanerEndpoints = {
  'GET /tickets/:id/spares': {
    summary: "Spares at the ticket's school, those most like its asset first",
    response: pageOf(assetSchema),
  },
  'POST /tickets/:id/loaner': {
    summary: "Lend a spare to the ticket's person, or else its requester, and put its asset in repair",
    body: z.object({ assetId: idInput }),
    response: ticketDetailSchema,
  },
  'POST /tickets/:id/loaner/return': { summary: 'Swap the loaner for the repaired asset', ...ending },
  'POST /tickets/:id/loaner/keep': { summary: 'Make the loan permanent, and take the broken asset back', ...ending },
  'POST /tickets/:id/repaired': {
    summary: 'Put an asset that is in repair back in use, or among the spares',
    body: z.object({ assetId: idInput, to: z.enum(['in_use', 'spare']) }),
    response: ticketDetailSchema,
  },
} satisfies EndpointTable;
