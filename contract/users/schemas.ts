import { z } from 'zod';
import { id, instant } from '../fields';
import { PERMISSIONS, ROLES } from '../permissions';

export const userSchema = z.object({
  id,
  workspaceId: id,
  personId: id,
  name: z.string(),
  email: z.string(),
  roles: z.array(z.enum(ROLES)),
  permissions: z.array(z.enum(PERMISSIONS)),
  teamIds: z.array(id),
  queueIds: z.array(id),
});
export type User = z.infer<typeof userSchema>;

/** Someone is `invited` until they have chosen a password or signed in. */
export const USER_STATUSES = ['active', 'invited', 'deactivated'] as const;
export type UserStatus = (typeof USER_STATUSES)[number];

/** A user as admins see them. */
export const managedUserSchema = userSchema.omit({ permissions: true }).extend({
  status: z.enum(USER_STATUSES),
  schoolId: id.nullish(),
  /** The school that the user named, which fills in their forms while they have no other. */
  namedSchoolId: id.nullish(),
  hasPassword: z.boolean(),
  hasAuthenticator: z.boolean(),
  /** The provider's ID for the account that is linked to this user. */
  ssoSubject: z.string().nullable(),
  lastSignInAt: instant.nullable(),
  createdAt: instant,
});
export type ManagedUser = z.infer<typeof managedUserSchema>;

export const lockoutSchema = z.object({ until: instant.nullable() });

export const linkPurpose = z.enum(['invitation', 'reset']);
export type LinkPurpose = z.infer<typeof linkPurpose>;

/** Whether mail is on, so that an invitation or a link goes out by mail as well. */
const mailed = z.boolean();

export const accountLinkSchema = z.object({ url: z.string(), purpose: linkPurpose, expiresAt: instant, mailed });
export type AccountLink = z.infer<typeof accountLinkSchema>;

export const invitableSchema = z.object({
  items: z.array(z.object({ id, name: z.string(), email: z.string(), role: z.string().nullable() })),
  total: z.number(),
  /** How many more could be invited if their records had an email. */
  withoutEmail: z.number(),
});

/** The links, their expiry and their CSV are null where sign-in with a password is off. */
export const invitationsSchema = z.object({
  items: z.array(z.object({ id, personId: id, name: z.string(), email: z.string(), url: z.string().nullable() })),
  /** Records that have an account or no email, or are not active staff. */
  skippedIds: z.array(id),
  expiresAt: instant.nullable(),
  csv: z.string().nullable(),
  mailed,
});
export type Invitations = z.infer<typeof invitationsSchema>;

export const memberSchema = z.object({
  id,
  name: z.string(),
  /** Of a team's member, if the directory gives one. */
  schoolId: id.optional(),
  /** Why the member cannot do the work of the team or queue. */
  unable: z.enum(['deactivated', 'lacks_role']).optional(),
});
export type Member = z.infer<typeof memberSchema>;

export const teamSchema = z.object({
  id,
  name: z.string(),
  members: z.array(memberSchema),
  /** Whether it is a stage of a request workflow. */
  approves: z.boolean(),
});
export type Team = z.infer<typeof teamSchema>;

export const roleSchema = z.object({
  name: z.enum(ROLES),
  permissions: z.array(z.enum(PERMISSIONS)),
  /** Active users who hold it. */
  userCount: z.number(),
});
export type Role = z.infer<typeof roleSchema>;
