import type { SsoResult } from '@schooldesk/contract/sso/inputs';
import { APP_RETURN_URL, CONFIRMATION_MARK, REDIRECT_PATH, WEB_RETURN_PATH } from '@schooldesk/contract/sso/rules';
import type { SsoStart } from '@schooldesk/contract/sso/schemas';
import { type Db, flag } from '../../platform/database/tables';
import { flawInInput } from '../../platform/http/inputGuard';
import type { Call } from '../../platform/http/routes';
import { latestPossible, surelyAgo } from '../../platform/clock';
import type { Job } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import { found, Problem } from '../../platform/problem';
import { hashToken, newToken } from '../../platform/secrets';
import { findWorkspace } from '../workspaces';
import { type Connection, readConnection, siteOf } from './connection';
import { keepFailure, SsoFailure } from './failure';
import { ACCOUNT_CHOOSER, askAgainParameters, authorizationUrl, connect } from './provider';

const FLOW_LIFETIME_MS = 15 * 60_000;

/** Runs a step of a sign-on with the workspace's connection, and keeps the reason for its admins if it fails. */
export async function withConnection<Result>(
  { db, secret }: Platform,
  workspaceId: string,
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const { settings, clientSecret } = await readConnection(db, secret, workspaceId);
  if (!settings.enabled) throw new Problem(403, 'sso_off', 'Single sign-on is turned off for this workspace.');
  try {
    if (!clientSecret)
      throw new SsoFailure('failed', "The server's key has changed, so enter the client secret again.");
    return await work({ ...settings, clientSecret });
  } catch (error) {
    if (error instanceof SsoFailure) await keepFailure(db, workspaceId, error);
    throw error;
  }
}

/**
 * Accepts only the app's own return addresses. An attacker who starts a flow and receives its result elsewhere would
 * get the user's account.
 */
function ownReturnAddress({ query, reply }: Call<'GET /auth/sso/start'>, site: string): string {
  const { returnTo = site + WEB_RETURN_PATH } = query;
  // In development Expo serves the page, from the one origin that CORS admits.
  const pages = [site, reply.getHeader('access-control-allow-origin')];
  const isOwnPage = pages.some((page) => typeof page === 'string' && returnTo === page + WEB_RETURN_PATH);
  if (isOwnPage || returnTo === APP_RETURN_URL) return returnTo;
  throw Problem.invalid('returnTo', `Single sign-on works only in the app and at ${site}.`);
}

export async function startFlow(call: Call<'GET /auth/sso/start'>): Promise<SsoStart> {
  const { db, platform, query } = call;
  const { id: workspaceId } = found(await findWorkspace(db, 'address', query.address), 'Workspace');
  const site = siteOf(call, query.address);
  const returnTo = ownReturnAddress(call, site);
  return withConnection(platform, workspaceId, async (connection) => {
    const client = await connect(connection);
    const verifier = newToken();
    const flow = {
      workspaceId,
      state: (query.confirm ? CONFIRMATION_MARK : '') + newToken(),
      nonce: newToken(),
      challenge: hashToken(verifier),
      redirectUri: site + REDIRECT_PATH,
      returnTo,
      sharedDevice: flag(query.sharedDevice ?? false),
      askAgain: flag([query.sharedDevice, query.askAgain, query.confirm].includes(true)),
      expiresAt: new Date(Date.now() + FLOW_LIFETIME_MS).toISOString(),
    };
    await db.insertInto('ssoFlows').values(flow).execute();
    const prompts = flow.askAgain ? askAgainParameters(connection) : query.chooseAccount ? ACCOUNT_CHOOSER : undefined;
    return { url: authorizationUrl(client, connection, flow, prompts), state: flow.state, nonce: flow.nonce, verifier };
  });
}

/** A result in the fragment never reaches the server. The browser carries it through the redirect to the web app. */
export async function relayResult({ db, request, reply }: Call<'GET /auth/sso/return'>) {
  const result = new URL(request.url, 'http://server').searchParams;
  const flow = await db
    .selectFrom('ssoFlows')
    .select('returnTo')
    .where('state', '=', result.get('state') ?? '')
    .executeTakeFirst();
  return reply.redirect((flow?.returnTo ?? WEB_RETURN_PATH) + (result.size > 0 ? `?${result.toString()}` : ''), 303);
}

/** One statement finds and removes the flow, so it completes once however many servers are asked at a time. */
export async function takeFlow(db: Db, workspaceId: string, { result, nonce, verifier }: SsoResult) {
  const state = new URLSearchParams(result).get('state') ?? '';
  const flow =
    !flawInInput(state) &&
    (await db
      .deleteFrom('ssoFlows')
      .where((eb) => eb.and({ workspaceId, state, nonce, challenge: hashToken(verifier) }))
      .where('expiresAt', '>', new Date().toISOString())
      .where('expiresAt', '<=', latestPossible(FLOW_LIFETIME_MS))
      .returningAll()
      .executeTakeFirst());
  if (!flow) throw new SsoFailure('failed', 'No open flow matches.');
  return flow;
}

export const ageOf = ({ expiresAt }: { expiresAt: string }) => Date.now() + FLOW_LIFETIME_MS - Date.parse(expiresAt);

export const flowSweep: Job = {
  name: 'sweep-sso-flows',
  everyMs: FLOW_LIFETIME_MS,
  async run({ db }) {
    await db
      .deleteFrom('ssoFlows')
      .where('expiresAt', '<', await surelyAgo(db))
      .execute();
  },
};
