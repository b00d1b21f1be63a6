import type { Enrolment } from '@schooldesk/contract/auth/schemas';
import { Secret, TOTP } from 'otpauth';
import { type Change, emit } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import { found } from '../../platform/problem';
import { keyedHash } from '../../platform/secrets';
import { audit } from '../audit';
import { withAuthenticator } from '../users';
import { findWorkspace } from '../workspaces';
import { liftLockout } from './guesses';
import { expiryOf, latestExpiryOf } from './lifetimes';
import { seal, unseal } from './seal';
import { endOtherSessions } from './sessions';

const RECOVERY_CODE_COUNT = 10;

const sealContext = (userId: string) => `authenticator:${userId}`;
const tidy = (code: string) => code.toUpperCase().replace(/[\s-]/g, '');
const recoveryHash = (secret: Buffer, userId: string, code: string) =>
  keyedHash(secret, 'recovery', `${userId}:${tidy(code)}`);

export async function hasAuthenticator(db: Db, userId: string): Promise<boolean> {
  return (await withAuthenticator(db).where('userId', '=', userId).executeTakeFirst()) !== undefined;
}

const findAuthenticator = (db: Db, userId: string) =>
  db.selectFrom('authenticators').selectAll().where('userId', '=', userId).executeTakeFirst();

/** A key that is waiting stays, since it may be in the user's app by the time that a reload brings them back here. */
export async function beginEnrolment({ db, now }: Change, secret: Buffer, userId: string): Promise<void> {
  const { pendingSecret, pendingUntil } = (await findAuthenticator(db, userId)) ?? {};
  const waits = pendingUntil && pendingUntil > now && pendingUntil <= latestExpiryOf('enrolment');
  if (pendingSecret && waits && unseal(secret, sealContext(userId), pendingSecret)) return;
  const pending = {
    pendingSecret: seal(secret, sealContext(userId), new Secret().base32),
    pendingUntil: expiryOf('enrolment', now),
  };
  await db
    .insertInto('authenticators')
    .values({ userId, ...pending, usedStep: 0 })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(pending))
    .execute();
}

export async function readEnrolment(
  db: Db,
  secret: Buffer,
  user: { id: string; workspaceId: string; email: string },
): Promise<Enrolment> {
  const { displayName } = found(await findWorkspace(db, 'id', user.workspaceId), 'Workspace');
  const sealed = (await findAuthenticator(db, user.id))?.pendingSecret ?? '';
  const key = found(unseal(secret, sealContext(user.id), sealed), 'Key');
  // Authenticator apps read a colon as the end of the issuer.
  const app = new TOTP({ issuer: displayName.replaceAll(':', ' '), label: user.email, secret: key });
  return { secret: key, uri: app.toString() };
}

/** Whoever knew the old password may have seen the waiting key. */
export async function dropEnrolment({ db }: Change, userId: string): Promise<void> {
  await db.updateTable('authenticators').set({ pendingSecret: null }).where('userId', '=', userId).execute();
}

interface Code {
  userId: string;
  code: string;
}

/** The time step of a right code. One step either way is allowed for, since phones' clocks drift. */
function stepOf(secret: Buffer, sealed: string | null | undefined, { userId, code }: Code): number | undefined {
  const key = sealed && unseal(secret, sealContext(userId), sealed);
  if (!key || !/^\d{6}$/.test(tidy(code))) return undefined;
  const timestamp = Date.now();
  const drift = new TOTP({ secret: key }).validate({ token: tidy(code), timestamp, window: 1 });
  return drift === null ? undefined : TOTP.counter({ timestamp }) + drift;
}

export async function fitsPendingKey(db: Db, secret: Buffer, given: Code): Promise<boolean> {
  return stepOf(secret, (await findAuthenticator(db, given.userId))?.pendingSecret, given) !== undefined;
}

/** Eighty random bits each, in four groups. */
export const newRecoveryCodes = () =>
  Array.from({ length: RECOVERY_CODE_COUNT }, () => new Secret({ size: 10 }).base32.replace(/(.{4})(?=.)/g, '$1-'));

export async function keepRecoveryCodes({ db }: Change, secret: Buffer, userId: string, codes: string[]) {
  await db.deleteFrom('recoveryCodes').where('userId', '=', userId).execute();
  await db
    .insertInto('recoveryCodes')
    .values(codes.map((code) => ({ userId, hash: recoveryHash(secret, userId, code) })))
    .execute();
}

/** Activates the pending key if the code matches it, and ends the user's other sessions. */
export async function confirmEnrolment(change: Change, secret: Buffer, given: Code, recoveryCodes: string[]) {
  const { userId } = given;
  const pendingSecret = (await findAuthenticator(change.db, userId))?.pendingSecret;
  const usedStep = stepOf(secret, pendingSecret, given);
  if (usedStep === undefined) return false;
  await change.db
    .updateTable('authenticators')
    .set({ secret: pendingSecret, pendingSecret: null, usedStep })
    .where('userId', '=', userId)
    .execute();
  await keepRecoveryCodes(change, secret, userId, recoveryCodes);
  await endOtherSessions(change, userId);
  const summary = 'Set up an authenticator app';
  await audit(change, { action: 'user.authenticatorAdded', actorId: userId, recordId: userId, summary });
  await emit(change, 'signIn.notice', { userId, notice: 'authenticatorAdded' });
  change.touch('access');
  return true;
}

/** Takes a code from the app or a recovery code. Each works once. */
export async function spendCode(change: Change, secret: Buffer, given: Code): Promise<boolean> {
  const { db } = change;
  const { userId, code } = given;
  const authenticator = await findAuthenticator(db, userId);
  const usedStep = stepOf(secret, authenticator?.secret, given);
  if (authenticator && usedStep !== undefined && usedStep > authenticator.usedStep) {
    await db.updateTable('authenticators').set({ usedStep }).where('userId', '=', userId).execute();
    return true;
  }
  const recovery = await db
    .deleteFrom('recoveryCodes')
    .where((eb) => eb.and({ userId, hash: recoveryHash(secret, userId, code) }))
    .returning('userId')
    .executeTakeFirst();
  if (!recovery) return false;
  const summary = 'Used a recovery code';
  await audit(change, { action: 'signIn.recoveryCodeUsed', actorId: userId, recordId: userId, summary });
  return true;
}

export async function removeAuthenticator(change: Change, user: { id: string; name: string }): Promise<void> {
  const had = await hasAuthenticator(change.db, user.id);
  await change.db.deleteFrom('authenticators').where('userId', '=', user.id).execute();
  await change.db.deleteFrom('recoveryCodes').where('userId', '=', user.id).execute();
  await liftLockout(change.db, user.id, 'code');
  if (!had) return;
  // The usual cause is a lost phone, which may well be signed in.
  await endOtherSessions(change, user.id);
  const summary = `Removed the authenticator app of ${user.name}`;
  await audit(change, { action: 'user.authenticatorRemoved', recordId: user.id, summary });
  await emit(change, 'signIn.notice', { userId: user.id, notice: 'authenticatorRemoved' });
  change.touch('access');
}
