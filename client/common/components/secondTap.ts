import type { GestureResponderEvent } from 'react-native';

/** Slower than a slow double tap, and nearer than the next row. */
const SECOND_TAP = { withinMs: 600, withinPoints: 24 };

let first: { x: number; y: number; at: number } | undefined;

/** Notes a tap, and tells whether it repeats the one before, whatever lies under the finger by now. */
export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  // A press by keyboard or screen reader has no position. The event's own time holds even if drawing delayed it.
  const tap = event && (x || y) ? { x, y, at: event.timeStamp } : undefined;
  if (tap && first) {
    const isNear = Math.hypot(x - first.x, y - first.y) < SECOND_TAP.withinPoints;
    if (isNear && tap.at - first.at < SECOND_TAP.withinMs) return true;
  }
  first = tap;
  return false;
}
