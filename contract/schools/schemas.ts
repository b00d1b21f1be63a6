import { z } from 'zod';
import { id } from '../fields';
import { CATEGORY_KINDS } from './rules';

/** A retired one stays on the records that have it, and cannot be chosen. */
export const schoolSchema = z.object({ id, name: z.string(), retired: z.boolean() });
export type School = z.infer<typeof schoolSchema>;

export const categorySchema = schoolSchema.extend({ kind: z.enum(CATEGORY_KINDS) });
export type Category = z.infer<typeof categorySchema>;

export const ownSchoolSchema = z.object({
  schoolId: id.nullable(),
  /** Whether an admin or an import set it. A school that the user named only fills in their forms. */
  assigned: z.boolean(),
});
export type OwnSchool = z.infer<typeof ownSchoolSchema>;
