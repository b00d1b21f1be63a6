import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { dumpRecords } from '../../testing/dump';
import { raiseAlert } from './alerts';
import { addService, recordCheck } from './services';

let desk;
let admin;
beforeAll(async () => {
  desk = await startTestServer({ seeded: true });
  admin = desk.as('admin');
});
afterAll(() => desk.close());

const itemsOf = async (who, path) => (await desk.as(who).get(path)).body.items;
const toldOf = async (id) =>
  (await desk.platform.db.selectFrom('notifications').select('userId').where('recordId', '=', id).execute()).map(
    ({ userId }) => userId,
  );

async function newMonitor(caller = admin) {
  const { id, secret } = (await caller.post('/monitoring-keys', { name: 'Network monitor' })).body;
  const headers = { authorization: `Bearer ${secret}` };
  return { id, headers, send: (path, body) => desk.visitor.post(`/monitoring/${path}`, body, headers) };
}

test('each widget counts the list that it opens, and a stale check needs attention', async () => {
  const health = (await desk.as('requester').get('/widgets/service-health')).body;
  const troubled = await itemsOf('requester', '/services?attention=true');
  expect(troubled.map(({ service }) => service)).toEqual(['Campus Wi-Fi', 'Phone system', 'Printing']);
  expect(health.value).toBe(troubled.length);

  for (let number = 0; number < 6; number++)
    await admin.post('/alerts', { severity: 'info', title: `Notice ${number}` });
  const latest = (await desk.as('technician').get('/widgets/latest-alerts')).body;
  const open = await itemsOf('technician', '/alerts?acknowledged=false');
  expect(latest.value).toBe(open.length);
  expect(latest.items).toEqual(open.slice(0, 5));
  expect(latest.items.map(({ severity }) => severity)).toEqual(['critical', 'warning', 'info', 'info', 'info']);
});

test.each(['acknowledged=false&', ''])('alerts of ?%s come in one order, however they are paged', async (filter) => {
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await admin.get(`/alerts?${filter}limit=2${cursor && `&cursor=${cursor}`}`);
    paged.push(...body.items);
    cursor = body.nextCursor;
  }
  expect(paged).toEqual(await itemsOf('admin', `/alerts?${filter}`));
  expect(paged[0].severity).toBe(filter ? 'critical' : 'info');
});

test('only its own user takes an acknowledgement back', async () => {
  const { id } = (await admin.post('/alerts', { severity: 'info', title: 'Door sensor' })).body;
  await desk.as('technician').post(`/alerts/${id}/ack`);
  expect((await admin.delete(`/alerts/${id}/ack`)).status).toBe(403);
  const { body } = await desk.as('technician').delete(`/alerts/${id}/ack`);
  expect(body).toMatchObject({ acknowledgedBy: null, acknowledgedAt: null });
});

test.each(['/services', '/alerts'])('the pages of %s add up to the list', async (path) => {
  const first = (await admin.get(`${path}?limit=2`)).body;
  const rest = await itemsOf('admin', `${path}?cursor=${first.nextCursor}`);
  expect([...first.items, ...rest]).toEqual(await itemsOf('admin', path));
});

test('acceptance 11: acknowledging names the user and takes the alert off the widget, and the first one stands', async () => {
  const { id } = (await admin.post('/alerts', { severity: 'critical', title: 'Server room is hot' })).body;
  const onWidget = async () => (await itemsOf('technician', '/widgets/latest-alerts')).some((alert) => alert.id === id);
  expect(await onWidget()).toBe(true);
  const answer = await desk.as('technician').post(`/alerts/${id}/ack`);
  expect(answer).toMatchObject({ status: 200, body: { acknowledgedBy: desk.userIds.technician } });
  expect(await onWidget()).toBe(false);
  expect((await desk.as('dispatcher').post(`/alerts/${id}/ack`)).body).toEqual(answer.body);
});

test('a requester sees no alerts, and a technician manages nothing', async () => {
  const [{ id }] = await itemsOf('admin', '/alerts');
  const [requester, technician] = [desk.as('requester'), desk.as('technician')];
  const answers = [
    await requester.get('/alerts'),
    await requester.get(`/alerts/${id}`),
    await requester.get('/widgets/latest-alerts'),
    await requester.post(`/alerts/${id}/ack`),
    await technician.post('/alerts', { severity: 'info', title: 'Hello' }),
    await technician.post('/services', { service: 'Bells', state: 'outage' }),
    await technician.post('/monitoring-keys', { name: 'Mine' }),
  ];
  expect(answers.map(({ status }) => status)).toEqual(answers.map(() => 403));
});

test('an alert reaches those who may see it, except whoever raised it', async () => {
  const { id } = (await admin.post('/alerts', { severity: 'warning', title: 'Boiler pressure is low' })).body;
  const expected = ['dispatcher', 'technician', 'technician2', 'facilities'].map((who) => desk.userIds[who]);
  expect((await toldOf(id)).sort()).toEqual(expected.sort());
});

test('an admin adds, sets and removes a service, whose alerts stay', async () => {
  const { id } = (await admin.post('/services', { service: 'Bells', state: 'operational' })).body;
  expect((await admin.post('/services', { service: 'BELLS', state: 'outage' })).body.errors).toHaveProperty('service');
  const fields = { service: 'Bell system', state: 'outage', message: 'Silent in the east wing' };
  expect((await admin.put(`/services/${id}`, fields)).body).toMatchObject(fields);
  const alert = (await admin.post('/alerts', { severity: 'info', title: 'Silent', serviceId: id })).body;
  expect(alert.serviceName).toBe('Bell system');
  await admin.delete(`/services/${id}`);
  expect((await admin.get(`/alerts/${alert.id}`)).body).toMatchObject({ title: 'Silent', serviceId: null });
});

test('a key is given once and stored nowhere', async () => {
  const make = () => admin.post('/monitoring-keys', { name: 'Uptime' }, { 'idempotency-key': 'uptime' });
  const { secret } = (await make()).body;
  expect((await make()).body.code).toBe('shown_once');
  expect(JSON.stringify([await dumpRecords(desk.platform), await itemsOf('admin', '/monitoring-keys')])).not.toContain(
    secret,
  );
});

test('a key reports to its own workspace, does nothing else, and stops when revoked', async () => {
  const monitor = await newMonitor();
  const check = { service: 'phone SYSTEM', state: 'degraded', freshMinutes: 5 };
  expect((await monitor.send('checks', check)).status).toBe(204);
  await (await newMonitor(desk.as('admin@other.example'))).send('checks', { ...check, state: 'outage' });
  const phones = (await itemsOf('admin', '/services')).filter(({ service }) => /phone/i.test(service));
  expect(phones).toMatchObject([{ service: 'Phone system', state: 'degraded' }]);
  expect(Date.parse(phones[0].staleAt) - Date.parse(phones[0].lastCheckedAt)).toBe(300_000);

  for (const path of ['/services', '/alerts', '/tickets', '/me', '/monitoring-keys']) {
    expect((await desk.visitor.get(path, monitor.headers)).status).toBe(401);
  }
  expect((await admin.post('/monitoring/checks', check)).status).toBe(401);
  expect((await desk.visitor.post('/monitoring/checks', check)).status).toBe(401);
  await admin.delete(`/monitoring-keys/${monitor.id}`);
  expect((await monitor.send('checks', check)).status).toBe(401);
});

test('a key that is made again after a lost answer replaces the first, unless that one is in use', async () => {
  const id = crypto.randomUUID();
  const make = (key) => admin.post('/monitoring-keys', { id, name: 'Twice' }, { 'idempotency-key': key });
  const check = ({ body }) =>
    desk.visitor.post(
      '/monitoring/checks',
      { service: 'Printing', state: 'degraded' },
      { authorization: `Bearer ${body.secret}` },
    );
  const lost = await make('first');
  expect((await make('first')).body.code).toBe('shown_once');
  const made = await make('second');
  expect((await itemsOf('admin', '/monitoring-keys')).filter(({ name }) => name === 'Twice')).toHaveLength(1);
  expect([(await check(lost)).status, (await check(made)).status]).toEqual([401, 204]);
  expect((await make('third')).status).toBe(409);
});

test('a repeated alert is counted and told once, also after it is acknowledged, until it gets worse', async () => {
  const monitor = await newMonitor();
  const raise = async (severity, title) =>
    (await monitor.send('alerts', { severity, title, fingerprint: 'disk' })).body;
  const [{ id }] = await Promise.all([raise('warning', 'Disk at 90%'), raise('warning', 'Disk at 91%')]);
  await admin.post(`/alerts/${id}/ack`);
  expect(await raise('warning', 'Disk at 92%')).toEqual({ id, occurrences: 3 });
  expect(await toldOf(id)).toHaveLength(5);
  expect((await raise('critical', 'Disk full')).id).not.toBe(id);
});

test('an acknowledged problem that returns after a quiet hour is a new alert', async () => {
  const alert = { severity: 'warning', title: 'Backup failed' };
  const { id } = await desk.act('admin', 61, (change) => raiseAlert(change, alert));
  await admin.post(`/alerts/${id}/ack`);
  expect((await (await newMonitor()).send('alerts', alert)).body.occurrences).toBe(1);
});

test('an acknowledged outage that returns after its service recovered is a new alert', async () => {
  const monitor = await newMonitor();
  const alert = { severity: 'critical', title: 'No answer' };
  const check = (minutesAgo, state) =>
    desk.act('admin', minutesAgo, (change) => recordCheck(change, { service: 'Library catalog', state }));
  const serviceId = await check(20, 'outage');
  const { id } = await desk.act('admin', 20, (change) => raiseAlert(change, { ...alert, serviceId }));
  await check(10, 'operational');
  await admin.post(`/alerts/${id}/ack`);
  const raise = async () => (await monitor.send('alerts', { ...alert, service: 'Library catalog' })).body;
  const second = await raise();
  expect(second.occurrences).toBe(1);
  await admin.post(`/alerts/${second.id}/ack`);
  await check(0, 'operational');
  expect(await raise()).toEqual({ id: second.id, occurrences: 2 });
});

test('a state that was set by hand needs no attention, however long it has stood', async () => {
  const id = await desk.act('admin', 90 * 24 * 60, (change) =>
    addService(change, { service: 'Intercom', state: 'operational' }),
  );
  expect(await itemsOf('requester', '/services?attention=false')).toContainEqual(
    expect.objectContaining({ id, staleAt: null }),
  );
});

test('a key is refused while the module is off', async () => {
  const monitor = await newMonitor();
  await desk.platform.db.updateTable('workspaces').set({ enabledModules: '[]' }).execute();
  expect((await monitor.send('alerts', { severity: 'info', title: 'Hello' })).body.code).toBe('module_disabled');
});
