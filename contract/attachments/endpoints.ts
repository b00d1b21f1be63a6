import type { EndpointTable } from '../api';
import { attachmentSchema } from './schemas';

export const attachmentEndpoints = {
  'POST /attachments': {
    summary: 'Upload a file as multipart/form-data: parentType, parentId, messageId?, id?, fileName?, then file',
    response: attachmentSchema,
    creates: true,
  },
  'GET /attachments/:id/content': { summary: 'The bytes of a file' },
  'GET /attachments/:id/thumbnail': { summary: 'A small WebP copy of a picture' },
  'DELETE /attachments/:id': { summary: 'Remove a file, as its uploader or an admin' },
} satisfies EndpointTable;
