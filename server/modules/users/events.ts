export interface AccessChanged {
  /** Absent when a role, a team, a queue or the workspace changed, which can touch anyone. */
  userId?: string;
}

export interface EmailChanged {
  userId: string;
  formerEmail: string;
  /** What the admin said of the two addresses' owners, if anything. */
  samePerson?: boolean;
}

declare module '../../platform/change' {
  interface Events {
    /** After an account is added or deactivated, or roles, permissions or members change, so that work can follow. */
    'access.changed': AccessChanged;
    /** Many accounts at once. One `access.changed` for them all follows. */
    'users.added': { userIds: string[] };
    /** One account, to whose owner an invitation should go. */
    'user.invited': { userId: string };
    'user.deactivated': { userId: string };
    'user.renamed': { userId: string };
    'user.emailChanged': EmailChanged;
  }
}
