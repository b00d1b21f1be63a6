export type SignInNotice =
  | 'passwordChanged'
  | 'authenticatorAdded'
  | 'authenticatorRemoved'
  | 'recoveryCodesReplaced'
  | 'invitedToSignOn'
  | 'hasNoPassword';

export interface LinkPromise {
  userId: string;
  /** What `keepPromise` takes. It opens nothing. */
  promise: string;
}

declare module '../../platform/change' {
  interface Events {
    /** Only while mail is on. `inBulk` is one of many, which must not hold up urgent mail. */
    'link.promised': LinkPromise & { inBulk?: boolean };
    /** Something about their sign-in that a user should be told outside the app. */
    'signIn.notice': { userId: string; notice: SignInNotice; inBulk?: boolean };
  }
}
