import { downloadFile } from '@/common/api/download';
import { mutationHook, useApiPages, useApiQuery } from '@/sync';

export const useHeldMail = () => useApiPages('GET /held-mail');
export const useHeldMailCount = (enabled: boolean) => useApiQuery('GET /held-mail-count', { enabled });

export const useAdmitHeldMail = mutationHook('POST /held-mail/:id/ticket');
export const useDiscardHeldMail = mutationHook('DELETE /held-mail/:id');

const ORIGINAL = { name: 'original.eml', mimeType: 'message/rfc822' };

export const saveHeldOriginal = (id: string) =>
  downloadFile('GET /held-mail/:id/original', ORIGINAL, { params: { id } });
export const saveOriginal = (id: string, messageId: string) =>
  downloadFile('GET /tickets/:id/messages/:messageId/original', ORIGINAL, { params: { id, messageId } });
