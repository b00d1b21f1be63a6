import type { SsoResult } from '@schooldesk/contract/sso/inputs';
import { isLoopback, MAX_SUBJECT_LENGTH } from '@schooldesk/contract/sso/rules';
import { LRUCache } from 'lru-cache';
import * as oidc from 'openid-client';
import type { Tables } from '../../platform/database/tables';
import { flawInInput } from '../../platform/http/inputGuard';
import { type Claims, lacksClaims } from './claims';
import type { Connection, Settings } from './connection';
import { explain, SsoFailure, unreachable } from './failure';

const TIMEOUT_SECONDS = 8;

export const step = <Result>(name: string, work: () => Promise<Result>) =>
  work().catch((error: unknown) => Promise.reject(explain(name, error)));

/** Plain http is for a provider on this machine, whose document then cannot send it anywhere else. */
function requireSafe(issuer: string, url: URL): URL {
  if (url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url) && isLoopback(new URL(issuer))))
    return url;
  throw new SsoFailure('failed', `${url.protocol}//${url.host} is not an https address.`);
}

/** Every request to a provider goes through here. None follows a redirect. */
export async function askProvider(issuer: string, address: string, init?: RequestInit): Promise<Response> {
  const url = requireSafe(issuer, new URL(address));
  const options = { signal: AbortSignal.timeout(TIMEOUT_SECONDS * 1000), ...init, redirect: 'manual' } as const;
  return fetch(url, options).catch((error: unknown) => Promise.reject(unreachable(url.host, error)));
}

const fetcherFor =
  (issuer: string): oidc.CustomFetch =>
  (url, init) =>
    askProvider(issuer, url, init as RequestInit);

export function discover(issuer: string): Promise<oidc.ServerMetadata> {
  return step("Reading the provider's configuration", async () => {
    const document = new URL(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`);
    const options = {
      execute: [oidc.allowInsecureRequests],
      timeout: TIMEOUT_SECONDS,
      [oidc.customFetch]: fetcherFor(issuer),
    };
    const metadata = (await oidc.discovery(document, 'discovery', undefined, undefined, options)).serverMetadata();
    // Given the document's own address, the library leaves this check to its caller.
    if (new URL(metadata.issuer).href !== new URL(issuer).href) {
      throw new SsoFailure('failed', `it names its issuer as ${metadata.issuer}, not ${issuer}.`);
    }
    for (const name of ['authorization_endpoint', 'token_endpoint', 'jwks_uri'] as const) {
      const address = metadata[name];
      if (!address) throw new SsoFailure('failed', `it has no ${name}.`);
      requireSafe(issuer, new URL(address));
    }
    return { ...metadata, supportsPKCE: undefined };
  });
}

/** Long enough to spare the provider a morning rush, and short enough to notice that it is down. */
const recentMetadata = new LRUCache<string, oidc.ServerMetadata>({ max: 100, ttl: 10_000, fetchMethod: discover });

/**
 * The library also escapes `-`, `_` and `.`, which the standard leaves as they are. Some providers decode nothing, and
 * so refuse a right secret.
 */
const basicAuthentication =
  ({ clientId, clientSecret }: Connection): oidc.ClientAuth =>
  (_server, _client, _body, headers) =>
    headers.set('authorization', `Basic ${btoa([clientId, clientSecret].map(encodeURIComponent).join(':'))}`);

/** A new client has no cached keys, so a provider can rotate them at any moment. */
export function clientFor(metadata: oidc.ServerMetadata, connection: Connection): oidc.Configuration {
  const { issuer, clientId, clientSecret, clientAuth } = connection;
  const authentication =
    clientAuth === 'client_secret_post' ? oidc.ClientSecretPost(clientSecret) : basicAuthentication(connection);
  const client = new oidc.Configuration(metadata, clientId, undefined, authentication);
  client.timeout = TIMEOUT_SECONDS;
  client[oidc.customFetch] = fetcherFor(issuer);
  // `askProvider` applies a stricter rule in its place.
  oidc.allowInsecureRequests(client);
  // Without this, the library does not check an ID token's signature.
  oidc.enableNonRepudiationChecks(client);
  return client;
}

export const connect = async (connection: Connection) =>
  clientFor(await recentMetadata.forceFetch(connection.issuer), connection);

type Flow = Pick<Tables['ssoFlows'], 'state' | 'nonce' | 'challenge' | 'redirectUri'>;

export const ACCOUNT_CHOOSER = { prompt: 'select_account' };

export const askAgainParameters = ({ preset }: Settings) => ({
  // Google has no `login` prompt.
  ...(preset === 'google' ? ACCOUNT_CHOOSER : { prompt: 'login' }),
  // This makes the token say when they signed in. glewlwyd refuses 0, and asks anew if its last page takes longer.
  max_age: '60',
});

export function authorizationUrl(
  client: oidc.Configuration,
  { scopes }: Settings,
  flow: Flow,
  more?: Record<string, string>,
) {
  return oidc.buildAuthorizationUrl(client, {
    redirect_uri: flow.redirectUri,
    scope: scopes.split(/\s+/).join(' '),
    state: flow.state,
    nonce: flow.nonce,
    code_challenge: flow.challenge,
    code_challenge_method: 'S256',
    ...more,
  }).href;
}

/** Trades the code for an ID token, checks it, and asks userinfo for any claim that it lacks. */
export async function fetchClaims(
  connection: Connection,
  flow: Flow,
  { result, verifier }: SsoResult,
): Promise<Claims> {
  const client = await connect(connection);
  const checks = { expectedState: flow.state, expectedNonce: flow.nonce, pkceCodeVerifier: verifier };
  const tokens = await step('Trading the code for an ID token', () =>
    oidc.authorizationCodeGrant(
      client,
      new URL(`${flow.redirectUri}?${new URLSearchParams(result).toString()}`),
      checks,
    ),
  );
  const claims = tokens.claims();
  if (!claims?.sub || claims.sub.length > MAX_SUBJECT_LENGTH || flawInInput(claims.sub))
    throw new SsoFailure('failed', 'The ID token names no usable subject.');
  const { userinfo_endpoint: userInfo, claims_supported: offered } = client.serverMetadata();
  // ClassLink's userinfo is a profile in a format of its own.
  if (!userInfo || connection.preset === 'classlink' || !lacksClaims(claims, connection, offered)) return claims;
  const profile = await step('Reading userinfo', () => oidc.fetchUserInfo(client, tokens.access_token, claims.sub));
  return { ...profile, ...claims };
}
