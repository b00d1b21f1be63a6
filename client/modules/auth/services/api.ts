import { api } from '@/common/api/client';
import { mutationHook, useApiPages, useApiQuery } from '@/sync';

export const useSessions = () => useApiPages('GET /me/sessions', { topic: 'access', staleTime: 0 });

export const useSecurity = () => useApiQuery('GET /me/security', { topic: 'access', staleTime: 0 });

export const useSignInPolicy = () => useApiQuery('GET /sign-in-policy', { topic: 'settings' });

export const useEndSession = mutationHook('DELETE /me/sessions/:id', { topic: 'access' });
export const useEndOtherSessions = mutationHook('DELETE /me/sessions', { topic: 'access' });
export const useSaveSignInPolicy = mutationHook('PUT /sign-in-policy', { topic: 'settings' });

export const reportActivity = () => api('POST /me/activity', { quiet: true });
