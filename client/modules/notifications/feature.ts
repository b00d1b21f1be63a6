import { MOST_COUNTED, READS_NOTIFICATIONS } from '@schooldesk/contract/notifications/rules';
import type { Feature } from '@/common/navigation';
import { notificationStrings } from '@/i18n/en/notifications';
import { Bell } from './components/Bell';
import { PushListener } from './components/PushListener';
import { NotificationsScreen } from './screens/NotificationsScreen';
import { useUnreadCount } from './services/api';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    /** `open` is the item whose notification was tapped while no page was listening. */
    Notifications: { open?: string } | undefined;
  }
}

const access = READS_NOTIFICATIONS;

export const feature: Feature = {
  screens: [{ name: 'Notifications', path: 'notifications', component: NotificationsScreen, access, main: true }],
  menu: [
    {
      screen: 'Notifications',
      label: notificationStrings.t('title'),
      icon: 'notifications-outline',
      placement: 'footer',
      order: 90,
      useBadge: useUnreadCount,
      badgeStopsAt: MOST_COUNTED,
    },
  ],
  headerActions: [{ key: 'notifications', component: Bell, access, order: 20 }],
  background: [{ key: 'push', component: PushListener, access }],
};
