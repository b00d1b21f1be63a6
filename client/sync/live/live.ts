import type { Updates } from '@schooldesk/contract/live/schemas';
import { attemptAsync, withTimeout } from 'es-toolkit';
import { isOnline, setOnline } from '@/common/api/connection';
import { ApiError, OfflineError } from '@/common/api/errors';

export const POLL_MS = { foreground: 3000, offline: 2000, background: 60_000, timeout: 7000 };

interface Dependencies {
  /** The cursor up to which the device's saved data has taken in the updates. */
  savedCursor: () => Promise<string | undefined>;
  fetchUpdates: (since: string | undefined, timeoutMs: number) => Promise<Updates>;
  inForeground: () => boolean;
  /** `isFirst` when it answers the poll that the app started with. */
  onAnswer: (answer: Updates, isFirst: boolean) => void;
}

/** Polls for updates. Being the smallest request there is, it also decides whether the app is offline. */
export class Live {
  private cursor: string | undefined;
  private isFirst = true;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private checking: Promise<boolean> | undefined;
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

  /** Polls now, or joins the poll that is under way. Never throws, and gives false when no updates came. */
  check(): Promise<boolean> {
    if (!this.running) return Promise.resolve(false);
    clearTimeout(this.timer);
    return (this.checking ??= this.poll().finally(() => {
      this.checking = undefined;
      const pace = !this.dependencies.inForeground() ? 'background' : isOnline() ? 'foreground' : 'offline';
      if (this.running) this.timer = setTimeout(() => void this.check(), POLL_MS[pace]);
    }));
  }

  /** For after a write, which a poll that is under way may have missed. */
  async checkAfresh(): Promise<boolean> {
    await this.checking;
    return this.check();
  }

  /** Gives a connection that has just come back a moment to show itself. */
  async requireConnection(): Promise<void> {
    if (!isOnline()) await attemptAsync(() => withTimeout(() => this.check(), 1000));
    if (!isOnline()) throw new OfflineError();
  }

  private async poll(): Promise<boolean> {
    const { savedCursor, fetchUpdates, onAnswer } = this.dependencies;
    const { isFirst } = this;
    this.isFirst = false;
    if (isFirst) this.cursor = await savedCursor();
    // The limit is round the whole call, because a token refresh may come first.
    const [error, answer] = await attemptAsync(() =>
      withTimeout(() => fetchUpdates(this.cursor, POLL_MS.timeout), POLL_MS.timeout),
    );
    if (!this.running) return false;
    setOnline(answer !== null || error instanceof ApiError);
    if (!answer) return false;
    this.cursor = answer.cursor;
    onAnswer(answer, isFirst);
    return true;
  }
}
