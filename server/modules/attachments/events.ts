export interface ContentRemoved {
  /** A record's own id stands for its description. */
  messageId: string;
}

declare module '../../platform/change' {
  interface Events {
    /** A message was removed, or one of its files. */
    'message.contentRemoved': ContentRemoved;
  }
}
