import { isAboutStaff } from '@schooldesk/contract/requests/answers';
import { compact } from 'es-toolkit';
import type { Db } from '../../platform/database/tables';
import { findLinkedAccount, selectAccounts } from '../people';
import { accountsAlike, LIKENESS } from './likeness';
import type { StoredRequest } from './policy';

/** The one account that a request may act on, or promise to be hidden from. */
export const findEmployeeAccount = async (db: Db, request: StoredRequest) =>
  isAboutStaff(request) ? findLinkedAccount(db, request) : undefined;

export const subjectOf = ({ person, formData }: StoredRequest) => person ?? { name: formData.newPersonName ?? '' };

/**
 * The people who must not see a request: its employee and, unless their record has an active account of its own,
 * everyone whose name is alike. Whoever submitted it always sees it.
 */
export async function whomToKeepFrom(db: Db, request: StoredRequest): Promise<string[]> {
  if (!isAboutStaff(request)) return [];
  const { workspaceId, person, personId, noAccount, requesterId } = request;
  const linked = await findLinkedAccount(db, request);
  if (linked?.id === requesterId) return [];
  if (linked?.active && linked.personId === personId) return [personId];
  const others = await selectAccounts(db, workspaceId)
    .where('users.active', '=', 1)
    .where('users.id', '!=', requesterId)
    .execute();
  const isUnanswered = person && !noAccount && !linked?.active;
  const alike = accountsAlike(subjectOf(request), others, isUnanswered ? LIKENESS.near : LIKENESS.same);
  return compact([linked?.personId, ...alike.map((account) => account.personId), personId]);
}
