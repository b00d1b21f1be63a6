import { assetIndexSchema } from '@schooldesk/contract/assets/schemas';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { seedLookup } from '../../demo/records/lookup';
import { startTestServer } from '../../testing';

let desk, admin, technician;
beforeAll(async () => {
  desk = await startTestServer();
  await seedLookup(desk, 'small');
  [admin, technician] = [desk.as('admin'), desk.as('technician')];
});
afterAll(() => desk.close());

const fetchKnowing = (user, etag, query = '') => user.get(`/asset-index${query}`, { 'if-none-match': etag });

it('leaves out people and retired assets, and is cut to the room that a device has', async () => {
  const { body } = await technician.get('/asset-index');
  const [{ id, serial }] = (await admin.get('/search?q=C-5001')).body.assets;
  expect(assetIndexSchema.parse(body)).toMatchObject({ complete: true });
  expect(body.rows).toContainEqual([id, 'C-5001', serial, 'Chromebook', 'Homeroom 1']);
  expect(JSON.stringify(body)).not.toMatch(/Núñez|A-0688/);
  const cutTo = async (bytes) => (await fetchKnowing(technician, body.etag, `?bytes=${bytes}`)).body;
  expect(await cutTo(200)).toMatchObject({ rows: body.rows.slice(0, 2), complete: false });
  expect(await cutTo(1)).toMatchObject({ rows: [], complete: false });
});

it('is built once for all who ask together, and shows the latest change', async () => {
  const { id } = (await admin.post('/assets', { tag: 'Z-1', name: 'Écran "4K"' })).body;
  const selects = vi.spyOn(desk.platform.db, 'selectFrom');
  onTestFinished(() => selects.mockRestore());
  const answers = await Promise.all(range(10).map((at) => (at % 2 ? admin : technician).get('/asset-index')));
  expect(selects.mock.calls.filter(([table]) => table === 'assets')).toHaveLength(1);
  for (const { body } of answers) expect(body.rows.at(-1)).toEqual([id, 'Z-1', null, 'Écran "4K"', null]);
});

it('is not sent again until something in it has changed', async () => {
  const { body, headers } = await technician.get('/asset-index');
  const [[id]] = body.rows;
  expect(headers.etag).toBe(body.etag);
  await admin.patch(`/assets/${id}`, { model: 'Not in the index' });
  expect((await fetchKnowing(technician, `W/${body.etag}`)).status).toBe(304);
  await admin.patch(`/assets/${id}`, { location: 'Cart 9' });
  expect((await fetchKnowing(technician, body.etag)).body.rows[0]).toContain('Cart 9');
});

it('is shared with neither another workspace nor someone who may not read assets', async () => {
  const { etag } = (await technician.get('/asset-index')).body;
  expect((await fetchKnowing(desk.as('requester'), etag)).status).toBe(403);
  expect((await fetchKnowing(desk.as('admin@other.example'), etag)).body).toMatchObject({ rows: [], complete: true });
});
