import { MEASURES } from '@schooldesk/contract/reports/rules';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { upload } from '../../testing/uploads';
import { startRequestDesk } from './testing';

let desk;
beforeEach(async () => {
  desk = await startRequestDesk();
});
afterEach(() => desk.close());

const PLACES = [
  ...['mine', 'awaiting', 'decided', 'all'].map((view) => `/requests?view=${view}`),
  ...['/request-counts', '/tickets', '/ticket-counts', '/ticket-locations'],
  ...['departure', 'withdrawal', 'nunez', '%231'].map((q) => `/tickets?q=${q}`),
  ...['/notifications', '/notification-count', '/timer', '/search?q=nunez'],
  ...['my-open', 'unassigned', 'overdue', 'pending-approvals'].map((key) => `/widgets/${key}`),
];

/** All that a user can find out by looking round. */
async function lookRound(who, personId) {
  const seen = { inbox: await desk.inbox(who) };
  for (const path of [...PLACES, `/tickets?personId=${personId ?? (await desk.personIdOf(who))}`, '/audit']) {
    const { generatedAt: _generatedAt, ...body } = (await desk.as(who).get(path)).body;
    seen[path] = body;
  }
  for (const { id, name } of (await desk.as(who).get('/reports')).body.items ?? []) {
    seen[name] = (await desk.post(who, `/reports/${id}/run`)).rows;
  }
  return seen;
}

async function saveEveryReport() {
  for (const [measure, { groupings }] of Object.entries(MEASURES)) {
    for (const groupBy of groupings) {
      const definition = { measure, groupBy, period: 'all' };
      await desk.post('admin', '/reports', { name: `${measure} by ${groupBy}`, definition });
    }
  }
}

async function changeRole(role, change) {
  const { permissions } = (await desk.get('admin', '/roles')).items.find(({ name }) => name === role);
  expect((await desk.as('admin').put(`/roles/${role}`, { permissions: change(permissions) })).status).toBe(200);
}

const setMembers = (queue, ...who) =>
  desk.administer(`/queues/${desk.queueIds[queue]}`, { memberIds: who.map((key) => desk.userIds[key]) });
const approvedDeparture = async (who) => desk.approve((await desk.submit(await desk.departureOf(who))).id);
const statusOf = async (who, path) => (await desk.as(who).get(path)).status;

test.each(['technician2', 'dispatcher', 'admin', 'approver2'])(
  '%s learns nothing of a change about them, at any step',
  async (who) => {
    await saveEveryReport();
    const before = await lookRound(who);
    const departure = await desk.departureOf(who);
    const { id } = await desk.submit({
      ...departure,
      formData: { ...departure.formData, effectiveDate: '2020-01-06' },
    });
    await desk.post('requester', `/requests/${id}/comments`, { body: 'Please be discreet' });
    const file = await upload(desk.as('requester'), { parentType: 'request', parentId: id });
    expect(file.status).toBe(201);
    expect(await lookRound(who)).toEqual(before);

    const { linkedTicketId, toCollect } = await desk.approve(id);
    expect(await lookRound(who)).toEqual(before);
    const assignment = { field: 'assignee', to: desk.userIds[who] };
    expect((await desk.as('technician').post(`/tickets/${linkedTicketId}/status-changes`, assignment)).status).toBe(
      400,
    );
    await desk.take(linkedTicketId);
    await desk.post('technician', `/requests/${id}/check-in`, { assetId: toCollect[0].id });
    await desk.post('technician', `/tickets/${linkedTicketId}/time-entries`, { minutes: 15 });
    await desk.resolve(linkedTicketId);
    await desk.post('technician', `/requests/${id}/record-change`);
    await desk.post('requester', '/tickets', { subject: 'Departure: keys', followUpOfId: linkedTicketId });

    expect(await lookRound(who)).toEqual(before);
    for (const path of [`/requests/${id}`, `/tickets/${linkedTicketId}`, `/attachments/${file.body.id}/content`]) {
      expect(await statusOf(who, path)).toBe(404);
    }
  },
);

test.each(['student', 'employee'])('no outsider finds a trace of one %s change, even with reports', async (kind) => {
  await saveEveryReport();
  for (const role of ['requester', 'technician', 'approver'])
    await changeRole(role, (held) => [...held, 'reports.read']);
  await desk.administer(`/users/${desk.userIds.approver2}`, { teamIds: [] });
  const change = await (kind === 'student' ? desk.studentChange() : desk.departureOf('dispatcher'));
  const look = (who) => lookRound(who, change.formData.personId);
  const outsiders = () => Promise.all(['facilities', 'requester2', 'approver2'].map(look));
  const [before, queueBefore] = [await outsiders(), await look('technician2')];

  const { id } = await desk.submit(change);
  await desk.post('requester', `/requests/${id}/comments`, { body: 'Please be discreet' });
  expect([await outsiders(), await look('technician2')]).toEqual([before, queueBefore]);
  const { linkedTicketId } = await desk.approve(id);
  expect(await outsiders()).toEqual(before);
  await desk.take(linkedTicketId);
  await desk.post('technician', `/tickets/${linkedTicketId}/time-entries`, { minutes: 15 });
  await desk.resolve(linkedTicketId);
  expect(await outsiders()).toEqual(before);
  expect(await look('technician2')).toMatchObject({
    '/tickets?q=%231': { items: [{ id: linkedTicketId }] },
    'minutes by queue': [['IT Support', 15]],
    'requests by status': [['Fulfilled', 1]],
  });
});

test('an employee follows a change that they submitted about themselves, but does not decide it', async () => {
  const { id, canDecide, confidential } = await desk.submit(await desk.departureOf('approver2'), 'approver2');
  expect({ canDecide, confidential }).toEqual({ canDecide: false, confidential: false });
  const { linkedTicketId } = await desk.approve(id);
  expect(await statusOf('approver2', `/tickets/${linkedTicketId}`)).toBe(200);
});

test('a new hire who is later made an admin does not find the request that hired them', async () => {
  const { id, linkedTicketId } = await desk.fulfil(desk.hire({ details: { note: 'Second choice' } }));
  const email = 'devon@demo.example';
  await desk.post('technician', `/requests/${id}/record-change`, { email });
  await desk.post('admin', '/users', { name: 'Devon Clarke', email, roles: ['admin'] });
  expect([await statusOf(email, `/requests/${id}`), await statusOf(email, `/tickets/${linkedTicketId}`)]).toEqual([
    404, 404,
  ]);
  expect(JSON.stringify(await desk.get(email, '/audit'))).not.toContain(id);
  expect(JSON.stringify(await desk.get('admin', '/audit'))).toContain(id);
});

test('nor does one who gets their account first, and their record is then completed, not doubled', async () => {
  const turnedDown = await desk.submit(desk.hire());
  await desk.post('approver', `/requests/${turnedDown.id}/decision`, { decision: 'rejected', note: 'Keep looking' });
  const { id, linkedTicketId } = await desk.approve((await desk.submit(desk.hire({ details: { role: 'CTO' } }))).id);
  const other = await desk.submit(desk.hire({ newPersonName: 'Devon Clark' }));
  const email = 'devon@demo.example';
  const { personId } = await desk.post('admin', '/users', { name: 'devon clarke', email, roles: ['admin'] });
  expect(await desk.listed(email, 'all')).toEqual([other.id]);
  expect(await statusOf(email, `/tickets/${linkedTicketId}`)).toBe(404);
  expect(JSON.stringify(await desk.get(email, '/audit'))).not.toMatch(new RegExp(`${id}|${turnedDown.id}`));

  await desk.take(linkedTicketId);
  await desk.resolve(linkedTicketId);
  await desk.post('technician', `/requests/${id}/record-change`, { externalId: 'E0300', email });
  expect(await desk.person('E0300')).toMatchObject({ id: personId, email, role: 'CTO' });
  expect(await desk.listed(email, 'all')).toEqual([other.id]);
});

test("no notification, ticket subject or log entry carries a student's name", async () => {
  await desk.fulfil(await desk.studentChange({ changeKind: 'name_change', details: { newName: 'Josie Núñez' } }));
  const { id } = await desk.fulfil(
    await desk.studentChange({ changeKind: 'enrollment', personId: undefined, newPersonName: 'Ana Núñez' }),
  );
  await desk.post('requester', `/requests/${id}/comments`, { body: 'Thanks from the Núñez family' });
  await desk.post('technician', `/requests/${id}/record-change`);
  for (const [table, column] of [
    ['notifications', 'details'],
    ['tickets', 'subject'],
    ['auditEntries', 'summary'],
  ]) {
    const rows = await desk.db.selectFrom(table).select(column).execute();
    expect(rows).not.toHaveLength(0);
    expect(JSON.stringify(rows)).not.toMatch(/Núñez|Jos|Ana\b/);
  }
});

test('someone who can no longer see a request hears no more of it', async () => {
  const { id } = await desk.approve((await desk.submit(await desk.studentChange())).id);
  await desk.post('technician2', `/requests/${id}/comments`, { body: 'Which day?' });
  await setMembers('IT Support', 'technician');
  const before = await desk.inbox('technician2');
  await desk.post('requester', `/requests/${id}/comments`, { body: 'Friday' });
  expect(await desk.inbox('technician2')).toEqual(before);
  expect(await statusOf('technician2', `/requests/${id}`)).toBe(404);
  expect((await desk.inbox('approver')).at(-1)).toBe('Student change request has a new comment');
});

describe('a ticket that is hidden from the only technician of its queue', () => {
  test('goes to whoever approved it, who may work that ticket and no other', async () => {
    await setMembers('IT Support', 'technician');
    const other = await desk.post('requester', '/tickets', { subject: 'Projector', description: '', kind: 'it' });
    const { id, linkedTicketId, ticket, toCollect } = await approvedDeparture('technician');
    expect(ticket).toMatchObject({ assigneeName: 'Priya Raman', canOpen: true });
    expect(await desk.inbox('approver')).toContain(`#${ticket.number} was assigned to you`);
    await desk.post('approver', `/requests/${id}/check-in`, { assetId: toCollect[0].id });
    await desk.resolve(linkedTicketId, undefined, 'approver');
    expect((await desk.post('approver', `/requests/${id}/record-change`)).status).toBe('fulfilled');
    expect([
      await statusOf('approver', `/tickets/${other.id}`),
      await statusOf('approver2', `/tickets/${linkedTicketId}`),
    ]).toEqual([404, 404]);
  });

  test('does so too in a school whose only admin is all of its IT staff', async () => {
    await setMembers('IT Support');
    await desk.administer(`/users/${desk.userIds.dispatcher}`, { active: false });
    expect((await approvedDeparture('admin')).ticket.assigneeName).toBe('Priya Raman');
  });

  test('is handed over when the last colleague leaves, and taken back when the approver stops approving', async () => {
    const { id, linkedTicketId, ticket } = await approvedDeparture('technician');
    expect(ticket).toMatchObject({ assigneeName: null, canOpen: false });
    await desk.take(linkedTicketId, 'technician2');
    await desk.administer(`/users/${desk.userIds.technician2}`, { active: false });
    expect(await desk.get('approver', `/tickets/${linkedTicketId}`)).toMatchObject({
      assigneeName: 'Priya Raman',
      canWork: true,
    });

    await desk.administer(`/users/${desk.userIds.approver}`, { roles: ['requester'] });
    expect([
      await statusOf('approver', `/tickets/${linkedTicketId}`),
      await statusOf('approver', `/requests/${id}`),
    ]).toEqual([404, 404]);
    expect((await desk.get('dispatcher', `/tickets/${linkedTicketId}`)).assigneeId).toBeNull();
  });

  test('has someone to work it when it is reopened after the last colleague has left', async () => {
    const { linkedTicketId } = await approvedDeparture('technician');
    await desk.take(linkedTicketId, 'technician2');
    await desk.resolve(linkedTicketId, undefined, 'technician2');
    await desk.administer(`/users/${desk.userIds.technician2}`, { active: false });
    await desk.post('requester', `/tickets/${linkedTicketId}/messages`, { body: 'The badge works', internal: false });
    expect(await desk.get('approver', `/tickets/${linkedTicketId}`)).toMatchObject({
      status: 'open',
      assigneeName: 'Priya Raman',
    });
  });

  test('goes back to a colleague who has joined, when the approver stops approving', async () => {
    await setMembers('IT Support', 'technician');
    const { linkedTicketId, ticket } = await approvedDeparture('technician');
    await setMembers('IT Support', 'technician', 'technician2');
    await desk.administer(`/users/${desk.userIds.approver}`, { roles: ['requester'] });
    expect((await desk.get('technician2', `/tickets/${linkedTicketId}`)).assigneeId).toBeNull();
    expect(await desk.inbox('technician2')).toEqual([`#${ticket.number} is back in its queue`]);
    expect(await desk.inbox('technician')).toEqual([]);
  });

  test('holds up no deactivation while tickets are turned off, and is handed over once they are on', async () => {
    const enable = (...enabledModules) =>
      desk.as('admin').put('/workspace', { displayName: 'Demo', timeZone: 'UTC', enabledModules });
    const { id } = await approvedDeparture('technician');
    await enable('knowledge');
    await desk.administer(`/users/${desk.userIds.technician2}`, { active: false });
    await enable('tickets', 'requests');
    expect((await desk.get('approver', `/requests/${id}`)).ticket.assigneeName).toBe('Priya Raman');
  });

  test('is left to dispatchers by an approver who may not use tickets', async () => {
    await setMembers('IT Support', 'technician');
    await changeRole('approver', (held) => held.filter((permission) => permission !== 'tickets.ask'));
    const { linkedTicketId } = await approvedDeparture('technician');
    expect(await desk.get('dispatcher', `/tickets/${linkedTicketId}`)).toMatchObject({ assigneeId: null });
  });

  test('has its follow-ups handed over too, from before and after the last colleague left', async () => {
    const followUp = (followUpOfId) => desk.post('requester', '/tickets', { subject: 'The keys', followUpOfId });
    const before = await followUp((await approvedDeparture('technician')).linkedTicketId);
    expect(before.assigneeId).toBeNull();
    await setMembers('IT Support', 'technician');
    for (const { id } of [before, await followUp(before.id)]) {
      expect((await desk.get('approver', `/tickets/${id}`)).assigneeName).toBe('Priya Raman');
      expect(await statusOf('technician', `/tickets/${id}`)).toBe(404);
    }
  });

  test('is handed over when it is moved to that queue', async () => {
    const { linkedTicketId } = await approvedDeparture('facilities');
    await desk.setTicket('dispatcher', linkedTicketId, { field: 'queue', to: desk.queueIds.Facilities });
    expect((await desk.get('approver', `/tickets/${linkedTicketId}`)).assigneeName).toBe('Priya Raman');
  });
});
