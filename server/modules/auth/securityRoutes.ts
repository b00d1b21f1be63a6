import type { Security } from '@schooldesk/contract/auth/schemas';
import { emit, type Reading, transact } from '../../platform/change';
import { read, SIGNED_IN, write } from '../../platform/http/routes';
import type { Platform } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import { audit } from '../audit';
import { findUserRow, readUser } from '../users';
import { findWorkspace } from '../workspaces';
import {
  beginEnrolment,
  confirmEnrolment,
  fitsPendingKey,
  hasAuthenticator,
  keepRecoveryCodes,
  newRecoveryCodes,
  readEnrolment,
  removeAuthenticator,
  spendCode,
} from './authenticators';
import { confirmSession } from './grants';
import { guess } from './guesses';
import { setPassword } from './links';
import { wrongCode, wrongFirstCode } from './localSignIn';
import { hashNewPassword, passwordMatches } from './passwords';
import { readSignInPolicy, requireLocalSignIn, signInSettings } from './policy';
import { shownOnce } from './shownOnce';

async function describeSecurity({ db, actor }: Reading): Promise<Security> {
  const { hasPassword, ssoSubject } = await readUser(db, actor.workspaceId, actor.id);
  const policy = await readSignInPolicy(db, actor.workspaceId);
  const codes = await db.selectFrom('recoveryCodes').select('userId').where('userId', '=', actor.id).execute();
  return {
    usesPassword: policy.localSignIn && hasPassword,
    usesSingleSignOn: ssoSubject !== null,
    hasAuthenticator: await hasAuthenticator(db, actor.id),
    recoveryCodesLeft: codes.length,
    secondFactorRequired: policy.requireSecondFactor,
  };
}

/** An unlocked screen is not enough to change how an account signs in. A wrong password is a 400: the session is fine. */
async function requirePassword({
  platform,
  db,
  actor,
  body,
}: Reading & { platform: Platform; body: { password: string } }) {
  const { passwordHash } = await findUserRow(db, actor.workspaceId, actor.id);
  const matches = await guess(platform, { at: 'password', claimant: actor, knownAs: actor.sessionId }, () =>
    passwordMatches(body.password, passwordHash),
  );
  if (!matches) throw Problem.invalid('password', 'That is not your current password.');
}

/** Keeps passwords out of the receipt, whose fast hash would be far easier to crack than the password's own. */
const withoutPasswords = () => null;

export const securityRoutes = [
  read('GET /me/security', SIGNED_IN, describeSecurity),

  write('POST /me/confirmation', SIGNED_IN, {
    async prepare(call) {
      const { platform, db, actor, body } = call;
      await requireLocalSignIn(db, actor.workspaceId);
      await requirePassword(call);
      if (!(await hasAuthenticator(db, actor.id))) return;
      const { code } = body;
      if (!code) throw Problem.invalid('code', 'Enter the code.');
      const passed = await guess(platform, { at: 'code', claimant: actor, knownAs: actor.sessionId }, () =>
        transact(platform, actor.workspaceId, (change) =>
          spendCode(change, platform.secret, { userId: actor.id, code }),
        ),
      );
      if (!passed) throw wrongCode();
    },
    payload: withoutPasswords,
    apply: (change) => confirmSession(change, 'password'),
  }),

  write('POST /me/password', SIGNED_IN, {
    async prepare(call) {
      const { db, actor, body } = call;
      await requirePassword(call);
      const school = (await findWorkspace(db, 'id', actor.workspaceId))?.displayName ?? '';
      return hashNewPassword('newPassword', body.newPassword, [actor.name, actor.email, school]);
    },
    payload: withoutPasswords,
    apply: (change, { prepared }) => setPassword(change, change.actor.id, prepared, 'Changed their password'),
  }),

  write('POST /me/authenticator', SIGNED_IN, {
    async prepare(call) {
      await requirePassword(call);
      return call.platform.secret;
    },
    payload: withoutPasswords,
    apply: (change, { prepared }) => beginEnrolment(change, prepared, change.actor.id),
    answer: (call) => readEnrolment(call.db, shownOnce(call, call.prepared), call.actor),
  }),

  write('POST /me/authenticator/confirm', SIGNED_IN, {
    async prepare({ platform, db, actor, body }) {
      // The guess is counted here, since a refusal undoes the transaction.
      await guess(platform, { at: 'code', claimant: actor, knownAs: actor.sessionId }, () =>
        fitsPendingKey(db, platform.secret, { userId: actor.id, code: body.code }),
      );
      return { secret: platform.secret, recoveryCodes: newRecoveryCodes() };
    },
    async apply(change, { body, prepared }) {
      const given = { userId: change.actor.id, code: body.code };
      if (!(await confirmEnrolment(change, prepared.secret, given, prepared.recoveryCodes))) throw wrongFirstCode();
    },
    answer: (call) => Promise.resolve(shownOnce(call, { recoveryCodes: call.prepared.recoveryCodes })),
  }),

  write('POST /me/authenticator/remove', SIGNED_IN, {
    prepare: requirePassword,
    payload: withoutPasswords,
    async apply(change) {
      if ((await signInSettings.read(change.db, change.workspaceId)).requireSecondFactor) {
        throw Problem.conflict('second_factor_required', 'Your workspace requires an authenticator app.');
      }
      await removeAuthenticator(change, change.actor);
    },
  }),

  write('POST /me/recovery-codes', SIGNED_IN, {
    async prepare(call) {
      await requirePassword(call);
      return { secret: call.platform.secret, recoveryCodes: newRecoveryCodes() };
    },
    payload: withoutPasswords,
    async apply(change, { prepared }) {
      const userId = change.actor.id;
      if (!(await hasAuthenticator(change.db, userId))) {
        throw Problem.conflict('no_authenticator', 'Set up an authenticator app first.');
      }
      await keepRecoveryCodes(change, prepared.secret, userId, prepared.recoveryCodes);
      await audit(change, {
        action: 'user.recoveryCodesReplaced',
        recordId: userId,
        summary: 'Replaced their recovery codes',
      });
      await emit(change, 'signIn.notice', { userId, notice: 'recoveryCodesReplaced' });
    },
    answer: (call) => Promise.resolve(shownOnce(call, { recoveryCodes: call.prepared.recoveryCodes })),
  }),
];
