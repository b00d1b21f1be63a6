import type { LinkHolder, SignInAnswer } from '@schooldesk/contract/auth/schemas';
import type { AccountLink } from '@schooldesk/contract/users/schemas';
import { requireRecentSignIn } from '../../platform/actor';
import { type Change, emit, transact } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import type { Call } from '../../platform/http/routes';
import { found, Problem } from '../../platform/problem';
import { audit } from '../audit';
import { findUserRow, updateCredentials } from '../users';
import { findWorkspace } from '../workspaces';
import { dropEnrolment } from './authenticators';
import { liftLockout } from './guesses';
import { afterPassword, answerSignIn } from './localSignIn';
import { mailLink } from './mailedLinks';
import { findTokenHolder, issueOneTimeToken, LINK_PURPOSES, voidOneTimeTokens } from './oneTimeTokens';
import { hashNewPassword } from './passwords';
import { requireLocalSignIn } from './policy';
import { endOtherSessions } from './sessions';

/** The token is in the fragment, which browsers send to no server and so leave in no log. */
export const linkUrl = (origin: string, token: string) => `${origin}/welcome#${token}`;

/** Makes `token` the user's link, and mails its twin: an invitation until they have a password, and a reset after. */
export async function issueLink(change: Change, userId: string, token: string): Promise<Omit<AccountLink, 'url'>> {
  requireRecentSignIn(change);
  const user = await findUserRow(change.db, change.workspaceId, userId);
  if (!user.active) throw Problem.conflict('deactivated', `${user.name} is deactivated. Reactivate them first.`);
  if (!(await findWorkspace(change.db, 'id', change.workspaceId))?.localSignIn) {
    throw Problem.conflict('local_sign_in_off', 'Sign-in with a password is turned off, so a link would not work.');
  }
  const purpose = user.passwordHash ? 'reset' : 'invitation';
  await voidOneTimeTokens(change, userId, LINK_PURPOSES);
  const { expiresAt } = await issueOneTimeToken(change, userId, purpose, token);
  const summary = `Made ${purpose === 'reset' ? 'a password reset' : 'an invitation'} link for ${user.name}`;
  await audit(change, { action: 'user.linkMade', recordId: userId, summary });
  return { purpose, expiresAt, mailed: await mailLink(change, userId, purpose) };
}

export async function findLinkHolder(db: Db, token: string): Promise<LinkHolder & { id: string; workspaceId: string }> {
  const user = await findTokenHolder(db, token, LINK_PURPOSES);
  if (!user) throw new Problem(404, 'link_expired', 'This link has been used or has expired. Ask for a new one.');
  await requireLocalSignIn(db, user.workspaceId);
  const workspace = found(await findWorkspace(db, 'id', user.workspaceId), 'Workspace');
  return { ...user, purpose: user.purpose === 'reset' ? 'reset' : 'invitation', workspace };
}

export async function setPassword(
  change: Change,
  userId: string,
  passwordHash: string,
  summary: string,
): Promise<void> {
  const before = await findUserRow(change.db, change.workspaceId, userId);
  const isNewcomer = !before.passwordHash && !before.lastSignInAt;
  await updateCredentials(change, userId, { passwordHash });
  await endOtherSessions(change, userId);
  await voidOneTimeTokens(change, userId);
  await dropEnrolment(change, userId);
  // Wrong codes go on counting, or each reset would buy more guesses at them.
  await liftLockout(change.db, userId, 'password');
  await audit(change, { action: 'user.passwordSet', actorId: userId, recordId: userId, summary });
  if (!isNewcomer) await emit(change, 'signIn.notice', { userId, notice: 'passwordChanged' });
  change.touch('access');
}

/** The link stands in for the old password only, so an authenticator's code is still asked for. */
export async function signInWithLink(call: Call<'POST /auth/link'>): Promise<SignInAnswer> {
  const { db, platform, body } = call;
  const user = await findLinkHolder(db, body.token);
  const passwordHash = await hashNewPassword('password', body.password, [
    user.name,
    user.email,
    user.workspace.displayName,
  ]);
  const step = await transact(platform, user.workspaceId, async (change) => {
    const { purpose } = await findLinkHolder(change.db, body.token);
    const summary = purpose === 'reset' ? 'Chose a new password with a reset link' : 'Accepted their invitation';
    await setPassword(change, user.id, passwordHash, summary);
    return afterPassword(change, call, user);
  });
  return answerSignIn(call, user, step);
}
