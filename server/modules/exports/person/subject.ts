import { compact, uniq } from 'es-toolkit';
import type { Reading } from '../../../platform/change';
import { found } from '../../../platform/problem';
import { findLinkedAccount, findVisiblePerson, listRecordIdsOf } from '../../people';

/** Whom a download is about. An employee can have a record in the directory, another for their account, and a stand-in. */
export async function findSubject(reading: Reading, id: string) {
  const { db, actor } = reading;
  const { name } = found(await findVisiblePerson(reading, id), 'Person');
  const account = await findLinkedAccount(db, { workspaceId: actor.workspaceId, personId: id });
  const personIds = uniq([id, ...(account ? await listRecordIdsOf(db, account) : [])]);
  const people = await db.selectFrom('people').selectAll().where('id', 'in', personIds).orderBy('id').execute();
  const users = await db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'active', 'standIn', 'createdAt', 'lastSignInAt'])
    .where('personId', 'in', personIds)
    .execute();
  const accounts = users.filter(({ standIn }) => !standIn);
  return {
    name,
    people,
    accounts,
    personIds,
    userIds: users.map((user) => user.id),
    addresses: uniq(compact([...people, ...accounts].map(({ email }) => email))),
  };
}

export type Subject = Awaited<ReturnType<typeof findSubject>>;
