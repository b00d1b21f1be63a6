import { describe, expect, test } from 'vitest';
import { codeFor, GOOD_PASSWORD, signInDeskForEachTest } from '../../testing/accounts';
import { dumpRecords } from '../../testing/dump';

let desk;
const { login, pass, isSignedIn, linkFor } = signInDeskForEachTest((started) => (desk = started));

const password = 'demo-password';
const me = () => desk.as('technician');
const answer = ({ challenge }, code) => desk.visitor.post('/auth/second-factor', { challenge, code });
const loginWith = async (code) => answer((await login('technician')).body, code);
const requireForAll = () =>
  desk.as('admin').put('/sign-in-policy', { localSignIn: true, requireSecondFactor: true, help: '' });

async function enrol() {
  const { secret } = (await me().post('/me/authenticator', { password })).body;
  const { recoveryCodes } = (await me().post('/me/authenticator/confirm', { code: codeFor(secret) })).body;
  pass(0.5);
  return { secret, recoveryCodes };
}

describe('setting up an authenticator', () => {
  test('that was left half done cannot be finished by guessing', async () => {
    const { secret } = (await me().post('/me/authenticator', { password })).body;
    const confirm = async (code) => (await me().post('/me/authenticator/confirm', { code })).status;
    for (let guesses = 0; guesses < 10; guesses += 1) expect(await confirm('abcdef')).toBe(400);
    expect(await confirm(codeFor(secret))).toBe(429);
  });

  test('needs the password and a first code, and changes nothing until then', async () => {
    expect((await me().post('/me/authenticator', { password: 'not this one' })).status).toBe(400);
    const { uri } = (await me().post('/me/authenticator', { password })).body;
    expect(uri).toMatch(/^otpauth:\/\/totp\/Demo%20District:technician%40demo.example\?/);
    expect((await me().post('/me/authenticator/confirm', { code: 'abcdef' })).status).toBe(400);
    expect(await isSignedIn((await login('technician')).body)).toBe(true);
  });

  test('shows the same key after a reload, until an hour has passed or the password has changed', async () => {
    await requireForAll();
    const keyShown = async (more) => (await login('technician', more)).body.enrolment.secret;
    const first = await keyShown();
    expect(await keyShown()).toBe(first);
    expect((await loginWith('abcdef')).body.detail).toContain('not from this key');
    pass(61);
    const second = await keyShown();
    expect(second).not.toBe(first);
    await desk.visitor.post('/auth/link', { token: await linkFor(desk.userIds.technician), password: GOOD_PASSWORD });
    expect(await keyShown({ password: GOOD_PASSWORD })).not.toBe(second);
  });

  test('ends the other sessions, and stores neither the key nor the recovery codes', async () => {
    const other = await desk.signIn('technician');
    const { secret, recoveryCodes } = await enrol();
    expect(await isSignedIn(other)).toBe(false);
    const stored = JSON.stringify(await dumpRecords(desk.platform));
    for (const text of [secret, ...recoveryCodes, recoveryCodes[0].replaceAll('-', '')])
      expect(stored).not.toContain(text);
  });

  test('on another phone leaves the old one working until the new one is confirmed', async () => {
    const old = await enrol();
    const { secret } = (await me().post('/me/authenticator', { password })).body;
    expect((await loginWith(codeFor(secret))).status).toBe(400);
    expect((await loginWith(codeFor(old.secret))).status).toBe(200);
    await me().post('/me/authenticator/confirm', { code: codeFor(secret) });
    pass(0.5);
    expect((await loginWith(codeFor(old.secret))).status).toBe(400);
    expect((await loginWith(codeFor(secret))).status).toBe(200);
  });
});

describe('with an authenticator', () => {
  test('a password gives a challenge alone, which is no token and works once', async () => {
    const { secret } = await enrol();
    const { body } = await login('technician');
    expect(Object.keys(body)).toEqual(['challenge']);
    expect(await isSignedIn({ accessToken: body.challenge })).toBe(false);
    expect((await desk.visitor.post('/auth/link', { token: body.challenge, password: GOOD_PASSWORD })).status).toBe(
      404,
    );
    expect(await isSignedIn((await answer(body, codeFor(secret))).body)).toBe(true);
    pass(0.5);
    expect((await answer(body, codeFor(secret))).status).toBe(401);
  });

  test('wrong codes outlast a password reset, and not an admin', async () => {
    const { secret } = await enrol();
    const { body: challenge } = await login('technician');
    for (let guesses = 0; guesses < 10; guesses += 1) await answer(challenge, 'abcdef');
    const token = await linkFor(desk.userIds.technician);
    const { body: next } = await desk.visitor.post('/auth/link', { token, password: GOOD_PASSWORD });
    expect((await answer(next, codeFor(secret))).status).toBe(429);
    await desk.as('admin').delete(`/users/${desk.userIds.technician}/lockout`);
    expect((await answer(next, codeFor(secret))).status).toBe(200);
  });

  test('a code works once, even when sent twice at the same moment, and not when it is a minute old', async () => {
    const { secret } = await enrol();
    const code = codeFor(secret);
    const challenges = [(await login('technician')).body, (await login('technician')).body];
    const answers = await Promise.all(challenges.map((challenge) => answer(challenge, code)));
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
    expect((await loginWith(code)).status).toBe(400);

    pass(1);
    const stale = codeFor(secret);
    pass(1);
    expect((await loginWith(stale)).status).toBe(400);
  });

  test('wrong codes are throttled across challenges, which expire', async () => {
    const { secret } = await enrol();
    for (let tries = 0; tries < 10; tries++) expect((await loginWith('12345')).status).toBe(400);
    const { body } = await login('technician');
    expect((await answer(body, codeFor(secret))).status).toBe(429);
    pass(15);
    expect((await answer(body, codeFor(secret))).body.code).toBe('challenge_expired');
    expect((await loginWith(codeFor(secret))).status).toBe(200);
  });

  test('a recovery code works once however it is typed, until the set is replaced', async () => {
    const [first, second] = (await enrol()).recoveryCodes;
    expect((await loginWith(first.toLowerCase().replaceAll('-', ' '))).status).toBe(200);
    expect((await loginWith(first)).status).toBe(400);
    expect((await me().get('/me/security')).body).toMatchObject({ hasAuthenticator: true, recoveryCodesLeft: 9 });

    const { recoveryCodes } = (await me().post('/me/recovery-codes', { password })).body;
    expect((await loginWith(second)).status).toBe(400);
    expect((await loginWith(recoveryCodes[0])).status).toBe(200);
  });

  test('a reset link does not get round the code, and is no challenge itself', async () => {
    const { secret } = await enrol();
    const token = await linkFor(desk.userIds.technician);
    expect((await answer({ challenge: token }, codeFor(secret))).status).toBe(401);
    const { body } = await desk.visitor.post('/auth/link', { token, password: GOOD_PASSWORD });
    expect(Object.keys(body)).toEqual(['challenge']);
    expect((await answer(body, codeFor(secret))).status).toBe(200);
  });

  test('a challenge dies with the password that earned it', async () => {
    const { secret } = await enrol();
    const { body } = await login('technician');
    await me().post('/me/password', { password, newPassword: GOOD_PASSWORD });
    expect((await answer(body, codeFor(secret))).status).toBe(401);
  });

  test('its user can turn it off, and an admin can reset it, which signs the user out', async () => {
    await enrol();
    await me().post('/me/authenticator/remove', { password });
    expect(await isSignedIn((await login('technician')).body)).toBe(true);

    await enrol();
    await desk.as('admin').delete(`/users/${desk.userIds.technician}/authenticator`);
    expect((await me().get('/me')).status).toBe(401);
    expect(await isSignedIn((await login('technician')).body)).toBe(true);
  });
});

describe('a workspace that requires an authenticator', () => {
  test('signs out those without one, and gives no session until they have set one up', async () => {
    const earlier = await desk.signIn('requester');
    await requireForAll();
    expect(await isSignedIn(earlier)).toBe(false);

    const { body } = await login('requester');
    expect(body.accessToken).toBeUndefined();
    expect((await answer(body, '12345')).status).toBe(400);
    const grant = (await answer(body, codeFor(body.enrolment.secret))).body;
    expect(grant.recoveryCodes).toHaveLength(10);
    expect(await isSignedIn(grant)).toBe(true);
    expect((await login('requester')).body.enrolment).toBeUndefined();
  });

  test('keeps those with one signed in, and does not let them turn it off', async () => {
    await enrol();
    await requireForAll();
    expect((await me().post('/me/authenticator/remove', { password })).body.code).toBe('second_factor_required');
  });
});
