import type { InboxItem } from '@schooldesk/contract/notifications/schemas';

/** What may leave the app for a lock screen. */
export type Notice = Pick<InboxItem, 'id' | 'kind' | 'recordId' | 'title' | 'burst'>;

export interface PushMessage {
  notice: Notice;
  /** The device showed it, would not show it, or the user has just opened it there. */
  state: 'shown' | 'blocked' | 'opened';
}

/** How news reaches the device. An adapter for a platform's push service would implement this too. */
export interface PushChannel {
  register(): Promise<void>;
  /** Returns a function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}

/** The system's own notifications. */
export interface Tray {
  isAllowed(): Promise<boolean>;
  /** Browsers ask only in answer to a press. */
  askAccess(): Promise<void>;
  show(notice: Notice): Promise<void>;
  /** Returns a function that stops listening. */
  onOpen(handler: (notice: Notice) => void): () => void;
  clear(): Promise<void>;
}
