import { MOST_COUNTED } from '@schooldesk/contract/notifications/rules';
import { IconButton } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { notificationStrings } from '@/i18n/en/notifications';
import { useUnreadCount } from '../services/api';

export function Bell() {
  const { t } = useTranslation(notificationStrings);
  const navigation = useAppNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      testID="bell"
      icon="notifications-outline"
      label={count ? t(count < MOST_COUNTED ? 'bell' : 'bellAtLeast', { count }) : t('title')}
      badge={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
