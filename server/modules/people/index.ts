export {
  type Account,
  findLinkedAccount,
  linkedAccount,
  type Links,
  listRecordIdsOf,
  selectAccounts,
} from './accounts';
export type { LinksChanged } from './events';
export { findVisiblePerson, type PersonRow, selectPeople, toPerson } from './queries';
export { createPerson, listPeopleWith, outsiderRecord, personRow, savePeople, updatePerson } from './service';
export { matchesName, selectActiveStaff, withoutAccount } from './staff';
