import { defineStrings } from '@/i18n';

export const peopleStrings = defineStrings('people', {
  one: 'Person',
  add: 'Add a person',
  new: 'New person',
  edit: 'Edit person',
  name: 'Name',
  kind: 'Staff or student',
  email: 'Email',
  id: 'School ID',
  withId: 'ID {{id}}',
  role: 'Role',
  department: 'Department or grade',
  location: 'Location',
  active: 'Active',
  activeHint: 'Inactive people keep their history, but cannot be given assets.',
  inactive: 'Inactive',
  noSignIn: 'A directory record does not let anyone sign in.',
  assets: 'Assigned assets',
  noAssets: 'No assets.',
  kinds: { staff: 'Staff', student: 'Student' },
  saved: 'Saved',
});
