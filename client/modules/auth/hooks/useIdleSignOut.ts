import { ACTIVITY_REPORT_MS, SHARED_IDLE_MS } from '@schooldesk/contract/auth/rules';
import { useEffect, useState } from 'react';
import { noteTouch, readLastTouch, timeSince } from '@/common/session/idle';
import { signOutAsIdle } from '@/common/session/store';
import { reportActivity } from '../services/api';
import { watchDevice } from '../services/touches';

const CHECK_EVERY_MS = 2000;
const WARNING_MS = 60_000;

/** Signs out when the device is left idle. `warning` is on for the last minute, and `stay` restarts the clock. */
export function useIdleSignOut() {
  const [warning, setWarning] = useState(false);

  useEffect(() => {
    let reported = 0;
    async function check() {
      const touched = await readLastTouch();
      const left = SHARED_IDLE_MS - timeSince(touched);
      setWarning(left <= WARNING_MS);
      if (left <= 0) return signOutAsIdle();
      if (touched - reported < ACTIVITY_REPORT_MS) return;
      const before = reported;
      reported = touched;
      await reportActivity().catch(() => (reported = before));
    }
    const timer = setInterval(() => void check(), CHECK_EVERY_MS);
    const stopWatching = watchDevice(() => void check());
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, []);

  const stay = () => {
    noteTouch();
    setWarning(false);
  };
  return { warning, stay };
}
