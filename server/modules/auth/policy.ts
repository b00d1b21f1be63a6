import type { SignInPolicy } from '@schooldesk/contract/auth/schemas';
import { z } from 'zod';
import { requireRecentSignIn } from '../../platform/actor';
import type { Change } from '../../platform/change';
import { type Db, flag } from '../../platform/database/tables';
import { found, Problem } from '../../platform/problem';
import { defineSettings } from '../../platform/settings';
import { audit } from '../audit';
import { isAdministrable, withAuthenticator } from '../users';
import { findWorkspace, updateWorkspace } from '../workspaces';
import { deleteSessionsBy } from './sessions';

export const signInSettings = defineSettings(
  'signIn',
  z.object({ requireSecondFactor: z.boolean().default(false), help: z.string().default('') }),
);

export async function readSignInPolicy(db: Db, workspaceId: string): Promise<SignInPolicy> {
  const { localSignIn } = found(await findWorkspace(db, 'id', workspaceId), 'Workspace');
  return { localSignIn, ...(await signInSettings.read(db, workspaceId)) };
}

export async function requireLocalSignIn(db: Db, workspaceId: string): Promise<void> {
  if ((await findWorkspace(db, 'id', workspaceId))?.localSignIn) return;
  throw new Problem(403, 'local_sign_in_off', 'This workspace uses single sign-on only, so passwords do not work.');
}

export async function setLocalSignIn(change: Change, on: boolean): Promise<void> {
  await updateWorkspace(change, { localSignIn: flag(on) });
  if (!on) {
    if (!(await isAdministrable(change))) {
      const detail = 'Passwords can be turned off once single sign-on is on and an admin has signed in with it.';
      throw Problem.conflict('no_admin_left', detail);
    }
    await deleteSessionsBy(change, 'password').execute();
  }
  await audit(change, { action: 'policy.localSignIn', summary: `Turned sign-in with a password ${on ? 'on' : 'off'}` });
  change.touch('workspace', 'settings');
}

export async function writeSignInPolicy(change: Change, { localSignIn, ...settings }: SignInPolicy): Promise<void> {
  requireRecentSignIn(change);
  const before = await readSignInPolicy(change.db, change.workspaceId);
  await signInSettings.write(change, settings);
  if (localSignIn !== before.localSignIn) await setLocalSignIn(change, localSignIn);
  if (settings.requireSecondFactor !== before.requireSecondFactor) {
    if (settings.requireSecondFactor) {
      await deleteSessionsBy(change, 'password').where('userId', 'not in', withAuthenticator(change.db)).execute();
    }
    const summary = `Made an authenticator app ${settings.requireSecondFactor ? 'required' : 'optional'}`;
    await audit(change, { action: 'policy.secondFactor', summary });
  }
  if (settings.help !== before.help) {
    await audit(change, { action: 'policy.help', summary: 'Changed the help for a forgotten password' });
  }
}
