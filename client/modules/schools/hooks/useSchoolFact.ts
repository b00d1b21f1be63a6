import type { Fact } from '@/common/components/Facts';
import { useTranslation } from '@/i18n';
import { schoolStrings } from '@/i18n/en/schools';
import { useSchools } from './useSchools';

/** A record's school, as a line for `Facts`. A user who has none may have named one. */
export function useSchoolFact(record: { schoolId?: string | null; namedSchoolId?: string | null }): Fact {
  const { t } = useTranslation(schoolStrings);
  const { nameOf } = useSchools();
  const named = nameOf(record.namedSchoolId);
  const value = nameOf(record.schoolId) ?? (named && t('own.named', { school: named }));
  return { icon: 'business-outline', label: t('school'), value };
}
