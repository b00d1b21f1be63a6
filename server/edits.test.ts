import { MODULES } from '@schooldesk/contract/permissions';
import { describe, expect, test } from 'vitest';
import { ticketDesk } from './testing/tickets';

const { desk, open, read, set } = ticketDesk();
const admin = () => desk.as('admin');
const made = async (path, body) => `${path}/${(await admin().post(path, body)).body.id}`;
const definition = { measure: 'tickets', groupBy: 'queue', period: 'month' };

// Each row: how it is saved, where, what both admins opened, and what each of them changed.
test.each([
  [
    'patch',
    '/licenses',
    { product: 'Maps', seatsTotal: 5, seatsUsed: 1, expiresOn: '2037-01-01' },
    { seatsUsed: 2 },
    { seatsTotal: 9 },
  ],
  [
    'put',
    '/services',
    { service: 'Wi-Fi', state: 'operational', message: null },
    { state: 'degraded' },
    { service: 'Wireless' },
  ],
  ['put', '/saved-replies', { title: 'Hello', body: 'Hi' }, { body: 'Good morning' }, { title: 'Greeting' }],
  [
    'put',
    '/reports',
    { name: 'Load', definition },
    { definition: { ...definition, period: 'week' } },
    { name: 'Work' },
  ],
  ['patch', '/assets', { tag: 'Z-1', name: 'Cart', status: 'in_use' }, { name: 'Trolley' }, { tag: 'Z-2' }],
  ['patch', '/people', { name: 'Ada Byron', kind: 'staff', role: null }, { role: 'Teacher' }, { name: 'Ada King' }],
])('%s %s keeps a change that its author had not seen', async (method, list, seen, theirs, mine) => {
  const path = await made(list, seen);
  await admin()[method](path, { ...seen, ...theirs });
  expect((await admin()[method](path, { ...seen, ...mine, seen })).body).toMatchObject({ ...theirs, ...mine });
});

test.each([
  [
    '/workspace',
    { displayName: 'School', timeZone: 'UTC', enabledModules: [...MODULES] },
    { timeZone: 'Europe/Oslo' },
    { displayName: 'Academy' },
  ],
  ['/sign-in-policy', { localSignIn: true, requireSecondFactor: false, help: '' }, { help: 'Ring us' }, {}],
  ['/ticket-settings', { opensAt: '08:00', autoCloseDays: 7 }, { opensAt: '07:30' }, { autoCloseDays: 9 }],
])('put %s keeps a change that its author had not seen', async (path, seen, theirs, mine) => {
  await admin().put(path, { ...seen, ...theirs });
  expect((await admin().put(path, { ...seen, ...mine, seen })).body).toMatchObject({ ...theirs, ...mine });
});

test('patch /recurring-tickets keeps a change that its author had not seen', async () => {
  const every = { count: 1, unit: 'week' };
  const seen = { subject: 'Mow', queueId: desk.queueIds.Facilities, startsOn: '2999-01-01', every };
  const path = await made('/recurring-tickets', seen);
  await admin().patch(path, { subject: 'Rake' });
  const { body } = await admin().patch(path, { ...seen, paused: true, seen });
  expect(body).toMatchObject({ subject: 'Rake', paused: true });
});

describe('members', () => {
  test.each([
    ['/queues', { name: 'Phones', kind: 'other' }],
    ['/teams', { name: 'Office' }],
  ])('of %s are added and removed, not replaced', async (list, fields) => {
    const { technician, technician2, facilities } = desk.userIds;
    const seen = { memberIds: [technician, facilities] };
    const path = await made(list, { ...fields, ...seen });
    await admin().patch(path, { memberIds: [technician, facilities, technician2] });
    const { members } = (await admin().patch(path, { memberIds: [technician], seen })).body;
    expect(members.map(({ id }) => id).sort()).toEqual([technician, technician2].sort());
  });

  test('who joined meanwhile keep their tickets', async () => {
    const { technician, technician2 } = desk.userIds;
    const { body: queue } = await admin().post('/queues', { name: 'Labs', kind: 'other', memberIds: [technician] });
    await admin().patch(`/queues/${queue.id}`, { memberIds: [technician, technician2] });
    const ticket = await open({ queueId: queue.id });
    await set('technician2', ticket.id, 'assignee', technician2);
    await admin().patch(`/queues/${queue.id}`, { memberIds: [], seen: { memberIds: [technician] } });
    expect((await read(ticket.id)).assigneeId).toBe(technician2);
  });

  test('who cannot do the work are marked', async () => {
    const { approver, requester2, technician } = desk.userIds;
    await admin().patch(`/users/${requester2}`, { active: false });
    const marksIn = async (list, fields) => {
      const { body } = await admin().post(list, { ...fields, memberIds: [approver, requester2, technician] });
      return [approver, requester2, technician].map((id) => body.members.find((member) => member.id === id).unable);
    };
    expect(await marksIn('/teams', { name: 'HR' })).toEqual([undefined, 'deactivated', 'lacks_role']);
    expect(await marksIn('/queues', { name: 'AV', kind: 'it' })).toEqual(['lacks_role', 'deactivated', undefined]);
  });
});

test("a workflow's steps are in order, so two changes of one list conflict", async () => {
  const path = '/request-workflows/equipment';
  await admin().patch(path, { steps: { default: ['Order', 'Tag'] } });
  const late = await admin().patch(path, { steps: { default: ['Buy'] }, seen: { steps: { default: ['Order'] } } });
  expect(late.body).toMatchObject({
    status: 409,
    errors: { 'steps.default': 'Someone else has changed this to “Order, Tag”. Save again to replace it.' },
    current: { steps: { default: ['Order', 'Tag'] } },
  });
});

test('two edits that are invalid together are refused', async () => {
  const seen = { opensAt: '08:00', closesAt: '16:00' };
  await admin().put('/ticket-settings', { ...seen, opensAt: '13:00' });
  expect((await admin().put('/ticket-settings', { ...seen, closesAt: '12:00', seen })).body.errors).toHaveProperty(
    'closesAt',
  );
});

test("a user's roles and a role's permissions merge", async () => {
  const user = `/users/${desk.userIds.approver2}`;
  await admin().patch(user, { roles: ['approver', 'technician'] });
  const edit = { roles: ['requester'], seen: { roles: ['approver'] } };
  expect((await admin().patch(user, edit)).body.roles).toEqual(['requester', 'technician']);

  await admin().put('/roles/approver', { permissions: ['requests.decide', 'people.read'] });
  const { body } = await admin().put('/roles/approver', {
    permissions: [],
    seen: { permissions: ['requests.decide'] },
  });
  expect(body.permissions).toEqual(['people.read']);
});

test('sign-on settings merge, but a secret goes to no client that its author has not seen', async () => {
  const put = (body) => admin().put('/sso-settings', body);
  const client = { enabled: false, issuer: 'http://127.0.0.1:9', clientId: 'desk' };
  const blank = (await admin().get('/sso-settings')).body;
  const { body: seen } = await put({
    ...blank,
    ...client,
    requiredClaim: 'hd',
    requiredValues: 'a',
    clientSecret: 'one',
  });
  await put({ ...seen, clientId: 'other', clientSecret: 'two' });
  expect((await put({ ...seen, groupsClaim: 'teams', seen })).body).toMatchObject({
    clientId: 'other',
    groupsClaim: 'teams',
  });
  expect((await put({ ...seen, clientSecret: 'three', seen })).status).toBe(409);
});

test('a longer absence keeps the cover that someone chose meanwhile', async () => {
  const [{ id }, cover] = (await admin().get('/queues')).body.items.find(({ members }) => members.length > 1).members;
  const seen = { until: '2099-01-01', coverId: null };
  await admin().put(`/users/${id}/away`, { ...seen, coverId: cover.id });
  const saved = await admin().put(`/users/${id}/away`, { ...seen, until: '2099-01-08', seen });
  expect(saved.body).toMatchObject({ until: '2099-01-08', coverId: cover.id });
  await admin().delete(`/users/${id}/away`);
});
