import { useMemo } from 'react';
import { useAllCategories } from '../services/api';
import { choicesFrom } from '../services/choices';

export function useCategories() {
  const { data } = useAllCategories();
  return useMemo(() => choicesFrom(1, data?.items), [data]);
}
