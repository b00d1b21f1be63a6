import type { Timer, Timers } from '@schooldesk/contract/time/schemas';
import type { NewItem, OutboxItem } from '@/sync';

export const TIMER_START = 'POST /tickets/:id/timer';
export const OWN_START_DRAFT = 'timer';

/** When this device started a timer, by its own clock. */
export type OwnStart = Pick<Timer, 'id' | 'startedAt'>;

function endedBy({ endpoint, body, params }: OutboxItem): unknown {
  if (endpoint === 'POST /tickets/:id/time-entries') return body?.id;
  return endpoint === 'DELETE /timer/:id' ? params?.id : undefined;
}

export const affectsTimers = (item: OutboxItem) => item.endpoint === TIMER_START || endedBy(item) !== undefined;

/** It waits behind nothing: the server ignores a start that arrives after it. */
export const timerDiscardItem = (id: string, label: string): NewItem => ({
  key: `${id}:discard`,
  lane: id,
  endpoint: 'DELETE /timer/:id',
  params: { id },
  label,
});

/** What to send when an item is given up. Without its entry, a stopped timer would run again. */
export const timerEndsFor = ({ endpoint, body }: OutboxItem, label: string): NewItem[] =>
  endpoint === 'POST /tickets/:id/time-entries' && body?.startedAt ? [timerDiscardItem(String(body.id), label)] : [];

const startedBy = ({ body, lane, shown }: OutboxItem): Timer => ({
  id: String(body?.id),
  startedAt: String(body?.startedAt),
  ticketId: lane,
  ticketNumber: Number(shown?.number ?? 0),
});

/**
 * The server's timers with unsent changes applied. One outbox item both ends a timer and logs it, so a crash cannot
 * lose it or log it twice. Refused items count too: a refused start still has minutes to log, and a refused entry holds
 * them.
 */
export function overlayTimers(server: Timers | undefined, items: readonly OutboxItem[], own: OwnStart): Timers {
  const ended = new Set(items.map(endedBy));
  const unlogged = server?.unlogged ?? [];
  const started = items.filter(({ endpoint }) => endpoint === TIMER_START).map(startedBy);
  const latest = [...(server?.running ? [server.running] : []), ...started].findLast(
    ({ id }) => !ended.has(id) && !unlogged.some((timer) => timer.id === id),
  );
  // Uses this device's own start time. The server corrects a start that is in its future, so on a fast clock its time
  // would add minutes.
  const running = latest?.id === own.id ? { ...latest, ...own } : latest;
  return { running: running ?? null, unlogged: unlogged.filter(({ id }) => !ended.has(id)) };
}

/** "0:07", "12:41", "1:02:05". */
export function formatElapsed(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  const padded = (value: number) => String(value % 60).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  return minutes < 60
    ? `${minutes}:${padded(seconds)}`
    : `${Math.floor(minutes / 60)}:${padded(minutes)}:${padded(seconds)}`;
}

export const elapsedOf = (timer: Timer & { stoppedAt?: string }, now: number) =>
  (timer.stoppedAt ? Date.parse(timer.stoppedAt) : now) - Date.parse(timer.startedAt);
