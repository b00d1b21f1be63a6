import { useEffect, useRef } from 'react';

let firstScreenShown = false;

function isFocusLost(): boolean {
  const { activeElement, body } = document;
  if (!activeElement || activeElement === body) return true;
  return getComputedStyle(activeElement).visibility === 'hidden' || activeElement.getClientRects().length === 0;
}

/**
 * A change of screen hides the control that had the focus. It goes to the new screen's title, which a screen reader
 * then reads, or back to the control by which the keyboard left that screen.
 */
export function useScreenFocus(inFront: boolean) {
  const frame = useRef<HTMLElement>(null);
  const exit = useRef<HTMLElement>(null);
  useEffect(() => {
    const screen = frame.current;
    if (!inFront || !screen) return;
    if (firstScreenShown && isFocusLost()) {
      const title = screen.querySelector<HTMLElement>('[role=heading]');
      title?.setAttribute('tabindex', '-1');
      (exit.current?.isConnected ? exit.current : title)?.focus({ preventScroll: true });
    }
    firstScreenShown = true;
    const remember = () => {
      exit.current = screen.querySelector(':focus-visible:not(input, textarea)');
    };
    screen.addEventListener('focusin', remember);
    return () => screen.removeEventListener('focusin', remember);
  }, [inFront]);
  return frame;
}
