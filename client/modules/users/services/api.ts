import type { Sent } from '@schooldesk/contract/endpoints';
import { mutationHook, useApiPages, useApiQuery } from '@/sync';

export const useUser = (id: string) => useApiQuery('GET /users/:id', { topic: 'access', params: { id }, staleTime: 0 });

export const useUsers = (query: Sent<'GET /users', 'query'>) =>
  useApiPages('GET /users', { topic: 'access', query, keepPrevious: true });

export const useTeams = () => useApiQuery('GET /teams', { topic: 'access' });

export const useRoles = () => useApiQuery('GET /roles', { topic: 'access' });

export const useInviteUser = mutationHook('POST /users', { topic: 'access' });
export const useUpdateUser = mutationHook('PATCH /users/:id', { topic: 'access' });
export const useCreatePasswordLink = mutationHook('POST /users/:id/links');
export const useRemoveUserAuthenticator = mutationHook('DELETE /users/:id/authenticator', { topic: 'access' });
export const useEndUserSessions = mutationHook('DELETE /users/:id/sessions');
export const useCreateTeam = mutationHook('POST /teams', { topic: 'access' });
export const useUpdateTeam = mutationHook('PATCH /teams/:id', { topic: 'access' });
export const useDeleteTeam = mutationHook('DELETE /teams/:id', { topic: 'access' });
export const useSaveRole = mutationHook('PUT /roles/:id', { topic: 'access' });
