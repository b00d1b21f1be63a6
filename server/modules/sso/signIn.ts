import type { SessionGrant } from '@schooldesk/contract/auth/schemas';
import { isSameClient } from '@schooldesk/contract/sso/rules';
import { transact } from '../../platform/change';
import type { Call } from '../../platform/http/routes';
import { flawInInput } from '../../platform/http/inputGuard';
import { found } from '../../platform/problem';
import { grantSession, signInUser } from '../auth';
import { findWorkspace } from '../workspaces';
import { requireClaim, requireFreshSignIn } from './claims';
import { readStored } from './connection';
import { SsoFailure } from './failure';
import { ageOf, takeFlow, withConnection } from './flows';
import { applyGroups } from './groups';
import { auditRefusal, resolveUser } from './identities';
import { fetchClaims } from './provider';

export async function completeSignIn(call: Call<'POST /auth/sso/callback'>): Promise<SessionGrant> {
  const { db, platform, body, request } = call;
  const { id: workspaceId } = found(await findWorkspace(db, 'address', body.address), 'Workspace');
  const { nonce, verifier } = body;
  const result = new URLSearchParams(body.result);
  const state = result.get('state') ?? '';
  const flow = !flawInInput(state) && (await takeFlow(db, { workspaceId, state, nonce, verifier }));
  if (!flow) throw new SsoFailure('failed', 'No open flow matches.');

  const tokens = await withConnection(platform, workspaceId, async (connection) => {
    const claims = await fetchClaims(connection, flow, result, verifier);
    return transact(platform, workspaceId, async (change) => {
      const { settings } = await readStored(change.db, workspaceId);
      if (!settings.enabled || !isSameClient(settings, connection)) {
        throw new SsoFailure('failed', 'The provider was changed or turned off during the sign-in.');
      }
      if (flow.askAgain) requireFreshSignIn(claims, settings, ageOf(flow));
      requireClaim(claims, settings);
      const userId = await resolveUser(change, settings, claims);
      // This comes before the groups, so that the guard on the last admin knows that this user can sign in.
      const session = await signInUser(change, userId, {
        method: 'sso',
        sharedDevice: Boolean(flow.sharedDevice),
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
