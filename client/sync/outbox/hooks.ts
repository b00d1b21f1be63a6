import type { Sent } from '@schooldesk/contract/endpoints';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { WriteKey } from '@/common/api/types';
import { useSync } from '../context';
import type { Outbox } from './engine';
import type { NewUpload, OutboxItem, UnreadableItem } from './types';

export type ItemOf<Key extends WriteKey> = Key extends WriteKey
  ? Omit<OutboxItem, 'endpoint' | 'body'> & { endpoint: Key; body: Sent<Key, 'body'> }
  : never;

export type UploadItem = Omit<OutboxItem, 'body'> & Pick<NewUpload, 'body' | 'file'>;

/** The signed-in account's outbox. It stays that account's, whoever signs in later. */
export const useOutbox = (): Pick<Outbox, 'enqueue' | 'retry' | 'discard' | 'wake' | 'state'> => useSync().outbox;

function useItems<Item>(lane: string | undefined, wanted: (item: OutboxItem) => boolean): Item[] {
  return useStore(
    useSync().shownOutbox,
    useShallow(({ items }) => items.filter((item) => (lane === undefined || item.lane === lane) && wanted(item))),
  ) as Item[];
}

/**
 * What to lay over server data, oldest first. Server data may hold an item already, so skip those whose `body.id` is
 * there. With a list of endpoints, `item.endpoint` narrows `item.body`.
 */
export function usePending<Key extends WriteKey>(endpoints: Key | readonly Key[], lane?: string): ItemOf<Key>[] {
  const wanted: string[] = [endpoints].flat();
  return useItems(lane, (item) => item.state !== 'parked' && wanted.includes(item.endpoint));
}

/** What the server refused, for one record or for all. */
export function useParked(lane?: string): OutboxItem[] {
  return useItems(lane, (item) => item.state === 'parked');
}

/** The uploads of a record, parked ones included, so that each can offer retry and cancel in place. */
export function useUploads(recordId?: string): UploadItem[] {
  return useItems(recordId, (item) => item.file !== undefined);
}

/** Whether a refusal or a limit holds up this item, or the one that makes this message or entry. */
export function useIsHeld(id: string): boolean {
  const names = ({ id: itemId, body }: OutboxItem) => [itemId, body?.id, body?.postAs && body.messageId];
  return useStore(useSync().shownOutbox, ({ items }) => items.some((item) => item.hold && names(item).includes(id)));
}

/** From 0 to 1 while the upload is under way. */
export function useUploadProgress(itemId: string): number | undefined {
  return useStore(useSync().shownOutbox, ({ progress }) => progress[itemId]);
}

/** Everything that has not been delivered. */
export function useUnsent(): { items: OutboxItem[]; unreadable: UnreadableItem[] } {
  const items = useItems<OutboxItem>(undefined, (item) => item.state !== 'sent');
  return { items, unreadable: useStore(useSync().shownOutbox, ({ unreadable }) => unreadable) };
}

export function useUnsentCount(): number {
  return useStore(
    useSync().shownOutbox,
    ({ items, unreadable }) => items.filter(({ state }) => state !== 'sent').length + unreadable.length,
  );
}
