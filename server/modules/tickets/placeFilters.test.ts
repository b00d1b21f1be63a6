import { range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { upsertRows } from '../../platform/database/upsertRows';
import { newId } from '../../platform/ids';
import { ticketDesk } from '../../testing/tickets';

const { desk, open, insert, set, list } = ticketDesk();
const subjects = async (query, who = 'technician') => (await list(who, query)).map(({ subject }) => subject).sort();

beforeAll(async () => {
  const { schoolIds, categoryIds } = desk;
  await open({ subject: 'Jam a', location: 'Room 12', categoryId: categoryIds.Printing });
  await open({ subject: 'Jam b', location: 'room-120', categoryId: categoryIds.Printing }, 'requester2');
  await open({ subject: 'Jam c', location: 'Salle d’Études', schoolId: schoolIds.high });
  await open({ subject: 'Jam d', location: 'Room 12', categoryId: categoryIds.Plumbing });
});

test.each([{}, { q: 'jam' }, { sort: 'due' }, { sort: 'priority' }, { view: 'unassigned' }])(
  'school, category and part of a room narrow a list, with %o',
  async (more) => {
    const [schoolId, categoryId] = [desk.schoolIds.high, desk.categoryIds.Printing];
    expect(await subjects({ ...more, schoolId })).toEqual(['Jam b', 'Jam c']);
    expect(await subjects({ ...more, categoryId })).toEqual(['Jam a', 'Jam b']);
    expect(await subjects({ ...more, schoolId, categoryId })).toEqual(['Jam b']);
    expect(await subjects({ ...more, location: 'ROOM 12' })).toEqual(['Jam a', 'Jam b']);
    expect(await subjects({ ...more, location: '12', schoolId })).toEqual(['Jam b']);
    expect(await subjects({ ...more, location: 'etude' })).toEqual(['Jam c']);
    expect(await subjects({ ...more, location: '%' })).toEqual([]);
  },
);

test('a filter shows a requester only her own tickets', async () => {
  expect(await subjects({ schoolId: desk.schoolIds.high }, 'requester')).toEqual(['Jam c']);
  expect(await subjects({ location: '12' }, 'requester')).toEqual(['Jam a', 'Jam d']);
});

test('the filters follow a change, also in a search', async () => {
  const { id } = await open({ subject: 'Moved', location: 'Attic' });
  const schoolId = desk.schoolIds.elementary;
  await set('technician', id, 'location', 'Cellar');
  await set('technician', id, 'school', schoolId);
  expect(await subjects({ q: 'moved', location: 'cell', schoolId })).toEqual(['Moved']);
  expect(await subjects({ location: 'attic' })).toEqual([]);
});

test('a room with very many tickets is listed from its queues, newest first', async () => {
  const first = await insert({ location: 'Busy hall' });
  const copies = range(1, 4002).map((step) => ({ ...first, id: newId(), number: first.number + step }));
  await upsertRows(desk.platform, 'tickets', copies);
  await open({ location: 'Elsewhere' });
  const { items } = (await desk.as('technician').get('/tickets?location=hall&limit=2')).body;
  expect(items.map(({ number }) => number - first.number)).toEqual([4001, 4000]);
});
