import { describe, expect, test } from 'vitest';
import { codeFor, signInDeskForEachTest } from '../../testing/accounts';
import { BLANK_SETTINGS } from '../sso';

let desk;
const { login, pass, bearer } = signInDeskForEachTest((started) => (desk = started));

const password = 'demo-password';
const asked = { status: 401, body: { code: 'sign_in_again' } };

/** Calls as the admin, in a session that began some hours ago and has been refreshed since. */
async function adminAfter(hours, session = desk.signIn('admin')) {
  const { refreshToken } = await session;
  pass(hours * 60);
  const { body } = await desk.visitor.post('/auth/refresh', { refreshToken });
  return (method, path, payload, headers) => desk.visitor.send(method, path, payload, { ...bearer(body), ...headers });
}

describe('a sign-in over twelve hours old', () => {
  test('is asked for again before anything that could hand over an account', async () => {
    const technician = `/users/${desk.userIds.technician}`;
    const former = `/users/${desk.userIds.dispatcher}`;
    await desk.as('admin').patch(former, { roles: ['admin'], active: false });
    const admin = await adminAfter(12.1);
    const provider = { ...BLANK_SETTINGS, issuer: 'http://127.0.0.1:1', clientId: 'desk', clientSecret: 'secret' };
    const changes = [
      ['PUT', '/sign-in-policy', { localSignIn: true, requireSecondFactor: false, help: 'Ask Pat' }],
      ['PUT', '/sso-settings', provider],
      ['PUT', '/sso-links', { email: 'technician@demo.example', subject: 'mine' }],
      ['POST', '/users', { name: 'Pat', email: 'pat@demo.example', roles: ['admin'] }],
      ['POST', `${technician}/links`],
      ['PATCH', technician, { roles: ['admin'] }],
      ['PATCH', technician, { email: 'mine@demo.example', samePerson: true }],
      ['PATCH', former, { active: true }],
      ['DELETE', `${technician}/authenticator`],
      ['DELETE', `${technician}/lockout`],
      ['PUT', '/roles/approver', { permissions: ['workspace.administer'] }],
    ];
    const sendAll = async () => {
      const answers = [];
      for (const [at, [method, path, body]] of changes.entries())
        answers.push(await admin(method, path, body, { 'idempotency-key': `change-${at}` }));
      return answers;
    };
    expect(await sendAll()).toMatchObject(changes.map(() => asked));
    expect((await admin('GET', technician)).body).toMatchObject({ roles: ['technician'] });

    expect((await admin('POST', '/me/confirmation', { password })).status).toBe(204);
    expect((await sendAll()).filter(({ status }) => status >= 300)).toEqual([]);
  });

  test('does for everyday administration, and for shutting someone out', async () => {
    const admin = await adminAfter(24 * 20);
    const user = `/users/${desk.userIds.requester}`;
    const answers = [
      await admin('POST', '/users', { name: 'Pat', email: 'pat@demo.example', roles: ['technician'] }),
      await admin('PATCH', user, { name: 'Renamed', roles: ['technician'] }),
      await admin('DELETE', `${user}/sessions`),
      await admin('PATCH', user, { active: false }),
    ];
    expect(answers.map(({ status }) => status)).toEqual([201, 200, 204, 200]);
  });

  test('is renewed by the right password and code, in that session alone', async () => {
    const session = (await login('admin')).body;
    const early = (path, body) => desk.visitor.post(path, body, bearer(session));
    const { secret } = (await early('/me/authenticator', { password })).body;
    await early('/me/authenticator/confirm', { code: codeFor(secret) });
    const otherSession = await desk.signIn('admin');
    const admin = await adminAfter(13, session);
    const other = await adminAfter(0, otherSession);
    const link = (caller) => caller('POST', `/users/${desk.userIds.technician}/links`);

    const code = codeFor(secret);
    for (const [body, field] of [
      [{ password: 'not this one', code }, 'password'],
      [{ password }, 'code'],
      [{ password, code: 'abcdef' }, 'code'],
    ]) {
      expect((await admin('POST', '/me/confirmation', body)).body.errors).toHaveProperty(field);
    }
    expect(await link(admin)).toMatchObject(asked);
    await admin('POST', '/me/confirmation', { password, code });
    expect((await link(admin)).status).toBe(201);
    expect(await link(other)).toMatchObject(asked);
  });
});

test('a sign-in under twelve hours old is enough', async () => {
  const admin = await adminAfter(11.9);
  expect((await admin('POST', `/users/${desk.userIds.technician}/links`)).status).toBe(201);
});
