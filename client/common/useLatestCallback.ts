import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that never changes identity and always runs the latest render's code, for memoized children. */
export function useLatestCallback<Args extends unknown[], Result>(callback: (...args: Args) => Result) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
