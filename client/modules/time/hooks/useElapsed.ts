import type { Timer } from '@schooldesk/contract/time/schemas';
import { useEffect, useState } from 'react';
import { elapsedOf } from '../services/timers';

/** Reads the clock each second rather than counting, so time spent asleep or closed is included. */
export function useElapsed(timer: Timer): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(ticking);
  }, []);
  return elapsedOf(timer, now);
}
