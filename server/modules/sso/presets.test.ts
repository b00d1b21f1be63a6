import { generateKeyPairSync, sign } from 'node:crypto';
import { PRESETS } from '@schooldesk/contract/sso/presets';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { startTestServer } from '../../testing';
import { DESK_URL } from '../../testing/signOn';
import { runChecks } from './checks';
import { BLANK_SETTINGS } from './connection';

const email = 'technician@demo.example';
const TENANT = 'https://login.microsoftonline.com/0b9c1f52-6c1e-4a77-9d3b-5a2f7e8c4d10';

/** Each provider's addresses (authorization, token, keys, userinfo) and claims, in the shape that it publishes. */
const PROVIDERS = {
  google: {
    addresses: [
      'https://accounts.google.com/o/oauth2/v2/auth',
      'https://oauth2.googleapis.com/token',
      'https://www.googleapis.com/oauth2/v3/certs',
      'https://openidconnect.googleapis.com/v1/userinfo',
    ],
    settings: { requiredValues: 'demo.example' },
    idToken: { azp: 'desk', hd: 'demo.example', email, email_verified: true },
    outsider: { hd: undefined },
  },
  entra: {
    addresses: [
      `${TENANT}/oauth2/v2.0/authorize`,
      `${TENANT}/oauth2/v2.0/token`,
      `${TENANT}/discovery/v2.0/keys`,
      'https://graph.microsoft.com/oidc/userinfo',
    ],
    settings: { issuer: `${TENANT}/v2.0` },
    idToken: { ver: '2.0', tid: TENANT.split('/').at(-1), preferred_username: 'Technician@Demo.Example' },
    outsider: { preferred_username: 'guest@other.example' },
  },
  okta: {
    addresses: ['authorize', 'token', 'keys', 'userinfo'].map((name) => `https://school.okta.com/oauth2/v1/${name}`),
    settings: { issuer: 'https://school.okta.com' },
    idToken: { ver: 1, amr: ['pwd'], email, preferred_username: email },
    userInfo: { email, email_verified: true },
    outsider: { email: 'guest@other.example' },
  },
  classlink: {
    addresses: [
      ...['auth', 'token', 'jwks'].map((name) => `https://launchpad.classlink.com/oauth2/v2/${name}`),
      'https://nodeapi.classlink.com/v2/my/profileinfo',
    ],
    settings: { requiredValues: '4711' },
    idToken: { classLink_tenant_id: 4711, classLink_role: 'Teacher', email },
    userInfo: { sub: undefined, UserId: 1, Email: email },
    outsider: { classLink_tenant_id: 4712 },
  },
  clever: {
    addresses: [
      ...['authorize', 'tokens', 'certs'].map((name) => `https://clever.com/oauth/${name}`),
      'https://api.clever.com/userinfo',
    ],
    settings: { requiredValues: '5b2ad81a' },
    // As it is once Clever Support has turned email_verified on.
    idToken: { district: '5b2ad81a', user_type: 'staff', email, email_verified: true },
    outsider: { district: '6c3be92b' },
  },
};

const keys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');

function tokenWith(claims) {
  const iat = Math.floor(Date.now() / 1000);
  const signed = `${encode({ alg: 'RS256', kid: '1' })}.${encode({ aud: 'desk', iat, exp: iat + 3600, ...claims })}`;
  return `${signed}.${sign('sha256', Buffer.from(signed), keys.privateKey).toString('base64url')}`;
}

const settingsOf = (preset, more) => ({
  ...BLANK_SETTINGS,
  ...PRESETS[preset],
  ...PROVIDERS[preset].settings,
  ...{ preset, enabled: true, clientId: 'desk', clientSecret: 'secret' },
  ...more,
});

let desk;
let answers;
beforeEach(() => {
  answers = {};
  // Nothing leaves this process.
  vi.stubGlobal('fetch', async (url) => Response.json(answers[url] ?? {}, { status: answers[url] ? 200 : 404 }));
});
afterEach(() => void vi.unstubAllGlobals());

async function signOn(preset, { idToken, userInfo, settings } = {}) {
  const provider = PROVIDERS[preset];
  const [authorization_endpoint, token_endpoint, jwks_uri, userinfo_endpoint] = provider.addresses;
  const { issuer } = (await desk.as('admin').put('/sso-settings', settingsOf(preset, settings))).body;
  answers[`${issuer}/.well-known/openid-configuration`] = {
    ...{ issuer, authorization_endpoint, token_endpoint, jwks_uri, userinfo_endpoint },
    id_token_signing_alg_values_supported: ['RS256'],
  };
  const { url, state, nonce, verifier } = (await desk.visitor.get('/auth/sso/start?address=demo.example')).body;
  expect(url).toContain(`${authorization_endpoint}?`);
  const id_token = tokenWith({ iss: issuer, sub: 'subject', nonce, ...provider.idToken, ...idToken });
  answers[token_endpoint] = { token_type: 'Bearer', access_token: 'token', id_token };
  answers[jwks_uri] = { keys: [{ ...keys.publicKey.export({ format: 'jwk' }), kid: '1', use: 'sig' }] };
  answers[userinfo_endpoint] = { sub: 'subject', ...provider.userInfo, ...userInfo };
  const result = `code=code&state=${state}`;
  return (await desk.visitor.post('/auth/sso/callback', { address: 'demo.example', nonce, verifier, result })).body;
}

describe('a sign-on', () => {
  beforeEach(async () => void (desk = await startTestServer({ publicUrl: DESK_URL })));
  afterEach(() => desk.close());

  test.each(Object.keys(PROVIDERS))('with %s refuses an outsider and admits staff', async (preset) => {
    expect((await signOn(preset, { idToken: PROVIDERS[preset].outsider })).code).toBe('sso_refused');
    expect((await signOn(preset)).user.id).toBe(desk.userIds.technician);
  });

  test('with Okta admits staff who came from a directory once the admin trusts its emails', async () => {
    const userInfo = { email_verified: false };
    expect((await signOn('okta', { userInfo })).code).toBe('sso_refused');
    expect((await signOn('okta', { userInfo, settings: { trustEmails: true } })).user.id).toBe(desk.userIds.technician);
  });

  test.each(['google', 'classlink', 'clever'])('never trusts the emails of %s, which others share', async (preset) => {
    const settings = settingsOf(preset, { preset: 'other', trustEmails: true });
    expect((await desk.as('admin').put('/sso-settings', settings)).body.errors).toHaveProperty('trustEmails');
  });
});

test.each([
  ['google', 'http://desk.school.example', true],
  ['google', 'https://10.0.0.5', true],
  ['entra', 'https://desk.school.local', true],
  ['google', 'http://localhost:8080', false],
  ['entra', DESK_URL, false],
  ['okta', 'http://10.0.0.5', false],
])('Test knows whether %s refuses a desk at %s', async (preset, origin, refused) => {
  const checks = await runChecks(settingsOf(preset), origin);
  expect(checks.some(({ detail }) => detail.includes('public domain name'))).toBe(refused);
});
