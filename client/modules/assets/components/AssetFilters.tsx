import { ASSET_STATUSES, HOLDER_GROUPS } from '@schooldesk/contract/assets/rules';
import { EXPORTS_DIRECTORY } from '@schooldesk/contract/exports/rules';
import { Chip, ChipRow, FilterChip, Inline } from '@/common/components';
import { useAllows } from '@/common/session/access';
import { useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { assetStrings } from '@/i18n/en/assets';
import { schoolStrings } from '@/i18n/en/schools';
import { EntryFilter } from '@/modules/schools/components/EntryFilter';
import { useSchools } from '@/modules/schools/hooks/useSchools';
import type { AssetFilter } from '../services/api';

const WRAPPED = { rowGap: 0 };

export function AssetFilters({ filter, onChange }: { filter: AssetFilter; onChange: (change: AssetFilter) => void }) {
  const { t } = useTranslation(assetStrings);
  const { t: place } = useTranslation(schoolStrings);
  const isAdmin = useAllows(EXPORTS_DIRECTORY);
  const chips = (
    <>
      <FilterChip<string>
        label={t('status')}
        options={ASSET_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))}
        value={filter.status}
        onChange={(status) => onChange({ status })}
        onClear={() => onChange({ status: undefined })}
      />
      {(isAdmin || filter.heldBy) && (
        <FilterChip
          label={t('heldBy.label')}
          options={HOLDER_GROUPS.map((value) => ({ value, label: t(`heldBy.${value}`) }))}
          value={filter.heldBy}
          onChange={(heldBy) => onChange({ heldBy })}
          onClear={() => onChange({ heldBy: undefined })}
        />
      )}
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
    </>
  );
  // A mouse cannot swipe, so beside a record the chips wrap.
  return useLayout().wide ? (
    <Inline wrap style={WRAPPED}>
      {chips}
    </Inline>
  ) : (
    <ChipRow>{chips}</ChipRow>
  );
}
