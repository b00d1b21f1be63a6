import type { Sent } from '@schooldesk/contract/endpoints';
import { mutationHook, useApiPages, useApiQuery } from '@/sync';

export const useUser = (id: string) => useApiQuery('GET /users/:id', { params: { id }, staleTime: 0 });

/** No update tells of wrong guesses, so it is read at each visit. */
export const useLockout = (id: string) => useApiQuery('GET /users/:id/lockout', { params: { id }, staleTime: 0 });

export const useUsers = (query: Sent<'GET /users', 'query'>) =>
  useApiPages('GET /users', { query, keepPrevious: true });

export const useInvitableStaff = (query: Sent<'GET /invitable-staff', 'query'>) =>
  useApiQuery('GET /invitable-staff', { query, keepPrevious: true });

export const useTeams = () => useApiQuery('GET /teams');

export const useRoles = () => useApiQuery('GET /roles');

export const useInviteUser = mutationHook('POST /users');
export const useInviteStaff = mutationHook('POST /invitations');
export const useUpdateUser = mutationHook('PATCH /users/:id');
export const useCreatePasswordLink = mutationHook('POST /users/:id/links');
export const useRemoveUserAuthenticator = mutationHook('DELETE /users/:id/authenticator');
export const useLiftLockout = mutationHook('DELETE /users/:id/lockout');
export const useEndUserSessions = mutationHook('DELETE /users/:id/sessions');
export const useCreateTeam = mutationHook('POST /teams');
export const useUpdateTeam = mutationHook('PATCH /teams/:id');
export const useDeleteTeam = mutationHook('DELETE /teams/:id');
export const useSaveRole = mutationHook('PUT /roles/:id');
