export { insertEntry } from './lists';
export { assignedSchoolId, rememberSchool, schoolOfUser } from './ownSchool';
export { listCategories, listSchools, requireCategory, requireSchool, unlessRetired } from './queries';
export { announceStaffSchools } from './events';
