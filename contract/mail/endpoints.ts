import { z } from 'zod';
import type { EndpointTable } from '../api';
import { seenFields } from '../fields';
import { mailChoicesInput, mailSettingsInput } from './inputs';
import { mailCheckSchema, mailChoicesSchema, mailSettingsSchema, mailStatusSchema } from './schemas';

export const mailEndpoints = {
  'GET /mail-settings': { summary: "The workspace's mail servers, less their secrets", response: mailSettingsSchema },
  'PUT /mail-settings': {
    summary: 'Set up mail',
    body: mailSettingsInput.extend(seenFields),
    response: mailSettingsSchema,
  },
  'POST /mail-settings/test': {
    summary: 'Send a mail with the saved settings and fetch it back. A way stops at the step that fails.',
    response: z.object({ ok: z.boolean(), checks: z.array(mailCheckSchema) }),
  },
  'GET /mail-status': {
    summary: 'Whether mail works each way, what waits and what failed',
    response: mailStatusSchema,
  },
  'POST /mail-status/retry': { summary: 'Try now all mail that waits or has failed', response: mailStatusSchema },
  'POST /mail-status/resume': { summary: 'Send and fetch again after a restore', response: mailStatusSchema },
  'GET /mailed-files/:mailId/:key/:id': {
    summary: 'A file that was too large to mail to someone with no account. The path is its credential.',
    sends: '*/*',
  },
  'GET /me/mail-choices': { summary: 'What the caller is mailed about', response: mailChoicesSchema },
  'PATCH /me/mail-choices': {
    summary: 'Choose what to be mailed about',
    body: mailChoicesInput,
    response: mailChoicesSchema,
  },
} satisfies EndpointTable;
