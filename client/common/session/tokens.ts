import { hasStatus } from '../api/errors';

/** Shorter than a token's life, so that few requests meet a 401. A wrong clock only costs a refresh. */
const RENEW_AFTER_MS = 5 * 60_000;

export interface Tokens {
  get(): Promise<string>;
  /** Sends with the token. After a 401 it sends once more, with a token that all waiting calls share. */
  use<Result>(send: (accessToken: string) => Promise<Result>): Promise<Result>;
}

/** The access token of one account. It lives in memory only. */
export function createTokens(refresh: () => Promise<string>, first?: string): Tokens {
  let held = first ? { token: first, since: Date.now() } : undefined;
  let renewal: Promise<string> | undefined;

  async function renew() {
    try {
      held = { token: await refresh(), since: Date.now() };
      return held.token;
    } finally {
      renewal = undefined;
    }
  }

  async function get() {
    if (held && Math.abs(Date.now() - held.since) < RENEW_AFTER_MS) return held.token;
    return (renewal ??= renew());
  }

  return {
    get,
    async use(send) {
      const token = await get();
      try {
        return await send(token);
      } catch (error) {
        if (!hasStatus(error, 401)) throw error;
        if (held?.token === token) held = undefined;
        return send(await get());
      }
    },
  };
}
