import { foldedWords } from '@schooldesk/contract/text';
import { orderBy, without } from 'es-toolkit';
import type { Account } from '../people';

// A likeness of names suggests an account, hides a request or refuses an ID. Nothing is done to an account for it.

export const LIKENESS = { none: 0, near: 1, same: 2 };

/** Case, accents and word order make no difference. Near is a shared surname and initial, as in Mike and Michael Jones. */
export function likenessOf(name: string, otherName: string): number {
  const [one, other] = [foldedWords(name), foldedWords(otherName)];
  if ([...one].sort().join() === [...other].sort().join()) return LIKENESS.same;
  const isNear = [one.at(-1), other.at(-1)].some((surname = '') => {
    const initial = (words: string[]) => (words.includes(surname) ? without(words, surname)[0]?.[0] : undefined);
    return initial(one) !== undefined && initial(one) === initial(other);
  });
  return isNear ? LIKENESS.near : LIKENESS.none;
}

type Subject = { name: string; externalId?: string };

/** The accounts with a like name, the most alike first. One with another ID is known to be someone else's. */
export function accountsAlike({ name, externalId }: Subject, accounts: Account[], atLeast = LIKENESS.near): Account[] {
  const isOther = (account: Account) =>
    externalId && account.externalId && externalId.toLowerCase() !== account.externalId.toLowerCase();
  const alike = accounts.filter((account) => !isOther(account) && likenessOf(name, account.name) >= atLeast);
  return orderBy(alike, [(account) => likenessOf(name, account.name)], ['desc']);
}
