import type { GestureResponderEvent } from 'react-native';

/** Slower than a slow double tap. A finger wanders, though not as far as the next row, and a mouse stays put. */
const SECOND_TAP = { withinMs: 600, fingerPoints: 24, mousePoints: 5 };

let first: { x: number; y: number; at: number } | undefined;

const isMouse = (event?: { nativeEvent: object }) =>
  event && 'pointerType' in event.nativeEvent && event.nativeEvent.pointerType === 'mouse';

/** Text that arrives between two taps, as a password manager's does, makes them two acts. */
export function forgetTap(): void {
  first = undefined;
}

/** Notes a tap, and tells whether it repeats the one before, whatever lies under the finger by now. */
export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  // A press by keyboard or screen reader has no position. The event's own time holds even if drawing delayed it.
  const tap = event && (x || y) ? { x, y, at: event.timeStamp } : undefined;
  if (tap && first) {
    const isNear =
      Math.hypot(x - first.x, y - first.y) < (isMouse(event) ? SECOND_TAP.mousePoints : SECOND_TAP.fingerPoints);
    if (isNear && tap.at - first.at < SECOND_TAP.withinMs) return true;
  }
  first = tap;
  return false;
}
