import { ASSET_STATUSES } from '@schooldesk/contract/assets/rules';
import { Chip, ChipRow, FilterChip } from '@/common/components';
import { useTranslation } from '@/i18n';
import { assetStrings } from '@/i18n/en/assets';
import { schoolStrings } from '@/i18n/en/schools';
import { EntryFilter } from '@/modules/schools/components/EntryFilter';
import { useSchools } from '@/modules/schools/hooks/useSchools';
import type { AssetFilter } from '../services/api';

export function AssetFilters({ filter, onChange }: { filter: AssetFilter; onChange: (change: AssetFilter) => void }) {
  const { t } = useTranslation(assetStrings);
  const { t: place } = useTranslation(schoolStrings);
  return (
    <ChipRow>
      <FilterChip<string>
        label={t('status')}
        options={ASSET_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))}
        value={filter.status}
        onChange={(status) => onChange({ status })}
        onClear={() => onChange({ status: undefined })}
      />
      <EntryFilter
        label={place('school')}
        choices={useSchools()}
        value={filter.schoolId}
        onChange={(schoolId) => onChange({ schoolId })}
      />
      <Chip
        label={t('onLoan')}
        selected={Boolean(filter.onLoan)}
        onPress={() => onChange({ onLoan: filter.onLoan ? undefined : 'true' })}
      />
    </ChipRow>
  );
}
