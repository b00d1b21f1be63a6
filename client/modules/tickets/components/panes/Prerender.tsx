import type { ReactNode } from 'react';

/** Only the web app prerenders, because hovering over a row predicts a click and a touch screen has no hover. */
export function Prerender({ shown, children }: { shown: boolean; children: ReactNode }) {
  return shown ? children : null;
}
