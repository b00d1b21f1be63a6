import { expect, onTestFinished, test } from 'vitest';
import { modules } from '../../app';
import { emit, transact } from '../../platform/change';
import { connect, openPlatform } from '../../platform/platform';
import { makeReleasedDesk } from '../../testing/releasedDesk';
import { loadActor } from '../users';
import { askDeciders, askedIdsOf } from './asking';
import { decideRequest } from './decide';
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

test('a request that waited in format 0001 keeps its deciders, and a ticket learns whom it is about', async () => {
  const place = await makeReleasedDesk();
  const { db: released } = connect(place.storage);
  const before = await released.selectFrom('requests').selectAll().execute();
  const waiting = before.find(({ status }) => status === 'submitted');
  const [hire, withdrawal] = before.filter(({ linkedTicketId }) => linkedTicketId);
  for (const [{ id }, type, formData, person] of [
    [hire, 'employee_change', '{"changeKind":"hire","newPersonName":"Devon Clarke"}', null],
    [withdrawal, 'student_change', '{"changeKind":"withdrawal"}', '{"name":"Mia Tran"}'],
  ]) {
    await released.updateTable('requests').set({ type, formData, person }).where('id', '=', id).execute();
  }
  await released.destroy();

  const platform = await openPlatform(place.storage, modules);
  onTestFinished(() => platform.db.destroy().then(place.remove));
  const rowOf = (table, id) => platform.db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
  const tickets = await Promise.all([hire, withdrawal].map(({ linkedTicketId }) => rowOf('tickets', linkedTicketId)));
  expect(tickets.map(({ aboutName }) => aboutName)).toEqual(['Devon Clarke', 'Mia Tran']);

  const upgraded = await rowOf('requests', waiting.id);
  await transact(platform, waiting.workspaceId, (change) => askDeciders(change));
  expect(await rowOf('requests', waiting.id)).toEqual(upgraded);
  const actor = await loadActor(platform.db, askedIdsOf(waiting)[0]);
  await transact(platform, waiting.workspaceId, (change) =>
    decideRequest({ ...change, actor }, waiting.id, { decision: 'approved' }),
  );
  expect(await rowOf('requests', waiting.id)).toMatchObject({ status: 'approved', linkedTicketId: expect.any(String) });
});
