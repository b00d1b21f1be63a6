import type { Change } from '../../platform/change';
import { flag } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { searchTextOf } from './queries';

interface NewAccount {
  id?: string;
  personId: string;
  name: string;
  email: string;
  passwordHash?: string;
}

/** Stores accounts for records that have none. A record's stand-in becomes its account, and keeps its id and tickets. */
export async function insertAccounts({ db, workspaceId, now }: Change, accounts: NewAccount[]) {
  const rows = accounts.map(({ id = newId(), ...account }) => ({
    ...account,
    id,
    workspaceId,
    searchText: searchTextOf(account),
    active: flag(true),
    createdAt: now,
  }));
  return db
    .insertInto('users')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('personId')
        .doUpdateSet(({ ref }) => ({
          name: ref('excluded.name'),
          email: ref('excluded.email'),
          searchText: ref('excluded.searchText'),
          passwordHash: ref('excluded.passwordHash'),
          createdAt: now,
          active: 1,
          standIn: 0,
        }))
        .where('users.standIn', '=', 1),
    )
    .returning(['id', 'personId', 'name', 'email'])
    .execute();
}
