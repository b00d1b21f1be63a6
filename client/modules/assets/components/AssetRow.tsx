import { IconBadge, Pill } from '@/common/components';
import { joinWithDots } from '@/common/text';
import { useTranslation } from '@/i18n';
import { assetStrings } from '@/i18n/en/assets';
import { RecordRow, type RowProps } from '@/modules/lookup/components/RecordRow';
import type { AssetSummary } from '@/modules/lookup/services/savedRecords';
import { STATUS_TONES } from '../looks';

export const StatusPill = ({ status, onLoan }: Pick<AssetSummary, 'status' | 'onLoan'>) => {
  const { t } = useTranslation(assetStrings);
  if (onLoan && status === 'in_use') return <Pill label={t('onLoan')} tone="indigo" />;
  return status ? <Pill label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} /> : null;
};

export function AssetRow({ asset, ...row }: RowProps & { asset: AssetSummary }) {
  return (
    <RecordRow
      {...row}
      leading={<IconBadge name="hardware-chip-outline" />}
      title={joinWithDots(asset.tag, asset.name)}
      subtitle={joinWithDots(asset.location, asset.assignedPersonName)}
      pill={<StatusPill status={asset.status} onLoan={asset.onLoan} />}
    />
  );
}
