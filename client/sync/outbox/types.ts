import type { UploadFields } from '@schooldesk/contract/attachments/schemas';
import type { Input, WriteKey } from '@/common/api/types';
import type { KeyValueStore, Lock } from '@/common/storage/types';
import type { StoredFile } from '../files/types';

/** How a change is named on the Unsent screen. */
export interface Description {
  /** What it is and where, such as "Note on #1286". */
  label: string;
  /** What the user wrote. */
  text?: string;
  /** The path of its record in the app. */
  link?: string;
  /** Names that an overlay needs and the body lacks. `toName` is what a conflict shows for the record that an id names. */
  shown?: Record<string, string | null>;
}

interface Envelope extends Description {
  /** The idempotency key. It belongs to the draft, so that a second tap adds nothing. */
  key: string;
  /** The id of the record. Its changes are sent one at a time, in order. */
  lane: string;
  /** When it was written, by the device's clock. Left out, that is now. */
  createdAt?: string;
}

export type NewChange<Key extends WriteKey = WriteKey> = Key extends WriteKey
  ? Envelope & { endpoint: Key; file?: undefined } & Input<Key>
  : never;

export interface NewUpload extends Envelope {
  endpoint: 'POST /attachments';
  body: UploadFields & { id: string };
  file: StoredFile;
}

export type NewItem = NewChange | NewUpload;

/** The server's side of a conflict. The rest of its record is saved data and stays out of the outbox. */
export interface ServerSide {
  version: number;
  value: string | null;
  valueName: string | null;
  byName: string | null;
  at: string | null;
  /** The requester's replies that a change of status had not seen. */
  replyIds?: string[];
}

export interface Refusal {
  status: number;
  code: string;
  detail: string;
  serverSide?: ServerSide;
}

/** One storage entry. A release that changes this shape takes a new format and goes on reading the old ones. */
export interface StoredItem extends Envelope {
  format: 1;
  /** The first key. It names the item for life, while `key` is renewed after a refusal. */
  id: string;
  position: number;
  createdAt: string;
  endpoint: string;
  params?: Record<string, string>;
  body?: Record<string, unknown>;
  file?: StoredFile;
  refusal?: Refusal;
}

export interface UnreadableItem {
  id: string;
  raw: string;
  lane?: string;
}

/** A `sent` item has been delivered, and stays listed until fresh data shows it. */
export type ItemState = 'waiting' | 'sent' | 'parked';
export type OutboxItem = StoredItem & { state: ItemState; hold?: Hold };

/** Why a waiting item does not go although the server can be reached. */
export interface Hold {
  /** In the server's words. */
  reason: string;
  /** The label of the refused change that it waits behind. Without one, its user has reached a limit. */
  behind?: string;
}

export interface OutboxState {
  /** In the order in which they were made. */
  items: OutboxItem[];
  unreadable: UnreadableItem[];
  /** From 0 to 1, for each upload under way. */
  progress: Record<string, number>;
}

/** `waiting` means that it cannot go now and will go later. */
export type Outcome =
  | { state: 'sent'; answer: unknown }
  | { state: 'parked'; refusal: Refusal }
  | { state: 'waiting'; hold?: Hold }
  | { state: 'discarded' };

export interface Sending {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface OutboxDependencies {
  scope: string;
  storage: KeyValueStore;
  lock: Lock;
  /** Resolves to the answer of a success; throws ApiError or OfflineError. */
  send: (item: StoredItem, sending: Sending) => Promise<unknown>;
  reachable: () => boolean;
  clock: { now: () => number; after: (ms: number, task: () => void) => () => void };
  newId: () => string;
  /** Resolves once screens have server data that holds the delivered item. */
  refresh: (item: StoredItem) => Promise<void>;
  /** Called when an item has left both storage and the screens. */
  released?: (item: StoredItem) => void;
}
