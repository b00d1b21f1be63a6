import { foldedWords } from '@schooldesk/contract/text';
import type { Db } from '../../platform/database/tables';
import type { RequestRow } from './schema';

/** A directory record, or just the name that was typed for someone who is joining. */
export interface Subject {
  id?: string | null;
  name: string;
  externalId?: string;
}

type Account = { id: string; personId: string; name: string; externalId: string; createdAt: string };

const spelling = (name: string) => foldedWords(name).sort().join(' ');

/** Case, accents and the order of the words make no difference. */
export const isSameName = (one: string, other: string) => spelling(one) === spelling(other);

/** Newest first. */
export const selectAccounts = (db: Db, workspaceId: string) =>
  db
    .selectFrom('users')
    .innerJoin('people', 'people.id', 'users.personId')
    .select(['users.id', 'users.personId', 'users.name', 'users.createdAt', 'people.externalId'])
    .where('users.workspaceId', '=', workspaceId)
    .orderBy('users.createdAt', 'desc');

export const listActiveAccounts = (db: Db, workspaceId: string) =>
  selectAccounts(db, workspaceId).where('users.active', '=', 1).execute();

/**
 * The subject's own account, or else the first namesake's, unless their IDs differ. A namesake counts because an import
 * and an invitation with different emails give one employee two records.
 */
export function accountOf({ id, name, externalId }: Subject, accounts: Account[]): Account | undefined {
  return (
    accounts.find((account) => account.personId === id) ??
    accounts.find((account) => !(externalId && account.externalId) && isSameName(account.name, name))
  );
}

/**
 * The account to act on for a request. This is stricter than hiding, where a matching name is enough: a namesake's
 * account counts only if the record has none of its own and it is older than the request.
 */
export async function findAccountConcerned(
  db: Db,
  { personId, hiddenFromPersonId, createdAt }: Pick<RequestRow, 'personId' | 'hiddenFromPersonId' | 'createdAt'>,
) {
  const accountFor = (id: string | null) =>
    db.selectFrom('users').select(['id', 'name', 'personId', 'active']).where('personId', '=', id);
  return (
    (await accountFor(personId).executeTakeFirst()) ??
    accountFor(hiddenFromPersonId).where('createdAt', '<=', createdAt).executeTakeFirst()
  );
}
