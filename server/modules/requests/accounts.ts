import { foldedWords } from '@schooldesk/contract/text';
import type { Db } from '../../platform/database/tables';

/** A directory record, or just the name that was typed for someone who is joining. */
export interface Subject {
  id?: string | null;
  name: string;
  externalId?: string;
}

type Account = { id: string; personId: string; name: string; externalId: string };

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

/**
 * The subject's own account, or else the first of the same name that no ID tells apart from them: an import and an
 * invitation with different emails give one employee two records.
 */
export function accountOf({ id, name, externalId }: Subject, accounts: Account[]): Account | undefined {
  return (
    accounts.find((account) => account.personId === id) ??
    accounts.find((account) => !(externalId && account.externalId) && isSameName(account.name, name))
  );
}
