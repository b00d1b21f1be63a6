import { describe, expect, test } from 'vitest';
import { signInDeskForEachTest } from '../../testing/accounts';
import { createPerson } from '../people/service';

let desk;
const { login, isSignedIn } = signInDeskForEachTest((started) => (desk = started));

const admin = () => desk.as('admin');
const invite = (user) =>
  admin().post('/users', { name: 'José Núñez', email: 'jose@demo.example', roles: ['requester'], ...user });
const edit = (who, body, by = 'admin') => desk.as(by).patch(`/users/${desk.userIds[who]}`, body);
const names = async (query) => (await admin().get(`/users?${query}`)).body.items.map(({ name }) => name);
const summaries = async () => (await admin().get('/audit?kind=changes')).body.items.map(({ summary }) => summary);

test.each(['requester', 'technician', 'dispatcher', 'approver'])('a %s can administer nothing', async (who) => {
  const user = `/users/${desk.userIds[who]}`;
  const calls = [
    ...['/users', user, '/teams', '/roles', '/audit', '/sign-in-policy'].map((path) => ['GET', path]),
    ['POST', '/users', { name: 'Me', email: 'me@demo.example', roles: ['admin'] }],
    ['PATCH', user, { roles: ['admin'] }],
    ['POST', `/users/${desk.userIds.admin}/links`],
    ['DELETE', `${user}/authenticator`],
    ['DELETE', `${user}/sessions`],
    ['POST', '/teams', { name: 'Mine' }],
    ['PATCH', `/teams/${desk.approversTeamId}`, { memberIds: [desk.userIds[who]] }],
    ['DELETE', `/teams/${desk.approversTeamId}`],
    ['PUT', `/roles/${who}`, { permissions: ['workspace.administer'] }],
    ['PUT', '/sign-in-policy', { localSignIn: true, requireSecondFactor: false, help: '' }],
  ];
  for (const [method, path, body] of calls)
    expect((await desk.as(who).send(method, path, body)).status, path).toBe(403);
});

describe('inviting', () => {
  test('gives roles, teams and queues, and is audited', async () => {
    const groups = {
      roles: ['technician', 'approver'],
      teamIds: [desk.approversTeamId],
      queueIds: [desk.queueIds.Facilities],
    };
    const { status, body } = await invite({ email: 'JOSE@Demo.Example', ...groups });
    expect(status).toBe(201);
    expect(body).toMatchObject({ email: 'jose@demo.example', status: 'invited', hasPassword: false, ...groups });
    expect(await summaries()).toContain('Invited José Núñez (jose@demo.example) as technician, approver');
  });

  test("takes the directory's staff record with that email, and never a student's", async () => {
    const listed = (kind, email) =>
      desk.act('admin', 0, (change) => createPerson(change, { name: 'Listed', kind, email }));
    const [staff, student] = [
      await listed('staff', 'jose@demo.example'),
      await listed('student', 'pupil@demo.example'),
    ];
    expect((await invite()).body.personId).toBe(staff);
    expect((await invite({ email: 'pupil@demo.example' })).body.personId).not.toBe(student);
  });

  test("refuses a taken email, no role and another workspace's team, each at its field", async () => {
    const foreign = (await desk.as('admin@other.example').post('/teams', { name: 'Theirs' })).body.id;
    expect((await invite({ email: 'Technician@demo.example' })).body.errors).toEqual({
      email: 'Taylor Kim has this email already.',
    });
    expect((await invite({ roles: [] })).body.errors).toHaveProperty('roles');
    expect((await invite({ teamIds: [foreign] })).body.errors).toHaveProperty('teamIds');
    expect(await names('q=jose')).toEqual([]);
  });
});

describe('the list', () => {
  test('finds names without their accents and emails by any part, and filters by role and status', async () => {
    await invite();
    expect(await names('q=nunez+JOSE')).toEqual(['José Núñez']);
    expect(await names('q=technician2%40')).toEqual(['Robin Ames']);
    expect(await names('role=approver')).toEqual(['Helen Okafor', 'Priya Raman']);
    expect(await names('status=invited')).toEqual(['José Núñez']);
  });

  test("pages through this workspace's users by name", async () => {
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await admin().get(`/users?limit=4&cursor=${cursor}`);
      seen.push(...body.items.map(({ name }) => name));
      cursor = body.nextCursor;
    }
    expect(seen).toHaveLength(9);
    expect(seen).toEqual(seen.toSorted());
  });
});

describe('a change to a user', () => {
  test('holds from their next request, and only what changed is audited', async () => {
    expect((await desk.as('requester').get('/search?q=ab')).status).toBe(403);
    await edit('requester', { name: 'Marisol Ortiz', roles: ['technician'] });
    expect((await desk.as('requester').get('/search?q=ab')).status).toBe(200);
    expect(await summaries()).toEqual(['Changed the roles of Marisol Ortiz from requester to technician']);
  });

  test('to their name and email reaches sign-in and the directory', async () => {
    const { body } = await edit('requester', { name: 'Marisol Vega', email: 'vega@demo.example' });
    expect([(await login('requester')).status, (await login('vega')).status]).toEqual([401, 200]);
    expect((await admin().get(`/people/${body.personId}`)).body).toMatchObject({
      name: 'Marisol Vega',
      email: 'vega@demo.example',
    });
  });

  test('that deactivates them ends their sessions for good, and hands their open tickets back', async () => {
    const session = await desk.signIn('technician');
    const { id } = (await admin().post('/tickets', { subject: 'Projector', queueId: desk.queueIds['IT Support'] }))
      .body;
    const assigned = await admin().post(`/tickets/${id}/status-changes`, {
      field: 'assignee',
      to: desk.userIds.technician,
    });
    expect(assigned.body.assigneeId).toBe(desk.userIds.technician);

    await edit('technician', { active: false });
    expect((await admin().get(`/tickets/${id}`)).body.assigneeId).toBeNull();
    await edit('technician', { active: true });
    expect(await isSignedIn(session)).toBe(false);
    expect((await login('technician')).status).toBe(200);
  });
});

describe('the last admin', () => {
  test('cannot be deactivated, demoted or have the permission taken from their role', async () => {
    const answers = [
      await edit('admin', { active: false }),
      await edit('admin', { roles: ['dispatcher'] }),
      await admin().put('/roles/admin', { permissions: ['tickets.ask'] }),
    ];
    expect(answers.map(({ body }) => body.code)).toEqual(['no_admin_left', 'no_admin_left', 'no_admin_left']);
    expect(JSON.stringify(answers[0].body)).not.toContain('argon2');
    expect((await admin().get('/users')).status).toBe(200);
  });

  test('is not replaced by one who has only been invited', async () => {
    await invite({ roles: ['admin'] });
    expect((await edit('admin', { active: false })).status).toBe(409);
  });

  test('can step down once another role may administer', async () => {
    await admin().put('/roles/dispatcher', { permissions: ['workspace.administer'] });
    expect((await edit('admin', { roles: ['requester'] })).status).toBe(200);
    expect((await admin().get('/users')).status).toBe(403);
  });

  test('remains when two admins deactivate each other at the same moment', async () => {
    await edit('dispatcher', { roles: ['admin'] });
    await desk.as('dispatcher').get('/me');
    const answers = await Promise.all([
      edit('dispatcher', { active: false }),
      edit('admin', { active: false }, 'dispatcher'),
    ]);
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});

test("a role's permissions change for its holders at once, in this workspace only", async () => {
  const technician = async (by) =>
    (await desk.as(by).get('/roles')).body.items.find(({ name }) => name === 'technician');
  const { permissions, userCount } = await technician('admin');
  await admin().put('/roles/technician', { permissions: permissions.filter((name) => name !== 'students.read') });

  expect(userCount).toBe(3);
  expect((await desk.as('technician').get('/me')).body.user.permissions).not.toContain('students.read');
  expect((await technician('admin@other.example')).permissions).toContain('students.read');
  expect(await summaries()).toEqual(['Changed the technician role: removed students.read']);
  expect((await admin().put('/roles/wizard', { permissions: [] })).status).toBe(404);
});

describe('a team', () => {
  const teamIdsOf = async (who) => (await desk.as(who).get('/me')).body.user.teamIds;

  test('is made, renamed, given other members and deleted', async () => {
    const { id } = (await admin().post('/teams', { name: 'HR', memberIds: [desk.userIds.requester] })).body;
    expect(await teamIdsOf('requester')).toEqual([id]);
    const { body } = await admin().patch(`/teams/${id}`, { name: 'People', memberIds: [desk.userIds.requester2] });
    expect(body).toEqual({
      id,
      name: 'People',
      approves: false,
      members: [
        { id: desk.userIds.requester2, name: 'Jordan Wu', schoolId: desk.schoolIds.high, unable: 'lacks_role' },
      ],
    });
    await admin().delete(`/teams/${id}`);
    expect([await teamIdsOf('requester'), await teamIdsOf('requester2')]).toEqual([[], []]);
  });

  test("takes neither another team's name nor another workspace's user", async () => {
    const stranger = (await desk.as('admin@other.example').get('/me')).body.user.id;
    expect((await admin().post('/teams', { name: 'school office' })).body.errors).toHaveProperty('name');
    expect((await admin().post('/teams', { name: 'HR', memberIds: [stranger] })).body.errors).toHaveProperty(
      'memberIds',
    );
    expect((await admin().get('/teams')).body.items).toHaveLength(1);
  });
});
