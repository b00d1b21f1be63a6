import type { EndpointTable } from '../api';
import { seenFields } from '../fields';
import { joinInput, newPersonInput, personEditInput } from './inputs';
import { personDetailSchema } from './schemas';

export const personEndpoints = {
  'POST /people': { summary: 'Add a person', body: newPersonInput, response: personDetailSchema, creates: true },
  'GET /people/:id': {
    summary: 'A person and their assets. Opening a student is audited.',
    response: personDetailSchema,
  },
  'PATCH /people/:id': {
    summary: 'Edit a person',
    body: personEditInput.extend(seenFields),
    response: personDetailSchema,
  },
  'PUT /people/:id/account': {
    summary: "Join a staff record to the same employee's account, or with null separate them",
    body: joinInput,
    response: personDetailSchema,
  },
} satisfies EndpointTable;
