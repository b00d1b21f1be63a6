import { useMemo } from 'react';
import { useAllSchools } from '../services/api';
import { choicesFrom } from '../services/choices';

/** One school leaves nothing to choose. */
export function useSchools() {
  const { data } = useAllSchools();
  return useMemo(() => choicesFrom(2, data?.items), [data]);
}
