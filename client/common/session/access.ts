import type { Account } from '@schooldesk/contract/auth/schemas';
import { allows, type Access } from '@schooldesk/contract/permissions';
import { createContext, use } from 'react';
import { useSession, type Session } from './store';

/** Holds on to the account while its screens leave, so that none of them renders without one. */
export const AccountContext = createContext<Account | null>(null);

/** The signed-in user and their workspace. Only for screens behind sign-in. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount needs a signed-in user and a SyncProvider above it.');
  return account;
}

export function sessionAllows({ user, workspace }: Pick<Session, 'user' | 'workspace'>, access: Access): boolean {
  if (!user || !workspace) return false;
  return allows({ enabledModules: workspace.enabledModules, permissions: user.permissions }, access);
}

export function useAllows(access: Access): boolean {
  return useSession((session) => sessionAllows(session, access));
}
