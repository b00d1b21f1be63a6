import { setTimeout as sleep } from 'node:timers/promises';
import { precompiled } from '../../platform/database/precompiled';
import type { Db, Dialect } from '../../platform/database/tables';
import { findLiveSessions } from '../auth';
import { type LogRow, rowsFrom } from './log';

/**
 * A query costs PostgreSQL far more to receive and plan than to run, and PgBouncer rules out preparing it. So a busy
 * workspace's polls share their queries, at most one round in this time. A quiet one's wait for nothing.
 */
const GAP_MS: Record<Dialect, number> = { sqlite: 0, postgres: 50 };

interface Question {
  tokenHash: string;
  /** A position in the log. */
  from: number;
}

interface Round {
  questions: Question[];
  answers: Promise<{ sessions: { hash: string; userId: string }[]; rows: LogRow[] }>;
}

/** `next` has not begun, so it sees every write that came before any of its polls. */
type Schedule = { lastAt: number; next?: Round };
const schedules = new WeakMap<Db, Map<string, Schedule>>();

function scheduleOf(db: Db, workspaceId: string): Schedule {
  const byWorkspace = schedules.get(db) ?? new Map<string, Schedule>();
  const schedule = byWorkspace.get(workspaceId) ?? { lastAt: -Infinity };
  schedules.set(db, byWorkspace.set(workspaceId, schedule));
  return schedule;
}

const selectRows = precompiled((db, { workspaceId, from }: { workspaceId: string; from: number }) =>
  rowsFrom(db, workspaceId, from),
);

function planRound({ db, dialect }: { db: Db; dialect: Dialect }, workspaceId: string, schedule: Schedule): Round {
  const questions: Question[] = [];
  const waitMs = schedule.lastAt + GAP_MS[dialect] - performance.now();
  const answers = (waitMs > 0 ? sleep(waitMs) : Promise.resolve()).then(async () => {
    Object.assign(schedule, { lastAt: performance.now(), next: undefined });
    const hashes = questions.map(({ tokenHash }) => tokenHash);
    const from = Math.min(...questions.map((question) => question.from));
    return { sessions: await findLiveSessions(db, hashes), rows: await selectRows(db, { workspaceId, from }) };
  });
  return { questions, answers };
}

/** Whose live token it is, if anyone's, and the log's rows from the position on. */
export async function askInRound(store: { db: Db; dialect: Dialect }, workspaceId: string, question: Question) {
  const schedule = scheduleOf(store.db, workspaceId);
  const round = (schedule.next ??= planRound(store, workspaceId, schedule));
  round.questions.push(question);
  const { sessions, rows } = await round.answers;
  return {
    userId: sessions.find(({ hash }) => hash === question.tokenHash)?.userId,
    rows: rows.filter(({ position }) => position >= question.from),
  };
}
