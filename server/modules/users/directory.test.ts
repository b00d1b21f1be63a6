import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { importsOf } from '../../testing/imports';
import { startRequestDesk } from '../requests/testing';

let desk;
beforeAll(async () => {
  desk = await startRequestDesk();
  await desk.administer(`/users/${desk.userIds.facilities}`, { roles: ['facilities'] });
});
afterAll(() => desk.close());

const admin = () => desk.as('admin');
const record = (name, more = {}) =>
  desk.post('admin', '/people', { name, kind: 'staff', email: `${randomUUID()}@demo.example`, ...more });
const report = (who, person, more = {}, headers = {}) =>
  desk.as(who).post('/tickets', { subject: 'No sound', requesterPersonId: person.id, ...more }, headers);
const ticketFor = async (person) => (await report('technician', person)).body;
const invite = (people, again) => admin().post('/invitations', { personIds: people.map(({ id }) => id), again });
const accept = ({ url }) =>
  desk.visitor.post('/auth/link', { token: url.split('#')[1], password: 'seven lanterns over the quay' });
const statusOf = async (answer) => (await answer).status;
const askedBy = async (who) => (await desk.get(who, '/tickets?view=asked')).items.map(({ id }) => id);

describe('a staff record as requester', () => {
  test('needs no email, keeps one id for all its tickets, and follows a new name', async () => {
    const [aide, cook] = [await record('Ines Aide', { email: null }), await record('Carl Cook', { email: null })];
    const [first, second, other] = [await ticketFor(aide), await ticketFor(aide), await ticketFor(cook)];
    expect(first).toMatchObject({ requesterName: 'Ines Aide', requesterId: second.requesterId });
    expect(other.requesterId).not.toBe(first.requesterId);
    expect((await desk.get('technician', `/tickets?personId=${aide.id}`)).items).toHaveLength(2);
    await desk.administer(`/people/${aide.id}`, { name: 'Ines Wedded' });
    expect((await desk.get('technician', '/tickets?q=wedded')).items[0].requesterName).toBe('Ines Wedded');
  });

  test('is offered once, and only to a caller who asks for the directory', async () => {
    const person = await record('Quentin Zed');
    await ticketFor(person);
    const found = async (query) => (await desk.get('technician', `/requesters?q=zed+quen${query}`)).items;
    expect(await found('')).toEqual([]);
    expect(await found('&directory=true')).toMatchObject([{ id: null, personId: person.id }]);
    const [user] = (await invite([person])).body.items;
    expect(await found('&directory=true')).toMatchObject([{ id: user.id }]);
  });

  test('is their account when they have one', async () => {
    expect((await ticketFor({ id: await desk.personIdOf('requester') })).requesterId).toBe(desk.userIds.requester);
  });

  test('is refused for a student, a leaver, another workspace, and a caller who does not work the queue', async () => {
    const [person, leaver] = [await record('Sam Stay'), await record('Lee Left', { active: false })];
    const student = await record('Pia Pupil', { kind: 'student' });
    expect(await statusOf(report('technician', student))).toBe(400);
    expect(await statusOf(report('technician', leaver))).toBe(400);
    expect(await statusOf(report('admin@other.example', person))).toBe(400);
    expect(await statusOf(report('technician', person, { requesterId: desk.userIds.requester }))).toBe(400);
    expect(await statusOf(report('requester', person))).toBe(403);
    expect(await statusOf(report('technician', person, { queueId: desk.queueIds.Facilities }))).toBe(403);
    expect(await desk.db.selectFrom('users').selectAll().where('personId', '=', person.id).execute()).toEqual([]);
    expect(await statusOf(report('technician', leaver, {}, { 'written-seconds-ago': '600' }))).toBe(201);
  });

  test('is no user: not listed, counted, given work, edited or sent a link', async () => {
    const person = await record('Nora Nouser');
    const roles = await desk.get('admin', '/roles');
    const { id: ticketId, requesterId: id } = await ticketFor(person);
    expect((await desk.get('admin', '/users?limit=100')).items.map((user) => user.id)).not.toContain(id);
    expect(await desk.get('admin', '/roles')).toEqual(roles);
    expect((await desk.get('admin', `/people/${person.id}`)).account).toBeNull();
    expect(await statusOf(admin().post(`/users/${id}/links`))).toBe(404);
    expect(await statusOf(admin().patch(`/users/${id}`, { active: true }))).toBe(404);
    expect(await statusOf(admin().post('/teams', { name: 'Readers', memberIds: [id] }))).toBe(400);
    expect(await statusOf(admin().patch(`/queues/${desk.queueIds.Facilities}`, { memberIds: [id] }))).toBe(400);
    const rule = { queueId: desk.queueIds.Facilities, assigneeId: id };
    expect(await statusOf(admin().put('/routing-rules', { items: [rule] }))).toBe(400);
    const assignment = { field: 'assignee', to: id };
    expect(await statusOf(admin().post(`/tickets/${ticketId}/status-changes`, assignment))).toBe(400);
  });

  test('finds its tickets after an invitation', async () => {
    const person = await record('Ivy Invited');
    const ticket = await ticketFor(person);
    const user = await desk.post('admin', '/users', { name: 'Ivy I.', email: person.email, roles: ['requester'] });
    expect(user).toMatchObject({ id: ticket.requesterId, personId: person.id, status: 'invited' });
    expect(await askedBy(person.email)).toEqual([ticket.id]);
  });

  test('passes its tickets to the account that it is joined to, and takes them back', async () => {
    const person = await record('J. Wu', { email: null });
    const ticket = await ticketFor(person);
    await admin().put(`/people/${person.id}/account`, { userId: desk.userIds.requester2 });
    expect(await askedBy('requester2')).toEqual([ticket.id]);
    await admin().put(`/people/${person.id}/account`, { userId: null });
    expect(await askedBy('requester2')).toEqual([]);
    expect((await desk.get('technician', `/tickets/${ticket.id}`)).requesterId).toBe(ticket.requesterId);
  });

  test('takes them back from that account when it gets one of its own', async () => {
    const person = await record('Wrongly Joined');
    const ticket = await ticketFor(person);
    await admin().put(`/people/${person.id}/account`, { userId: desk.userIds.requester2 });
    await desk.post('admin', '/users', { name: person.name, email: person.email, roles: ['requester'] });
    expect([await askedBy('requester2'), await askedBy(person.email)]).toEqual([[], [ticket.id]]);
  });

  test("passes its tickets on when an import gives it an account's email, and back when one takes it away", async () => {
    const email = 'mo@demo.example';
    const user = await desk.post('admin', '/users', { name: 'Mo Reyes', email, roles: ['requester'] });
    await desk.administer(`/people/${user.personId}`, { email: null });
    const ticket = await ticketFor(await record('M. Reyes', { email: null, externalId: 'S-77' }));
    const importAs = (address) => importsOf(desk).run('people', `Name,ID,Email,Kind\nM. Reyes,S-77,${address},Staff`);
    await importAs(email);
    expect(await askedBy(email)).toEqual([ticket.id]);
    await importAs('marta@demo.example');
    expect(await askedBy(email)).toEqual([]);
  });

  test('has no account as far as a confidential change goes, which stays hidden once it has', async () => {
    const person = await record('Dora Departing');
    const own = await ticketFor(person);
    const picked = await desk.get('requester', '/request-form/people?type=employee_change&q=departing');
    expect(picked.items).toMatchObject([{ hasAccount: false }]);
    const formData = { personId: person.id, changeKind: 'departure', effectiveDate: '2027-03-01' };
    const request = await desk.submit({ type: 'employee_change', formData, accountId: null });
    const { linkedTicketId } = await desk.approve(request.id);
    const [user] = (await invite([person])).body.items;
    await desk.administer(`/users/${user.id}`, { roles: ['admin'] });
    expect(await statusOf(desk.as(person.email).get(`/requests/${request.id}`))).toBe(404);
    expect(await statusOf(desk.as(person.email).get(`/tickets/${linkedTicketId}`))).toBe(404);
    expect(await askedBy(person.email)).toEqual([own.id]);
  });
});

describe('a misfiled pupil', () => {
  const corrections = {
    form: ({ id }) => desk.administer(`/people/${id}`, { kind: 'student' }),
    import: ({ name, email }) => importsOf(desk).run('people', `Name,Email,Kind\n${name},${email},Student`),
  };

  test.each(['form', 'import'])(
    'with a ticket is corrected by %s, and then protected like any student',
    async (how) => {
      const pupil = await record(`Milo Mis${how}`);
      const { id } = (await report('facilities', pupil, { queueId: desk.queueIds.Facilities })).body;
      await corrections[how](pupil);
      expect((await desk.get('admin', `/people/${pupil.id}`)).kind).toBe('student');
      expect((await desk.get('dispatcher', `/tickets/${id}`)).person.name).toBe(pupil.name);
      expect(JSON.stringify(await desk.get('facilities', `/tickets/${id}`))).not.toContain('Milo');
      expect((await desk.get('facilities', '/tickets?q=milo')).items).toEqual([]);
      expect((await invite([pupil])).body).toMatchObject({ items: [], skippedIds: [pupil.id] });
      expect(await statusOf(admin().post('/users', { name: 'Milo', email: pupil.email, roles: ['requester'] }))).toBe(
        400,
      );
      expect(await statusOf(admin().patch(`/people/${pupil.id}`, { kind: 'staff' }))).toBe(400);
    },
  );

  test('cannot be someone with an account', async () => {
    const path = `/people/${await desk.personIdOf('requester')}`;
    expect(await statusOf(admin().patch(path, { kind: 'student' }))).toBe(400);
  });
});

describe('inviting many', () => {
  const invitable = (query) => desk.get('admin', `/invitable-staff?${query}`);

  test('gives 550 a working link each, and passes over those who cannot be invited', async () => {
    const rows = range(550).map((at) => `Crowd Member${at},crowd${at}@demo.example,Staff`);
    await importsOf(desk).run('people', ['Name,Email,Kind', ...rows].join('\n'));
    const noEmail = await record('Crowd Unreachable', { email: null });
    const listed = await invitable('q=crowd');
    expect(listed).toMatchObject({ total: 550, withoutEmail: 1 });
    const ticket = await ticketFor(listed.items[7]);

    const { body } = await invite([...listed.items, noEmail]);
    expect(new Set(body.items.map(({ url }) => url)).size).toBe(550);
    expect(body.skippedIds).toEqual([noEmail.id]);
    const link = body.items.find(({ id }) => id === ticket.requesterId);
    expect(body.csv).toContain(`"${link.email}","${link.url}"`);
    expect((await accept(link)).body.user).toMatchObject({ email: listed.items[7].email, roles: ['requester'] });
    expect(await askedBy(link.email)).toEqual([ticket.id]);
    expect((await invitable('q=crowd')).total).toBe(0);
    expect((await invitable('q=crowd&again=true')).total).toBe(549);
  });

  test('replaces a link only when asked to, and never for someone with more rights or a password', async () => {
    const people = [await record('Ann Again'), await record('Bo Boss'), await record('Cy Came')];
    const [ann, bo, cy] = (await invite(people)).body.items;
    expect((await invite(people)).body.items).toEqual([]);
    await desk.administer(`/users/${bo.id}`, { roles: ['requester', 'technician'] });
    expect(await statusOf(accept(cy))).toBe(200);
    const { items } = (await invite(people, true)).body;
    expect(items).toMatchObject([{ id: ann.id }]);
    expect([await statusOf(accept(ann)), await statusOf(accept(items[0]))]).toEqual([404, 200]);
  });

  test("takes no other workspace's records", async () => {
    const personIds = [(await record('Olga Ours')).id];
    expect((await desk.post('admin@other.example', '/invitations', { personIds })).items).toEqual([]);
  });

  test('asks for a recent sign-in, and until then invites nobody', async () => {
    const person = await record('Stan Stale');
    const headers = { authorization: `Bearer ${(await desk.signIn('admin')).accessToken}` };
    await desk.db.updateTable('sessions').set({ provedAt: '2020-01-01T00:00:00.000Z' }).execute();
    const { body } = await desk.visitor.post('/invitations', { personIds: [person.id] }, headers);
    expect(body.code).toBe('sign_in_again');
    expect((await invitable('q=stale')).total).toBe(1);
  });
});
