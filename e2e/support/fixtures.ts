import { test as base, type BrowserContext, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import type { Account } from './accounts.ts';
import { type Api, signInToApi } from './api.ts';
import { createGuard, type Guard } from './guard.ts';
import { type DeskServer, type ServerKind, startDeskServer } from './server.ts';
import { spaceOutTaps } from './taps.ts';

interface TestFixtures {
  /** Chosen with `test.use`. */
  serverKind: ServerKind;
  /** Chosen with `test.use`. Otherwise no click counts as the second half of a double tap. */
  doubleTaps: boolean;
  /** The server that `page` and `apiAs` talk to. */
  server: DeskServer;
  guard: Guard;
  apiAs: (account: Account) => Promise<Api>;
  /** A page in a browser profile of its own, for a second user, under the same guard. */
  openPage: (options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<TestFixtures>({
  serverKind: ['demo', { option: true }],
  doubleTaps: [false, { option: true }],

  server: async ({ serverKind }, use, testInfo) => {
    const server = await startDeskServer(serverKind);
    await use(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: server.output(), contentType: 'application/x-ndjson' });
    }
    await server.dispose();
  },

  baseURL: ({ server }, use) => use(server.url),

  guard: async ({ server }, use) => {
    const guard = createGuard(server.url);
    await use(guard);
    expect(guard.problems(), 'Problems in the browser').toEqual([]);
  },

  context: async ({ context, guard, doubleTaps }, use) => {
    guard.watch(context);
    if (!doubleTaps) await spaceOutTaps(context);
    await use(context);
  },

  openPage: async ({ browser, guard }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      guard.watch(context);
      await spaceOutTaps(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  apiAs: async ({ server }, use) => {
    const clients: Api[] = [];
    await use(async (account) => {
      const client = await signInToApi(server.url, account);
      clients.push(client);
      return client;
    });
    await Promise.all(clients.map((client) => client.request.dispose()));
  },
});
