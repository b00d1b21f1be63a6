import { mutationHook } from '@/sync';

export const useRemoveAttachment = mutationHook('DELETE /attachments/:id');
