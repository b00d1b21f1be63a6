import { transact } from '../../platform/change';
import { open, read, SIGNED_IN } from '../../platform/http/routes';
import { found, Problem } from '../../platform/problem';
import { findWorkspace } from '../workspaces/queries';
import { clearSessionCookie, describeAccount, grantSession, presentedRefreshToken } from './grants';
import { passwordMatches } from './passwords';
import { endSession, renewSession, startSession } from './sessions';

export const authRoutes = [
  open('POST /auth/login', async (call) => {
    const { db, platform, body } = call;
    const workspace = found(await findWorkspace(db, 'address', body.address), 'Workspace');
    const user = await db
      .selectFrom('users')
      .select(['id', 'passwordHash'])
      .where((eb) => eb.and({ workspaceId: workspace.id, email: body.email, active: 1 }))
      .executeTakeFirst();
    const matches = await passwordMatches(body.password, user?.passwordHash);
    if (!user || !matches || !workspace.localSignIn) {
      throw new Problem(401, 'wrong_credentials', 'That email and password do not match.');
    }
    return grantSession(call, await transact(platform, workspace.id, (change) => startSession(change, user.id)));
  }),

  open('POST /auth/refresh', async (call) => {
    const token = presentedRefreshToken(call);
    const tokens = token && (await renewSession(call.platform, token));
    if (!tokens) throw Problem.unauthenticated();
    return grantSession(call, tokens);
  }),

  open('POST /auth/logout', async (call) => {
    const token = presentedRefreshToken(call);
    if (token) await endSession(call.db, token);
    clearSessionCookie(call);
  }),

  read('GET /me', SIGNED_IN, ({ db, actor }) => describeAccount(db, actor)),
];
