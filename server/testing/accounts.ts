import { TOTP } from 'otpauth';
import { afterEach, beforeEach, vi } from 'vitest';
import { DEMO_ADDRESS, DEMO_PASSWORD } from '../demo/cast';
import { startTestServer, type TestServer } from './server';

export const GOOD_PASSWORD = 'violet otter ladder 19';

/** A fresh server for each test, with a clock that stands still until `pass` moves it, and the calls that sign in. */
export function signInDeskForEachTest(receive: (desk: TestServer) => void) {
  let desk: TestServer;
  beforeEach(async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    receive((desk = await startTestServer()));
  });
  afterEach(async () => {
    vi.useRealTimers();
    await desk.close();
  });

  const bearer = ({ accessToken }: { accessToken: string }) => ({ authorization: `Bearer ${accessToken}` });
  return {
    bearer,
    pass: (minutes: number) => vi.setSystemTime(Date.now() + minutes * 60_000),
    /** `name` is the part of a demo address before the @. */
    login: (name: string, more: object = {}) =>
      desk.visitor.post('/auth/login', {
        address: DEMO_ADDRESS,
        email: `${name}@${DEMO_ADDRESS}`,
        password: DEMO_PASSWORD,
        ...more,
      }),
    isSignedIn: async (grant: { accessToken: string }) => (await desk.visitor.get('/me', bearer(grant))).status === 200,
    async linkFor(userId: string) {
      const admin = await desk.signIn('admin');
      const { body } = await desk.visitor.post(`/users/${userId}/links`, undefined, bearer(admin));
      return new URL((body as { url: string }).url).hash.slice(1);
    },
  };
}

/** What an authenticator app shows now. */
export const codeFor = (secret: string) => new TOTP({ secret }).generate();
