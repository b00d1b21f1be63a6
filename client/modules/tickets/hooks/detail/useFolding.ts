import { useState } from 'react';

const SHOWN_AT_FIRST = 30;
const SHOWN_EACH_TIME = 60;

const atEnd = (total: number) => ({ total, folded: Math.max(0, total - SHOWN_AT_FIRST) });

/**
 * How many older entries of a thread are folded away. Folding replaces a virtual list, which would have to guess their
 * heights. The fold stays put as messages arrive, unless many arrive at once.
 */
export function useFolding(total: number) {
  const [fold, setFold] = useState(() => atEnd(total));
  const caughtUp = Math.abs(total - fold.total) > SHOWN_AT_FIRST || total < fold.folded;
  const { folded } = caughtUp ? atEnd(total) : fold;
  if (total !== fold.total) setFold({ total, folded });
  return { folded, unfold: () => setFold({ total, folded: Math.max(0, folded - SHOWN_EACH_TIME) }) };
}
