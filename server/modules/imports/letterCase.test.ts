import { afterEach, beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../../testing';
import { importsOf } from '../../testing/imports';

let desk, admin;
beforeEach(async () => {
  desk = await startTestServer();
  admin = desk.as('admin');
});
afterEach(() => desk.close());

const add = (table, fields) => admin.post(`/${table}`, { name: 'Any', kind: 'staff', ...fields });

it.each([
  ['people', 'externalId', 't100', 'T100'],
  ['people', 'externalId', 'é_1', 'É_1'],
  ['people', 'email', 'éva@school.example', 'ÉVA@School.example'],
  ['assets', 'tag', 'lt-1', 'LT-1'],
  ['assets', 'tag', 'école-1', 'ÉCOLE-1'],
])('refuses a second of %s whose %s is %s in capitals', async (table, field, small, capital) => {
  const { id } = (await add(table, { [field]: small })).body;
  expect(Object.keys((await add(table, { [field]: capital })).body.errors)).toEqual([field]);
  expect((await admin.patch(`/${table}/${id}`, { [field]: capital })).status).toBe(200);
  expect((await add(table, { [field]: `ø${small.slice(1)}` })).status).toBe(201);
});

it.each([
  ['people', 'externalId', 't100', 'T100'],
  ['assets', 'tag', 'é1', 'É1'],
])('lets %s that were stored as two be edited, exported and imported', async (table, field, small, capital) => {
  await add(table, { [field]: small });
  const { id } = (await add(table, { [field]: 'other' })).body;
  await desk.platform.db
    .updateTable(table)
    .set({ [field]: capital })
    .where('id', '=', id)
    .execute();
  expect((await admin.patch(`/${table}/${id}`, { [field]: capital, name: 'Second' })).status).toBe(200);
  expect((await admin.patch(`/${table}/${id}`, { [field]: small })).status).toBe(400);

  const { counts } = await importsOf(desk).run(table, (await admin.get(`/exports/${table}`)).bytes);
  expect(counts).toMatchObject({ added: 0, changed: 0, skipped: 0, wrong: 0 });
  expect(counts.unchanged).toBeGreaterThanOrEqual(2);
});
