import { TOPICS, type Topic } from '@schooldesk/contract/live/topics';
import { attemptAsync, withTimeout } from 'es-toolkit';
import { isOnline, setOnline } from '@/common/api/connection';
import { ApiError, OfflineError } from '@/common/api/errors';
import type { Counters } from '../reading/savedData';

export const POLL_MS = { foreground: 3000, offline: 2000, background: 60_000, timeout: 7000 };

interface Dependencies {
  fetchCounters: (timeoutMs: number) => Promise<Counters>;
  inForeground: () => boolean;
  /** `changed` is empty on the first answer and when nothing moved. */
  onCounters: (counters: Counters, changed: Topic[]) => void;
}

/** Polls the change counters. Being the smallest request there is, it also decides whether the app is offline. */
export class Live {
  private counters: Counters | undefined;
  private missedStart = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private checking: Promise<void> | undefined;
  private running = false;

  constructor(private readonly dependencies: Dependencies) {}

  start(): void {
    this.running = true;
    void this.check();
  }

  stop(): void {
    this.running = false;
    clearTimeout(this.timer);
  }

  /** Polls now, or joins the poll that is under way. Never throws. */
  check(): Promise<void> {
    if (!this.running) return Promise.resolve();
    clearTimeout(this.timer);
    return (this.checking ??= this.poll().finally(() => {
      this.checking = undefined;
      const pace = !this.dependencies.inForeground() ? 'background' : isOnline() ? 'foreground' : 'offline';
      if (this.running) this.timer = setTimeout(() => void this.check(), POLL_MS[pace]);
    }));
  }

  /** Resolves when no poll is under way, so that the state of the connection is known. */
  async settled(): Promise<void> {
    await this.checking;
  }

  /** Gives a connection that has just come back a moment to show itself. */
  async requireConnection(): Promise<void> {
    if (!isOnline()) await attemptAsync(() => withTimeout(() => this.check(), 1000));
    if (!isOnline()) throw new OfflineError();
  }

  private async poll(): Promise<void> {
    const { fetchCounters, onCounters } = this.dependencies;
    // The limit is round the whole call, because a token refresh may come first.
    const [error, counters] = await attemptAsync(() =>
      withTimeout(() => fetchCounters(POLL_MS.timeout), POLL_MS.timeout),
    );
    if (!this.running) return;
    setOnline(counters !== null || error instanceof ApiError);
    if (!counters) {
      this.missedStart = true;
      return;
    }
    const before = this.counters;
    this.counters = counters;
    onCounters(
      counters,
      TOPICS.filter((topic) => (before ? before[topic] !== counters[topic] : this.missedStart)),
    );
  }
}
