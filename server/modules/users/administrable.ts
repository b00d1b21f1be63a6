import { ADMINS } from '@schooldesk/contract/users/rules';
import type { Change } from '../../platform/change';
import { Problem } from '../../platform/problem';
import { usersWith } from './actors';

export async function isAdmin({ db, workspaceId }: Change, userId: string): Promise<boolean> {
  const admins = usersWith(db, workspaceId, ADMINS.permission);
  return (await admins.select('users.id').where('users.id', '=', userId).executeTakeFirst()) !== undefined;
}

/**
 * Whether some admin has a password or has used single sign-on, and that method is on. An open invitation does not
 * count.
 */
export async function isAdministrable({ db, workspaceId }: Change): Promise<boolean> {
  const admin = await usersWith(db, workspaceId, ADMINS.permission)
    .innerJoin('workspaces', 'workspaces.id', 'users.workspaceId')
    .select('users.id')
    .where((eb) =>
      eb.or([
        eb('localSignIn', '=', 1).and('passwordHash', 'is not', null),
        eb('ssoEnabled', '=', 1).and('lastSingleSignOnAt', 'is not', null),
      ]),
    )
    .limit(1)
    .executeTakeFirst();
  return admin !== undefined;
}

/** Call it after a change, in the same transaction: the refusal undoes the change. */
export async function requireAdministrable(change: Change): Promise<void> {
  if (await isAdministrable(change)) return;
  throw Problem.conflict(
    'no_admin_left',
    'That would leave no admin who can sign in. Give someone else that role first.',
  );
}

/** Forgets who has used single sign-on, because success with the old provider proves nothing about a new one. */
export async function forgetSingleSignOns({ db, workspaceId }: Change): Promise<void> {
  await db.updateTable('users').set({ lastSingleSignOnAt: null }).where('workspaceId', '=', workspaceId).execute();
}
