import { expect, onTestFinished, test } from 'vitest';
import { modules } from '../../app';
import { emit, transact } from '../../platform/change';
import { connect, openPlatform } from '../../platform/platform';
import { makeReleasedDesk } from '../../testing/releasedDesk';
import { findEmployeeAccount } from './employee';
import { parseRequest } from './policy';

test('a hire that format 0001 tied to an account by name stays hidden from it, and no longer acts on it', async () => {
  const place = await makeReleasedDesk();
  const { db: released } = connect(place.storage);
  const { id, workspaceId, requesterId } = await released.selectFrom('requests').selectAll().executeTakeFirstOrThrow();
  const namesake = await released
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb.and({ workspaceId, active: 1 }))
    .where('id', '!=', requesterId)
    .executeTakeFirstOrThrow();
  await released
    .updateTable('requests')
    .set({
      type: 'employee_change',
      formData: JSON.stringify({ changeKind: 'hire', newPersonName: namesake.name, effectiveDate: '2027-03-01' }),
      ...{ person: null, recordChangedAt: null, personId: namesake.personId, hiddenFromPersonId: namesake.personId },
    })
    .where('id', '=', id)
    .execute();
  await released.destroy();

  const platform = await openPlatform(place.storage, modules);
  onTestFinished(() => platform.db.destroy().then(place.remove));
  await transact(platform, workspaceId, (change) => emit(change, 'access.changed', { userId: namesake.id }));
  const request = await platform.db.selectFrom('requests').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  expect(request.hiddenFromPersonId).toBe(namesake.personId);
  expect(await findEmployeeAccount(platform.db, parseRequest(request))).toBeUndefined();
});
