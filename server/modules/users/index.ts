export { hasAccount, loadActor, loadCorrespondent, selectActors, toActor, usersWith } from './actors';
export { forgetSingleSignOns, isAdministrable, requireAdministrable } from './administrable';
export { updateCredentials } from './credentials';
export { findAwaited, inviteStaff } from './directory';
export type { AccessChanged, EmailChanged } from './events';
export { setMemberships, setQueueMembers, toMember } from './memberships';
export { findUserRow, readUser, searchTextOf, withAuthenticator } from './queries';
export { readRole, setRolePermissions } from './roles';
export { createUser, editUser, findUserByEmail, inviteUser } from './service';
export {
  formerDeskUser,
  outsiderFor,
  renameStandIns,
  requesterFor,
  selectStandIns,
  STUDENT,
  userOfStaff,
} from './standIns';
