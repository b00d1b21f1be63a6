import { compact, sumBy } from 'es-toolkit';
import type { Db } from './database/tables';
import { readMeta, writeMeta } from './meta';

/** A running server looks at the clock every minute, so a longer step is a jump or a time switched off. */
const LONGEST_STEP_MS = 10 * 60_000;
/** Long enough for a wrong clock to be noticed after a weekend. */
export const DOUBT_MS = 3 * 86_400_000;

interface Jump {
  ms: number;
  /** How long the desk has run since. */
  ranMs: number;
}

interface ClockLog {
  seenAt: number;
  /** The forward jumps that are still in doubt, newest first. */
  jumps: Jump[];
}

function takeBack(jumps: Jump[], backMs: number): Jump[] {
  const [newest, ...older] = jumps;
  if (!newest) return [];
  const left = newest.ms - backMs;
  if (left > LONGEST_STEP_MS) return [{ ...newest, ms: left }, ...older];
  return takeBack(older, Math.max(0, -left));
}

function jumpsAfter(jumps: Jump[], stepMs: number): Jump[] {
  if (stepMs > LONGEST_STEP_MS) return [{ ms: stepMs, ranMs: 0 }, ...jumps];
  if (stepMs < -LONGEST_STEP_MS) return takeBack(jumps, -stepMs);
  return jumps.map(({ ms, ranMs }) => ({ ms, ranMs: ranMs + stepMs })).filter(({ ranMs }) => ranMs < DOUBT_MS);
}

async function readClock(db: Db): Promise<ClockLog> {
  const stored = await readMeta(db, 'clock');
  const seenAt = Date.now();
  const last: ClockLog = stored ? JSON.parse(stored) : { seenAt, jumps: [] };
  return { seenAt, jumps: jumpsAfter(last.jumps, seenAt - last.seenAt) };
}

export async function noteClock(db: Db): Promise<void> {
  await writeMeta(db, 'clock', JSON.stringify(await readClock(db)));
}

/**
 * The instant `ms` ago, for whatever closes or deletes by age. A wrong clock looks the same as a long time switched off,
 * so neither counts as age until the desk has run on for `DOUBT_MS`.
 */
export async function surelyAgo(db: Db, ms = 0): Promise<string> {
  const { seenAt, jumps } = await readClock(db);
  return new Date(seenAt - sumBy(jumps, (jump) => jump.ms) - ms).toISOString();
}

/** The latest that an instant set `ms` ahead can be by now. A later one was set by a clock that has gone back since. */
export const latestPossible = (ms = 0) => new Date(Date.now() + LONGEST_STEP_MS + ms).toISOString();

/** `now`, or just after the latest of `earlier` if that is not past, so that a thread keeps its order on any clock. */
export function stampAfter(now: string, ...earlier: (string | null | undefined)[]): string {
  return new Date(Math.max(Date.parse(now), ...compact(earlier).map((at) => Date.parse(at) + 1))).toISOString();
}
