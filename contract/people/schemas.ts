import { z } from 'zod';
import { assetSchema } from '../assets/schemas';
import { id } from '../fields';
import { PERSON_KINDS } from './rules';

export const personSchema = z.object({
  id,
  name: z.string(),
  kind: z.enum(PERSON_KINDS),
  email: z.string().nullable(),
  externalId: z.string(),
  role: z.string().nullable(),
  department: z.string().nullable(),
  schoolId: id.nullish(),
  location: z.string().nullable(),
  active: z.boolean(),
});
export type Person = z.output<typeof personSchema>;

export const personDetailSchema = personSchema.extend({
  assets: z.array(assetSchema),
  /** For admins: the account that is known to be theirs, and whether that is because an admin joined the two. */
  account: z.object({ id, name: z.string(), email: z.string(), active: z.boolean(), joined: z.boolean() }).nullable(),
});
export type PersonDetail = z.output<typeof personDetailSchema>;
