import { describe, expect, test } from 'vitest';
import { GOOD_PASSWORD, signInDeskForEachTest } from '../../testing/accounts';
import { dumpRecords } from '../../testing/dump';

let desk;
const { login, pass, bearer, isSignedIn, linkFor } = signInDeskForEachTest((started) => (desk = started));

const follow = (token, password = GOOD_PASSWORD) => desk.visitor.post('/auth/link', { token, password });
const works = async (token) => (await desk.visitor.post('/auth/link/check', { token })).status === 200;
const invite = async () =>
  (
    await desk
      .as('admin')
      .post('/users', { name: 'Nadia Brightwater', email: 'nadia@demo.example', roles: ['requester'] })
  ).body.id;

describe('an invitation', () => {
  test('sets a password and signs in, once, even when it is used twice at the same moment', async () => {
    const id = await invite();
    const token = await linkFor(id);
    expect((await login('nadia', { password: GOOD_PASSWORD })).status).toBe(401);
    const check = await desk.visitor.post('/auth/link/check', { token });
    expect(check.body).toMatchObject({
      purpose: 'invitation',
      email: 'nadia@demo.example',
      workspace: { address: 'demo.example' },
    });

    const answers = await Promise.all([follow(token), follow(token)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 404]);
    expect((await login('nadia', { password: GOOD_PASSWORD })).status).toBe(200);
    expect((await desk.as('admin').get(`/users/${id}`)).body.status).toBe('active');
  });

  test('lasts a week, and a reset link a day', async () => {
    const [invitation, reset] = [await linkFor(await invite()), await linkFor(desk.userIds.requester)];
    pass(24 * 60);
    expect([await works(invitation), await works(reset)]).toEqual([true, false]);
    pass(6 * 24 * 60);
    expect((await follow(invitation)).body.code).toBe('link_expired');
  });

  test('stops working after a newer link, a corrected email or a deactivation', async () => {
    const id = await invite();
    const edit = (body) => desk.as('admin').patch(`/users/${id}`, body);
    const [older, newer] = [await linkFor(id), await linkFor(id)];
    expect([await works(older), await works(newer)]).toEqual([false, true]);
    await edit({ email: 'n.brightwater@demo.example' });
    expect(await works(newer)).toBe(false);

    const last = await linkFor(id);
    await edit({ active: false });
    await edit({ active: true });
    expect(await works(last)).toBe(false);
  });

  test('is stored nowhere, so a repeated request cannot show it again', async () => {
    const make = () =>
      desk.as('admin').post(`/users/${desk.userIds.requester}/links`, undefined, { 'idempotency-key': 'once' });
    const token = new URL((await make()).body.url).hash.slice(1);
    expect((await make()).body.code).toBe('shown_once');
    expect(await works(token)).toBe(true);
    expect(JSON.stringify(await dumpRecords(desk.platform))).not.toContain(token);
  });
});

describe('a new password', () => {
  test.each([
    ['too short', 'k9!vq#2Lx8p', 'at least 12'],
    ['too long', 'violet otter '.repeat(10), 'at most 128'],
    ['common', 'password1234', 'too easy'],
    ['a keyboard run', 'qwertyuiop123', 'too easy'],
    ['one letter repeated', 'aaaaaaaaaaaaaaaa', 'too easy'],
    ["the user's name", 'NadiaBrightwater', 'too easy'],
    ["the school's name", 'demodistrict1', 'too easy'],
  ])('is refused when it is %s, and the link stays good', async (_kind, password, message) => {
    const token = await linkFor(await invite());
    expect((await follow(token, password)).body.errors.password).toContain(message);
    expect(await works(token)).toBe(true);
  });

  test('may hold spaces and any script, however its accents were typed', async () => {
    const password = 'crème brûlée à 火曜日 🦦';
    await follow(await linkFor(desk.userIds.requester), password.normalize('NFD'));
    expect((await login('requester', { password })).status).toBe(200);
  });

  test('from a reset link ends every session and the old password', async () => {
    const earlier = await desk.signIn('requester');
    const { body } = await follow(await linkFor(desk.userIds.requester));
    expect([await isSignedIn(earlier), await isSignedIn(body)]).toEqual([false, true]);
    expect((await login('requester')).status).toBe(401);
  });

  test('from its user ends their other sessions and any link, but not this session', async () => {
    const [here, there] = [await desk.signIn('requester'), await desk.signIn('requester')];
    const token = await linkFor(desk.userIds.requester);
    await desk.visitor.post('/me/password', { password: 'demo-password', newPassword: GOOD_PASSWORD }, bearer(here));
    expect([await isSignedIn(here), await isSignedIn(there), await works(token)]).toEqual([true, false, false]);
    expect((await login('requester', { password: GOOD_PASSWORD })).status).toBe(200);
  });

  test('needs the current one, where a mistake is a throttled 400 and never a 401', async () => {
    const change = () =>
      desk.as('requester').post('/me/password', { password: 'not this one', newPassword: GOOD_PASSWORD });
    for (let tries = 0; tries < 10; tries++) {
      expect((await change()).body).toMatchObject({
        status: 400,
        errors: { password: 'That is not your current password.' },
      });
    }
    expect((await change()).status).toBe(429);
    expect((await login('requester')).status).toBe(200);
  });
});
