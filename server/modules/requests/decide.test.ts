import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { EQUIPMENT, FACILITIES, startRequestDesk } from './testing';

let desk;
beforeEach(async () => {
  desk = await startRequestDesk();
});
afterEach(() => desk.close());

const decide = (who, id, body = { decision: 'approved' }) => desk.as(who).post(`/requests/${id}/decision`, body);
const setApprovers = (...who) =>
  desk.administer(`/teams/${desk.approversTeamId}`, { memberIds: who.map((key) => desk.userIds[key]) });

async function decidersOf(id) {
  const deciders = [];
  for (const who of Object.keys(desk.userIds)) {
    const awaiting = await desk.listed(who, 'awaiting');
    expect((await desk.get(who, '/request-counts')).awaiting).toBe(awaiting.length);
    if (awaiting.includes(id)) deciders.push(who);
  }
  return deciders.sort();
}

test('acceptance 7: a student change awaits its approver, who cannot reject it without a note', async () => {
  const { id } = await desk.submit(await desk.studentChange());
  expect(await decidersOf(id)).toEqual(['approver', 'approver2']);
  expect((await desk.get('approver', '/widgets/pending-approvals')).value).toBe(1);
  for (const note of [undefined, '', ' \n\t', '\u00a0\u200b']) {
    const { status, body } = await decide('approver', id, { decision: 'rejected', note });
    expect([status, Object.keys(body.errors)]).toEqual([400, ['note']]);
  }

  const { body } = await decide('approver', id, { decision: 'rejected', note: 'Wrong student' });
  expect(body).toMatchObject({
    status: 'rejected',
    decisionNote: 'Wrong student',
    approverId: desk.userIds.approver,
    linkedTicketId: null,
  });
  expect(await decidersOf(id)).toEqual([]);
  expect(await desk.listed('approver2', 'decided')).toEqual([id]);
  expect(await desk.listed('requester', 'decided')).toEqual([]);
});

test('simultaneous approvals, rejection and cancellation give one outcome and at most one ticket', async () => {
  for (let round = 0; round < 12; round++) {
    const { id } = await desk.submit(EQUIPMENT);
    const moves = [
      () => decide('approver', id),
      () => decide('approver2', id, { decision: 'rejected', note: 'No budget' }),
      () => desk.as('requester').post(`/requests/${id}/cancel`),
      () => decide('approver2', id),
    ];
    const answers = await Promise.all(moves.map((_, at) => moves[(at + round) % moves.length]()));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);

    const { status, approverName, requesterName, timeline } = answers.find((answer) => answer.status === 200).body;
    for (const { body } of answers.filter((answer) => answer.status === 409)) {
      expect(body).toMatchObject({
        detail: `${approverName ?? requesterName} has already ${status} this request.`,
        current: { status },
      });
    }
    const tickets = await desk.db.selectFrom('tickets').select('id').where('requestId', '=', id).execute();
    expect(tickets).toHaveLength(status === 'approved' ? 1 : 0);
    expect(timeline.map(({ kind }) => kind)).toEqual(['submitted', status]);
  }
});

test('an approver who comes after a cancellation has been told of it, and is told again by name', async () => {
  const { id } = await desk.submit(EQUIPMENT);
  await desk.post('requester', `/requests/${id}/cancel`);
  expect(await desk.inbox('approver')).toEqual([
    'Equipment request awaits your approval',
    'Equipment request was cancelled',
  ]);
  expect((await decide('approver', id)).body.detail).toBe('Marisol Ortiz has already cancelled this request.');
});

describe('who decides', () => {
  test('is never the requester or the person concerned', async () => {
    const own = await desk.submit(EQUIPMENT, 'approver');
    const about = await desk.submit(await desk.departureOf('approver2'));
    expect([await decidersOf(own.id), await decidersOf(about.id)]).toEqual([['approver2'], ['approver']]);
    expect([(await decide('approver', own.id)).status, (await decide('approver2', about.id)).status]).toEqual([
      403, 404,
    ]);
  });

  test('is an admin when nobody in the team is eligible', async () => {
    const request = await desk.submit(await desk.departureOf('approver2'), 'approver');
    expect(request.waitingFor).toBe('admins');
    expect(await decidersOf(request.id)).toEqual(['admin']);
    expect(await desk.approve(request.id, 'admin')).toMatchObject({ status: 'approved', selfApproved: false });
  });

  test('is not a member of the team who lacks the permission', async () => {
    await setApprovers('requester2');
    const { id } = await desk.submit(EQUIPMENT);
    expect(await decidersOf(id)).toEqual(['admin']);
    expect((await desk.as('requester2').get(`/requests/${id}`)).status).toBe(404);
  });

  test('is the admin who submitted it only when there is no one else, and then it says so', async () => {
    const { id } = await desk.submit(EQUIPMENT, 'admin');
    expect((await decide('admin', id, { decision: 'approved', note: 'Mine' })).status).toBe(403);
    await setApprovers();
    expect(await desk.get('admin', `/requests/${id}`)).toMatchObject({ waitingFor: 'requester', canDecide: true });
    await desk.administer(`/users/${desk.userIds.dispatcher}`, { roles: ['admin'] });
    expect(await decidersOf(id)).toEqual(['dispatcher']);
    await desk.administer(`/users/${desk.userIds.dispatcher}`, { active: false });
    expect(await desk.approve(id, 'admin')).toMatchObject({ status: 'approved', selfApproved: true });
  });

  test('may be nobody, and then the requester is told once and the request waits for the next approver', async () => {
    await setApprovers();
    const { id, waitingFor } = await desk.submit(await desk.departureOf('admin'));
    expect([waitingFor, await decidersOf(id)]).toEqual(['nobody', []]);
    await setApprovers('requester2');
    expect(await desk.inbox('requester')).toEqual(['Employee change request has nobody to decide it']);
    await setApprovers('approver');
    expect(await desk.inbox('approver')).toEqual(['Employee change request awaits your approval']);
  });

  test('is the team that the type had when it was submitted', async () => {
    const earlier = await desk.submit(FACILITIES);
    const team = await desk.post('admin', '/teams', { name: 'Buildings', memberIds: [desk.userIds.approver2] });
    await desk.administer('/request-workflows/facilities', { teamId: team.id });
    const facilities = await desk.submit(FACILITIES);
    expect([await decidersOf(earlier.id), await decidersOf(facilities.id)]).toEqual([
      ['approver', 'approver2'],
      ['approver2'],
    ]);
    expect((await desk.as('approver').get(`/requests/${facilities.id}`)).status).toBe(404);
    await desk.as('admin').delete(`/teams/${team.id}`);
    expect(await decidersOf(facilities.id)).toEqual(['admin']);
  });
});

test('a new workspace sends decisions to admins and work to the queue of the matching kind', async () => {
  const admin = 'admin@other.example';
  const queues = Object.fromEntries((await desk.get(admin, '/queues')).items.map(({ id, name }) => [id, name]));
  const { items } = await desk.get(admin, '/request-workflows');
  expect(items.map(({ type, teamId, queueId }) => [type, teamId, queues[queueId]])).toEqual([
    ['equipment', null, 'IT Support'],
    ['facilities', null, 'Facilities'],
    ['employee_change', null, 'IT Support'],
    ['student_change', null, 'IT Support'],
  ]);
});

test("a workflow takes only an admin's edits, with the workspace's own teams and queues and the type's own kinds", async () => {
  const edit = async (who, body, type = 'equipment') =>
    (await desk.as(who).patch(`/request-workflows/${type}`, body)).status;
  expect(await edit('approver', { teamId: null })).toBe(403);
  expect(await edit('admin@other.example', { teamId: desk.approversTeamId })).toBe(400);
  expect(await edit('admin@other.example', { queueId: desk.queueIds.Facilities })).toBe(400);
  expect(await edit('admin', { steps: { hire: ['Say hello'] } })).toBe(400);
  expect(await edit('admin', {}, 'constructor')).toBe(404);
});

test('an approver who is invited later is told of what is waiting', async () => {
  const { id } = await desk.submit(EQUIPMENT);
  const email = 'registrar@demo.example';
  await desk.post('admin', '/users', { name: 'Rae Lin', email, roles: ['approver'], teamIds: [desk.approversTeamId] });
  expect((await desk.get(email, '/notifications')).items).toMatchObject([{ recordId: id, read: false }]);
});

test('the call to decide a request stops being unread once it is decided or cancelled', async () => {
  const [approved, cancelled, waiting] = [
    await desk.submit(EQUIPMENT),
    await desk.submit(EQUIPMENT),
    await desk.submit(EQUIPMENT),
  ];
  await desk.approve(approved.id);
  await desk.post('requester', `/requests/${cancelled.id}/cancel`);
  const { items } = await desk.get('approver2', '/notifications');
  expect(items.filter(({ read }) => !read)).toMatchObject([
    { recordId: cancelled.id, title: 'Equipment request was cancelled' },
    { recordId: waiting.id, title: 'Equipment request awaits your approval' },
  ]);
});
