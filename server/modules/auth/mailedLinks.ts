import type { LinkPurpose } from '@schooldesk/contract/users/schemas';
import { requireRecentSignIn } from '../../platform/actor';
import { type Change, emit } from '../../platform/change';
import { hashToken } from '../../platform/secrets';
import { findWorkspace, isMailOn } from '../workspaces';
import type { LinkPromise } from './events';
import { findHolderOfHash, issueOneTimeToken, LINK_PURPOSES } from './oneTimeTokens';

/**
 * A mail that waits holds no link, only the hash of a token that nobody has. Whatever voids the user's links voids that
 * too, and with it the mail. Returns whether mail is on.
 */
export async function mailLink(change: Change, userId: string, purpose: LinkPurpose, inBulk = false): Promise<boolean> {
  if (!(await isMailOn(change.db, change.workspaceId))) return false;
  requireRecentSignIn(change);
  const { token } = await issueOneTimeToken(change, userId, purpose);
  await emit(change, 'link.promised', { userId, promise: hashToken(token), inBulk });
  return true;
}

/** Makes the link as its mail leaves. That of an earlier try stays good, since the try may have arrived. */
export async function keepPromise(change: Change, { promise }: Pick<LinkPromise, 'promise'>) {
  const user = await findHolderOfHash(change.db, promise, LINK_PURPOSES);
  if (!user || !(await findWorkspace(change.db, 'id', change.workspaceId))?.localSignIn) return undefined;
  const purpose: LinkPurpose = user.purpose === 'reset' ? 'reset' : 'invitation';
  return { user, purpose, ...(await issueOneTimeToken(change, user.id, purpose)) };
}

/** A link where passwords are on, and otherwise word that single sign-on is open to them. */
export async function mailInvitation(change: Change, { userId }: { userId: string }): Promise<void> {
  const { localSignIn } = (await findWorkspace(change.db, 'id', change.workspaceId)) ?? {};
  if (localSignIn) await mailLink(change, userId, 'invitation');
  else await emit(change, 'signIn.notice', { userId, notice: 'invitedToSignOn' });
}
