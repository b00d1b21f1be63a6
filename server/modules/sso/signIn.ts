import type { SessionGrant } from '@schooldesk/contract/auth/schemas';
import { isSameClient } from '@schooldesk/contract/sso/rules';
import { type Change, transact, type UserChange } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import type { Call, UserCall } from '../../platform/http/routes';
import { found, Problem } from '../../platform/problem';
import { confirmSession, grantSession, signInUser } from '../auth';
import { findWorkspace } from '../workspaces';
import { type Claims, requireClaim, requireFreshSignIn, signInAgeMs } from './claims';
import { type Connection, readStored } from './connection';
import { SsoFailure } from './failure';
import { ageOf, takeFlow, withConnection } from './flows';
import { applyGroups } from './groups';
import { auditRefusal, resolveUser } from './identities';
import { fetchClaims } from './provider';

type Answered = { flow: Tables['ssoFlows']; connection: Connection; claims: Claims };

/** The user whom the provider vouches for, under the settings as they are by now. */
async function identify(change: Change, { flow, connection, claims }: Answered) {
  const { settings } = await readStored(change.db, change.workspaceId);
  if (!settings.enabled || !isSameClient(settings, connection)) {
    throw new SsoFailure('failed', 'The provider was changed or turned off during the sign-in.');
  }
  if (flow.askAgain) requireFreshSignIn(claims, settings, ageOf(flow));
  requireClaim(claims, settings);
  return { settings, userId: await resolveUser(change, settings, claims) };
}

export async function completeSignIn(call: Call<'POST /auth/sso/callback'>): Promise<SessionGrant> {
  const { db, platform, body, request } = call;
  const { id: workspaceId } = found(await findWorkspace(db, 'address', body.address), 'Workspace');
  const flow = await takeFlow(db, workspaceId, body);

  const tokens = await withConnection(platform, workspaceId, async (connection) => {
    const claims = await fetchClaims(connection, flow, body);
    const ageMs = flow.askAgain ? undefined : signInAgeMs(claims);
    return transact(platform, workspaceId, async (change) => {
      const { settings, userId } = await identify(change, { flow, connection, claims });
      // This comes before the groups, so that the guard on the last admin knows that this user can sign in.
      const session = await signInUser(change, userId, {
        method: 'sso',
        sharedDevice: Boolean(flow.sharedDevice),
        provedAt: ageMs ? new Date(Date.now() - ageMs).toISOString() : undefined,
        request,
      });
      await applyGroups(change, settings, claims, userId);
      return session;
    }).catch(async (error: unknown) => {
      if (error instanceof SsoFailure) {
        await transact(platform, workspaceId, (change) =>
          auditRefusal(change, connection.issuer, claims.sub, request.ip),
        );
      }
      throw error;
    });
  });
  return grantSession(call, tokens);
}

export async function askForConfirmation(call: UserCall<'POST /me/sso-confirmation'>): Promise<Answered> {
  const { db, platform, actor, body } = call;
  const flow = await takeFlow(db, actor.workspaceId, body);
  if (!flow.askAgain) throw new SsoFailure('failed', 'The provider was not told to ask.');
  return withConnection(platform, actor.workspaceId, async (connection) => ({
    flow,
    connection,
    claims: await fetchClaims(connection, flow, body),
  }));
}

export async function confirmBySignOn(change: UserChange, answered: Answered): Promise<void> {
  if ((await identify(change, answered)).userId !== change.actor.id) {
    throw new Problem(403, 'sso_other_account', `That is someone else's account. Sign in as ${change.actor.email}.`);
  }
  await confirmSession(change, 'sso');
}
