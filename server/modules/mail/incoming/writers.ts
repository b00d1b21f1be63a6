import { allows } from '@schooldesk/contract/permissions';
import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { Actor } from '../../../platform/actor';
import type { Change } from '../../../platform/change';
import { listPeopleWith } from '../../people';
import { findUserByEmail, loadCorrespondent, requesterFor } from '../../users';

async function userIdAt(change: Change, address: string): Promise<string | undefined> {
  const account = await findUserByEmail(change, address);
  if (account) return account.id;
  const record = (await listPeopleWith(change, 'staff', 'email', address)).find(({ active }) => active);
  return record && requesterFor(change, 'from', record.id);
}

/** The active employee with this address, whether or not they have an account. */
export async function staffAt(change: Change, address: string): Promise<Actor | undefined> {
  const userId = await userIdAt(change, address);
  const actor = userId ? await loadCorrespondent(change.db, userId) : undefined;
  return actor && allows(actor, USES_TICKETS) ? actor : undefined;
}
