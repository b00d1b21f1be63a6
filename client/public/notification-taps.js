// Part of the service worker: opens the item of a notification that the app showed.

const ANSWER_MS = 2000;

/** A page that is signed out, or has notifications off, does not answer. */
function offer(page, notice) {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(true);
    setTimeout(resolve, ANSWER_MS, false);
    page.postMessage({ tapped: notice }, [port2]);
  });
}

async function openItem(notice) {
  const address = `/notifications?open=${encodeURIComponent(notice.id)}`;
  // The page that was used last comes first.
  const [page] = await self.clients.matchAll({ type: 'window' });
  if (!page) return self.clients.openWindow(address);
  const [opened] = await Promise.all([offer(page, notice), page.focus().catch(() => {})]);
  if (!opened) return page.navigate(address);
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openItem(event.notification.data));
});
