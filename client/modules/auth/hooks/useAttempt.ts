import { useRef, useState } from 'react';

/** Runs one attempt at a time and keeps its failure. The first screens use it in place of the form library. */
export function useAttempt() {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  async function run(work: () => Promise<void>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(undefined);
    await work().catch(setError);
    running.current = false;
    setBusy(false);
  }

  return { run, busy, error, clearError: () => setError(undefined) };
}
