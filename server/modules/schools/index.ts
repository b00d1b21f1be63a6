export { insertEntry } from './lists';
export { rememberSchool, schoolOfUser } from './ownSchool';
export { listCategories, listSchools, requireCategory, requireSchool, unlessRetired } from './queries';
