import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { Semaphore } from 'es-toolkit/promise';
import { noteClock } from '../clock';
import { addMissingJobs, isJob } from '../jobs';
import type { Platform } from '../platform';
import { attemptTasks, leaseOf, type TaskLog } from './attempt';
import { type Lane, leaseNext, listDueLanes, restartFutureWaits } from './queue';
import type { Task } from './task';

const POLL_MS = 1000;
const UPKEEP_MS = 60_000;
/** Keeps a database that is away from filling the log. */
const REST_MS = 15_000;
/** Lanes take turns at these few slots, which leaves most database connections to requests. */
const SLOTS = 3;
/** A task that takes longer runs on without its slot, so that it holds up no other. */
const PATIENCE_MS = 2000;

/** Runs due tasks. Any number of servers may each have one on the same database. */
export class TaskRunner {
  private readonly slots = new Semaphore(SLOTS);
  private readonly busyLanes = new Set<string>();
  private readonly underWay = new Set<Promise<void>>();
  private readonly stopping = new AbortController();
  private restsUntil = 0;

  constructor(
    private readonly platform: Platform,
    private readonly tasks: readonly Task[],
    private readonly log: TaskLog,
  ) {}

  start(): void {
    void this.track(this.repeat(UPKEEP_MS, () => this.upkeep()));
    void this.track(this.repeat(POLL_MS, () => this.openDueLanes()));
  }

  /** Starts nothing more, and waits for the tasks under way. */
  async stop(): Promise<void> {
    this.stopping.abort();
    await this.idle();
  }

  /** One round to its end, in place of `start`. */
  async runDue(): Promise<void> {
    await this.upkeep();
    await this.openDueLanes();
    await this.idle();
  }

  private async idle(): Promise<void> {
    while (this.underWay.size > 0) await Promise.all(this.underWay);
  }

  private track(work: Promise<void>): Promise<void> {
    const tracked = work
      .catch((error: unknown) => {
        this.restsUntil = performance.now() + REST_MS;
        this.log.error({ err: error }, 'tasks are unavailable');
      })
      .finally(() => this.underWay.delete(tracked));
    this.underWay.add(tracked);
    return tracked;
  }

  private async repeat(everyMs: number, step: () => Promise<void>): Promise<void> {
    const { signal } = this.stopping;
    while (!signal.aborted) {
      await this.track(step());
      await sleep(everyMs, undefined, { signal }).catch(() => undefined);
    }
  }

  private async upkeep(): Promise<void> {
    const { db } = this.platform;
    await noteClock(db);
    await restartFutureWaits(db);
    await addMissingJobs(db, this.tasks.filter(isJob));
  }

  private async openDueLanes(): Promise<void> {
    if (performance.now() < this.restsUntil) return;
    for (const lane of await listDueLanes(this.platform.db)) this.openLane(lane);
  }

  private openLane(lane: Lane): void {
    const task = this.tasks.find(({ name }) => name === lane.name);
    const key = `${lane.name}:${lane.workspaceId}`;
    if (!task || this.busyLanes.has(key)) return;
    this.busyLanes.add(key);
    void this.track(this.drain(task, lane).finally(() => this.busyLanes.delete(key)));
  }

  private async drain(task: Task, lane: Lane): Promise<void> {
    const { atOnce = 1 } = task;
    for (;;) {
      await this.slots.acquire();
      try {
        const rows = this.stopping.signal.aborted ? [] : await leaseNext(this.platform.db, lane, leaseOf(task), atOnce);
        if (rows.length === 0) return;
        const attempts = this.track(attemptTasks(this.platform, task, rows, this.log));
        await Promise.race([attempts, sleep(PATIENCE_MS, undefined, { ref: false })]);
        // What has been queued meanwhile waits for the next poll, by when there is more to share a commit.
        if (rows.length < atOnce) return;
      } finally {
        this.slots.release();
      }
      // SQLite answers without leaving this turn of the event loop, so a long lane would keep requests waiting.
      await nextTurn();
    }
  }
}
