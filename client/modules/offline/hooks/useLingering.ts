import { useEffect, useState } from 'react';

/** Whether `key` has stayed the same, and defined, for `ms`. */
export function useLingering(key: string | undefined, ms: number): boolean {
  const [lingered, setLingered] = useState<string>();
  useEffect(() => {
    if (key === undefined) return;
    const timer = setTimeout(() => setLingered(key), ms);
    return () => clearTimeout(timer);
  }, [key, ms]);
  return key !== undefined && lingered === key;
}
