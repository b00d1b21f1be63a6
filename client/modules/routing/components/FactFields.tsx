import type { RoutingFacts } from '@schooldesk/contract/routing/schemas';
import { CATEGORY_KINDS } from '@schooldesk/contract/schools/rules';
import { Select } from '@/common/components';
import { useTranslation } from '@/i18n';
import { routingStrings } from '@/i18n/en/routing';
import { CategorySelect } from '@/modules/schools/components/CategorySelect';
import { SchoolSelect } from '@/modules/schools/components/SchoolSelect';

type FactFieldsProps = {
  facts: RoutingFacts;
  onChange: (changes: RoutingFacts) => void;
  /** What an empty field means. */
  none: string;
};

/** A category has a kind of its own, so the kind is asked only without one. */
export function FactFields({ facts: { schoolId, categoryId, kind }, onChange, none }: FactFieldsProps) {
  const { t } = useTranslation(routingStrings);
  return (
    <>
      <SchoolSelect none={none} value={schoolId ?? null} onChange={(id) => onChange({ schoolId: id })} />
      <CategorySelect
        none={none}
        value={categoryId ?? null}
        onChange={(id) => onChange({ categoryId: id, kind: null })}
      />
      {!categoryId && (
        <Select
          label={t('kind')}
          placeholder={none}
          options={CATEGORY_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
          value={kind ?? undefined}
          onChange={(picked: (typeof CATEGORY_KINDS)[number]) => onChange({ kind: picked })}
          onClear={() => onChange({ kind: null })}
        />
      )}
    </>
  );
}
