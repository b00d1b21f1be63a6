import type { HistoryEntry, TicketMessage } from '@schooldesk/contract/tickets/schemas';
import { sortBy } from 'es-toolkit';
import type { Shown, ShownDetail } from '../overlay';

export type ThreadEntry = { id: string; at: string; message?: Shown<TicketMessage>; changes: Shown<HistoryEntry>[] };

const TOGETHER_MS = 60_000;

const belongsWith = (earlier: Shown<HistoryEntry> | undefined, change: Shown<HistoryEntry>) =>
  earlier?.byId === change.byId &&
  earlier.waiting === change.waiting &&
  Date.parse(change.at) - Date.parse(earlier.at) < TOGETHER_MS;

/** An unsent entry has only the device's time, which may be wrong. */
const isLocal = ({ message, changes }: ThreadEntry) => (message ?? changes[0])?.waiting !== undefined;

/** A duplicate is resolved as it is attached, but its problem is not. */
const precedesWaiting = ({ field, to }: HistoryEntry, next?: HistoryEntry) =>
  field === 'status' && to === 'resolved' && next?.field === 'originalStatus' && next.from === null;

/** Messages in order, with history lines between them. A due date that follows the priority is left to History. */
export function threadEntries({
  messages,
  statusChanges,
}: Pick<ShownDetail, 'messages' | 'statusChanges'>): ThreadEntry[] {
  const all: ThreadEntry[] = [
    ...messages.map((message) => ({ id: message.id, at: message.createdAt, message, changes: [] })),
    ...statusChanges
      .filter(({ field, automatic }) => !(automatic && field === 'dueAt'))
      .filter((change, at, changes) => !precedesWaiting(change, changes[at + 1]))
      .map((change) => ({ id: change.id, at: change.at, changes: [change] })),
  ];
  const entries: ThreadEntry[] = [];
  for (const entry of sortBy(all, [(each) => Number(isLocal(each)), 'at'])) {
    const previous = entries.at(-1);
    const [change] = entry.changes;
    if (previous && change && belongsWith(previous.changes[0], change)) previous.changes.push(change);
    else entries.push(entry);
  }
  return entries;
}

/** The newest instant that the user can have read, by the server's clock. */
export function readUpTo({ messages, updatedAt }: Pick<ShownDetail, 'messages' | 'updatedAt'>): string {
  const newest = messages.findLast(({ waiting }) => waiting === undefined)?.createdAt ?? updatedAt;
  return newest > updatedAt ? newest : updatedAt;
}

export function arrivedSince(messages: readonly TicketMessage[], since: string, userId: string): TicketMessage[] {
  return since ? messages.filter(({ authorId, createdAt }) => authorId !== userId && createdAt > since) : [];
}
