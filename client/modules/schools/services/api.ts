import { mutationHook, useApiQuery } from '@/sync';

export const useAllSchools = () => useApiQuery('GET /schools', { save: true });
export const useAllCategories = () => useApiQuery('GET /categories', { save: true });
export const useStoredOwnSchool = (enabled: boolean) => useApiQuery('GET /me/school', { save: true, enabled });

export const useCreateSchool = mutationHook('POST /schools');
export const useUpdateSchool = mutationHook('PATCH /schools/:id');
export const useCreateCategory = mutationHook('POST /categories');
export const useUpdateCategory = mutationHook('PATCH /categories/:id');
export const useAddSuggestedCategories = mutationHook('POST /categories/suggested');
export const useNameOwnSchool = mutationHook('PUT /me/school');
