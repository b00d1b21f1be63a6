import { MAX_DEVICE_TOKENS } from '@schooldesk/contract/auth/rules';
import type { Challenge, SessionGrant } from '@schooldesk/contract/auth/schemas';
import { uniq } from 'es-toolkit/array';
import { attemptAsync } from 'es-toolkit/util';
import { beginSession, sessionOptions } from '@/common/session/store';
import { deviceStore } from '@/common/storage/deviceStore';
import { readJson } from '@/common/storage/json';
import { rememberWorkspace } from '@/modules/workspaces/services/recent';

/** They outlive sign-out, name nobody and open nothing: each only gives this device its own count of wrong guesses. */
const DEVICE_TOKENS_KEY = 'schooldesk/deviceTokens';

const readDeviceTokens = async () => (await readJson<string[]>(deviceStore, DEVICE_TOKENS_KEY)) ?? [];

/** Where, and on what kind of device, someone is signing in. */
export type Door = { address: string; sharedDevice: boolean };

/** Spread into the body of each step of a sign-in with a password. */
export async function signInOptions({ sharedDevice }: Door) {
  return { ...sessionOptions, sharedDevice, deviceTokens: await readDeviceTokens() };
}

/** A sign-in that waits for its code. It stays in memory, out of URLs and storage. */
let pending: (Door & Challenge) | undefined;

export const pendingSignIn = () => pending;

export function holdSignIn(waiting: typeof pending): void {
  pending = waiting;
}

/** The last step of every way of signing in. The frame then opens the screen that the user was heading for. */
export async function enterWith(grant: SessionGrant): Promise<void> {
  const { deviceToken } = grant;
  if (deviceToken) {
    const tokens = uniq([deviceToken, ...(await readDeviceTokens())]).slice(0, MAX_DEVICE_TOKENS);
    await attemptAsync(() => deviceStore.set(DEVICE_TOKENS_KEY, JSON.stringify(tokens)));
  }
  await rememberWorkspace(grant.workspace);
  await beginSession(grant);
}
