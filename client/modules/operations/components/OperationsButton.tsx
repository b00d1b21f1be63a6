import { needsAttention } from '@schooldesk/contract/operations/rules';
import { IconButton } from '@/common/components';
import { useMinute } from '@/common/useMinute';
import { useTranslation } from '@/i18n';
import { operationsStrings } from '@/i18n/en/operations';
import { useOpenOperations } from '../hooks/useOpenOperations';
import { useOpenAlertCount, useServices } from '../services/api';

/** Keeps Operations one tap from every main screen of a phone. */
export function OperationsButton() {
  const { t } = useTranslation(operationsStrings);
  const open = useOpenOperations();
  const now = useMinute();
  const count = useOpenAlertCount();
  const troubled = useServices().items?.some((service) => needsAttention(service, now));
  const [label, tone] = count
    ? ([t('pulse', { count }), 'red'] as const)
    : troubled
      ? ([t('pulseTroubled'), 'amber'] as const)
      : [t('title')];
  return (
    <IconButton
      testID="pulse"
      icon="pulse-outline"
      label={label}
      tone={tone}
      badge={count}
      onPress={() => open({ tab: count ? 'alerts' : 'services' })}
    />
  );
}
