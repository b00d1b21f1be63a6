import { ADMINS } from '@schooldesk/contract/users/rules';
import type { Reading } from '../../platform/change';
import { read, SIGNED_IN, write } from '../../platform/http/routes';
import { found } from '../../platform/problem';
import { audit } from '../audit';
import { addEntry, addSuggestedCategories, editEntry } from './lists';
import { nameOwnSchool, schoolOfUser } from './ownSchool';
import { listCategories, listSchools } from './queries';

const allSchools = async ({ db, actor }: Reading) => ({
  items: await listSchools(db, actor.workspaceId),
  nextCursor: null,
});
const allCategories = async ({ db, actor }: Reading) => ({
  items: await listCategories(db, actor.workspaceId),
  nextCursor: null,
});
const readSchool = async (reading: Reading, id: string) =>
  found(
    (await allSchools(reading)).items.find((school) => school.id === id),
    'School',
  );
const readCategory = async (reading: Reading, id: string) =>
  found(
    (await allCategories(reading)).items.find((category) => category.id === id),
    'Category',
  );
const readOwnSchool = ({ db, actor }: Reading) => schoolOfUser(db, actor.id);

export const schoolRoutes = [
  read('GET /schools', SIGNED_IN, allSchools),

  write('POST /schools', ADMINS, {
    apply: (change, { body }) => addEntry(change, 'schools', body),
    answer: readSchool,
  }),

  write('PATCH /schools/:id', ADMINS, {
    edits: { stored: (call) => readSchool(call, call.params.id) },
    apply: (change, { params, body }) => editEntry(change, 'schools', params.id, body),
    answer: (call) => readSchool(call, call.params.id),
  }),

  read('GET /categories', SIGNED_IN, allCategories),

  write('POST /categories', ADMINS, {
    apply: (change, { body }) => addEntry(change, 'categories', body),
    answer: readCategory,
  }),

  write('POST /categories/suggested', ADMINS, {
    async apply(change) {
      await addSuggestedCategories(change);
      await audit(change, { action: 'category.created', summary: 'Added the suggested categories' });
    },
    answer: allCategories,
  }),

  write('PATCH /categories/:id', ADMINS, {
    edits: { stored: (call) => readCategory(call, call.params.id) },
    apply: (change, { params, body }) => editEntry(change, 'categories', params.id, body),
    answer: (call) => readCategory(call, call.params.id),
  }),

  read('GET /me/school', SIGNED_IN, readOwnSchool),

  write('PUT /me/school', SIGNED_IN, {
    apply: (change, { body }) => nameOwnSchool(change, body.schoolId),
    answer: readOwnSchool,
  }),
];
