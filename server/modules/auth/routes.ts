import { ADMINS } from '@schooldesk/contract/users/rules';
import { open, read, SIGNED_IN, write } from '../../platform/http/routes';
import { Problem } from '../../platform/problem';
import { askForLink } from './forgot';
import { clearSessionCookie, describeAccount, grantSession, presentedRefreshToken } from './grants';
import { findLinkHolder, signInWithLink } from './links';
import { signInWithCode, signInWithPassword } from './localSignIn';
import { readSignInPolicy, writeSignInPolicy } from './policy';
import { endSession, renewSession } from './sessions';

export const authRoutes = [
  open('POST /auth/login', signInWithPassword),
  open('POST /auth/second-factor', signInWithCode),
  open('POST /auth/forgot', askForLink),
  open('POST /auth/link/check', ({ db, body }) => findLinkHolder(db, body.token)),
  open('POST /auth/link', signInWithLink),

  open('POST /auth/refresh', async (call) => {
    const token = presentedRefreshToken(call);
    const tokens = token && (await renewSession(call.platform, token));
    if (!tokens) throw Problem.unauthenticated();
    return grantSession(call, tokens);
  }),

  open('POST /auth/logout', async (call) => {
    const token = presentedRefreshToken(call);
    if (token) await endSession(call.platform, token);
    clearSessionCookie(call);
  }),

  read('GET /me', SIGNED_IN, ({ db, actor }) => describeAccount(db, actor)),

  read('GET /sign-in-policy', ADMINS, ({ db, actor }) => readSignInPolicy(db, actor.workspaceId)),
  write('PUT /sign-in-policy', ADMINS, {
    edits: { stored: ({ db, actor }) => readSignInPolicy(db, actor.workspaceId) },
    apply: (change, { body }) => writeSignInPolicy(change, body),
    answer: ({ db, actor }) => readSignInPolicy(db, actor.workspaceId),
  }),
];
