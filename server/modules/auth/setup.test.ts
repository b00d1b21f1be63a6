import { afterEach, beforeEach, expect, test } from 'vitest';
import { createApp, modules } from '../../app';
import { openPlatform } from '../../platform/platform';
import { GOOD_PASSWORD } from '../../testing/accounts';
import { makeTestStorage } from '../../testing/storage';
import { issueSetupToken } from './setup';

let place, platform, app;
beforeEach(async () => {
  place = await makeTestStorage();
  platform = await openPlatform(place.storage, modules);
  app = await createApp({ platform, logLevel: 'error' });
});
afterEach(async () => {
  await app.close();
  await platform.db.destroy();
  await place.remove();
});

const school = { displayName: 'Maple Street', address: 'Desk.Maple.example', timeZone: 'America/Chicago' };
const admin = { name: 'Ada Reyes', email: 'ada@maple.example', password: GOOD_PASSWORD };
const setUp = (token, more) =>
  app.inject({ method: 'POST', url: '/api/setup', payload: { token, ...school, ...admin, ...more } });
const get = async (path, token) =>
  (await app.inject({ url: `/api${path}`, headers: { authorization: `Bearer ${token}` } })).json();

test('set-up makes the workspace, six roles and two queues, and signs its admin in', async () => {
  expect(await get('/workspace-hints')).toEqual({ needsSetup: true, hostIsWorkspace: false });
  const answer = await setUp(await issueSetupToken(platform.db));
  const { accessToken, user, workspace } = answer.json();

  expect(answer.statusCode).toBe(201);
  expect(user.roles).toEqual(['admin']);
  expect(workspace).toMatchObject({ address: 'desk.maple.example', timeZone: 'America/Chicago', localSignIn: true });
  expect((await get('/roles', accessToken)).items).toHaveLength(6);
  expect((await get('/queues', accessToken)).items.map(({ kind }) => kind).sort()).toEqual(['facilities', 'it']);
  expect(await get('/workspace-hints?host=desk.maple.example')).toEqual({ needsSetup: false, hostIsWorkspace: true });
  expect(await issueSetupToken(platform.db)).toBeUndefined();
});

test('only the latest token works, and none before one is printed', async () => {
  expect((await setUp('made-up')).statusCode).toBe(404);
  const [older, newer] = [await issueSetupToken(platform.db), await issueSetupToken(platform.db)];
  expect((await setUp(older)).statusCode).toBe(404);
  expect((await setUp(newer)).statusCode).toBe(201);
  expect((await setUp(newer, { address: 'second.example' })).json().code).toBe('already_set_up');
});

test('a mistake is named at its field and does not spend the token', async () => {
  const token = await issueSetupToken(platform.db);
  for (const mistake of [{ address: 'not an address' }, { timeZone: 'Mars/Olympus' }, { password: 'password1234' }]) {
    expect(Object.keys((await setUp(token, mistake)).json().errors)).toEqual(Object.keys(mistake));
  }
  expect((await setUp(token)).statusCode).toBe(201);
});

test('racing calls give one workspace', async () => {
  const token = await issueSetupToken(platform.db);
  const answers = await Promise.all(['a', 'b', 'c', 'd'].map((name) => setUp(token, { address: `${name}.example` })));
  expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([201, 409, 409, 409]);
  expect(await platform.db.selectFrom('workspaces').select('id').execute()).toHaveLength(1);
});
