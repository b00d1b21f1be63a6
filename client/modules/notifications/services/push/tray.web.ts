import type { Notice, Tray } from './types';

const shown = new Set<Notification>();
const handlers = new Set<(notice: Notice) => void>();

/** Missing in Safari on a phone, unless the app is on the home screen. */
const isSupported = () => 'Notification' in window;

export const tray: Tray = {
  isAllowed: () => Promise.resolve(isSupported() && Notification.permission === 'granted'),

  async askAccess() {
    if (isSupported()) await Notification.requestPermission();
  },

  show(notice) {
    // With one tag, several tabs show one notification.
    const notification = new Notification(notice.title, { tag: notice.id });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const handler of handlers) handler(notice);
    };
    return Promise.resolve();
  },

  onOpen(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },

  clear() {
    for (const notification of shown) notification.close();
    return Promise.resolve();
  },
};
