import { Text } from '@/common/components';
import { formatAgo } from '@/common/dates';
import { useMinute } from '@/common/useMinute';
import { t } from '@/i18n/en/dashboard';

export function Updated({ at }: { at: string | number }) {
  return (
    <Text variant="caption" color="secondary">
      {t('updated', { ago: formatAgo(at, useMinute()) })}
    </Text>
  );
}
