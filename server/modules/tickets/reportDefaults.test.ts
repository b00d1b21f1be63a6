import { expect, test } from 'vitest';
import { ticketDesk } from '../../testing/tickets';

const { desk, open, insert, personOf } = ticketDesk();
const defaultsOf = async (who) => (await desk.as(who).get('/me/report-defaults')).body;

test('the room is that of her last ticket at her own school, and before any the one in the directory', async () => {
  const personId = await personOf('requester');
  await desk.as('admin').patch(`/people/${personId}`, { location: 'Room 12' });
  expect((await defaultsOf('requester')).location).toBe('Room 12');

  await open({ location: 'Lab 1' });
  await open({ location: 'Lab 2' });
  await open({});
  await open({ location: 'Stadium', schoolId: desk.schoolIds.high });
  await open({ location: 'Not hers' }, 'requester2');
  await insert({ location: 'Hidden from her', hiddenFromPersonId: personId });
  expect((await defaultsOf('requester')).location).toBe('Lab 2');
});

test('she learns of the devices that she holds and of no other', async () => {
  const admin = desk.as('admin');
  const hand = async (tag, who) => {
    const { id } = (await admin.post('/assets', { tag, name: 'Laptop', serial: `SN-${tag}` })).body;
    await admin.post(`/assets/${id}/assign`, { personId: await personOf(who) });
    return id;
  };
  const id = await hand('HERS', 'requester');
  await hand('THEIRS', 'requester2');
  await admin.post(`/assets/${await hand('RETURNED', 'requester')}/return`);
  await admin.patch(`/assets/${await hand('RETIRED', 'requester')}`, { status: 'retired' });

  expect((await defaultsOf('requester')).devices).toEqual([{ id, tag: 'HERS', name: 'Laptop' }]);
  expect((await desk.as('requester').get(`/assets/${id}`)).status).toBe(403);
});
