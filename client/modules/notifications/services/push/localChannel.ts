import type { InboxItem } from '@schooldesk/contract/notifications/schemas';
import { pick } from 'es-toolkit';
import type { Notice, PushChannel, PushMessage, Tray } from './types';

/** After a long time offline, the rest wait in the inbox. */
const MOST_AT_ONCE = 5;

/** Push without a vendor: it shows the inbox items that the running app fetches as the device's own notifications. */
export class LocalPushChannel implements PushChannel {
  private readonly handlers = new Set<(message: PushMessage) => void>();
  private stopListening: (() => void) | undefined;
  private previous: readonly InboxItem[] | undefined;

  constructor(private readonly tray: Tray) {}

  register(): Promise<void> {
    this.stopListening ??= this.tray.onOpen((notice) => this.emit({ notice, state: 'opened' }));
    return Promise.resolve();
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  /** Also clears the tray, so that the next user of a shared device finds nothing there. */
  async unregister(): Promise<void> {
    this.stopListening?.();
    this.stopListening = undefined;
    this.previous = undefined;
    await this.tray.clear();
  }

  /** Takes the top of the inbox, newest first, each time it is fetched. What is there at first is no news. */
  async receive(items: readonly InboxItem[]): Promise<void> {
    if (!this.stopListening) return;
    const { previous } = this;
    this.previous = items;
    if (!previous) return;
    const since = previous[0]?.createdAt ?? '';
    const news = items.filter(
      ({ id, read, createdAt }) => !read && createdAt >= since && !previous.some((item) => item.id === id),
    );
    for (const item of news.slice(0, MOST_AT_ONCE).reverse()) {
      const notice = pick(item, ['id', 'kind', 'recordId', 'title', 'burst']);
      const shown = await this.show(notice).catch(() => false);
      this.emit({ notice, state: shown ? 'shown' : 'blocked' });
    }
  }

  private async show(notice: Notice): Promise<boolean> {
    if (!(await this.tray.isAllowed()) || !this.stopListening) return false;
    await this.tray.show(notice);
    return true;
  }

  private emit(message: PushMessage): void {
    for (const handler of this.handlers) handler(message);
  }
}
