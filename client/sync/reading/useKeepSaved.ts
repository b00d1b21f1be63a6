import { hashKey } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { useEffect } from 'react';
import { useOnline } from '@/common/api/connection';
import type { ReadKey } from '@/common/api/types';
import { useSync } from '../context';
import { queryKeyOf } from './keys';

/** What the user is looking at loads first. */
const HEAD_START_MS = 1000;

/** Fetches the records that the device has no copy of, and lets their copies give way last. Updates renew them. */
export function useKeepSaved(endpoint: ReadKey, ids: readonly string[] | undefined): void {
  const { reader } = useSync();
  const online = useOnline();
  useEffect(() => {
    if (!ids) return;
    const keys = ids.map((id) => queryKeyOf({ endpoint, params: { id } }));
    reader.saved.prefer(keys);
    let wanted = online;
    const fetchMissing = async () => {
      await delay(HEAD_START_MS);
      const held = new Set((await reader.saved.entries()).map(({ queryKey }) => hashKey(queryKey)));
      for (const key of keys) {
        if (wanted && !held.has(hashKey(key))) await reader.prefetch(key, { save: true, force: true });
      }
    };
    void fetchMissing();
    return () => {
      wanted = false;
    };
  }, [endpoint, ids, online, reader]);
}
