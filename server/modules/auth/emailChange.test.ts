import { expect, test } from 'vitest';
import { signInDeskForEachTest } from '../../testing/accounts';

let desk;
const { login, isSignedIn } = signInDeskForEachTest((started) => (desk = started));

const correct = (who, more) =>
  desk.as('admin').patch(`/users/${desk.userIds[who]}`, { email: 'right@demo.example', ...more });

test("an email that was someone else's takes their password and sessions with it", async () => {
  const { body: session } = await login('technician');
  expect((await correct('technician', { samePerson: false })).body).toMatchObject({
    status: 'invited',
    hasPassword: false,
    roles: ['technician'],
  });
  expect(await isSignedIn(session)).toBe(false);
  expect((await login('right')).status).toBe(401);
  expect((await desk.as('admin').get('/audit')).body.items.map(({ action }) => action)).not.toContain(
    'user.reactivated',
  );
});

test.each([true, undefined])('with samePerson %s, the password stays', async (samePerson) => {
  await correct('technician', { samePerson });
  expect((await login('right')).status).toBe(200);
});

test("the only admin's account cannot be passed on", async () => {
  expect((await correct('admin', { samePerson: false })).body.code).toBe('no_admin_left');
  expect((await login('admin')).status).toBe(200);
});
