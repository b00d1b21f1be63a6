import type { ReactNode } from 'react';

/** The page itself is the root view. A gesture root would bring Reanimated into the first download. */
export function Surface({ children }: { children: ReactNode }) {
  return children;
}
