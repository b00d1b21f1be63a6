import { useEffect } from 'react';
import { useOnline } from '@/common/api/connection';
import { renewAssetIndex } from '@/modules/lookup/services/savedRecords';
import { useSync } from '@/sync/context';

const CHECK_MS = { first: 1000, every: 30_000 };

/** Keeps the device's copy of the asset index fresh. It draws nothing. */
export function AssetIndexKeeper() {
  const { reader } = useSync();
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    const renew = () => void renewAssetIndex(reader);
    const first = setTimeout(renew, CHECK_MS.first);
    const later = setInterval(renew, CHECK_MS.every);
    return () => {
      clearTimeout(first);
      clearInterval(later);
    };
  }, [reader, online]);
  return null;
}
