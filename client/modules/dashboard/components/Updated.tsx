import { Text } from '@/common/components';
import { formatAgo } from '@/common/dates';
import { useMinute } from '@/common/useMinute';
import { useTranslation } from '@/i18n';
import { dashboardStrings } from '@/i18n/en/dashboard';

export function Updated({ at }: { at: string | number }) {
  const { t } = useTranslation(dashboardStrings);
  return (
    <Text variant="caption" color="secondary">
      {t('updated', { ago: formatAgo(at, useMinute()) })}
    </Text>
  );
}
