import { defineStrings } from '@/i18n';

export const notificationStrings = defineStrings('notifications', {
  title: 'Notifications',
  bell: 'Notifications, {{count}} unread',
  bellAtLeast: 'Notifications, {{count}} or more unread',
  unread: 'Unread',
  markAllRead: 'Mark all read',
  open: 'Open',
  empty: 'Nothing new',
  emptyHint: 'Replies, decisions and alerts that concern you arrive here.',
  push: {
    label: 'Push notifications',
    hint: 'Shown on this device while the app is open.',
    denied:
      'This device does not let the app show notifications, so new items appear inside the app only. You can allow them in the browser or system settings. In an iPhone’s browser, first add the app to the Home Screen.',
    needsHttps: 'Notifications need an https address, so new items appear inside the app only.',
  },
});
