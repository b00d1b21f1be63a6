import { z } from 'zod';
import { id, instant } from '../fields';
import { linkPurpose, userSchema } from '../users/schemas';
import { workspaceSchema } from '../workspaces/schemas';
import { SIGN_IN_METHODS } from './rules';

export const accountSchema = z.object({ user: userSchema, workspace: workspaceSchema });
export type Account = z.infer<typeof accountSchema>;

export const sessionGrantSchema = accountSchema.extend({
  accessToken: z.string(),
  /** Absent when the caller asked for a cookie. */
  refreshToken: z.string().optional(),
  /** True when the session ends on being left idle. */
  sharedDevice: z.boolean().optional(),
  /** After a sign-in with a password: to be sent in `deviceTokens` at later ones. */
  deviceToken: z.string().optional(),
  /** Only when this sign-in set up an authenticator. */
  recoveryCodes: z.array(z.string()).optional(),
});
export type SessionGrant = z.infer<typeof sessionGrantSchema>;

/** Sent by every call that starts a session. */
export const sessionOptions = z.object({
  /** The web app keeps its refresh token in an HttpOnly cookie. */
  cookie: z.boolean().optional(),
  sharedDevice: z.boolean().optional(),
});

/** What an authenticator app needs: a key to type, and the same as an `otpauth:` address to scan. */
export const enrolmentSchema = z.object({ secret: z.string(), uri: z.string() });
export type Enrolment = z.infer<typeof enrolmentSchema>;

export const challengeSchema = z.object({
  challenge: z.string(),
  /** Present when the workspace requires an authenticator and the user has none yet. */
  enrolment: enrolmentSchema.optional(),
});
export type Challenge = z.infer<typeof challengeSchema>;

/** A right password gives a session, or a challenge for `POST /auth/second-factor`. */
export const signInAnswerSchema = z.union([sessionGrantSchema, challengeSchema]);
export type SignInAnswer = z.infer<typeof signInAnswerSchema>;

export const linkHolderSchema = z.object({
  purpose: linkPurpose,
  name: z.string(),
  email: z.string(),
  workspace: workspaceSchema,
});
export type LinkHolder = z.infer<typeof linkHolderSchema>;

export const securitySchema = z.object({
  /** False for someone who comes in by single sign-on alone. */
  usesPassword: z.boolean(),
  usesSingleSignOn: z.boolean(),
  hasAuthenticator: z.boolean(),
  recoveryCodesLeft: z.number(),
  secondFactorRequired: z.boolean(),
});
export type Security = z.infer<typeof securitySchema>;

export const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });

export const sessionSchema = z.object({
  id,
  /** Such as "Chrome on ChromeOS". */
  device: z.string(),
  method: z.enum(SIGN_IN_METHODS),
  sharedDevice: z.boolean(),
  current: z.boolean(),
  createdAt: instant,
  lastSeenAt: instant,
});
export type SessionSummary = z.infer<typeof sessionSchema>;

export const signInPolicySchema = z.object({
  localSignIn: z.boolean(),
  requireSecondFactor: z.boolean(),
  help: z.string(),
});
export type SignInPolicy = z.infer<typeof signInPolicySchema>;
