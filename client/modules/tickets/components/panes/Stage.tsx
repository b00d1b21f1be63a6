import type { ReactNode } from 'react';

/** Only the web app draws ahead: a pointer that rests on a row gives notice, and a finger gives none. */
export function Stage({ shown, children }: { shown: boolean; children: ReactNode }) {
  return shown ? children : null;
}
