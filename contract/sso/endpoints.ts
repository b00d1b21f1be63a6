import { z } from 'zod';
import type { EndpointTable } from '../api';
import { sessionGrantSchema } from '../auth/schemas';
import { seenFields } from '../fields';
import { ssoCallbackInput, ssoLinkInput, ssoResultInput, ssoSettingsInput, ssoStartQuery } from './inputs';
import { ssoCheckSchema, ssoSettingsSchema, ssoStartSchema } from './schemas';

export const ssoEndpoints = {
  'GET /auth/sso/start': { summary: 'Begin a single sign-on', query: ssoStartQuery, response: ssoStartSchema },
  'GET /auth/sso/return': { summary: "Pass a provider's result on to the app that asked for it", redirects: true },
  'POST /auth/sso/callback': {
    summary: "Trade a provider's result for a session",
    body: ssoCallbackInput,
    response: sessionGrantSchema,
  },
  'POST /me/sso-confirmation': {
    summary: "Sign in again within this session, with a provider's result",
    body: ssoResultInput,
  },

  'GET /sso-settings': { summary: "The workspace's single sign-on, less its secret", response: ssoSettingsSchema },
  'PUT /sso-settings': {
    summary: 'Set up single sign-on',
    body: ssoSettingsInput.extend(seenFields),
    response: ssoSettingsSchema,
  },
  'POST /sso-settings/test': {
    summary: 'Try settings against their provider without saving them',
    body: ssoSettingsInput,
    response: z.object({ checks: z.array(ssoCheckSchema) }),
  },
  'PUT /sso-links': { summary: "Link a user to the provider's ID for them, or undo a link", body: ssoLinkInput },
} satisfies EndpointTable;
