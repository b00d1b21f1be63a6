import { foldedWords } from '@schooldesk/contract/text';
import { expressionBuilder, sql } from 'kysely';
import type { Db, Tables } from '../../platform/database/tables';

const eb = expressionBuilder<Tables, 'people'>();

export const selectActiveStaff = (db: Db, workspaceId: string) =>
  db
    .selectFrom('people')
    .where('people.workspaceId', '=', workspaceId)
    .where('people.kind', '=', sql.lit('staff'))
    .where('people.active', '=', 1);

/** Matches an email or an ID as well. */
export const matchesName = (typed: string) =>
  eb.and(foldedWords(typed).map((word) => eb('people.searchText', 'like', `%${word}%`)));

/** The records for which `findLinkedAccount` finds nothing, or with `active` nothing active. */
export function withoutAccount({ active = false } = {}) {
  const users = eb.selectFrom('users').select('users.id');
  const accounts = active ? users.where('users.active', '=', 1) : users.where('standIn', '=', 0);
  const links = [
    accounts.whereRef('users.personId', '=', 'people.id'),
    accounts.whereRef('users.personId', '=', 'people.joinedToId'),
    accounts.whereRef('users.workspaceId', '=', 'people.workspaceId').whereRef('users.email', '=', 'people.email'),
  ];
  return eb.and(links.map((link) => eb.not(eb.exists(link))));
}
