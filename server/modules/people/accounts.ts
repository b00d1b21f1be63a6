import { compact } from 'es-toolkit';
import type { InferResult } from 'kysely';
import { type Change, emit } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import { found, Problem } from '../../platform/problem';
import { audit } from '../audit';

/** Newest first. A stand-in, which only holds tickets, is no account. */
export const selectAccounts = (db: Db, workspaceId: string) =>
  db
    .selectFrom('users')
    .innerJoin('people', 'people.id', 'users.personId')
    .select(['users.id', 'users.personId', 'users.name', 'users.email', 'users.active', 'users.createdAt'])
    .select(['people.externalId', 'people.role', 'people.department', 'people.location'])
    .where('users.workspaceId', '=', workspaceId)
    .where('users.standIn', '=', 0)
    .orderBy('users.createdAt', 'desc');

export type Account = InferResult<ReturnType<typeof selectAccounts>>[number];

/** All that can tie an employee to an account. A name cannot. */
export interface Links {
  personId: string | null;
  joinedToId: string | null;
  email: string | null;
  /** The account that someone picked for want of the others. */
  accountId?: string | null;
}

/** The account that the surest link leads to. An active one comes before one that it may have replaced. */
export function linkedAccount(links: Links, accounts: Account[]): Account | undefined {
  const linked = compact([
    accounts.find(({ personId }) => personId === links.personId),
    accounts.find(({ personId }) => personId === links.joinedToId),
    accounts.find(({ email }) => email === links.email),
    accounts.find(({ id }) => id === links.accountId),
  ]);
  return linked.find(({ active }) => active) ?? linked[0];
}

type Employee = Pick<Links, 'personId' | 'accountId'> & { workspaceId: string };

export async function findLinkedAccount(db: Db, { workspaceId, personId, accountId = null }: Employee) {
  const { email = null, joinedToId = null } =
    (await db
      .selectFrom('people')
      .select(['email', 'joinedToId'])
      .where((eb) => eb.and({ id: personId ?? '', kind: 'staff' }))
      .executeTakeFirst()) ?? {};
  const users = db.selectFrom('users').select('id');
  const ids = users
    .where('personId', 'in', [personId, joinedToId])
    .unionAll(users.where('workspaceId', '=', workspaceId).where('email', '=', email))
    .unionAll(users.where('id', '=', accountId));
  const accounts = await selectAccounts(db, workspaceId).where('users.id', 'in', ids).execute();
  return linkedAccount({ personId, joinedToId, email, accountId }, accounts);
}

/** The account's own record, and those that were joined to it and have had no account of their own since. */
export async function listRecordIdsOf(db: Db, { personId }: Account): Promise<string[]> {
  const joined = await db
    .selectFrom('people')
    .leftJoin('users', (join) => join.onRef('users.personId', '=', 'people.id').on('users.active', '=', 1))
    .select('people.id')
    .where('joinedToId', '=', personId)
    .where('users.id', 'is', null)
    .execute();
  return [personId, ...joined.map(({ id }) => id)];
}

/** Says that a staff record and an account's record are one employee, or with no account takes that back. */
export async function joinToAccount(change: Change, personId: string, userId: string | null): Promise<void> {
  const { db, workspaceId } = change;
  const record = db.selectFrom('people').select(['name', 'joinedToId']);
  const { name, joinedToId: before } = found(
    await record.where((eb) => eb.and({ id: personId, workspaceId, kind: 'staff' })).executeTakeFirst(),
    'Person',
  );
  const accounts = selectAccounts(db, workspaceId).where('users.active', '=', 1);
  const account = await accounts.where('users.id', '=', userId).executeTakeFirst();
  if (userId && !account) throw Problem.invalid('userId', 'Choose an account that is active.');
  if (userId && (await accounts.where('users.personId', '=', personId).executeTakeFirst())) {
    throw Problem.conflict('has_account', 'This record has an account of its own.');
  }
  const joinedToId = account?.personId ?? null;
  if (joinedToId === before) return;
  await db.updateTable('people').set({ joinedToId }).where('id', '=', personId).execute();
  await audit(change, {
    action: account ? 'person.joined' : 'person.separated',
    recordId: personId,
    summary: account
      ? `Joined the record of ${name} to the account of ${account.name} (${account.email})`
      : `Separated the record of ${name} from an account`,
  });
  change.touch('people', 'schools');
  await emit(change, 'person.linksChanged', { personId });
}
