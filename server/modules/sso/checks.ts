import { CLIENT_AUTH_METHODS, isLoopback, REDIRECT_PATH } from '@schooldesk/contract/sso/rules';
import type { SsoCheck } from '@schooldesk/contract/sso/schemas';
import { attemptAsync } from 'es-toolkit/util';
import * as oidc from 'openid-client';
import { z } from 'zod';
import { hashToken, newToken } from '../../platform/secrets';
import type { Connection } from './connection';
import { explain, oauthErrorOf, SsoFailure } from './failure';
import { askProvider, authorizationUrl, clientFor, discover, step } from './provider';

type Verdict = Omit<SsoCheck, 'name'>;
type Trial = { metadata: oidc.ServerMetadata; connection: Connection; redirectUri: string };

const passed = (detail: string): Verdict => ({ outcome: 'passed', detail });
const failed = (detail: string): Verdict => ({ outcome: 'failed', detail });
const unknown = (detail: string): Verdict => ({
  outcome: 'unknown',
  detail: `${detail} Only a real sign-in can tell.`,
});

function failedWith(error: unknown): Verdict {
  if (error instanceof SsoFailure) return failed(error.reason);
  throw error;
}

const keySet = z.object({ keys: z.array(z.object({ use: z.string().optional() })) });

const checkKeys = ({ metadata, connection }: Trial) =>
  step('Reading the signing keys', async () => {
    const response = await askProvider(connection.issuer, metadata.jwks_uri ?? '');
    const { data } = keySet.safeParse(await response.json().catch(() => undefined));
    if (data?.keys.some(({ use = 'sig' }) => use === 'sig')) return passed('The provider publishes its signing keys.');
    return failed(`${response.url} answered ${response.status} with no signing key.`);
  });

/** The second is glewlwyd's word for the first. */
const CODE_REFUSED = ['invalid_grant', 'invalid_code'];
const CLIENT_REFUSED = ['invalid_client', 'unauthorized_client'];

/** Most providers check the client before the code, so a complaint about a made-up code shows that the client is right. */
async function offerMadeUpCode({ metadata, connection, redirectUri }: Trial, instead?: Partial<Connection>) {
  const grant = { code: newToken(), code_verifier: newToken(), redirect_uri: redirectUri };
  const [thrown] = await attemptAsync(() =>
    oidc.genericGrantRequest(clientFor(metadata, { ...connection, ...instead }), 'authorization_code', grant),
  );
  const { error = '' } = oauthErrorOf(thrown);
  return { thrown, error, clientPassed: CODE_REFUSED.includes(error) };
}

async function checkClient(trial: Trial, redirect: Verdict): Promise<Verdict> {
  const { thrown, error, clientPassed } = await offerMadeUpCode(trial);
  if (clientPassed) {
    const passesAny = (await offerMadeUpCode(trial, { clientSecret: newToken() })).clientPassed;
    return passesAny
      ? unknown('The provider answers a wrong secret in the same way.')
      : passed('The provider accepts the client ID and secret.');
  }
  const { reason } = explain('Presenting the client ID and secret', thrown);
  if (!error) return failed(reason);
  if (!CLIENT_REFUSED.includes(error)) return unknown(reason);
  for (const clientAuth of CLIENT_AUTH_METHODS.filter((method) => method !== trial.connection.clientAuth)) {
    if ((await offerMadeUpCode(trial, { clientAuth })).clientPassed)
      return failed(`The provider wants the secret sent as ${clientAuth}.`);
  }
  // A provider may give this same answer to a right secret with an unknown redirect address.
  if (redirect.outcome === 'failed')
    return { outcome: 'unknown', detail: 'The secret cannot be checked until the provider starts a sign-in.' };
  return failed(`${reason} Copy both from the provider again, and see that the secret has not expired.`);
}

/** What a provider answers to `prompt=none` when the request is sound and nobody is signed in. */
const NOBODY_THERE = ['login_required', 'interaction_required', 'consent_required', 'account_selection_required'];

const checkRedirect = ({ metadata, connection, redirectUri }: Trial) =>
  step('Starting a sign-in', async () => {
    const flow = { state: newToken(), nonce: newToken(), challenge: hashToken(newToken()), redirectUri };
    const url = authorizationUrl(clientFor(metadata, connection), connection, flow, { prompt: 'none' });
    const response = await askProvider(connection.issuer, url);
    await response.body?.cancel();
    if ([400, 401, 403].includes(response.status)) {
      return failed(
        `The provider refused to start a sign-in. Register ${redirectUri} for this client ID, exactly as written, and check the ID.`,
      );
    }
    const location = response.headers.get('location');
    if (!location?.startsWith(redirectUri)) return unknown('The provider answered with a page of its own.');
    const { search, hash } = new URL(location);
    const result = new URLSearchParams(search || hash.slice(1));
    const error = result.get('error');
    if (!error || NOBODY_THERE.includes(error))
      return passed('The provider accepts the redirect address and the scopes.');
    return failed(`The provider answered ${error} (${result.get('error_description') ?? 'no description'}).`);
  });

/** Google and Entra show this refusal only in their own consoles, so it is told from their rules. */
function checkPublicAddress({ preset }: Connection, redirectUri: string): Verdict | undefined {
  const url = new URL(redirectUri);
  if (!['google', 'entra'].includes(preset) || isLoopback(url)) return undefined;
  if (url.protocol === 'https:' && !/^[\d.]+$|^[^.]+$|\.local$/.test(url.hostname)) return undefined;
  return failed(
    `This provider wants https and a public domain name, which ${url.origin} lacks. Give the desk such an address with --public-url.`,
  );
}

/** Everything that can be tried without a person signing in. */
export async function runChecks(connection: Connection, origin: string): Promise<SsoCheck[]> {
  const redirectUri = origin + REDIRECT_PATH;
  const unfit = checkPublicAddress(connection, redirectUri);
  const [error, metadata] = await attemptAsync(() => discover(connection.issuer));
  if (!metadata) {
    const discovery: SsoCheck = { name: 'discovery', ...failedWith(error) };
    return unfit ? [discovery, { name: 'redirect', ...unfit }] : [discovery];
  }
  const trial = { metadata, connection, redirectUri };
  const [keys, redirect] = await Promise.all([
    checkKeys(trial).catch(failedWith),
    unfit ?? checkRedirect(trial).catch(failedWith),
  ]);
  return [
    { name: 'discovery', ...passed(`${metadata.issuer} is an OpenID Connect provider.`) },
    { name: 'keys', ...keys },
    { name: 'client', ...(await checkClient(trial, redirect)) },
    { name: 'redirect', ...redirect },
  ];
}
