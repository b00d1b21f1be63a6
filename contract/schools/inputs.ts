import { z } from 'zod';
import { clientMadeId, idInput, requiredText } from '../fields';
import { CATEGORY_KINDS, SCHOOL_LIMITS } from './rules';

const name = requiredText(SCHOOL_LIMITS.name, 'Enter a name.');

export const newSchoolInput = z.object({ id: clientMadeId, name });
export type NewSchool = z.output<typeof newSchoolInput>;

export const newCategoryInput = newSchoolInput.extend({ kind: z.enum(CATEGORY_KINDS, 'Use it or facilities.') });
export type NewCategory = z.output<typeof newCategoryInput>;

/** What can change of a school or a category. */
export const entryInput = z.object({ name, retired: z.boolean() });
export type EntryEdit = Partial<z.output<typeof entryInput>>;

export const ownSchoolInput = z.object({ schoolId: idInput });
