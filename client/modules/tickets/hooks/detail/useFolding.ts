import { useState } from 'react';

const SHOWN_AT_FIRST = 30;
const SHOWN_EACH_TIME = 60;

const atEnd = (total: number) => ({ total, folded: Math.max(0, total - SHOWN_AT_FIRST) });

/**
 * How many of a thread's entries are left undrawn. Only the end is drawn, and more when asked: a virtual list would have
 * to guess the heights above it. The fold stays put as messages arrive, unless an old saved copy catches up with many.
 */
export function useFolding(total: number) {
  const [fold, setFold] = useState(() => atEnd(total));
  const caughtUp = Math.abs(total - fold.total) > SHOWN_AT_FIRST || total < fold.folded;
  const { folded } = caughtUp ? atEnd(total) : fold;
  if (total !== fold.total) setFold({ total, folded });
  return { folded, unfold: () => setFold({ total, folded: Math.max(0, folded - SHOWN_EACH_TIME) }) };
}
