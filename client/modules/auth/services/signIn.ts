import type { Challenge, SessionGrant } from '@schooldesk/contract/auth/schemas';
import { api } from '@/common/api/client';
import { beginSession, sessionOptions } from '@/common/session/store';
import { rememberWorkspace } from '@/modules/workspaces/services/recent';
import { readDeviceTokens, rememberDevice } from './device';

/** Where, and on what kind of device, someone is signing in. */
export type SignInTarget = { address: string; sharedDevice: boolean };

/** Spread into the body of each step of a sign-in with a password. */
export async function signInOptions({ address, sharedDevice }: SignInTarget) {
  return { ...sessionOptions, sharedDevice, deviceTokens: await readDeviceTokens(address) };
}

/** A sign-in that waits for its code. It stays in memory, out of URLs and storage. */
let pending: (SignInTarget & Challenge) | undefined;

export const pendingSignIn = () => pending;

export function holdSignIn(waiting: typeof pending): void {
  pending = waiting;
}

/** The last step of every way of signing in. The frame then opens the screen that the user was heading for. */
export async function enterWith(grant: SessionGrant): Promise<void> {
  await rememberDevice(grant);
  await rememberWorkspace(grant.workspace);
  await beginSession(grant);
}

export type Credentials = { email: string; password: string };

export async function signInWithPassword(target: SignInTarget, { email, password }: Credentials) {
  const { address } = target;
  const body = { address, email, password, ...(await signInOptions(target)) };
  return api('POST /auth/login', { address, body, quiet: true });
}

export async function answerChallenge(waiting: SignInTarget & Challenge, code: string) {
  const { address, challenge } = waiting;
  return api('POST /auth/second-factor', { address, body: { challenge, code, ...(await signInOptions(waiting)) } });
}
