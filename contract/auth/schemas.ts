import { z } from 'zod';
import { userSchema } from '../users/schemas';
import { workspaceSchema } from '../workspaces/schemas';

export const accountSchema = z.object({ user: userSchema, workspace: workspaceSchema });
export type Account = z.infer<typeof accountSchema>;

export const sessionGrantSchema = accountSchema.extend({
  accessToken: z.string(),
  /** Absent when the caller asked for a cookie. */
  refreshToken: z.string().optional(),
});
export type SessionGrant = z.infer<typeof sessionGrantSchema>;

/** Sent by every call that starts a session. */
export const sessionOptions = z.object({
  /** The web app keeps its refresh token in an HttpOnly cookie. */
  cookie: z.boolean().optional(),
});
