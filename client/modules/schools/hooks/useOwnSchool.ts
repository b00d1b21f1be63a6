import { useStoredOwnSchool } from '../services/api';
import { useSchools } from './useSchools';

/** The school that the user's forms start with. Null when they have yet to be asked, or schools are not in use. */
export function useOwnSchool(): string | null {
  const { inUse } = useSchools();
  const { data } = useStoredOwnSchool(inUse);
  return (inUse && data?.schoolId) || null;
}
