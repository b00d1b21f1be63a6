import type { SignInMethod } from '@schooldesk/contract/auth/rules';
import type { Account, SessionGrant } from '@schooldesk/contract/auth/schemas';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Actor } from '../../platform/actor';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import type { Platform } from '../../platform/platform';
import { found, Problem } from '../../platform/problem';
import { audit } from '../audit/service';
import { loadActor } from '../users/actors';
import { findWorkspace } from '../workspaces/queries';
import { describeDevice } from './devices';
import { LIFETIME_MS } from './lifetimes';
import { endSession, type SessionTokens, startSession } from './sessions';

const COOKIE = 'schooldesk_refresh';
const COOKIE_SCOPE = { path: '/api/auth', httpOnly: true, sameSite: 'strict' } as const;

export interface SessionCall {
  platform: Platform;
  origin: string;
  request: FastifyRequest;
  reply: FastifyReply;
  body: { cookie?: boolean; refreshToken?: string };
}

export async function describeAccount(db: Db, actor: Actor): Promise<Account> {
  return { user: actor, workspace: found(await findWorkspace(db, 'id', actor.workspaceId), 'Workspace') };
}

interface SignIn {
  method: SignInMethod;
  sharedDevice?: boolean;
  request: FastifyRequest;
}

const PROOFS: Record<SignInMethod, string> = { password: 'a password', sso: 'single sign-on' };

/** For a user who has proved who they are: starts their session and records the sign-in. */
export async function signInUser(change: Change, userId: string, { method, sharedDevice, request }: SignIn) {
  const userAgent = request.headers['user-agent'];
  await change.db
    .updateTable('users')
    .set({ lastSignInAt: change.now, ...(method === 'sso' && { lastSingleSignOnAt: change.now }) })
    .where('id', '=', userId)
    .execute();
  const summary = `Signed in with ${PROOFS[method]} (${describeDevice(userAgent)}, ${request.ip})`;
  await audit(change, { action: 'signIn.succeeded', actorId: userId, recordId: userId, summary });
  return startSession(change, userId, { method, sharedDevice, userAgent });
}

/** The answer of every route that starts or renews a session. Call it after the transaction. */
export async function grantSession(call: SessionCall, tokens: SessionTokens): Promise<SessionGrant> {
  const { platform, origin, reply, body } = call;
  const { accessToken, refreshToken, sharedDevice } = tokens;
  const actor = await loadActor(platform.db, tokens.userId);
  if (!actor) throw Problem.unauthenticated();
  const grant = { ...(await describeAccount(platform.db, actor)), accessToken, sharedDevice };
  if (!body.cookie) return { ...grant, refreshToken };

  // A browser holds one cookie, and nobody could sign out of the session whose cookie this one replaces.
  const replaced = presentedRefreshToken(call);
  if (replaced) await endSession(platform, replaced, tokens.sessionId);
  void reply.setCookie(COOKIE, refreshToken, {
    ...COOKIE_SCOPE,
    secure: origin.startsWith('https:'),
    // Without an age, the cookie goes when the browser closes.
    maxAge: sharedDevice ? undefined : LIFETIME_MS.session / 1000,
  });
  return grant;
}

/** The cookie counts only when a JSON body asks for it, which a form on another site cannot send. */
export function presentedRefreshToken({ request, body }: SessionCall): string | undefined {
  return body.cookie ? request.cookies[COOKIE] : body.refreshToken;
}

export function clearSessionCookie({ reply, body }: SessionCall): void {
  if (body.cookie) void reply.clearCookie(COOKIE, COOKIE_SCOPE);
}
