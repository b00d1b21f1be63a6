import { describe, expect, test } from 'vitest';
import { transact } from '../../platform/change';
import { signOnDeskForEachTest } from '../../testing/signOn';
import { createPerson } from '../people/service';

let desk;
let provider;
const { configure, signOn, lastFailure, isSignedIn } = signOnDeskForEachTest(
  (...started) => ([desk, provider] = started),
);

const refused = { status: 403, body: { code: 'sso_refused' } };
const person = (name, more = {}) => ({ sub: name, email: `${name}@demo.example`, email_verified: true, ...more });
const links = () => desk.platform.db.selectFrom('ssoIdentities').select(['userId', 'subject']).execute();
const userCount = async () => (await desk.as('admin').get('/users')).body.items.length;
const list = (name, kind, active = true) =>
  transact(desk.platform, desk.workspaceId, (change) =>
    createPerson(change, { name, kind, active, email: `${name}@demo.example` }),
  );

describe('matching', () => {
  test('second account: an email in capitals finds the invited user, who is from then on known by subject', async () => {
    const invited = { name: 'Lab Tech', email: 'lab.tech@demo.example', roles: ['technician'] };
    const { id } = (await desk.as('admin').post('/users', invited)).body;
    const before = await userCount();
    expect((await signOn(person('lab', { email: 'LAB.TECH@demo.example' }))).body.user.id).toBe(id);
    expect((await signOn(person('lab', { email: 'admin@demo.example' }))).body.user.id).toBe(id);
    expect(await signOn(person('successor', { email: 'lab.tech@demo.example' }))).toMatchObject(refused);
    expect(await links()).toEqual([{ userId: id, subject: 'lab' }]);
    expect(await userCount()).toBe(before);
  });

  test('missing claim: a token without email_verified works once the admin allows that', async () => {
    const claims = { email: 'technician@demo.example' };
    expect(await signOn(claims)).toMatchObject(refused);
    await configure({ requireVerifiedEmail: false });
    expect((await signOn(claims)).body.user.id).toBe(desk.userIds.technician);
  });

  test('missing claim: a token with only preferred_username works once the admin names that claim', async () => {
    const claims = { preferred_username: 'Technician@demo.example' };
    expect(await signOn(claims)).toMatchObject(refused);
    expect(await lastFailure()).toMatch(/no "email" claim.*preferred_username/);
    await configure({ emailClaim: 'preferred_username', requireVerifiedEmail: false });
    expect((await signOn(claims)).body.user.id).toBe(desk.userIds.technician);
  });

  test.each([false, 'false'])('missing claim: email_verified %j never links or makes an account', async (verdict) => {
    await list('listed', 'staff');
    for (const emailClaim of ['email', 'preferred_username']) {
      await configure({ emailClaim, requireVerifiedEmail: false, admission: 'directory' });
      for (const name of ['admin', 'listed']) {
        const claims = person(name, { email_verified: verdict, preferred_username: `${name}@demo.example` });
        expect(await signOn(claims)).toMatchObject(refused);
      }
    }
    expect(await links()).toEqual([]);
  });

  test('an email that only userinfo calls unverified links no account', async () => {
    await configure({ requireVerifiedEmail: false });
    provider.faults.claims = { email: 'admin@demo.example' };
    expect(await signOn(person('admin', { email_verified: false }))).toMatchObject(refused);
  });

  test('a look-alike letter that lower-cases to a plain one matches nobody', async () => {
    await desk.as('admin').post('/users', { name: 'Kim', email: 'kim@demo.example', roles: ['admin'] });
    expect(await signOn(person('\u212aim'))).toMatchObject(refused);
  });

  test('a deactivated user is refused, linked or not', async () => {
    await signOn('technician');
    for (const who of ['technician', 'requester']) {
      await desk.as('admin').patch(`/users/${desk.userIds[who]}`, { active: false });
      expect(await signOn(who)).toMatchObject(refused);
      expect(await lastFailure()).toContain('is deactivated');
    }
  });

  test('a missing or wrong required claim is refused, also for a linked user', async () => {
    await signOn('technician');
    await configure({ requiredClaim: 'tenant', requiredValues: 'demo.example, 4711' });
    for (const [tenant, status] of [
      [undefined, 403],
      ['other.example', 403],
      ['demo.example.org', 403],
      ['demo.example', 200],
      [4711, 200],
    ]) {
      provider.faults.claims = { tenant };
      expect((await signOn('technician')).status, String(tenant)).toBe(status);
    }
    expect(await lastFailure()).toContain('The "tenant" claim was demo.example.org');
  });
});

describe('admission', () => {
  test('is for invited users only by default', async () => {
    await list('teacher', 'staff');
    expect(await signOn('teacher')).toMatchObject(refused);
    expect(await lastFailure()).toBe('teacher@demo.example has not been invited.');
  });

  test('from the directory takes active staff, as requesters with their own record', async () => {
    const personId = await list('teacher', 'staff');
    await Promise.all([list('pupil', 'student'), list('leaver', 'staff', false)]);
    await configure({ admission: 'directory' });
    expect((await signOn('teacher')).body.user).toMatchObject({ personId, roles: ['requester'] });
    for (const name of ['pupil', 'leaver', 'unlisted']) expect(await signOn(name), name).toMatchObject(refused);
  });

  test('treats staff who have tickets but no account as uninvited, and gives them those tickets when it admits them', async () => {
    const report = async (requesterPersonId) =>
      (await desk.as('technician').post('/tickets', { subject: 'No sound', requesterPersonId })).body;
    const [teacherId, pupilId] = [await list('teacher', 'staff'), await list('pupil', 'staff')];
    const [{ requesterId }] = [await report(teacherId), await report(pupilId)];
    expect(await signOn('teacher')).toMatchObject(refused);
    await desk.as('admin').patch(`/people/${pupilId}`, { kind: 'student' });
    await configure({ admission: 'directory' });
    expect((await signOn('teacher')).body.user).toMatchObject({ id: requesterId, roles: ['requester'] });
    expect(await signOn('pupil')).toMatchObject(refused);
  });

  test('by claim takes those who have it, unless the directory says that they are a student or have left', async () => {
    await Promise.all([list('pupil', 'student'), list('leaver', 'staff', false)]);
    await configure({ admission: 'claim', admitClaim: 'groups', admitValues: 'Staff' });
    const staff = { groups: ['Choir', 'Staff'], name: 'Noor Haddad' };
    expect((await signOn(person('noor', staff))).body.user).toMatchObject({
      name: 'Noor Haddad',
      roles: ['requester'],
    });
    expect(await signOn(person('guest', { groups: ['Choir'] }))).toMatchObject(refused);
    for (const name of ['pupil', 'leaver']) expect(await signOn(person(name, staff)), name).toMatchObject(refused);
  });
});

describe('groups', () => {
  const groupRoles = [
    { group: 'IT', role: 'technician' },
    { group: 'Leads', role: 'admin' },
  ];
  const rolesWith = async (name, groups) => (await signOn(person(name, { groups }))).body.user.roles.sort();

  test('give and take the mapped roles, and leave the others', async () => {
    await configure({ groupRoles });
    expect(await rolesWith('approver', ['IT', 'leads'])).toEqual(['approver', 'technician']);
    expect(await rolesWith('approver', [])).toEqual(['approver']);
    expect(await rolesWith('technician', [])).toEqual(['requester']);
  });

  test('change nothing when the provider sends no list at all, and the admins are told', async () => {
    await configure({ groupRoles });
    expect(await rolesWith('technician', undefined)).toEqual(['technician']);
    expect(await lastFailure()).toMatch(/^Taylor Kim came in with their roles unchanged.*no "groups" claim/);
  });

  test('can be read from a nested claim', async () => {
    await configure({ groupRoles, groupsClaim: 'realm_access.roles' });
    provider.faults.claims = { realm_access: { roles: ['IT'] } };
    expect(await rolesWith('requester', [])).toEqual(['requester', 'technician']);
  });

  test('change nothing when the provider says that there are too many to list', async () => {
    await configure({ groupRoles });
    provider.faults.claims = { _claim_names: { groups: 'src1' } };
    expect(await rolesWith('technician', undefined)).toEqual(['technician']);
  });

  test('never take away the last admin, but do once there is another', async () => {
    await configure({ groupRoles });
    expect(await rolesWith('admin', ['IT'])).toEqual(['admin', 'technician']);
    const entries = await desk.platform.db.selectFrom('auditEntries').select('action').execute();
    expect(entries).toContainEqual({ action: 'user.rolesKept' });
    await rolesWith('dispatcher', ['Leads']);
    expect(await rolesWith('admin', ['IT'])).toEqual(['technician']);
  });
});

describe('a change of email', () => {
  const edit = (body) => desk.as('admin').patch(`/users/${desk.userIds.technician}`, body);

  test.each([undefined, false])('with samePerson %s hands the account to the new address', async (samePerson) => {
    const { body: session } = await signOn('technician');
    expect((await edit({ name: 'Taylor' })).body.ssoSubject).toBe('technician');
    expect((await edit({ email: 'right@demo.example', samePerson })).body.ssoSubject).toBeNull();
    expect(await isSignedIn(session)).toBe(false);
    expect(await signOn('technician')).toMatchObject(refused);
    expect((await signOn('right')).body.user.id).toBe(desk.userIds.technician);
  });

  test('for the same person keeps the link and its sessions', async () => {
    const { body: session } = await signOn('technician');
    expect((await edit({ email: 'married@demo.example', samePerson: true })).body.ssoSubject).toBe('technician');
    expect(await isSignedIn(session)).toBe(true);
  });
});

describe('a link made by hand', () => {
  const setLink = (name, subject, admin = desk.as('admin')) =>
    admin.put('/sso-links', { email: `${name}@demo.example`, subject });

  test('lets in a user whose email the provider has not verified', async () => {
    const claims = person('technician', { sub: '64f0e2', email_verified: false });
    await signOn(claims);
    expect(await lastFailure()).toContain('Its ID for that account is 64f0e2');
    expect((await setLink('technician', '64f0e2')).status).toBe(204);
    expect((await signOn(claims)).body.user.id).toBe(desk.userIds.technician);
    expect((await setLink('requester', '64f0e2')).body.errors).toEqual({ subject: 'Taylor Kim is linked to this ID.' });
    expect((await setLink('nobody', 'x')).status).toBe(400);
    expect((await setLink('technician', 'x', desk.as('technician'))).status).toBe(403);
  });

  test('can be undone, which ends its sessions and matches by email again', async () => {
    const { body: old } = await signOn('technician');
    await setLink('technician', '');
    expect(await isSignedIn(old)).toBe(false);
    expect((await signOn(person('technician', { sub: 'made-again' }))).body.user.id).toBe(desk.userIds.technician);
  });

  test("cannot cut off the only admin's only way in", async () => {
    await signOn('admin');
    await desk.as('admin').put('/sign-in-policy', { localSignIn: false, requireSecondFactor: false, help: '' });
    expect((await setLink('admin', 'mistyped')).body.code).toBe('no_admin_left');
    expect((await signOn('admin')).status).toBe(200);
  });
});

test("a refusal is audited, by a user's name and never by a stranger's email", async () => {
  await signOn('technician');
  await desk.as('admin').patch(`/users/${desk.userIds.technician}`, { active: false });
  await signOn('technician');
  await signOn(person('pupil', { sub: '4711' }));
  const { items } = (await desk.as('admin').get('/audit?kind=signIns')).body;
  expect(items.filter(({ action }) => action === 'signIn.failed')).toMatchObject([
    { summary: "Refused single sign-on for the provider's account 4711 (127.0.0.1)" },
    { summary: 'Refused single sign-on for Taylor Kim (127.0.0.1)', recordId: desk.userIds.technician },
  ]);
});
