import { mutationHook } from '@/sync';

export const useSaveWorkspace = mutationHook('PUT /workspace');
