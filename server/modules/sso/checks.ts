import { CLIENT_AUTH_METHODS, REDIRECT_PATH } from '@schooldesk/contract/sso/rules';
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

/** A provider checks the client before the code, so its complaint about a made-up code shows that the client is right. */
async function offerMadeUpCode({ metadata, connection, redirectUri }: Trial) {
  const grant = { code: newToken(), code_verifier: newToken(), redirect_uri: redirectUri };
  const [thrown] = await attemptAsync(() =>
    oidc.genericGrantRequest(clientFor(metadata, connection), 'authorization_code', grant),
  );
  return { thrown, error: oauthErrorOf(thrown).error };
}

async function checkClient(trial: Trial): Promise<Verdict> {
  const { thrown, error } = await offerMadeUpCode(trial);
  if (error === 'invalid_grant') return passed('The provider raised no objection to the client ID and secret.');
  const { reason } = explain('Presenting the client ID and secret', thrown);
  if (!error) return failed(reason);
  if (!['invalid_client', 'unauthorized_client'].includes(error)) return unknown(reason);
  for (const clientAuth of CLIENT_AUTH_METHODS.filter((method) => method !== trial.connection.clientAuth)) {
    const other = await offerMadeUpCode({ ...trial, connection: { ...trial.connection, clientAuth } });
    if (other.error === 'invalid_grant') return failed(`The provider wants the secret sent as ${clientAuth}.`);
  }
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
    if (response.status === 400) {
      return failed(
        `The provider refused to start a sign-in. Register ${redirectUri} for this client ID, exactly as written.`,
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

/** Everything that can be tried without a person signing in. */
export async function runChecks(connection: Connection, origin: string): Promise<SsoCheck[]> {
  const [error, metadata] = await attemptAsync(() => discover(connection.issuer));
  if (!metadata) return [{ name: 'discovery', ...failedWith(error) }];
  const trial = { metadata, connection, redirectUri: origin + REDIRECT_PATH };
  const run = async (name: SsoCheck['name'], check: (trial: Trial) => Promise<Verdict>) => ({
    name,
    ...(await check(trial).catch(failedWith)),
  });
  return [
    { name: 'discovery', ...passed(`${metadata.issuer} is an OpenID Connect provider.`) },
    ...(await Promise.all([run('keys', checkKeys), run('client', checkClient), run('redirect', checkRedirect)])),
  ];
}
