import { useTranslation } from '@/i18n';
import { schoolStrings } from '@/i18n/en/schools';
import { useSchools } from '../hooks/useSchools';
import { EntrySelect, type EntrySelectProps } from './EntrySelect';

/** Renders nothing on a desk with fewer than two schools. */
export function SchoolSelect(props: EntrySelectProps) {
  const { t } = useTranslation(schoolStrings);
  const { inUse, active, nameOf } = useSchools();
  if (!inUse) return null;
  const options = active.map(({ id, name }) => ({ value: id, label: name }));
  return <EntrySelect label={t('school')} options={options} valueLabel={nameOf(props.value)} {...props} />;
}
