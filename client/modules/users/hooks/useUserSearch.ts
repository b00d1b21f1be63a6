import type { RoleName } from '@schooldesk/contract/permissions';
import type { UserStatus } from '@schooldesk/contract/users/schemas';
import { useAfterPause } from '@/common/useAfterPause';
import { useUsers } from '../services/api';

export const TYPING_PAUSE_MS = 150;

export function useUserSearch(typed: string, filters: { role?: RoleName; status?: UserStatus } = {}) {
  const q = useAfterPause(typed.trim(), TYPING_PAUSE_MS);
  return useUsers({ q, ...filters });
}
