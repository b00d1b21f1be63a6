import { describe, expect, test } from 'vitest';
import { dumpRecords } from '../../testing/dump';
import { CLIENT_SECRET, DESK_URL, signOnDeskForEachTest } from '../../testing/signOn';
import { runChecks } from './checks';

let desk;
let provider;
const { settings, configure, start, authorize, complete, signOn, lastFailure, isSignedIn } = signOnDeskForEachTest(
  (...started) => ([desk, provider] = started),
);

const turnPasswordsOff = () =>
  desk.as('admin').put('/sign-in-policy', { localSignIn: false, requireSecondFactor: false, help: '' });

describe('the client secret', () => {
  test('is in no answer and no table', async () => {
    const answers = [
      await desk
        .as('admin')
        .put('/sso-settings', settings({ clientSecret: CLIENT_SECRET }), { 'idempotency-key': 'once' }),
      await desk.as('admin').get('/sso-settings'),
      await desk.as('admin').post('/sso-settings/test', settings()),
      await desk.visitor.get('/workspace-config?address=demo.example'),
      await start(),
    ];
    expect(answers[1].body).toMatchObject({ hasSecret: true, redirectUri: `${DESK_URL}/api/auth/sso/return` });
    expect(JSON.stringify([answers.map(({ body }) => body), await dumpRecords(desk.platform)])).not.toContain(
      CLIENT_SECRET,
    );
  });

  test('is never sent to another issuer, or for another client', async () => {
    for (const change of [{ issuer: `${provider.issuer}/other` }, { clientId: 'other' }]) {
      expect((await configure(change)).body.errors).toHaveProperty('clientSecret');
      expect((await desk.as('admin').post('/sso-settings/test', settings(change))).body.errors).toHaveProperty(
        'clientSecret',
      );
    }
  });

  test('that can no longer be opened is reported as such', async () => {
    await desk.platform.db.updateTable('ssoConnections').set({ sealedSecret: 'sealed-with-a-lost-key' }).execute();
    expect((await start()).body.code).toBe('sso_failed');
    expect(await lastFailure()).toContain('enter the client secret again');
  });
});

test('only admins read, change or test the settings', async () => {
  const dispatcher = desk.as('dispatcher');
  const answers = [
    await dispatcher.get('/sso-settings'),
    await configure({}, dispatcher),
    await dispatcher.post('/sso-settings/test', settings()),
  ];
  expect(answers.map(({ status }) => status)).toEqual([403, 403, 403]);
});

describe('a change of settings', () => {
  test('to another client ends sessions and flows, and forgets links', async () => {
    const { body: session } = await signOn('technician');
    const waiting = await authorize('requester');
    await configure({ clientId: 'other', clientSecret: 'other' });
    await configure({ clientSecret: CLIENT_SECRET });
    expect(await isSignedIn(session)).toBe(false);
    expect((await complete(waiting)).status).toBe(400);
    expect(await desk.platform.db.selectFrom('ssoIdentities').selectAll().execute()).toEqual([]);
  });

  test('that turns it off hides the button and ends its sessions, and a new secret ends none', async () => {
    const { body: session } = await signOn('technician');
    await configure({ clientSecret: 'rotated' });
    expect(await isSignedIn(session)).toBe(true);
    await configure({ enabled: false });
    expect(await isSignedIn(session)).toBe(false);
    expect((await desk.visitor.get('/workspace-config?address=demo.example')).body.ssoEnabled).toBe(false);
  });

  test('cannot lock the admins out once passwords are off', async () => {
    expect((await turnPasswordsOff()).status).toBe(409);
    await signOn('admin');
    expect((await turnPasswordsOff()).status).toBe(200);
    for (const change of [
      { enabled: false },
      { clientId: 'other', clientSecret: 'other' },
      { requiredClaim: 'hd', requiredValues: 'typo' },
    ]) {
      expect((await configure(change)).body.code).toBe('no_admin_left');
    }
    expect((await configure({ clientSecret: CLIENT_SECRET })).status).toBe(200);
    expect((await signOn('admin')).status).toBe(200);
  });

  test('that the provider does not accept is refused once passwords are off, and a right one is saved', async () => {
    await signOn('admin');
    await turnPasswordsOff();
    expect((await configure({ clientSecret: 'mistyped' })).body).toMatchObject({
      code: 'no_admin_left',
      detail: expect.stringContaining('invalid_client'),
    });
    provider.faults.status = { '/token': 502 };
    expect((await configure({ clientAuth: 'client_secret_post' })).status).toBe(409);
    provider.faults.status = {};
    expect((await configure({ clientAuth: 'client_secret_post' })).status).toBe(200);
    expect((await signOn('admin')).status).toBe(200);
  });

  test('to a mistyped secret keeps passwords on until a sign-on has worked again', async () => {
    await signOn('admin');
    await configure({ clientSecret: 'mistyped' });
    expect((await turnPasswordsOff()).body.code).toBe('no_admin_left');
  });

  test('is audited', async () => {
    await configure({ admission: 'directory', groupRoles: [{ group: 'IT', role: 'admin' }] });
    expect(await desk.platform.db.selectFrom('auditEntries').select('summary').execute()).toContainEqual({
      summary: 'Changed single sign-on (admission: directory; group roles: IT as admin)',
    });
  });
});

describe('Test', () => {
  const run = async (change) => (await desk.as('admin').post('/sso-settings/test', settings(change))).body.checks;
  const failures = (checks) =>
    checks.filter(({ outcome }) => outcome !== 'passed').map(({ name, detail }) => `${name}: ${detail}`);

  test('passes every check of right settings', async () => {
    expect((await run()).map(({ name, outcome }) => `${name} ${outcome}`)).toEqual([
      'discovery passed',
      'keys passed',
      'client passed',
      'redirect passed',
    ]);
  });

  test.each([
    ['a wrong secret', () => ({ clientSecret: 'wrong' }), /^client: .*invalid_client/],
    [
      'a wrong path',
      () => ({ issuer: `${provider.issuer}/realm`, clientSecret: 'x' }),
      /^discovery: .*\/realm\/.well-known\/openid-configuration answered 404/,
    ],
    ['a provider that is down', () => provider.stop(), /^discovery: .*refused the connection \(ECONNREFUSED\)/],
    [
      'another issuer',
      () => void (provider.faults.metadata = { issuer: 'https://id.example' }),
      /^discovery: .*names its issuer as https:\/\/id.example/,
    ],
    [
      'a plain-http endpoint',
      () => void (provider.faults.metadata = { authorization_endpoint: 'http://id.example/auth' }),
      /^discovery: .*is not an https address/,
    ],
    [
      'missing keys',
      () => void (provider.faults.status = { '/jwks': 404 }),
      /^keys: .*answered 404 with no signing key/,
    ],
  ])('names %s as the cause', async (_, arrange, cause) => {
    expect(failures(await run(await arrange()))).toEqual([expect.stringMatching(cause)]);
  });

  test('names a redirect address that is not registered', async () => {
    const checks = await runChecks(settings({ clientSecret: CLIENT_SECRET }), 'https://moved.example');
    expect(failures(checks)).toEqual([expect.stringContaining('Register https://moved.example/api/auth/sso/return')]);
  });
});
