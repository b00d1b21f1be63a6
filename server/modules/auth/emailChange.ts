import type { Change } from '../../platform/change';
import { audit } from '../audit';
import { type EmailChanged, findUserRow, updateCredentials } from '../users';
import { removeAuthenticator } from './authenticators';
import { voidOneTimeTokens } from './oneTimeTokens';
import { endOtherSessions } from './sessions';

/** What went to a mistyped address, and what its owner made of it, must not outlive the correction. */
export async function followEmail(change: Change, { userId, samePerson }: EmailChanged): Promise<void> {
  await voidOneTimeTokens(change, userId);
  if (samePerson !== false) return;
  const user = await findUserRow(change.db, change.workspaceId, userId);
  await updateCredentials(change, userId, { passwordHash: null, lastSignInAt: null });
  await removeAuthenticator(change, user);
  await endOtherSessions(change, userId);
  const summary = `Passed the account of ${user.name} to someone else, and ended its password and sessions`;
  await audit(change, { action: 'user.passedOn', recordId: userId, summary });
}
