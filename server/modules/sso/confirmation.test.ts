import { omit } from 'es-toolkit';
import { expect, test } from 'vitest';
import { signOnDeskForEachTest } from '../../testing/signOn';

let desk;
let provider;
const { authorize, signOn } = signOnDeskForEachTest((...started) => ([desk, provider] = started));

const hoursAgo = (hours) => Math.floor(Date.now() / 1000) - hours * 3600;

/** The provider lets the admin in from a sign-in of the day before. */
async function staleAdmin() {
  provider.faults.claims = { auth_time: hoursAgo(13) };
  const headers = { authorization: `Bearer ${(await signOn('admin')).body.accessToken}` };
  provider.faults.claims = {};
  return {
    makeLink: async () => (await desk.visitor.post(`/users/${desk.userIds.technician}/links`, {}, headers)).status,
    confirm: async (who, query = { confirm: 'true' }) =>
      desk.visitor.post('/me/sso-confirmation', omit(await authorize(who, query), ['address']), headers),
  };
}

test('an admin signs in again at the provider and keeps the session', async () => {
  const { makeLink, confirm } = await staleAdmin();
  expect(await makeLink()).toBe(401);
  expect((await confirm('admin')).status).toBe(204);
  expect(await makeLink()).toBe(201);
});

test("someone else's account, a flow that did not ask, and an old sign-in confirm nothing", async () => {
  const { makeLink, confirm } = await staleAdmin();
  expect((await confirm('technician')).body.code).toBe('sso_other_account');
  expect((await confirm('admin', {})).body.code).toBe('sso_failed');
  provider.faults.claims = { auth_time: hoursAgo(1) };
  expect((await confirm('admin')).body.code).toBe('sso_not_asked');
  expect(await makeLink()).toBe(401);
});
