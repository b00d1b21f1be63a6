import { Readable } from 'node:stream';
import { describe, expect, onTestFinished, test } from 'vitest';
import { TaskRunner } from '../../platform/tasks/runner';
import { signInDeskForEachTest } from '../../testing/accounts';
import { dumpRecords } from '../../testing/dump';
import { startTestServer } from '../../testing/server';
import { describeDevice } from './devices';
import { expirySweep, futureSweep } from './sweeps';

let desk;
const { login, pass, bearer, isSignedIn, linkFor } = signInDeskForEachTest((started) => (desk = started));

const refresh = ({ refreshToken }) => desk.visitor.post('/auth/refresh', { refreshToken });
const cookieOf = ({ headers }) => ({ cookie: headers['set-cookie'].split(';')[0] });

describe('a session', () => {
  test('has an access token for 15 minutes and a refresh token for 30 days', async () => {
    const { body } = await login('technician');
    pass(15);
    expect(await isSignedIn(body)).toBe(false);
    pass(30 * 24 * 60 - 16);
    const renewed = (await refresh(body)).body;
    expect(await isSignedIn(renewed)).toBe(true);
    pass(1);
    expect(await isSignedIn(renewed)).toBe(false);
    expect((await refresh(renewed)).status).toBe(401);
  });

  test('survives a lost answer and many refreshes at once, which all get the same successor', async () => {
    const { body } = await login('technician');
    const answers = await Promise.all([1, 2, 3, 4, 5, 6].map(() => refresh(body)));
    expect(new Set(answers.map((answer) => answer.body.refreshToken)).size).toBe(1);
    for (const answer of answers) expect(await isSignedIn(answer.body)).toBe(true);
  });

  test('ends when a token is presented after its successor has been used', async () => {
    const first = (await login('technician')).body;
    const third = (await refresh((await refresh(first)).body)).body;
    expect((await refresh(first)).status).toBe(401);
    expect(await isSignedIn(third)).toBe(false);
    expect((await desk.as('admin').get('/audit')).body.items[0].action).toBe('signIn.tokenReused');
  });

  test('ends at the next request after signing out', async () => {
    const { body } = await login('technician');
    expect((await desk.visitor.post('/auth/logout', { refreshToken: body.refreshToken })).status).toBe(204);
    expect(await isSignedIn(body)).toBe(false);
    expect((await refresh(body)).status).toBe(401);
  });

  test('is swept away with its tokens once expired, and no sooner', async () => {
    await login('requester', { sharedDevice: true });
    const lasting = (await login('technician')).body;
    pass(60);
    await expirySweep.run(desk.platform);
    const { sessions, accessTokens, refreshTokens } = await dumpRecords(desk.platform);
    expect([sessions.length, accessTokens.length, refreshTokens.length]).toEqual([1, 0, 1]);
    expect((await refresh(lasting)).status).toBe(200);
  });
});

describe('a wrong clock', () => {
  const YEAR = 365 * 24 * 60;
  const works = async (token) => (await desk.visitor.post('/auth/link/check', { token })).status === 200;
  const runJobs = () => new TaskRunner(desk.platform, [expirySweep, futureSweep], console).runDue();
  const issue = async () => ({
    session: (await login('technician')).body,
    link: await linkFor(desk.userIds.requester),
  });
  const holding = async ({ session, link }) => [
    await isSignedIn(session),
    (await refresh(session)).status === 200,
    await works(link),
  ];

  test('that was ahead leaves nothing that works, then or when its date comes round', async () => {
    pass(YEAR);
    const issued = await issue();
    await runJobs();
    pass(-YEAR);
    expect(await holding(issued)).toEqual([false, false, false]);
    await runJobs();
    pass(3 * 24 * 60);
    await runJobs();
    pass(YEAR - 3 * 24 * 60);
    expect(await holding(issued)).toEqual([false, false, false]);
  });

  test('that was behind loses nothing', async () => {
    const issued = await issue();
    await runJobs();
    pass(-YEAR);
    await runJobs();
    pass(YEAR);
    expect(await holding(issued)).toEqual([true, true, true]);
  });
});

describe('the cookie', () => {
  test('is out of reach of scripts and other sites, and replaces the token in the body', async () => {
    const { body, headers } = await login('technician', { cookie: true });
    expect(body.refreshToken).toBeUndefined();
    expect(headers['set-cookie']).toMatch(/Max-Age=2592000; Path=\/; HttpOnly; SameSite=Strict/);
  });

  test("over https has a name that no other site of the school's domain can set", async () => {
    const { visitor, close } = await startTestServer({ publicUrl: 'https://desk.school.example' });
    onTestFinished(close);
    const credentials = { address: 'demo.example', email: 'requester@demo.example', password: 'demo-password' };
    const signedIn = await visitor.post('/auth/login', { ...credentials, cookie: true });
    const { cookie } = cookieOf(signedIn);
    const statusWith = async (sent) => (await visitor.post('/auth/refresh', { cookie: true }, { cookie: sent })).status;
    expect([await statusWith(cookie.replace('__Host-', '')), await statusWith(cookie)]).toEqual([401, 200]);

    const signedOut = await visitor.post('/auth/logout', { cookie: true }, { cookie });
    for (const { headers } of [signedIn, signedOut]) {
      expect(headers['set-cookie']).toMatch(/^__Host-.*; Path=\/;.* Secure;/);
    }
  });

  test('counts only beside a JSON body that asks for it', async () => {
    const cookie = cookieOf(await login('technician', { cookie: true }));
    const asForm = (type) =>
      desk.visitor.send('POST', '/auth/refresh', '{"cookie":true}', { ...cookie, 'content-type': type });
    expect((await asForm('text/plain')).status).toBe(415);
    expect((await asForm('application/x-www-form-urlencoded')).status).toBe(415);
    expect((await desk.visitor.post('/auth/refresh', {}, cookie)).status).toBe(401);
    expect(await isSignedIn((await asForm('application/json')).body)).toBe(true);
  });

  test('takes its session with it when another sign-in replaces it', async () => {
    const first = await login('technician', { cookie: true });
    const second = {
      address: 'demo.example',
      email: 'requester@demo.example',
      password: 'demo-password',
      cookie: true,
    };
    await desk.visitor.post('/auth/login', second, cookieOf(first));
    expect(await isSignedIn(first.body)).toBe(false);
  });
});

describe('a session on a shared device', () => {
  test('has a cookie that goes with the browser, also after a refresh', async () => {
    const first = await login('technician', { cookie: true, sharedDevice: true });
    const second = await desk.visitor.post('/auth/refresh', { cookie: true }, cookieOf(first));
    for (const { headers, body } of [first, second]) {
      expect(headers['set-cookie']).not.toMatch(/Max-Age|Expires/);
      expect(body.sharedDevice).toBe(true);
    }
  });

  test('ends when idle, however much the app polls and refreshes', async () => {
    let grant = (await login('technician', { sharedDevice: true })).body;
    for (const minutes of [5, 5, 5]) {
      pass(minutes);
      grant = (await refresh(grant)).body;
      expect((await desk.visitor.get('/changes', bearer(grant))).status).toBe(200);
    }
    pass(1);
    expect(await isSignedIn(grant)).toBe(false);
    expect((await refresh(grant)).status).toBe(401);
  });

  test('lasts while it is used, up to twelve hours', async () => {
    let answer = await login('technician', { sharedDevice: true });
    let quarters = 0;
    for (; answer.status === 200 && quarters < 60; quarters++) {
      await desk.visitor.post('/me/activity', undefined, bearer(answer.body));
      pass(15);
      answer = await refresh(answer.body);
    }
    expect(quarters).toBe(48);
  });
});

describe("a user's own sessions", () => {
  test('are listed, and can be ended one by one by that user alone', async () => {
    const [here, there] = [await desk.signIn('technician'), await desk.signIn('technician')];
    const { items } = (await desk.visitor.get('/me/sessions', bearer(here))).body;
    expect(items).toMatchObject([
      { id: there.sessionId, current: false },
      { id: here.sessionId, current: true },
    ]);

    expect((await desk.as('admin').delete(`/me/sessions/${there.sessionId}`)).status).toBe(404);
    await desk.visitor.delete(`/me/sessions/${there.sessionId}`, bearer(here));
    expect([await isSignedIn(here), await isSignedIn(there)]).toEqual([true, false]);
  });

  test('can be ended all at once, by the user or an admin', async () => {
    const [here, there] = [await desk.signIn('technician'), await desk.signIn('technician')];
    await desk.visitor.delete('/me/sessions', bearer(here));
    expect([await isSignedIn(here), await isSignedIn(there)]).toEqual([true, false]);
    await desk.as('admin').delete(`/users/${desk.userIds.technician}/sessions`);
    expect(await isSignedIn(here)).toBe(false);
  });

  test('are named by browser and system', () => {
    const agents = [
      'Mozilla/5.0 (X11; CrOS x86_64 14541.0.0) AppleWebKit/537.36 Chrome/130.0.0.0 Safari/537.36',
      'Mozilla/5.0 (Windows NT 10.0) AppleWebKit/537.36 Chrome/130.0.0.0 Safari/537.36 Edg/130.0.0.0',
      'okhttp/4.12.0',
      '<script>',
    ];
    expect(agents.map(describeDevice)).toEqual([
      'Chrome on ChromeOS',
      'Edge on Windows',
      'The app on Android',
      'Another program',
    ]);
  });
});

test.each([
  ['a deactivation', { active: false }, 401],
  ['the loss of a role', { roles: ['requester'] }, 403],
])('a write whose body is held back does not outlast %s', async (_, edit, status) => {
  const path = `/users/${desk.userIds.dispatcher}`;
  await desk.as('admin').patch(path, { roles: ['admin'] });
  // The server asks for the body only after it has checked the session.
  async function* lateBody() {
    await desk.as('admin').patch(path, edit);
    yield Buffer.from(JSON.stringify({ active: true, roles: ['admin'] }));
  }
  const headers = { ...bearer(await desk.signIn('dispatcher')), 'content-type': 'application/json' };
  const answer = await desk.visitor.send('PATCH', path, Readable.from(lateBody()), headers);
  expect(answer.status).toBe(status);
});
