import { useQuery } from '@tanstack/react-query';
import { useSync } from '@/sync/context';
import { readSavedRecords } from '../services/savedRecords';

/** Reads the device afresh each time it is needed, and lets go of it afterwards. */
export function useSavedRecords(needed: boolean) {
  const { reader } = useSync();
  return useQuery({
    queryKey: [{ endpoint: 'saved lookup records', needed }],
    queryFn: () => readSavedRecords(reader),
    enabled: needed,
    staleTime: 0,
    gcTime: 0,
    structuralSharing: false,
  });
}
