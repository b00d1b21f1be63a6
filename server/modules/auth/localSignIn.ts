import { setTimeout as sleep } from 'node:timers/promises';
import type { SignInOptions } from '@schooldesk/contract/auth/inputs';
import type { Challenge, SessionGrant, SignInAnswer } from '@schooldesk/contract/auth/schemas';
import { type Change, transact } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import type { Call } from '../../platform/http/routes';
import { found, Problem } from '../../platform/problem';
import { audit } from '../audit';
import { findWorkspace } from '../workspaces';
import {
  beginEnrolment,
  confirmEnrolment,
  hasAuthenticator,
  newRecoveryCodes,
  readEnrolment,
  spendCode,
} from './authenticators';
import { grantSession, type SessionCall, signInUser } from './grants';
import { type Claimant, guess, newDeviceToken, ownDeviceToken } from './guesses';
import { findTokenHolder, issueOneTimeToken, voidOneTimeTokens } from './oneTimeTokens';
import { passwordMatches } from './passwords';
import { requireLocalSignIn, signInSettings } from './policy';
import type { SessionTokens } from './sessions';

type SignInCall = SessionCall & { body: SignInOptions };
type Named = { id: string; name: string };
type LocalUser = Claimant & { id: string };

/** Every refusal takes this long. Otherwise the time spent on the audit entry would reveal that the account exists. */
const REFUSAL_MS = 100;

const wrongCredentials = () => new Problem(401, 'wrong_credentials', 'That email and password do not match.');

export const wrongCode = () =>
  Problem.invalid('code', 'That code is not right, or has been used. Wait for the next one and try again.');

export const wrongFirstCode = () =>
  Problem.invalid(
    'code',
    "That code is not from this key. Add the key to your app again, and check your phone's clock.",
  );

export const startPasswordSession = (change: Change, { body, request }: SignInCall, userId: string) =>
  signInUser(change, userId, { method: 'password', sharedDevice: body.sharedDevice, request });

/** What follows a right password: a session, or a challenge when a code is needed as well. */
export async function afterPassword(
  change: Change,
  call: SignInCall,
  user: LocalUser,
): Promise<SessionTokens | Challenge> {
  const { db, workspaceId } = change;
  await requireLocalSignIn(db, workspaceId);
  const enrolled = await hasAuthenticator(db, user.id);
  if (!enrolled && !(await signInSettings.read(db, workspaceId)).requireSecondFactor) {
    return startPasswordSession(change, call, user.id);
  }
  const { token: challenge } = await issueOneTimeToken(change, user.id, 'challenge');
  if (enrolled) return { challenge };
  await beginEnrolment(change, call.platform.secret, user.id);
  return { challenge, enrolment: await readEnrolment(db, call.platform.secret, user) };
}

/** Adds the token by which this device is known the next time. */
export async function grantLocalSession(
  call: SignInCall,
  user: Claimant,
  tokens: SessionTokens,
): Promise<SessionGrant> {
  const { secret } = call.platform;
  const deviceToken =
    ownDeviceToken(secret, user, call.body.deviceTokens) ?? newDeviceToken(secret, user, tokens.sharedDevice);
  return { ...(await grantSession(call, tokens)), deviceToken };
}

export async function answerSignIn(
  call: SignInCall,
  user: Claimant,
  step: SessionTokens | Challenge,
): Promise<SignInAnswer> {
  return 'challenge' in step ? step : grantLocalSession(call, user, step);
}

function findLocalUser(db: Db, { workspaceId, email }: Claimant) {
  return db
    .selectFrom('users')
    .select(['id', 'workspaceId', 'name', 'email', 'passwordHash'])
    .where((eb) => eb.and({ workspaceId, email, active: 1 }))
    .executeTakeFirst();
}

/**
 * Opens a transaction even for an unknown email. Otherwise, on a busy desk, the delay would reveal who has an account.
 */
function recordFailure({ platform, request }: SignInCall, workspaceId: string, user: Named | undefined, what: string) {
  return transact(platform, workspaceId, async (change) => {
    if (!user) return;
    const summary = `Wrong ${what} for ${user.name} (${request.ip})`;
    await audit(change, { action: 'signIn.failed', recordId: user.id, summary });
  });
}

export async function signInWithPassword(call: Call<'POST /auth/login'>): Promise<SignInAnswer> {
  const { db, platform, body } = call;
  const workspace = found(await findWorkspace(db, 'address', body.address), 'Workspace');
  await requireLocalSignIn(db, workspace.id);
  const claimant = { workspaceId: workspace.id, email: body.email };
  const user = await findLocalUser(db, claimant);
  const knownAs = ownDeviceToken(platform.secret, claimant, body.deviceTokens);
  const matches = await guess(platform, { at: 'password', claimant: user ?? claimant, knownAs }, () =>
    passwordMatches(body.password, user?.passwordHash),
  );
  if (!user || !matches) {
    await Promise.all([sleep(REFUSAL_MS), recordFailure(call, workspace.id, user, 'password')]);
    throw wrongCredentials();
  }
  const step = await transact(platform, workspace.id, async (change) => {
    // The password may have been changed, or the user deactivated, while the hash was being checked.
    if ((await findLocalUser(change.db, claimant))?.passwordHash !== user.passwordHash) throw wrongCredentials();
    return afterPassword(change, call, user);
  });
  return answerSignIn(call, user, step);
}

async function challengedUser(db: Db, challenge: string) {
  const user = await findTokenHolder(db, challenge, ['challenge']);
  if (!user) throw new Problem(401, 'challenge_expired', 'That took too long. Sign in again.');
  await requireLocalSignIn(db, user.workspaceId);
  return user;
}

export async function signInWithCode(call: Call<'POST /auth/second-factor'>): Promise<SessionGrant> {
  const { db, platform, body } = call;
  const { secret } = platform;
  const user = await challengedUser(db, body.challenge);
  const given = { userId: user.id, code: body.code };
  const knownAs = ownDeviceToken(secret, user, body.deviceTokens);
  const passed = await guess(platform, { at: 'code', claimant: user, knownAs }, () =>
    transact(platform, user.workspaceId, async (change) => {
      await challengedUser(change.db, body.challenge);
      const recoveryCodes = (await hasAuthenticator(change.db, user.id)) ? undefined : newRecoveryCodes();
      const right = recoveryCodes
        ? await confirmEnrolment(change, secret, given, recoveryCodes)
        : await spendCode(change, secret, given);
      if (!right) return undefined;
      await voidOneTimeTokens(change, user.id, ['challenge']);
      return { tokens: await startPasswordSession(change, call, user.id), recoveryCodes };
    }),
  );
  if (!passed) {
    await recordFailure(call, user.workspaceId, user, 'code');
    throw (await hasAuthenticator(db, user.id)) ? wrongCode() : wrongFirstCode();
  }
  return { ...(await grantLocalSession(call, user, passed.tokens)), recoveryCodes: passed.recoveryCodes };
}
