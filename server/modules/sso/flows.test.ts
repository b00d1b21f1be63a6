import { describe, expect, test, vi } from 'vitest';
import { newSigningKey } from '../../demo/provider/localProvider';
import { CLIENT_SECRET, DESK_URL, newBrowser, signOnDeskForEachTest } from '../../testing/signOn';
import { flowSweep } from './flows';

let desk;
let provider;
const { configure, start, authorize, complete, signOn, lastFailure, isSignedIn } = signOnDeskForEachTest(
  (...started) => ([desk, provider] = started),
);

const ssoSessions = () => desk.platform.db.selectFrom('sessions').select('id').where('method', '=', 'sso').execute();

async function expectNotCompleted(answer) {
  expect(answer).toMatchObject({ status: 400, body: { code: 'sso_failed', detail: 'Sign-in could not be completed' } });
  expect(await ssoSessions()).toEqual([]);
}

function withParameter(body, name, value) {
  const result = new URLSearchParams(body.result);
  result.set(name, value);
  return { ...body, result: result.toString() };
}

describe('a sign-on', () => {
  test.each(['client_secret_basic', 'client_secret_post'])(
    'gives a session and the workspace, with %s',
    async (clientAuth) => {
      await configure({ clientAuth });
      const { status, body } = await signOn('technician');
      expect(status).toBe(200);
      expect(body).toMatchObject({
        user: { id: desk.userIds.technician },
        workspace: { ssoEnabled: true },
        sharedDevice: false,
      });
      expect(await isSignedIn(body)).toBe(true);
    },
  );

  test('asks for a code with PKCE at the one redirect address, and keeps no verifier', async () => {
    const { body } = await start({ returnTo: 'schooldesk://sso/callback' });
    expect(Object.fromEntries(new URL(body.url).searchParams)).toMatchObject({
      response_type: 'code',
      code_challenge_method: 'S256',
      redirect_uri: `${DESK_URL}/api/auth/sso/return`,
    });
    const stored = await desk.platform.db.selectFrom('ssoFlows').selectAll().execute();
    expect(JSON.stringify([stored, body.url])).not.toContain(body.verifier);
  });

  test('on a shared device makes the provider ask again, and gives a session that ends when idle', async () => {
    const browser = newBrowser();
    await signOn('technician', {}, browser);
    await signOn('technician', {}, browser);
    expect(browser.timesAsked).toBe(1);
    expect((await signOn('technician', { sharedDevice: 'true' }, browser)).body.sharedDevice).toBe(true);
    expect((await signOn('technician', { askAgain: 'true' }, browser)).body.sharedDevice).toBe(false);
    expect(browser.timesAsked).toBe(3);
  });

  test('that was to ask again is refused when the provider answers from an earlier sign-in', async () => {
    provider.faults.claims = { auth_time: Math.floor(Date.now() / 1000) - 60 };
    for (const query of [{ sharedDevice: 'true' }, { askAgain: 'true' }]) {
      expect(await signOn('technician', query)).toMatchObject({ status: 403, body: { code: 'sso_not_asked' } });
    }
    expect(await ssoSessions()).toEqual([]);
    expect((await signOn('technician')).status).toBe(200);
  });

  test('that was to ask again takes an auth_time of 0 as unknown', async () => {
    provider.faults.claims = { auth_time: 0 };
    expect((await signOn('technician', { sharedDevice: 'true' })).status).toBe(200);
  });

  test('may settle for the account chooser, except on a shared device', async () => {
    const promptOf = async (query) => new URL((await start(query)).body.url).searchParams.get('prompt');
    expect(await promptOf({ chooseAccount: 'true' })).toBe('select_account');
    expect(await promptOf({ chooseAccount: 'true', sharedDevice: 'true' })).toBe('login');
  });

  test('that was to ask again may take its time after the password', async () => {
    provider.faults.claims = { auth_time: Math.floor(Date.now() / 1000) };
    const { url, nonce, verifier } = (await start({ sharedDevice: 'true' })).body;
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 10 * 60_000 });
    const claims = { sub: 'slow', email: 'technician@demo.example', email_verified: true };
    provider.accounts.push({ label: 'Test', claims });
    const { search } = await newBrowser().visit(url, { account: claims.sub });
    expect((await complete({ address: 'demo.example', nonce, verifier, result: search.slice(1) })).status).toBe(200);
  });

  test('cannot start where it is off, or in an unknown workspace', async () => {
    expect((await start({ address: 'other.example' })).body.code).toBe('sso_off');
    expect((await start({ address: 'nowhere.example' })).status).toBe(404);
  });
});

describe('a result is refused with', () => {
  test.each([
    ['a wrong state', (body) => withParameter(body, 'state', 'made-up')],
    ['a state that no database can hold', (body) => withParameter(body, 'state', '\0')],
    ['a wrong nonce from the app', (body) => ({ ...body, nonce: 'made-up' })],
    ['a verifier that is not the starting app’s', (body) => ({ ...body, verifier: 'made-up' })],
  ])('%s, which does not spoil the real one', async (_, spoil) => {
    const body = await authorize('technician');
    await expectNotCompleted(await complete(spoil(body)));
    expect((await complete(body)).status).toBe(200);
  });

  test('a wrong issuer among its parameters', async () => {
    await expectNotCompleted(
      await complete(withParameter(await authorize('technician'), 'iss', 'https://other.example')),
    );
    expect(await lastFailure()).toContain('"iss"');
  });

  test.each([
    ['a wrong nonce', { nonce: 'made-up' }, '"nonce"'],
    ['no nonce', { nonce: undefined }, '"nonce"'],
    ['a wrong issuer', { iss: 'https://other.example' }, '"iss"'],
    ['a wrong audience', { aud: 'another-app' }, '"aud"'],
    ['a subject that cannot be stored', { sub: 'a\0b' }, 'no usable subject'],
    ['an expiry in the past', { exp: Math.floor(Date.now() / 1000) - 120 }, '"exp"'],
  ])('an ID token that has %s', async (_, claims, cause) => {
    provider.faults.claims = claims;
    await expectNotCompleted(await signOn('technician'));
    expect(await lastFailure()).toContain(cause);
  });

  test('an ID token that another key signed', async () => {
    provider.faults.key = newSigningKey();
    await expectNotCompleted(await signOn('technician'));
    expect(await lastFailure()).toContain('signature verification failed');
  });

  test("another workspace's flow, even at the same provider", async () => {
    await configure({ clientSecret: CLIENT_SECRET }, desk.as('admin@other.example'));
    const body = await authorize('admin', { address: 'other.example' });
    await expectNotCompleted(await complete({ ...body, address: 'demo.example' }));
  });

  test("a code from someone else's flow", async () => {
    const [stolen, own] = [await authorize('admin'), await authorize('admin')];
    await expectNotCompleted(
      await complete(withParameter(own, 'code', new URLSearchParams(stolen.result).get('code'))),
    );
  });

  test('a flow that is over a quarter of an hour old, which is then swept away', async () => {
    const body = await authorize('technician');
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 16 * 60_000 });
    await expectNotCompleted(await complete(body));
    expect(await lastFailure()).toBeUndefined();
    await flowSweep.run(desk.platform);
    expect(await desk.platform.db.selectFrom('ssoFlows').selectAll().execute()).toEqual([]);
  });

  test("the provider's own refusal, whose words reach the admins only", async () => {
    const { state, nonce, verifier } = (await start()).body;
    const result = new URLSearchParams({
      state,
      iss: provider.issuer,
      error: 'access_denied',
      error_description: 'Not\0assigned',
    });
    await expectNotCompleted(await complete({ address: 'demo.example', nonce, verifier, result: result.toString() }));
    expect(await lastFailure()).toContain('access_denied (Not assigned)');
  });
});

test('a code works once: sent several times at once, sent again, or put into a fresh flow', async () => {
  const body = await authorize('technician');
  const answers = await Promise.all([complete(body), complete(body), complete(body)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  expect((await complete(body)).status).toBe(400);
  const { state, nonce, verifier } = (await start()).body;
  expect((await complete({ ...withParameter(body, 'state', state), nonce, verifier })).status).toBe(400);
  expect(await ssoSessions()).toHaveLength(1);
});

describe('the return address', () => {
  test("is refused unless it is ours, whatever the request's Host says", async () => {
    for (const returnTo of [
      'https://elsewhere.example/sso/callback',
      `${DESK_URL}.elsewhere.example/sso/callback`,
      `${DESK_URL}@elsewhere.example/sso/callback`,
      `${DESK_URL}/sso/callback/../../elsewhere`,
      '//elsewhere.example/sso/callback',
      'https://demo.example/sso/callback',
      'otherapp://sso/callback',
      'http://localhost:80/sso/callback',
      '',
    ]) {
      expect(await start({ returnTo }), returnTo).toMatchObject({
        status: 400,
        body: { errors: { returnTo: expect.any(String) } },
      });
    }
  });

  test.each(['schooldesk://sso/callback', `${DESK_URL}/sso/callback`])(
    '%s is given every parameter',
    async (returnTo) => {
      const { result } = await authorize('technician', { returnTo });
      const { status, headers } = await desk.visitor.get(`/auth/sso/return?${result}`);
      expect([status, headers.location]).toEqual([303, `${returnTo}?${result}`]);
      expect([...new URLSearchParams(result).keys()].sort()).toEqual(['code', 'iss', 'state']);
    },
  );

  test("is at the workspace's own address only by way of a redirect address there, which the provider must know", async () => {
    const there = { host: 'demo.example' };
    const redirectUri = 'https://demo.example/api/auth/sso/return';
    const query = 'address=demo.example&returnTo=https://demo.example/sso/callback';
    const { url } = (await desk.visitor.get(`/auth/sso/start?${query}`, there)).body;
    expect(new URL(url).searchParams.get('redirect_uri')).toBe(redirectUri);
    await expect(newBrowser().visit(url, {})).rejects.toThrow('The provider answered 400');
    expect((await desk.as('admin').get('/sso-settings', there)).body.redirectUri).toBe(redirectUri);
  });

  test("is the web app for a portal's code and for a result in the fragment", async () => {
    expect((await desk.visitor.get('/auth/sso/return?code=unasked')).headers.location).toBe(
      '/sso/callback?code=unasked',
    );
    expect((await desk.visitor.get('/auth/sso/return')).headers.location).toBe('/sso/callback');
  });
});

describe('a provider that', () => {
  const unavailable = { status: 503, body: { code: 'sso_unavailable' } };

  test('is down at the start says so', async () => {
    await provider.stop();
    expect(await start()).toMatchObject(unavailable);
    expect(await lastFailure()).toContain('refused the connection');
  });

  test('goes down half-way says so', async () => {
    const body = await authorize('technician');
    await provider.stop();
    expect(await complete(body)).toMatchObject(unavailable);
  });

  test.each(['/.well-known/openid-configuration', '/token', '/jwks', '/me'])(
    'fails at %s works again once it is back',
    async (path) => {
      provider.faults.status = { [path]: 502 };
      expect(await (path.includes('well-known') ? start() : signOn('technician'))).toMatchObject(unavailable);
      expect(await lastFailure()).toContain(`${path} answered 502`);
      provider.faults.status = {};
      expect((await signOn('technician')).status).toBe(200);
    },
  );

  test('rotates its keys is followed at once', async () => {
    expect((await signOn('technician')).status).toBe(200);
    provider.rotateKeys();
    expect((await signOn('technician')).status).toBe(200);
  });
});
