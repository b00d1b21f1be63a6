import type { CategoryKind } from '@schooldesk/contract/schools/rules';
import { useTranslation } from '@/i18n';
import { schoolStrings } from '@/i18n/en/schools';
import { useCategories } from '../hooks/useCategories';
import { EntrySelect, type EntrySelectProps } from './EntrySelect';

/** Renders nothing on a desk without categories. */
export function CategorySelect({ kind, ...props }: EntrySelectProps & { kind?: CategoryKind }) {
  const { t } = useTranslation(schoolStrings);
  const { inUse, active, nameOf } = useCategories();
  if (!inUse) return null;
  const options = active
    .filter((category) => !kind || category.kind === kind)
    .map((category) => ({
      value: category.id,
      label: category.name,
      description: kind ? undefined : t(`kinds.${category.kind}`),
    }));
  return <EntrySelect label={t('category')} options={options} valueLabel={nameOf(props.value)} {...props} />;
}
