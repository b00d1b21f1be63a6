import type { Account } from '@schooldesk/contract/auth/schemas';
import type { Topic } from '@schooldesk/contract/live/topics';
import { debounce, delay, noop, throttle } from 'es-toolkit';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { call } from '@/common/api/client';
import { isOnline, onDoubt, untilOffline, useConnection, whenOnline } from '@/common/api/connection';
import { OfflineError } from '@/common/api/errors';
import { currentScope, updateAccount, useSession } from '@/common/session/store';
import { CACHE_BUDGET, cacheStore } from '@/common/storage/cacheStore';
import { newId } from '@/common/storage/ids';
import { withLock } from '@/common/storage/lock';
import { onChangeInOtherTab } from '@/common/storage/otherTabs';
import { durableStore, SAVED_DATA_PREFIX } from '@/common/storage/room';
import { draftPrefix, Drafts } from './drafts/drafts';
import { releaseFiles, unownedFiles } from './files/keptFiles';
import { fileVault } from './files/vault';
import { Live } from './live/live';
import { systemClock } from './outbox/clock';
import { Outbox } from './outbox/engine';
import { outboxPrefix } from './outbox/ledger';
import { lullIn, pacedCopyOf } from './outbox/pacing';
import { transportOf } from './outbox/transport';
import { Reader, RETRY_MS } from './reading/reader';
import { BUSY_TOPICS, reviewSavedData } from './reading/review';
import { shapeCheck } from './reading/shapeCheck';
import { SavedData, type Counters } from './reading/savedData';

const REVIEW_MS = { afterContact: 1500, every: 30_000 };
/** Long enough for another tab to give a file that it has just kept to its draft. */
const ORPHAN_GRACE_MS = 60_000;

function grants(): string {
  const { user, workspace } = useSession.getState();
  return [...(user?.permissions ?? []), ...(workspace?.enabledModules ?? [])].sort().join();
}

/** Everything that moves one account's data between the server, the device and the screens. */
export class AccountSync {
  readonly reader: Reader;
  readonly outbox: Outbox;
  readonly shownOutbox: Outbox['state'];
  readonly drafts: Drafts;
  readonly live: Live;

  private running = false;
  private reviewTimer: ReturnType<typeof setInterval> | undefined;
  private reviewing: Promise<void> | undefined;

  constructor(readonly scope: string) {
    const saved = new SavedData({
      store: cacheStore,
      prefix: `${SAVED_DATA_PREFIX}${scope}/`,
      fits: (queryKey, data) => shapeCheck.fits?.(queryKey, data),
      grants,
      budget: CACHE_BUDGET,
      allowed: () => currentScope() === scope,
    });
    this.reader = new Reader((request) => {
      if (isOnline()) return untilOffline(call(request, scope));
      this.checkSoon();
      return Promise.reject(new OfflineError());
    }, saved);
    this.drafts = new Drafts(scope, durableStore, newId);
    this.live = new Live({
      fetchCounters: async (timeoutMs) => {
        const answer = await call({ endpoint: 'GET /changes', timeoutMs, quiet: true }, scope);
        return (answer as { counters: Counters }).counters;
      },
      inForeground: () => AppState.currentState !== 'background',
      onCounters: (counters, changed) => this.follow(counters, changed),
    });
    const lull = lullIn(() => this.outbox.sending);
    this.outbox = new Outbox({
      scope,
      storage: durableStore,
      lock: withLock,
      send: transportOf(scope),
      reachable: isOnline,
      clock: systemClock,
      newId,
      refresh: async ({ topic, lane }) => {
        await lull();
        await this.untilFresh([topic].flat(), lane);
      },
      released: ({ file }) => void releaseFiles(scope, file ? [file.id] : []).catch(noop),
    });
    this.shownOutbox = pacedCopyOf(this.outbox.state);
  }

  /** `loaded` resolves when drafts and unsent changes have been read from the device. */
  start(): { loaded: Promise<unknown>; stop: () => void } {
    const { scope, reader, outbox, drafts, live } = this;
    this.running = true;
    reader.client.mount();
    const check = () => void live.check();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') check();
    });
    const network = addNetworkStateListener(check);
    const orphans = fileVault.list(scope).then((ids) => unownedFiles(scope, ids));
    const orphanTimer = setTimeout(
      () => void orphans.then((ids) => releaseFiles(scope, ids)).catch(noop),
      ORPHAN_GRACE_MS,
    );
    orphans.catch(noop);
    const listeners = [
      onDoubt(this.checkSoon),
      useConnection.subscribe(({ online }) => {
        outbox.wake();
        if (!online) return;
        void reader.refresh('all');
        this.reviewSoon();
      }),
      useSession.subscribe(this.reviewSoon),
      onChangeInOtherTab(outboxPrefix(scope), (key) => {
        void outbox.reread(key ? [key.slice(outboxPrefix(scope).length)] : 'all');
      }),
      onChangeInOtherTab(draftPrefix(scope), (key) => void (key && drafts.reread(key))),
    ];
    this.reviewTimer = setInterval(this.reviewSoon, REVIEW_MS.every);
    live.start();

    return {
      loaded: Promise.allSettled([outbox.start(), drafts.load()]),
      stop: () => {
        this.running = false;
        for (const unsubscribe of listeners) unsubscribe();
        appState.remove();
        network.remove();
        clearTimeout(orphanTimer);
        clearInterval(this.reviewTimer);
        this.reviewSoon.cancel();
        this.checkSoon.cancel();
        live.stop();
        outbox.stop();
        reader.client.unmount();
        reader.client.clear();
      },
    };
  }

  /** A delivered change stays laid over its record until then, or it would seem to have vanished. */
  private async untilFresh(topics: Topic[], recordId: string): Promise<void> {
    while (this.running) {
      await whenOnline();
      const fresh = await this.reader.refreshRecord(topics, recordId);
      await this.live.settled();
      if (fresh && isOnline()) return;
      await delay(RETRY_MS);
    }
  }

  private readonly checkSoon = throttle(() => void this.live.check(), 500);

  private follow(counters: Counters, changed: Topic[]): void {
    const first = !this.reader.counters;
    this.reader.counters = counters;
    if (changed.includes('access') || changed.includes('settings')) {
      call({ endpoint: 'GET /me', quiet: true }, this.scope).then((account) => updateAccount(account as Account), noop);
    }
    if (changed.length > 0) void this.reader.refresh(changed.includes('access') ? 'all' : changed);
    void this.reader.retryLostFetches();
    if (first || changed.some((topic) => !BUSY_TOPICS.includes(topic))) this.reviewSoon();
  }

  private readonly reviewSoon = debounce(() => this.review(), REVIEW_MS.afterContact);

  /** One under way is left to finish, or frequent changes would keep it from ever reaching the last answers. */
  private review(): void {
    if (this.reviewing) return this.reviewSoon();
    this.reviewing = reviewSavedData(this.reader, grants(), () => this.running && isOnline()).finally(() => {
      this.reviewing = undefined;
    });
  }
}
