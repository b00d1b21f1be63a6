import { z } from 'zod';
import { clientMadeId, emailInput, idInput, optionalText, requiredText, text } from '../fields';
import { PERSON_KINDS, PERSON_LIMITS } from './rules';

export const personFieldsInput = z.object({
  name: requiredText(PERSON_LIMITS.text, 'Enter a name.'),
  kind: z.enum(PERSON_KINDS, 'Choose staff or student.'),
  email: optionalText(254).pipe(emailInput.nullish()),
  externalId: text(PERSON_LIMITS.identifier).optional(),
  role: optionalText(PERSON_LIMITS.text),
  department: optionalText(PERSON_LIMITS.text),
  schoolId: idInput.nullish(),
  location: optionalText(PERSON_LIMITS.text),
  active: z.boolean().optional(),
});
export const newPersonInput = personFieldsInput.extend({ id: clientMadeId });
export type NewPerson = z.output<typeof newPersonInput>;
/** The kind decides who may see a record, so it changes one way only: a misfiled pupil becomes a student. */
export const personEditInput = personFieldsInput.partial();
export type PersonEdit = z.output<typeof personEditInput>;

export const joinInput = z.object({ userId: idInput.nullable() });
