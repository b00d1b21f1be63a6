import { z } from 'zod';
import type { EndpointTable } from '../api';
import { attachmentSchema, uploadFieldsInput } from './schemas';

export const attachmentEndpoints = {
  'POST /attachments': {
    summary: 'Upload a file, which must be the last part',
    parts: uploadFieldsInput.extend({ file: z.file() }),
    response: attachmentSchema,
    creates: true,
  },
  'GET /attachments/:id/content': { summary: 'The bytes of a file', sends: '*/*' },
  'GET /attachments/:id/thumbnail': { summary: 'A small WebP copy of a picture', sends: 'image/webp' },
  'DELETE /attachments/:id': { summary: 'Remove a file, as its uploader or an admin' },
} satisfies EndpointTable;
