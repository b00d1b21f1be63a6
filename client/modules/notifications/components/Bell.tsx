import { IconButton } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { notificationStrings } from '@/i18n/en/notifications';
import { useUnreadCount } from '../hooks/inbox';

export function Bell() {
  const { t } = useTranslation(notificationStrings);
  const navigation = useAppNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      testID="bell"
      icon="notifications-outline"
      label={count ? t('bell', { count }) : t('title')}
      badge={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
