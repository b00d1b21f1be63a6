import { type KeyObject, sign } from 'node:crypto';
import { REDIRECT_PATH } from '@schooldesk/contract/sso/rules';
import { afterEach, beforeEach, vi } from 'vitest';
import { DEMO_ADDRESS } from '../demo/cast';
import { createLocalProvider, type LocalAccount, newSigningKey } from '../demo/provider/localProvider';
import { listenOnLoopback } from '../demo/provider/loopback';
import { BLANK_SETTINGS } from '../modules/sso/connection';
import { startTestServer, type TestServer } from './server';

export const DESK_URL = 'https://desk.school.example';
export const CLIENT_SECRET = 'a-secret-that-only-the-server-knows';

/** A browser at a provider: it keeps cookies, follows redirects, and picks an account when it is asked to. */
export function newBrowser() {
  const cookies = new Map<string, string>();
  const browser = {
    timesAsked: 0,
    /** Gives the address that the provider sends it back to. */
    async visit(address: string, choice: Record<string, string>, body?: URLSearchParams): Promise<URL> {
      const cookie = [...cookies].map((pair) => pair.join('=')).join('; ');
      const response = await fetch(address, {
        method: body ? 'POST' : 'GET',
        body,
        headers: { cookie },
        redirect: 'manual',
      });
      for (const line of response.headers.getSetCookie()) {
        const [, name = '', value = ''] = /^([^=]+)=([^;]*)/.exec(line) ?? [];
        cookies.set(name, value);
      }
      const page = await response.text();
      const location = response.headers.get('location');
      if (!location) {
        if (!page.includes('Choose an account'))
          throw new Error(`The provider answered ${response.status}: ${page.slice(-300)}`);
        browser.timesAsked += 1;
        return browser.visit(address, choice, new URLSearchParams(choice));
      }
      const next = new URL(location, address);
      return next.origin === new URL(address).origin ? browser.visit(next.href, choice) : next;
    },
  };
  return browser;
}

function resign(token: string, changes: object, key: KeyObject): string {
  const [header, payload = ''] = token.split('.');
  const claims = { ...JSON.parse(Buffer.from(payload, 'base64url').toString()), ...changes };
  const signed = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}`;
  return `${signed}.${sign('sha256', Buffer.from(signed), { key, dsaEncoding: 'ieee-p1363' }).toString('base64url')}`;
}

/** The real provider on loopback, which a test can make misbehave. */
async function startProvider() {
  const accounts: LocalAccount[] = [];
  const faults: { claims?: object; key?: KeyObject; status?: Record<string, number>; metadata?: object } = {};
  const { url: issuer, stop } = await listenOnLoopback((request, response) => handle(request, response));
  function build() {
    const signingKey = newSigningKey();
    const client = { client_id: 'desk', client_secret: CLIENT_SECRET, redirect_uris: [DESK_URL + REDIRECT_PATH] };
    const provider = createLocalProvider({ issuer, client, accounts, signingKey });
    provider.use(async (context, next) => {
      const status = faults.status?.[context.path];
      if (status) return void (context.status = status);
      await next();
      const body = context.body as { id_token?: string; issuer?: string } | undefined;
      if (body?.id_token) body.id_token = resign(body.id_token, faults.claims ?? {}, faults.key ?? signingKey);
      if (body?.issuer) Object.assign(body, faults.metadata);
    });
    return provider.callback();
  }
  let handle = build();
  return { issuer, accounts, faults, stop, rotateKeys: () => void (handle = build()) };
}

export type TestProvider = Awaited<ReturnType<typeof startProvider>>;

type Claims = { sub?: string; [name: string]: unknown };

/** A fresh server for each test, with single sign-on set up in the demo's workspace against a fresh provider. */
export function signOnDeskForEachTest(receive: (desk: TestServer, provider: TestProvider) => void) {
  let desk: TestServer;
  let provider: TestProvider;
  const settings = (more: object = {}) => ({
    ...BLANK_SETTINGS,
    enabled: true,
    issuer: provider.issuer,
    clientId: 'desk',
    ...more,
  });
  const configure = (more?: object, admin = desk.as('admin')) => admin.put('/sso-settings', settings(more));
  const start = (query: Record<string, string> = {}) =>
    desk.visitor.get(`/auth/sso/start?${new URLSearchParams({ address: DEMO_ADDRESS, ...query }).toString()}`);

  beforeEach(async () => {
    [desk, provider] = await Promise.all([startTestServer({ publicUrl: DESK_URL }), startProvider()]);
    receive(desk, provider);
    await configure({ clientSecret: CLIENT_SECRET });
  });
  afterEach(async () => {
    vi.useRealTimers();
    await Promise.all([desk.close(), provider.stop()]);
  });

  /** Goes as far as the provider's result, and gives the body that completes the flow. A name is a demo account. */
  async function authorize(who: string | Claims, query: Record<string, string> = {}, browser = newBrowser()) {
    const given = typeof who === 'string' ? { sub: who, email: `${who}@${DEMO_ADDRESS}`, email_verified: true } : who;
    const claims = { sub: 'someone', ...given };
    provider.accounts.splice(0, Infinity, { label: 'Test', claims });
    const { url, nonce, verifier } = (await start(query)).body;
    const { search } = await browser.visit(url, { account: claims.sub });
    return { address: query.address ?? DEMO_ADDRESS, nonce, verifier, result: search.slice(1) };
  }
  const complete = (body: object) => desk.visitor.post('/auth/sso/callback', body);

  return {
    settings,
    configure,
    start,
    authorize,
    complete,
    signOn: async (...how: Parameters<typeof authorize>) => complete(await authorize(...how)),
    lastFailure: async () => (await desk.as('admin').get('/sso-settings')).body.lastFailure?.cause,
    isSignedIn: async ({ accessToken }: { accessToken: string }) =>
      (await desk.visitor.get('/me', { authorization: `Bearer ${accessToken}` })).status === 200,
  };
}
