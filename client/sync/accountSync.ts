import type { Account } from '@schooldesk/contract/auth/schemas';
import type { Updates } from '@schooldesk/contract/live/schemas';
import { delay, noop, throttle } from 'es-toolkit';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { call } from '@/common/api/client';
import { isOnline, onUnanswered, untilOffline, useConnection, whenOnline } from '@/common/api/connection';
import { OfflineError } from '@/common/api/errors';
import { currentScope, updateAccount } from '@/common/session/store';
import { CACHE_BUDGET, cacheStore } from '@/common/storage/cacheStore';
import { newId } from '@/common/storage/ids';
import { withLock } from '@/common/storage/lock';
import { onChangeInOtherTab } from '@/common/storage/otherTabs';
import { durableStore, SAVED_DATA_PREFIX } from '@/common/storage/room';
import { draftPrefix, Drafts } from './drafts/drafts';
import { releaseFiles, unownedFiles } from './files/keptFiles';
import { fileVault } from './files/vault';
import { Follower } from './live/follower';
import { Live } from './live/live';
import { isOutdated } from './live/outdatedBy';
import { systemClock } from './outbox/clock';
import { Outbox } from './outbox/engine';
import { outboxPrefix } from './outbox/ledger';
import { lullIn, pacedCopyOf } from './outbox/pacing';
import { transportOf } from './outbox/transport';
import { Reader, RETRY_MS } from './reading/reader';
import { shapeCheck } from './reading/shapeCheck';
import { SavedData } from './reading/savedData';

/** A ticket becomes overdue without anything being written. */
const CLOCK_MS = 60_000;
/** Long enough for another tab to give a file that it has just kept to its draft. */
const ORPHAN_GRACE_MS = 60_000;

const inForeground = () => AppState.currentState !== 'background';

/** Everything that moves one account's data between the server, the device and the screens. */
export class AccountSync {
  readonly reader: Reader;
  readonly outbox: Outbox;
  readonly shownOutbox: Outbox['state'];
  readonly drafts: Drafts;
  readonly live: Live;

  private running = false;
  private accountOutdated = false;
  private readonly follower: Follower;

  constructor(readonly scope: string) {
    const saved = new SavedData({
      store: cacheStore,
      prefix: `${SAVED_DATA_PREFIX}${scope}/`,
      fits: (queryKey, data) => shapeCheck.fits?.(queryKey, data),
      budget: CACHE_BUDGET,
      allowed: () => currentScope() === scope,
    });
    this.reader = new Reader((request) => {
      if (isOnline()) return untilOffline(call(request, scope));
      this.checkSoon();
      return Promise.reject(new OfflineError());
    }, saved);
    this.drafts = new Drafts(scope, durableStore, newId);
    this.follower = new Follower(this.reader, () => this.running && isOnline());
    this.live = new Live({
      savedCursor: () => saved.readCursor(),
      fetchUpdates: (since, timeoutMs) =>
        call({ endpoint: 'GET /updates', query: { since }, timeoutMs, quiet: true }, scope) as Promise<Updates>,
      inForeground,
      onAnswer: (answer, isFirst) => {
        this.follower.follow(answer, isFirst);
        this.accountOutdated ||= !isFirst && isOutdated(answer.updates, { endpoint: 'GET /me' });
        if (this.accountOutdated) this.fetchAccount();
      },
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
      refresh: async ({ lane }) => {
        await lull();
        await this.untilFresh(lane);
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
      onUnanswered(this.checkSoon),
      useConnection.subscribe(({ online }) => {
        outbox.wake();
        if (online) void reader.refreshScreens();
      }),
      onChangeInOtherTab(outboxPrefix(scope), (key) => {
        void outbox.reread(key ? [key.slice(outboxPrefix(scope).length)] : 'all');
      }),
      onChangeInOtherTab(draftPrefix(scope), (key) => void (key && drafts.reread(key))),
    ];
    const clock = setInterval(() => {
      if (isOnline() && inForeground()) void this.follower.refreshScreens([{ topic: 'clock' }]);
    }, CLOCK_MS);
    live.start();

    return {
      loaded: Promise.allSettled([outbox.start(), drafts.load()]),
      stop: () => {
        this.running = false;
        for (const unsubscribe of listeners) unsubscribe();
        appState.remove();
        network.remove();
        clearTimeout(orphanTimer);
        clearInterval(clock);
        this.checkSoon.cancel();
        live.stop();
        outbox.stop();
        reader.client.unmount();
        reader.client.clear();
      },
    };
  }

  /** Resolves when the screens show a write that the server has just answered, or when the poll has failed. */
  async showOwnWrite(): Promise<void> {
    await this.live.checkAfresh();
    void this.follower.refreshScreens([{ topic: 'ownWrite' }]);
    await this.follower.screensSettled();
  }

  /** A delivered change stays laid over its record until then, or it would seem to have vanished. */
  private async untilFresh(recordId: string): Promise<void> {
    while (this.running) {
      await whenOnline();
      const answered = await this.live.checkAfresh();
      await this.follower.screensSettled();
      if (answered && (await this.reader.settleRecord(recordId))) return;
      await delay(RETRY_MS);
    }
  }

  private readonly checkSoon = throttle(() => void this.live.check(), 500);

  private fetchAccount(): void {
    this.accountOutdated = false;
    call({ endpoint: 'GET /me', quiet: true }, this.scope).then(
      (account) => updateAccount(account as Account),
      () => (this.accountOutdated = true),
    );
  }
}
