import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { GOOD_PASSWORD, signInDeskForEachTest } from '../../testing/accounts';
import { dumpRecords } from '../../testing/dump';

let desk;
const { login, pass, isSignedIn, linkFor } = signInDeskForEachTest((started) => (desk = started));

const statusesOf = async (count, send) =>
  (await Promise.all(range(count).map(send))).map(({ status }) => status).sort();
const guessWrong = (name, count, more) => statusesOf(count, () => login(name, { password: 'a wrong guess', ...more }));
const times = (count, status) => range(count).map(() => status);

describe('signing in with a password', () => {
  test('ignores the case of the email and the form of the address', async () => {
    const { status, body } = await login('', {
      email: ' TECHNICIAN@Demo.Example ',
      address: 'HTTPS://Demo.Example/tickets',
    });
    expect(status).toBe(200);
    expect(body.user).toMatchObject({ email: 'technician@demo.example', personId: expect.any(String) });
    expect(await isSignedIn(body)).toBe(true);
  });

  test("answers alike for a wrong password, an unknown email, a deactivated user and another workspace's user", async () => {
    await desk.as('admin').patch(`/users/${desk.userIds.requester2}`, { active: false });
    const wrong = await login('technician', { password: 'not this one' });
    expect(wrong.status).toBe(401);
    for (const answer of [
      await login('nobody'),
      await login('requester2'),
      await login('', { email: 'admin@other.example' }),
    ]) {
      expect(answer.body).toEqual(wrong.body);
    }
  });

  test('stores argon2id hashes, and no password, token or mistyped email', async () => {
    const { body } = await login('technician');
    await login('my-secret-typed-in-the-wrong-field');
    const stored = await dumpRecords(desk.platform);
    expect(stored.users.every(({ passwordHash }) => passwordHash.startsWith('$argon2id$'))).toBe(true);
    for (const secret of ['demo-password', body.accessToken, body.refreshToken, body.deviceToken, 'my-secret']) {
      expect(JSON.stringify(stored)).not.toContain(secret);
    }
  });

  test('is audited, whether it succeeds or fails', async () => {
    await login('technician', { password: 'not this one' });
    await login('technician');
    const { body } = await desk.as('admin').get('/audit?kind=signIns');
    expect(body.items).toMatchObject([
      { action: 'signIn.succeeded', actorName: 'Taylor Kim' },
      { action: 'signIn.failed', actorName: null, recordId: desk.userIds.technician },
    ]);
  });
});

describe('the throttle', () => {
  test.each(['technician', 'nobody'])('allows ten wrong guesses at %s, also when they come at once', async (name) => {
    expect(await guessWrong(name, 14)).toEqual([...times(10, 401), ...times(4, 429)]);
    expect((await login(name)).body.detail).toBe('Too many tries. Try again in 15 minutes.');
  });

  test('frees the account by itself, and never touches another', async () => {
    await guessWrong('technician', 11);
    expect((await login('requester')).status).toBe(200);
    pass(15);
    expect((await login('technician')).status).toBe(200);
  });

  test('lets a whole school in from one address at once', async () => {
    const names = ['technician', 'requester', 'approver'];
    expect(await statusesOf(60, (index) => login(names[index % 3]))).toEqual(times(60, 200));
  });

  test('cannot be used to lock a teacher out of a device that they have signed in on', async () => {
    const pupils = (await login('requester2')).body.deviceToken;
    const teachers = (await login('requester')).body.deviceToken;
    await guessWrong('requester', 11);

    expect((await login('requester', { deviceTokens: [pupils, `${teachers}x`, 'é.é'] })).status).toBe(429);
    const known = await login('requester', { deviceTokens: [pupils, teachers] });
    expect(known.body.deviceToken).toBe(teachers);
    expect((await login('requester')).status).toBe(429);
  });

  test("leaves a teacher's own laptop open however many shared devices are guessed at", async () => {
    const laptop = (await login('requester')).body.deviceToken;
    const classrooms = [];
    while (classrooms.length < 5) classrooms.push((await login('requester', { sharedDevice: true })).body.deviceToken);
    for (const token of classrooms) await guessWrong('requester', 10, { deviceTokens: [token] });
    expect((await login('requester', { deviceTokens: [laptop] })).status).toBe(200);
  });

  test('limits a known device too, and all of them together', async () => {
    const tokens = [];
    while (tokens.length < 6) tokens.push((await login('requester')).body.deviceToken);
    const [last, ...others] = tokens;
    for (const token of others) {
      expect(await guessWrong('requester', 11, { deviceTokens: [token] })).toEqual([...times(10, 401), 429]);
    }
    expect((await login('requester', { deviceTokens: [last] })).status).toBe(429);
  });
});

describe('a lockout', () => {
  test('ends with a password reset', async () => {
    await guessWrong('technician', 10);
    await desk.visitor.post('/auth/link', { token: await linkFor(desk.userIds.technician), password: GOOD_PASSWORD });
    expect((await login('technician', { password: GOOD_PASSWORD })).status).toBe(200);
  });

  test("shows to an admin, who can lift it without lifting anyone else's", async () => {
    const path = `/users/${desk.userIds.technician}/lockout`;
    await guessWrong('technician', 9);
    expect((await desk.as('admin').get(path)).body).toEqual({ until: null });
    await Promise.all([guessWrong('technician', 1), guessWrong('requester', 10)]);
    expect((await desk.as('admin').get(path)).body.until).toBe(new Date(Date.now() + 15 * 60_000).toISOString());
    await desk.as('admin').delete(path);
    expect([(await login('technician')).status, (await login('requester')).status]).toEqual([200, 429]);
  });
});
