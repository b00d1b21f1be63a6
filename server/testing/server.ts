import type { InjectOptions } from 'fastify';
import { type AppOptions, createApp, modules } from '../app';
import { type CastKey, DEMO_ADDRESS } from '../demo/cast';
import { demoSchoolOn } from '../demo/school';
import { addDemoRecords } from '../demo/seed';
import { startSession } from '../modules/auth/sessions';
import { transact } from '../platform/change';
import { openPlatform } from '../platform/platform';
import { copyFoundedDemo } from './foundedDemo';

interface TestServerOptions extends Partial<AppOptions> {
  /** Adds the small demo's records to its accounts and queues. */
  seeded?: boolean;
  onDisk?: boolean;
}

type Headers = Record<string, string>;

/** The real server with the demo's two workspaces and accounts, called without a network. */
export async function startTestServer({ seeded = false, onDisk, ...options }: TestServerOptions = {}) {
  const place = await copyFoundedDemo({ onDisk });
  const platform = await openPlatform(place.storage, modules);
  platform.publicUrl = options.publicUrl;
  const school = demoSchoolOn(platform, place.ids);
  if (seeded) await addDemoRecords(school, 'small');
  const app = await createApp({ platform, logLevel: 'error', ...options });

  /** Paths leave out `/api`. */
  function caller(token?: () => Promise<string>) {
    async function send(
      method: InjectOptions['method'],
      path: string,
      payload?: InjectOptions['payload'],
      headers?: Headers,
    ) {
      const authorization = token && { authorization: `Bearer ${await token()}` };
      const response = await app.inject({
        method,
        url: `/api${path}`,
        payload,
        headers: { ...authorization, ...headers },
      });
      const isJson = String(response.headers['content-type']).includes('json');
      return {
        status: response.statusCode,
        body: isJson ? response.json() : undefined,
        headers: response.headers,
        bytes: response.rawPayload,
      };
    }
    return {
      send,
      get: (path: string, headers?: Headers) => send('GET', path, undefined, headers),
      post: (path: string, body?: object, headers?: Headers) => send('POST', path, body, headers),
      put: (path: string, body?: object, headers?: Headers) => send('PUT', path, body, headers),
      patch: (path: string, body?: object, headers?: Headers) => send('PATCH', path, body, headers),
      delete: (path: string, headers?: Headers) => send('DELETE', path, undefined, headers),
    };
  }

  async function signIn(who: CastKey | `${string}@${string}`) {
    const email = who.includes('@') ? who : `${who}@${DEMO_ADDRESS}`;
    const user = await platform.db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirstOrThrow();
    return transact(platform, user.workspaceId, (change) => startSession(change, user.id));
  }

  const sessions = new Map<string, ReturnType<typeof signIn>>();
  return {
    ...school,
    app,
    signIn,
    visitor: caller(),
    /** A demo account by its key, or any user by email, such as `admin@other.example`. */
    as: (who: Parameters<typeof signIn>[0]) =>
      caller(async () => {
        if (!sessions.has(who)) sessions.set(who, signIn(who));
        return (await sessions.get(who)!).accessToken;
      }),
    async close() {
      await app.close();
      await platform.db.destroy();
      await place.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
