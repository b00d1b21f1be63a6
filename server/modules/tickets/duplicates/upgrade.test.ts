import { expect, onTestFinished, test } from 'vitest';
import { modules } from '../../../app';
import { connect, openPlatform } from '../../../platform/platform';
import { makeReleasedDesk } from '../../../testing/releasedDesk';

test('duplicates of format 0001 wait for an active original, and a chain of them leads to its end', async () => {
  const place = await makeReleasedDesk();
  // Each ticket's status and original, then its original and `originalStatus` after the upgrade.
  const cases = [
    ['pending', null, null, null],
    ['resolved', 0, 0, 'pending'],
    ['resolved', 1, 0, 'pending'],
    ['closed', 2, 2, null],
    ['resolved', 3, 0, 'pending'],
    ['resolved', null, null, null],
    ['resolved', 5, 5, null],
  ];
  const old = connect(place.storage).db;
  const ids = (await old.selectFrom('tickets').select('id').limit(cases.length).execute()).map(({ id }) => id);
  for (const [at, [status, original]] of cases.entries()) {
    const link = { status, duplicateOfId: ids[original] ?? null };
    await old.updateTable('tickets').set(link).where('id', '=', ids[at]).execute();
  }
  await old.destroy();

  const { db } = await openPlatform(place.storage, modules);
  onTestFinished(() => db.destroy().then(place.remove));
  const tickets = await db.selectFrom('tickets').selectAll().execute();
  expect(ids.map((id) => tickets.find((ticket) => ticket.id === id))).toMatchObject(
    cases.map(([status, , original, originalStatus]) => ({
      status,
      duplicateOfId: ids[original] ?? null,
      originalStatus,
    })),
  );
}, 60_000);
