import { useAppNavigation } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { WidgetTile } from '@/modules/dashboard';

export function PendingApprovalsTile() {
  const { t } = useTranslation(requestStrings);
  const navigation = useAppNavigation();
  return (
    <WidgetTile
      widgetKey="pending-approvals"
      title={t('pendingApprovals')}
      icon="checkmark-done-outline"
      tone="blue"
      onPress={() => navigation.navigate('Requests', { view: 'awaiting' })}
    />
  );
}
