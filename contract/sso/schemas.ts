import { z } from 'zod';
import { instant } from '../fields';
import { ssoFields } from './inputs';
import { SSO_CHECKS } from './rules';

export const ssoSettingsSchema = ssoFields.omit({ clientSecret: true }).extend({
  issuer: z.string(),
  clientId: z.string(),
  hasSecret: z.boolean(),
  redirectUri: z.string(),
  /** For a tile in the provider's portal. */
  launchUrl: z.string(),
  /** Why the latest failed sign-in failed. The person who tried is told less. */
  lastFailure: z.object({ cause: z.string(), at: instant }).nullable(),
});
export type SsoSettings = z.infer<typeof ssoSettingsSchema>;

export const ssoCheckSchema = z.object({
  name: z.enum(SSO_CHECKS),
  outcome: z.enum(['passed', 'failed', 'unknown']),
  detail: z.string(),
});
export type SsoCheck = z.infer<typeof ssoCheckSchema>;

export const ssoStartSchema = z.object({
  /** Where to send the browser. */
  url: z.string(),
  state: z.string(),
  nonce: z.string(),
  /** The PKCE secret. Only the caller holds it, so nobody else can complete the flow. */
  verifier: z.string(),
});
export type SsoStart = z.infer<typeof ssoStartSchema>;
