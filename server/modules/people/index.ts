export { findVisiblePerson, type PersonRow, selectPeople, toPerson } from './queries';
export { createPerson, personRow, savePeople, updatePerson } from './service';
