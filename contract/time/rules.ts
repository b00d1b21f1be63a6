export const MAX_ENTRY_MINUTES = 720;
export const MAX_ENTRY_NOTE = 1000;

/** A timer rounds up to whole minutes and never gives less than one. */
export function timerMinutes(elapsedMs: number): number {
  return Math.max(1, Math.ceil(elapsedMs / 60_000));
}
