import { useEffect, useState } from 'react';

/** Debounces a value by `pauseMs`, so that a search does not run on every key. */
export function useAfterPause<Value>(value: Value, pauseMs: number): Value {
  const [paused, setPaused] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return paused;
}
