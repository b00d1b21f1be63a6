import type { Account, SessionGrant } from '@schooldesk/contract/auth/schemas';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Actor } from '../../platform/actor';
import type { Db } from '../../platform/database/tables';
import { found, Problem } from '../../platform/problem';
import { loadActor } from '../users/actors';
import { findWorkspace } from '../workspaces/queries';
import { SESSION_MS, type SessionTokens } from './sessions';

const COOKIE = 'schooldesk_refresh';
const COOKIE_SCOPE = { path: '/api/auth', httpOnly: true, sameSite: 'strict' } as const;

interface SessionCall {
  db: Db;
  origin: string;
  request: FastifyRequest;
  reply: FastifyReply;
  body: { cookie?: boolean; refreshToken?: string };
}

export async function describeAccount(db: Db, actor: Actor): Promise<Account> {
  return { user: actor, workspace: found(await findWorkspace(db, 'id', actor.workspaceId), 'Workspace') };
}

/** The answer of every route that starts or renews a session. */
export async function grantSession(
  { db, origin, reply, body }: SessionCall,
  tokens: SessionTokens,
): Promise<SessionGrant> {
  const actor = await loadActor(db, tokens.userId);
  if (!actor) throw Problem.unauthenticated();
  const grant = { ...(await describeAccount(db, actor)), accessToken: tokens.accessToken };
  if (!body.cookie) return { ...grant, refreshToken: tokens.refreshToken };
  void reply.setCookie(COOKIE, tokens.refreshToken, {
    ...COOKIE_SCOPE,
    secure: origin.startsWith('https:'),
    maxAge: SESSION_MS / 1000,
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
