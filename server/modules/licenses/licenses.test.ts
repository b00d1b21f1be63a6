import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';

let desk;
beforeAll(async () => {
  desk = await startTestServer();
});
afterAll(() => desk.close());

const license = { product: 'Typing tutor', seatsTotal: 30, seatsUsed: 12, expiresOn: '2027-03-01' };

test('licenses are refused without the permission, and without the module', async () => {
  expect((await desk.as('technician').get('/licenses')).body).toMatchObject({ status: 403, code: 'forbidden' });
  expect((await desk.as('dispatcher').post('/licenses', license)).status).toBe(403);
  expect((await desk.as('admin@other.example').get('/licenses')).body).toMatchObject({
    status: 403,
    code: 'module_disabled',
  });
});

test('an admin adds, pages through, changes and removes licenses', async () => {
  const admin = desk.as('admin');
  const ids = [];
  for (const expiresOn of ['2027-09-01', '2027-03-01', '2027-03-01'])
    ids.push((await admin.post('/licenses', { ...license, expiresOn })).body.id);
  const first = (await admin.get('/licenses?limit=1')).body;
  const rest = (await admin.get(`/licenses?cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual([ids[1], ids[2], ids[0]]);
  expect(rest.nextCursor).toBeNull();

  expect((await admin.patch(`/licenses/${ids[1]}`, { seatsUsed: 31 })).body).toEqual({
    ...license,
    id: ids[1],
    seatsUsed: 31,
  });
  expect((await admin.delete(`/licenses/${ids[1]}`)).status).toBe(204);
  expect((await admin.get('/licenses')).body.items).toHaveLength(2);
});
