import type { Received } from '@schooldesk/contract/endpoints';
import { requireRecentSignIn } from '../../platform/actor';
import type { Change } from '../../platform/change';
import { Problem } from '../../platform/problem';
import { audit } from '../audit';
import { deleteSessionsBy } from '../auth';
import {
  createUser,
  type EmailChanged,
  findUserByEmail,
  findUserRow,
  requireAdministrable,
  updateCredentials,
} from '../users';
import { claimedName, type Claims, hasValue, trustedEmail } from './claims';
import { readStored, type Settings } from './connection';
import { SsoFailure } from './failure';

function findLinkedUser({ db, workspaceId }: Change, issuer: string, subject: string) {
  return db
    .selectFrom('ssoIdentities')
    .innerJoin('users', 'users.id', 'ssoIdentities.userId')
    .select(['users.id', 'name', 'active'])
    .where((eb) => eb.and({ 'ssoIdentities.workspaceId': workspaceId, issuer, subject }))
    .executeTakeFirst();
}

/** The audit entry names at most a user. It omits the reason, which may contain a student's email. */
export async function auditRefusal(change: Change, issuer: string, subject: string, ip: string): Promise<void> {
  const user = await findLinkedUser(change, issuer, subject);
  const summary = `Refused single sign-on for ${user?.name ?? `the provider's account ${subject}`} (${ip})`;
  await audit(change, { action: 'signIn.failed', recordId: user?.id, summary });
}

async function link(change: Change, user: { id: string; name: string }, issuer: string, subject: string) {
  const { db, workspaceId } = change;
  await db.insertInto('ssoIdentities').values({ userId: user.id, workspaceId, issuer, subject }).execute();
  const summary = `Linked ${user.name} to the account ${subject} at ${issuer}`;
  await audit(change, { action: 'user.ssoLinked', recordId: user.id, summary });
  change.touch('access');
}

/** Also ends the sessions that came of the link. Tells whether there was one. */
async function unlink(change: Change, user: { id: string; name: string }): Promise<boolean> {
  const { db } = change;
  const undone = await db.deleteFrom('ssoIdentities').where('userId', '=', user.id).returningAll().executeTakeFirst();
  if (!undone) return false;
  await updateCredentials(change, user.id, { lastSingleSignOnAt: null });
  await deleteSessionsBy(change, 'sso').where('userId', '=', user.id).execute();
  const summary = `Unlinked ${user.name} from the account ${undone.subject} at ${undone.issuer}`;
  await audit(change, { action: 'user.ssoUnlinked', recordId: user.id, summary });
  change.touch('access');
  return true;
}

/** The link was made by the old email, which may have been someone else's. */
export async function unlinkOnNewEmail(change: Change, { userId, samePerson }: EmailChanged): Promise<void> {
  if (!samePerson) await unlink(change, await findUserRow(change.db, change.workspaceId, userId));
}

/** Makes a requester of someone who was not invited, if the settings let them in. */
async function admit(change: Change, settings: Settings, claims: Claims, email: string) {
  const { db, workspaceId } = change;
  const refusal = (why: string) => new SsoFailure('refused', `${email} has not been invited${why}.`);
  if (settings.admission === 'invited') throw refusal('');
  const listed = await db
    .selectFrom('people')
    .leftJoin('users', (join) => join.onRef('users.personId', '=', 'people.id').on('users.standIn', '=', 0))
    .select(['people.name', 'kind', 'people.active', 'users.id as userId'])
    .where((eb) => eb.and({ 'people.workspaceId': workspaceId, 'people.email': email }))
    .where('kind', '!=', 'outside')
    .execute();
  const staff = listed.find(({ kind }) => kind === 'staff');
  if (staff?.userId) throw refusal(', and their directory record belongs to a user with another email');
  // Whatever the provider claims, someone whom the directory lists as a student or as having left is refused.
  if (!staff?.active && (settings.admission === 'directory' || listed.length > 0)) {
    throw refusal(', and is not active staff in the directory');
  }
  if (settings.admission === 'claim' && !hasValue(claims, settings.admitClaim, settings.admitValues)) {
    throw refusal(`, and their "${settings.admitClaim}" claim is not ${settings.admitValues}`);
  }
  const name = staff?.name ?? claimedName(claims) ?? email;
  const id = await createUser(change, { name, email, roles: ['requester'] });
  await audit(change, { action: 'user.admitted', recordId: id, summary: `Admitted ${name} (${email}) as a requester` });
  return { id, name, active: 1 };
}

/** Matches by email once, and by issuer and subject from then on, since an email can pass to someone else. */
export async function resolveUser(change: Change, settings: Settings, claims: Claims): Promise<string> {
  const linked = await findLinkedUser(change, settings.issuer, claims.sub);
  const byEmail = async (email: string) =>
    (await findUserByEmail(change, email)) ?? admit(change, settings, claims, email);
  const user = linked ?? (await byEmail(trustedEmail(claims, settings)));
  if (!user.active) throw new SsoFailure('refused', `${user.name} is deactivated.`);
  if (linked) return user.id;
  if (await change.db.selectFrom('ssoIdentities').select('userId').where('userId', '=', user.id).executeTakeFirst()) {
    const reason = `${user.name} is linked to another account at the provider. The one that tried has the ID ${claims.sub}.`;
    throw new SsoFailure('refused', reason);
  }
  await link(change, user, settings.issuer, claims.sub);
  return user.id;
}

/**
 * Lets an admin link a user to a subject. It is needed when the provider verifies no emails, or has recreated the
 * account.
 */
export async function linkByHand(
  change: Change,
  { email, subject }: Received<'PUT /sso-links', 'body'>,
): Promise<void> {
  requireRecentSignIn(change);
  const { db, workspaceId } = change;
  const { issuer } = (await readStored(db, workspaceId)).settings;
  if (!issuer) throw Problem.conflict('sso_off', 'Set up single sign-on first.');
  const user = await findUserByEmail(change, email);
  if (!user) throw Problem.invalid('email', 'No user has this email. Invite them first.');
  const holder = await findLinkedUser(change, issuer, subject);
  if (holder?.id === user.id) return;
  if (holder) throw Problem.invalid('subject', `${holder.name} is linked to this ID.`);

  if (await unlink(change, user)) await requireAdministrable(change);
  if (subject) await link(change, user, issuer, subject);
}
