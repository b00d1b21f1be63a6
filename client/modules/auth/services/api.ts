import { api } from '@/common/api/client';
import { mutationHook, useApiPages, useApiQuery } from '@/sync';

export const useSessions = () => useApiPages('GET /me/sessions', { staleTime: 0 });

export const useSecurity = () => useApiQuery('GET /me/security', { staleTime: 0 });

export const useSignInPolicy = () => useApiQuery('GET /sign-in-policy');

export const useEndSession = mutationHook('DELETE /me/sessions/:id');
export const useEndOtherSessions = mutationHook('DELETE /me/sessions');
export const useSaveSignInPolicy = mutationHook('PUT /sign-in-policy');

export const reportActivity = () => api('POST /me/activity', { quiet: true });
