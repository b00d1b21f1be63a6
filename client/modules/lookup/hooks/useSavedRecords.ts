import { useQuery } from '@tanstack/react-query';
import { useSync } from '@/sync/context';
import { readSavedRecords } from '../services/savedRecords';

/** Reads the records saved on the device whenever they are needed, and frees the memory afterwards. */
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
