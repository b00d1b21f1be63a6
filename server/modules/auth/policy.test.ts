import { describe, expect, test } from 'vitest';
import { transact } from '../../platform/change';
import { GOOD_PASSWORD, signInDeskForEachTest } from '../../testing/accounts';
import { signInUser } from './grants';

let desk;
const { login, isSignedIn, linkFor } = signInDeskForEachTest((started) => (desk = started));

const setPolicy = (policy) =>
  desk.as('admin').put('/sign-in-policy', { localSignIn: true, requireSecondFactor: false, help: '', ...policy });
const setSso = (ssoEnabled) =>
  desk.platform.db.updateTable('workspaces').set({ ssoEnabled }).where('id', '=', desk.workspaceId).execute();
const comeInBySso = (who) =>
  transact(desk.platform, desk.workspaceId, (change) =>
    signInUser(change, desk.userIds[who], { method: 'sso', request: { headers: {}, ip: '127.0.0.1' } }),
  );

describe('sign-in with a password', () => {
  test('cannot be turned off until single sign-on is on and an admin has used it', async () => {
    await setSso(1);
    await comeInBySso('technician');
    expect((await setPolicy({ localSignIn: false })).body.code).toBe('no_admin_left');
    await comeInBySso('admin');
    await setSso(0);
    expect((await setPolicy({ localSignIn: false })).body.code).toBe('no_admin_left');
    expect((await login('technician')).status).toBe(200);
  });

  test('once off, refuses passwords and links, and ends the sessions that came from one', async () => {
    await setSso(1);
    const [bySso, byPassword] = [await comeInBySso('admin'), await desk.signIn('technician')];
    const elsewhere = await desk.signIn('admin@other.example');
    const token = await linkFor(desk.userIds.requester);

    expect((await setPolicy({ localSignIn: false })).status).toBe(200);
    expect([await isSignedIn(bySso), await isSignedIn(byPassword), await isSignedIn(elsewhere)]).toEqual([
      true,
      false,
      true,
    ]);
    expect((await login('admin')).body.code).toBe('local_sign_in_off');
    expect((await desk.visitor.post('/auth/link', { token, password: GOOD_PASSWORD })).body.code).toBe(
      'local_sign_in_off',
    );
  });

  test('once off, leaves an admin who has only a password unable to stand in for the last one', async () => {
    await setSso(1);
    await comeInBySso('admin');
    await setPolicy({ localSignIn: false });
    await desk.as('admin').patch(`/users/${desk.userIds.dispatcher}`, { roles: ['admin'] });
    expect((await desk.as('admin').patch(`/users/${desk.userIds.admin}`, { active: false })).body.code).toBe(
      'no_admin_left',
    );
  });
});

test('the public configuration names nobody to ask until an admin writes whom', async () => {
  const config = async () => (await desk.visitor.get('/workspace-config?address=demo.example')).body;
  expect(JSON.stringify(await config())).not.toContain('@');
  await setPolicy({ help: 'Call the front office on 4410.' });
  expect((await config()).signInHelp).toBe('Call the front office on 4410.');
});
