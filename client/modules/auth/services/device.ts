import { MAX_DEVICE_TOKENS } from '@schooldesk/contract/auth/rules';
import type { SessionGrant } from '@schooldesk/contract/auth/schemas';
import { uniq } from 'es-toolkit/array/uniq';
import { attemptAsync } from 'es-toolkit/util';
import { deviceStore } from '@/common/storage/deviceStore';
import { readJson } from '@/common/storage/json';

const SHARED_KEY = 'schooldesk/sharedDevice';

/**
 * A device token gives this device its own limit on wrong passwords. It grants no access and names nobody, so it is
 * kept after sign-out.
 */
const tokensKey = (address: string) => `schooldesk/deviceTokens/${address}`;

export const readDeviceTokens = async (address: string) =>
  (await readJson<string[]>(deviceStore, tokensKey(address))) ?? [];

/** Whether the last person to sign in here marked the device as shared. */
export const isSharedDevice = async () => (await readJson<boolean>(deviceStore, SHARED_KEY)) ?? false;

export const hasHadSignIn = async () => (await deviceStore.get(SHARED_KEY)) !== null;

/** Keeps what the next sign-in needs to know. A full device signs in without it. */
export async function rememberDevice({ workspace, deviceToken, sharedDevice = false }: SessionGrant): Promise<void> {
  await attemptAsync(async () => {
    await deviceStore.set(SHARED_KEY, JSON.stringify(sharedDevice));
    if (!deviceToken) return;
    const tokens = uniq([deviceToken, ...(await readDeviceTokens(workspace.address))]);
    await deviceStore.set(tokensKey(workspace.address), JSON.stringify(tokens.slice(0, MAX_DEVICE_TOKENS)));
  });
}
