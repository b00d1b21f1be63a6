export { readAccount, storeAccount } from './account';
export { gatherMail } from './outgoing/gather';
export { sendMail } from './outgoing/send';
export { findHeldMail } from './incoming/held';
