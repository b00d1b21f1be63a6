import type { SignInMethod } from '@schooldesk/contract/auth/rules';
import type { Account, SessionGrant } from '@schooldesk/contract/auth/schemas';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Actor } from '../../platform/actor';
import type { Change, UserChange } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import type { Platform } from '../../platform/platform';
import { found, Problem } from '../../platform/problem';
import { audit } from '../audit';
import { loadActor, updateCredentials } from '../users';
import { findWorkspace } from '../workspaces';
import { describeDevice } from './devices';
import { LIFETIME_MS } from './lifetimes';
import { endSession, type SessionStart, type SessionTokens, startSession } from './sessions';

export interface SessionCall {
  platform: Platform;
  origin: string;
  request: FastifyRequest;
  reply: FastifyReply;
  body: { cookie?: boolean; refreshToken?: string };
}

/** The prefix stops other sites of the school's domain from planting a session here. Browsers allow it over https only. */
function cookieOf({ origin }: SessionCall) {
  const secure = origin.startsWith('https:');
  return {
    name: `${secure ? '__Host-' : ''}schooldesk_refresh`,
    scope: { path: '/', httpOnly: true, sameSite: 'strict', secure } as const,
  };
}

export async function describeAccount(db: Db, actor: Actor): Promise<Account> {
  return { user: actor, workspace: found(await findWorkspace(db, 'id', actor.workspaceId), 'Workspace') };
}

interface SignIn extends Pick<SessionStart, 'sharedDevice' | 'provedAt'> {
  method: SignInMethod;
  request: FastifyRequest;
}

const PROOFS: Record<SignInMethod, string> = { password: 'a password', sso: 'single sign-on' };

/** For a user who has proved who they are: starts their session and records the sign-in. */
export async function signInUser(change: Change, userId: string, { method, request, ...start }: SignIn) {
  const userAgent = request.headers['user-agent'];
  await updateCredentials(change, userId, {
    lastSignInAt: change.now,
    ...(method === 'sso' && { lastSingleSignOnAt: change.now }),
  });
  const summary = `Signed in with ${PROOFS[method]} (${describeDevice(userAgent)}, ${request.ip})`;
  await audit(change, { action: 'signIn.succeeded', actorId: userId, recordId: userId, summary });
  return startSession(change, userId, { ...start, method, userAgent });
}

/** For a signed-in user who has proved again who they are. */
export async function confirmSession(change: UserChange, method: SignInMethod): Promise<void> {
  const { db, now, actor } = change;
  await db.updateTable('sessions').set({ provedAt: now }).where('id', '=', actor.sessionId).execute();
  const summary = `Signed in again with ${PROOFS[method]}`;
  await audit(change, { action: 'signIn.confirmed', recordId: actor.id, summary });
}

/** The answer of every route that starts or renews a session. Call it after the transaction. */
export async function grantSession(call: SessionCall, tokens: SessionTokens): Promise<SessionGrant> {
  const { platform, reply, body } = call;
  const { accessToken, refreshToken, sharedDevice } = tokens;
  const actor = await loadActor(platform.db, tokens.userId);
  if (!actor) throw Problem.unauthenticated();
  const grant = { ...(await describeAccount(platform.db, actor)), accessToken, sharedDevice };
  if (!body.cookie) return { ...grant, refreshToken };

  // A browser holds one cookie, and nobody could sign out of the session whose cookie this one replaces.
  const replaced = presentedRefreshToken(call);
  if (replaced) await endSession(platform, replaced, tokens.sessionId);
  const { name, scope } = cookieOf(call);
  // Without an age, the cookie goes when the browser closes.
  void reply.setCookie(name, refreshToken, { ...scope, maxAge: sharedDevice ? undefined : LIFETIME_MS.session / 1000 });
  return grant;
}

/** The cookie counts only when a JSON body asks for it, which a form on another site cannot send. */
export function presentedRefreshToken(call: SessionCall): string | undefined {
  return call.body.cookie ? call.request.cookies[cookieOf(call).name] : call.body.refreshToken;
}

export function clearSessionCookie(call: SessionCall): void {
  const { name, scope } = cookieOf(call);
  if (call.body.cookie) void call.reply.clearCookie(name, scope);
}
