import { isAboutStaff } from '@schooldesk/contract/requests/answers';
import type { Db } from '../../platform/database/tables';
import { type Account, findLinkedAccount, selectAccounts } from '../people';
import { LIKENESS, likeliestAccount } from './likeness';
import type { StoredRequest } from './policy';

/** The one account that a request may act on, or promise to be hidden from. */
export const findEmployeeAccount = async (db: Db, request: StoredRequest) =>
  isAboutStaff(request) ? findLinkedAccount(db, request) : undefined;

export const subjectOf = ({ person, formData }: StoredRequest) => person ?? { name: formData.newPersonName ?? '' };

function guessAccount(request: StoredRequest, accounts: Account[]): Account | undefined {
  const { person, noAccount, requesterId, createdAt } = request;
  const others = accounts.filter(({ id }) => id !== requesterId);
  if (person) return likeliestAccount(person, others, noAccount ? LIKENESS.same : LIKENESS.near);
  // A hire's account is usually still to come, so a weak guess must not take its place.
  const possible = others.filter((account) => !noAccount || account.createdAt >= createdAt);
  return likeliestAccount(subjectOf(request), possible, LIKENESS.same);
}

/**
 * The person who must not see a request. A link decides. Without one a likeness of names stands in, but never
 * uncovers the request to an active account. Whoever submitted it always sees it.
 */
export async function whomToKeepFrom(db: Db, request: StoredRequest): Promise<string | null> {
  const { workspaceId, personId, hiddenFromPersonId, requesterId } = request;
  const linked = await findEmployeeAccount(db, request);
  if (linked?.active) return linked.id === requesterId ? hiddenFromPersonId : linked.personId;
  const accounts = await selectAccounts(db, workspaceId).where('users.active', '=', 1).execute();
  if (accounts.some((account) => account.personId === hiddenFromPersonId)) return hiddenFromPersonId;
  return guessAccount(request, accounts)?.personId ?? hiddenFromPersonId ?? personId;
}
