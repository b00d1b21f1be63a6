export interface ContentRemoved {
  /** A record's own id stands for its description. */
  messageId: string;
}

export interface FileAdded {
  parentId: string;
  messageId: string;
  fileId: string;
  byName: string;
}

declare module '../../platform/change' {
  interface Events {
    /** A file that is not internal has joined a message. */
    'message.fileAdded': FileAdded;
    /** A message was removed, or one of its files. */
    'message.contentRemoved': ContentRemoved;
  }
}
