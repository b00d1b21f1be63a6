import type { Notice, Tray } from './types';

/** Missing on plain http. */
const { serviceWorker }: Partial<Navigator> = navigator;

/** Missing in Safari on a phone, unless the app is on the home screen. */
const isSupported = () => 'Notification' in window;

/** Phones' browsers show notifications only through the service worker. `public/notification-taps.js` hears the tap. */
export const tray: Tray = {
  isAllowed: () => Promise.resolve(isSupported() && Notification.permission === 'granted'),

  async askAccess() {
    if (isSupported()) await Notification.requestPermission();
  },

  async show(notice) {
    const worker = await serviceWorker?.getRegistration();
    if (!worker) throw new Error('No service worker is installed.');
    // With one tag, several tabs show one notification.
    await worker.showNotification(notice.title, { tag: notice.id, data: notice, icon: '/icon-192.png' });
  },

  onOpen(handler) {
    const hear = ({ data, ports: [answer] }: MessageEvent<{ tapped?: Notice }>) => {
      if (!data.tapped) return;
      answer?.postMessage('opened');
      handler(data.tapped);
    };
    serviceWorker?.addEventListener('message', hear);
    return () => serviceWorker?.removeEventListener('message', hear);
  },

  async clear() {
    const worker = await serviceWorker?.getRegistration();
    for (const notification of (await worker?.getNotifications()) ?? []) notification.close();
  },
};
