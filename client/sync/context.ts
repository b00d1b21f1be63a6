import { createContext, use } from 'react';
import type { AccountSync } from './accountSync';

export const SyncContext = createContext<AccountSync | null>(null);

export function useSync(): AccountSync {
  const sync = use(SyncContext);
  if (!sync) throw new Error('This hook needs a signed-in user and a SyncProvider above it.');
  return sync;
}
