import { randomUUID } from 'node:crypto';
import { noop } from 'es-toolkit';
import { hasStatus } from '@/common/api/errors';
import { exchange } from '@/common/api/http';
import { createTokens } from '@/common/session/tokens';
import { createLocalLock } from '@/common/storage/lock';
import { Outbox } from '@/sync/outbox/engine';
import { manualClock, memoryStore } from './fakes';
import type { Network } from './network';

export type UserName = 'technician' | 'technician2';
type SignIn = (user: UserName) => Promise<{ accessToken: string; refreshToken: string }>;

interface Tab {
  outbox: Outbox;
  /** How many more storage calls it makes before it dies. */
  life: number;
}

/** A browser with two tabs. Only its storage outlives a crash or a change of account. */
export class Device {
  readonly clock = manualClock();
  tabs: Tab[] = [];
  sessionEnded = false;

  private readonly storage = memoryStore();
  private readonly lock = createLocalLock();
  private readonly sessions = new Map<UserName, Awaited<ReturnType<SignIn>>>();

  constructor(
    readonly name: string,
    public user: UserName,
    private readonly network: Network,
    private readonly signIn: SignIn,
  ) {}

  get sender(): string {
    return `${this.user} on ${this.name}`;
  }

  async open(user = this.user): Promise<void> {
    this.close();
    this.user = user;
    if (!this.sessions.has(user)) this.sessions.set(user, await this.signIn(user));
    this.tabs = [this.openTab(user), this.openTab(user)];
    await Promise.all(this.tabs.map(({ outbox }) => outbox.start().catch(noop)));
  }

  close(): void {
    for (const tab of this.tabs) {
      tab.life = 0;
      tab.outbox.stop();
    }
  }

  /** Stands in for a session that the server ended: the user signs in again and finds everything kept. */
  async renewSession(): Promise<void> {
    this.sessions.delete(this.user);
    await this.open();
  }

  private openTab(user: UserName): Tab {
    const send = this.network.fetchAs(this.sender);
    const tokens = createTokens(async () => {
      const body = { refreshToken: this.sessions.get(user)?.refreshToken };
      try {
        const grant = (await exchange('', { endpoint: 'POST /auth/refresh', body }, send)) as Awaited<
          ReturnType<SignIn>
        >;
        if (tab.life > 0) this.sessions.set(user, grant);
        return grant.accessToken;
      } catch (error) {
        if (hasStatus(error, 401) && tab.life > 0) this.sessionEnded = true;
        throw error;
      }
    }, this.sessions.get(user)?.accessToken);

    const mortal =
      <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
      async (...args: Args) => {
        if (--tab.life < 0) throw new Error('The app has crashed.');
        return call(...args);
      };
    const { get, set, remove, keys } = this.storage;
    const tab: Tab = {
      life: Infinity,
      outbox: new Outbox({
        scope: user,
        storage: { get: mortal(get), set: mortal(set), remove: mortal(remove), keys: mortal(keys) },
        lock: this.lock,
        clock: this.clock,
        newId: randomUUID,
        reachable: () => true,
        refresh: () => Promise.resolve(),
        send: ({ endpoint, params, body, key }) =>
          tokens.use((accessToken) => exchange('', { endpoint, params, body, accessToken, idempotencyKey: key }, send)),
      }),
    };
    return tab;
  }
}
