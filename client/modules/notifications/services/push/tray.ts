import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { notificationStrings } from '@/i18n/en/notifications';
import type { Notice, Tray } from './types';

const channelId = 'inbox';

const ensureAndroidChannel = () =>
  setNotificationChannelAsync(channelId, { name: notificationStrings.t('title'), importance: AndroidImportance.HIGH });

// The system would otherwise drop what arrives while the app is in front.
setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

/** Local notifications only. No push token is asked for, so no push service hears of the device. */
export const tray: Tray = {
  isAllowed: async () => (await getPermissionsAsync()).granted,

  async askAccess() {
    // Android asks the user only once the app has a channel.
    await ensureAndroidChannel();
    await requestPermissionsAsync();
  },

  async show(notice) {
    await ensureAndroidChannel();
    await scheduleNotificationAsync({
      identifier: notice.id,
      content: { title: notice.title, data: notice },
      trigger: { channelId },
    });
  },

  onOpen(handler) {
    const open = ({ notification }: NotificationResponse) => {
      clearLastNotificationResponse();
      handler(notification.request.content.data as Notice);
    };
    const subscription = addNotificationResponseReceivedListener(open);
    const launchedBy = getLastNotificationResponse();
    if (launchedBy) open(launchedBy);
    return () => subscription.remove();
  },

  clear: dismissAllNotificationsAsync,
};
