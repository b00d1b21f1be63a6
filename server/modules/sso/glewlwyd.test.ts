import { REDIRECT_PATH } from '@schooldesk/contract/sso/rules';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { hasGlewlwyd, startGlewlwyd } from '../../testing/glewlwyd';
import { DESK_URL } from '../../testing/signOn';
import { runChecks } from './checks';
import { BLANK_SETTINGS } from './connection';

describe.runIf(hasGlewlwyd || process.env.CI)("against Debian's glewlwyd", () => {
  let desk;
  let provider;
  let settings;

  beforeAll(async () => {
    [desk, provider] = await Promise.all([startTestServer({ publicUrl: DESK_URL }), startGlewlwyd()]);
    const client = { clientId: 'school-desk', clientSecret: 'a-right_secret.1' };
    await provider.addUser('taylor', 'technician@demo.example');
    await provider.addClient({
      client_id: client.clientId,
      password: client.clientSecret,
      redirect_uri: [DESK_URL + REDIRECT_PATH],
      token_endpoint_auth_method: ['client_secret_basic'],
    });
    const { issuer } = provider;
    settings = { ...BLANK_SETTINGS, ...client, enabled: true, issuer, scopes: 'openid', requireVerifiedEmail: false };
    await desk.as('admin').put('/sso-settings', settings);
  });
  afterAll(() => Promise.all([desk.close(), provider.stop()]));

  test.each(['', '&sharedDevice=true', '&askAgain=true'])('a sign-on completes (%s)', async (query) => {
    const { url, nonce, verifier } = (await desk.visitor.get(`/auth/sso/start?address=demo.example${query}`)).body;
    const result = (await provider.visit(url, 'taylor')).search.slice(1);
    const { body } = await desk.visitor.post('/auth/sso/callback', {
      address: 'demo.example',
      nonce,
      verifier,
      result,
    });
    expect(body).toMatchObject({ user: { id: desk.userIds.technician } });
  });

  test('Test passes right settings', async () => {
    expect((await runChecks(settings, DESK_URL)).filter(({ outcome }) => outcome !== 'passed')).toEqual([]);
  });

  test.each([
    ['a wrong secret', { clientSecret: 'wrong' }, DESK_URL, 'client', 'Copy both from the provider again'],
    ['the wrong method', { clientAuth: 'client_secret_post' }, DESK_URL, 'client', 'sent as client_secret_basic'],
    ['an unregistered address', {}, 'https://moved.example', 'redirect', 'Register https://moved.example/'],
  ])('Test blames %s and nothing else', async (_, change, origin, name, advice) => {
    const checks = await runChecks({ ...settings, ...change }, origin);
    expect(checks.filter(({ outcome }) => outcome === 'failed')).toMatchObject([
      { name, detail: expect.stringContaining(advice) },
    ]);
  });
});
