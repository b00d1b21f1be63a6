export interface Tap {
  x: number;
  y: number;
  at: number;
}

/** Slower than a slow double tap, and nearer than the next row. */
const SECOND_TAP = { withinMs: 600, withinPoints: 32 };

let last: Tap | undefined;

/** Notes a tap, and tells whether it repeats the one before, whatever lies under the finger by now. */
export function isSecondTap(tap: Tap): boolean {
  const before = last;
  // A press by keyboard or screen reader has no position.
  last = tap.x || tap.y ? tap : undefined;
  if (!before || !last) return false;
  const distance = Math.hypot(tap.x - before.x, tap.y - before.y);
  return tap.at - before.at < SECOND_TAP.withinMs && distance < SECOND_TAP.withinPoints;
}
