import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { seedLookup } from '../../demo/records/lookup';
import { startTestServer } from '../../testing';

let desk;
beforeAll(async () => {
  desk = await startTestServer();
  await seedLookup(desk, 'small');
  for (const tag of ['000417', '417', 'B-10420', 'X-91042', 'CAM_1042%'])
    await desk.as('admin').post('/assets', { tag, name: 'Webcam' });
});
afterAll(() => desk.close());

const search = async (q, who = 'technician') => (await desk.as(who).get(`/search?q=${encodeURIComponent(q)}`)).body;
const tags = async (q) => (await search(q)).assets.map(({ tag }) => tag);
const names = async (q) => (await search(q)).people.map(({ name }) => name);

it.each(['1042', 'a1042', 'A-1042', 'a 1042', '1042 projector', 'A-001042', '0001042', ' A.10.42 '])(
  'finds A-1042 first for %j',
  async (q) => {
    expect((await tags(q))[0]).toBe('A-1042');
  },
);

it('puts whole words before their starts, and those before parts', async () => {
  expect(await tags('1042')).toEqual(['A-1042', 'CAM_1042%', 'B-10420', 'X-91042']);
});

it('puts the tag as typed before one that differs only in its zeros', async () => {
  expect(await tags('417')).toEqual(['417', '000417']);
  expect(await tags('000417')).toEqual(['000417', '417']);
});

it.each([
  ['jose nunez', 'José Núñez'],
  ['NÚÑEZ, José', 'José Núñez'],
  ['ez', 'José Núñez'],
  ['z', 'Zoë Carter'],
  ['nu', 'José Núñez'],
  ['unez', 'José Núñez'],
  ['4218', 'José Núñez'],
  ['s004218@students.demo.example', 'José Núñez'],
  ['soren', 'Søren Lindqvist'],
  ['obrien', "Maeve O'Brien"],
  ['o’brien', "Maeve O'Brien"],
])('answers %j with %j', async (q, name) => {
  expect((await names(q))[0]).toBe(name);
});

it.each([
  ['Kaʻiulani Kealoha', ['kaiulani', "ka'iulani", 'kealoha ka’iulani']],
  ['Seán O’Brien-Đặng', ['obrien sean', "sean o'brien", 'dang']],
])('finds %s however the marks are typed', async (name, queries) => {
  await desk.as('admin').post('/people', { name, kind: 'student' });
  for (const q of queries) expect(await names(q), q).toEqual([name]);
});

it('finds a short number whichever side is padded, and takes a padded one as complete', async () => {
  await desk.as('admin').post('/assets', { tag: 'D-0042', name: 'Easel' });
  expect((await tags('42'))[0]).toBe('D-0042');
  expect(await tags('42')).toContain('A-1042');
  expect(await search('000042')).toMatchObject({ assets: [{ tag: 'D-0042' }], people: [] });
});

it('finds a whole number among more partial matches than one answer holds', async () => {
  for (const tag of [...range(10, 35).map((end) => `P-777${end}`), 'Q-777', 'R-000777'])
    await desk.as('admin').post('/assets', { tag, name: 'Stand' });
  expect((await tags('777')).slice(0, 2)).toEqual(['Q-777', 'R-000777']);
});

it('finds an asset by part of its serial', async () => {
  const [{ serial }] = (await search('A-1107')).assets;
  expect(await tags(serial.slice(-6).toLowerCase())).toEqual(['A-1107']);
});

it.each(['', '%', '___', '"', 'zq* OR 1042', 'NEAR(zz qq)', 'scope:zzz', "'; --", '\\', '😀😀😀', 'zq '.repeat(60)])(
  'treats %j as text',
  async (q) => {
    expect(await search(q)).toEqual({ assets: [], people: [] });
  },
);

it('gives at most twenty matches of a kind', async () => {
  expect(await tags('chromebook')).toHaveLength(20);
});

it('follows an edit', async () => {
  const { body } = await desk.as('admin').post('/people', { name: '李小龙 Oldname', kind: 'staff' });
  await desk.as('admin').patch(`/people/${body.id}`, { name: '李小龙 Newname' });
  expect(await names('oldname')).toEqual([]);
  expect(await names('newname')).toEqual(['李小龙 Newname']);
  for (const part of ['李', '李小', '小龙']) expect(await names(part)).toEqual(['李小龙 Newname']);
});

it('stays within the workspace', async () => {
  expect(await search('1042', 'admin@other.example')).toEqual({ assets: [], people: [] });
  expect((await search('jose', 'admin@other.example')).people).toEqual([]);
});

it('refuses a user without a lookup permission', async () => {
  expect((await desk.as('requester').get('/search?q=1042')).status).toBe(403);
});
