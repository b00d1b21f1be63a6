import type { EndpointTable } from '../api';
import { pageOf, seenFields } from '../fields';
import { entryInput, newCategoryInput, newSchoolInput, ownSchoolInput } from './inputs';
import { categorySchema, ownSchoolSchema, schoolSchema } from './schemas';

const entryEdit = entryInput.partial().extend(seenFields);

export const schoolEndpoints = {
  'GET /schools': { summary: 'Every school by name, retired ones included', response: pageOf(schoolSchema) },
  'POST /schools': { summary: 'Add a school', body: newSchoolInput, response: schoolSchema, creates: true },
  'PATCH /schools/:id': { summary: 'Rename, retire or bring back a school', body: entryEdit, response: schoolSchema },
  'GET /categories': {
    summary: 'Every category, oldest first, retired ones included',
    response: pageOf(categorySchema),
  },
  'POST /categories': { summary: 'Add a category', body: newCategoryInput, response: categorySchema, creates: true },
  'POST /categories/suggested': {
    summary: 'Add those of the suggested categories that the workspace lacks',
    response: pageOf(categorySchema),
  },
  'PATCH /categories/:id': {
    summary: 'Rename, retire or bring back a category',
    body: entryEdit,
    response: categorySchema,
  },
  'GET /me/school': { summary: "The school that the user's forms start with", response: ownSchoolSchema },
  'PUT /me/school': {
    summary: "Name one's own school, unless an admin or an import has set it",
    body: ownSchoolInput,
    response: ownSchoolSchema,
  },
} satisfies EndpointTable;
