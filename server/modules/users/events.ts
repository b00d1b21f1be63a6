export interface AccessChanged {
  /** Absent when a role, a team or a queue changed, which can touch anyone. */
  userId?: string;
}

declare module '../../platform/change' {
  interface Events {
    /** After a deactivation or a change of roles, permissions or members, so that work can be handed back. */
    'access.changed': AccessChanged;
  }
}
