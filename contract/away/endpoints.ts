import { z } from 'zod';
import type { EndpointTable } from '../api';
import { id, pageOf, seenFields } from '../fields';
import { absenceInput, absenceSchema } from './schemas';

export const awayEndpoints = {
  'GET /absences': { summary: 'Who is away today', response: pageOf(absenceSchema) },
  'GET /users/:id/covers': {
    summary: 'Those who can cover for this user, by working tickets or approving requests as they do',
    response: pageOf(z.object({ id, name: z.string(), email: z.string(), approves: z.boolean() })),
  },
  'PUT /users/:id/away': {
    summary: 'Mark yourself, or as an admin anyone, away',
    body: absenceInput.extend(seenFields),
    response: absenceSchema,
  },
  'DELETE /users/:id/away': { summary: 'Mark a user as back' },
} satisfies EndpointTable;
