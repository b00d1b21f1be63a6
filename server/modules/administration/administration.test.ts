import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';

let desk;
beforeAll(async () => {
  desk = await startTestServer();
});
afterAll(() => desk.close());

const settings = { displayName: 'Lakeside', timeZone: 'America/Chicago', enabledModules: ['knowledge'] };

test('only an admin changes the workspace', async () => {
  expect((await desk.as('dispatcher').put('/workspace', settings)).status).toBe(403);
});

test.each([
  ['timeZone', { timeZone: 'Mars/Olympus' }],
  ['enabledModules', { enabledModules: ['requests'] }],
])('a wrong %s is named', async (field, wrong) => {
  const { body } = await desk.as('admin').put('/workspace', { ...settings, ...wrong });
  expect(Object.keys(body.errors)).toEqual([field]);
});

test('turning tickets off refuses them at once, and turning them on again shows them as they were', async () => {
  const technician = desk.as('technician');
  const { id } = (await technician.post('/tickets', { subject: 'Mine' })).body;
  await technician.post(`/tickets/${id}/status-changes`, { field: 'assignee', to: desk.userIds.technician });

  expect((await desk.as('admin').put('/workspace', settings)).body).toMatchObject(settings);
  expect((await technician.get('/tickets')).body.code).toBe('module_disabled');
  await desk.as('admin').patch(`/users/${desk.userIds.technician}`, { roles: ['technician', 'approver'] });

  await desk.as('admin').put('/workspace', { ...settings, enabledModules: ['tickets'] });
  expect((await technician.get(`/tickets/${id}`)).body.assigneeId).toBe(desk.userIds.technician);
});
