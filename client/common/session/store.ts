import { SHARED_IDLE_MS } from '@schooldesk/contract/auth/rules';
import type { Account, SessionGrant } from '@schooldesk/contract/auth/schemas';
import type { User } from '@schooldesk/contract/users/schemas';
import type { Workspace } from '@schooldesk/contract/workspaces/schemas';
import { once } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { attemptAsync } from 'es-toolkit/util';
import { create } from 'zustand';
import { trackConnection } from '../api/connection';
import { hasStatus, isRefusal, sessionEnded } from '../api/errors';
import { exchange } from '../api/http';
import { serverUrlFor } from '../api/serverUrl';
import { deviceStore } from '../storage/deviceStore';
import { readJson } from '../storage/json';
import { withLock } from '../storage/lock';
import { onChangeInOtherTab } from '../storage/otherTabs';
import { durableStore, wipeSavedData } from '../storage/room';
import { readLastTouch, startIdleClock, timeSince } from './idle';
import { keepRefreshToken, readCredential, sessionOptions } from './refreshToken';
import { createTokens, type Tokens } from './tokens';

export { sessionOptions };

const SESSION_KEY = 'schooldesk/session';
const REVOKE_RETRY_MS = 10_000;

interface StoredSession {
  workspace: Workspace | null;
  user: User | null;
  /** Holds the workspace's address after a sign-out that has not reached the server yet. */
  revokeAt?: string;
  /** The session ends when the device is left idle. */
  sharedDevice?: boolean;
  /** Why the session ended, when the user did not end it. */
  expired?: 'refused' | 'idle';
}

export interface Session extends StoredSession {
  status: 'loading' | 'signedOut' | 'signedIn';
  /** Names the server, workspace and user. Everything that the device keeps for an account is filed under it. */
  scope: string | null;
}

export const useSession = create<Session>(() => ({ status: 'loading', workspace: null, user: null, scope: null }));

export const currentScope = () => useSession.getState().scope;

function scopeOf({ workspace, user }: StoredSession): string | null {
  if (!workspace || !user) return null;
  return [serverUrlFor(workspace.address), workspace.id, user.id].map(encodeURIComponent).join('|');
}

let keeper: { scope: string; tokens: Tokens } | undefined;

function show(session: StoredSession): void {
  const scope = scopeOf(session);
  if (keeper?.scope !== scope) keeper = undefined;
  const { workspace, user, revokeAt, sharedDevice, expired } = session;
  const next: Session = {
    status: scope ? 'signedIn' : 'signedOut',
    scope,
    workspace,
    user,
    revokeAt,
    sharedDevice,
    expired,
  };
  if (!isEqual(next, useSession.getState())) useSession.setState(next);
}

async function readStored(): Promise<StoredSession> {
  return (await readJson<StoredSession>(deviceStore, SESSION_KEY)) ?? { workspace: null, user: null };
}

/**
 * If storage is full, the stored session is removed, so that sign-in still works and an ended session cannot come back.
 */
async function commit(session: StoredSession): Promise<void> {
  show(session);
  const [failure] = await attemptAsync(() => durableStore.set(SESSION_KEY, JSON.stringify(session)));
  if (failure) await deviceStore.remove([SESSION_KEY]);
}

/** Takes a newer copy of the signed-in account, so that navigation follows a change of permissions. */
export async function updateAccount({ user, workspace }: Account): Promise<void> {
  const session = useSession.getState();
  if (scopeOf({ user, workspace }) !== session.scope) return;
  if (isEqual([user, workspace], [session.user, session.workspace])) return;
  await commit({ user, workspace, sharedDevice: session.sharedDevice });
}

/** A keychain that fails must not hold up the end of a session. The next sign-in overwrites the token. */
const dropRefreshToken = () => attemptAsync(() => keepRefreshToken(undefined));

function refresh(scope: string): Promise<string> {
  return withLock(SESSION_KEY, async () => {
    const { workspace } = useSession.getState();
    if (!workspace || currentScope() !== scope) throw sessionEnded();
    const request = { endpoint: 'POST /auth/refresh', body: await readCredential() };
    const [error, grant] = await attemptAsync(
      () => trackConnection(exchange(serverUrlFor(workspace.address), request)) as Promise<SessionGrant>,
    );
    if (currentScope() !== scope) throw sessionEnded();
    if (!grant) {
      if (!hasStatus(error, 401) && !isRefusal(error)) throw error;
      await commit({ workspace, user: null, expired: 'refused' });
      await dropRefreshToken();
      // The session may have been ended because the device is lost, or its user has left the school.
      await wipeSavedData();
      throw sessionEnded();
    }
    await keepRefreshToken(grant.refreshToken);
    // Someone else has signed in from another tab and replaced the cookie. This tab switches to them, and the call
    // fails.
    if (scopeOf(grant) !== scope) {
      await commit({ user: grant.user, workspace: grant.workspace, sharedDevice: grant.sharedDevice });
      throw sessionEnded();
    }
    await updateAccount(grant);
    return grant.accessToken;
  });
}

/** The tokens of an account, for as long as it is the one that is signed in. */
export function tokensOf(scope: string | null): Tokens {
  if (!scope || scope !== currentScope()) throw sessionEnded();
  keeper ??= { scope, tokens: createTokens(() => refresh(scope)) };
  return keeper.tokens;
}

/** Sends the server any sign-out that it has not had yet. Throws while the server cannot be reached. */
export async function finishSignOut(): Promise<void> {
  if (!useSession.getState().revokeAt) return;
  await withLock(SESSION_KEY, async () => {
    const { revokeAt } = useSession.getState();
    if (!revokeAt) return;
    const [error] = await attemptAsync(async () => {
      const request = { endpoint: 'POST /auth/logout', body: await readCredential() };
      return trackConnection(exchange(serverUrlFor(revokeAt), request));
    });
    // Script cannot clear the cookie, so a browser keeps the sign-out pending until the server answers. A phone deletes
    // its token either way.
    if (error && sessionOptions.cookie && !hasStatus(error, 401) && !isRefusal(error)) throw error;
    const { workspace, user, expired } = useSession.getState();
    if (user) return;
    await dropRefreshToken();
    await commit({ workspace, user, expired });
  });
}

function revokeInBackground(): void {
  finishSignOut().catch(() => setTimeout(revokeInBackground, REVOKE_RETRY_MS));
}

const followOtherTabs = once(() => onChangeInOtherTab(SESSION_KEY, () => void readStored().then(show)));

/** Opens with the stored account and waits for no network. The first call finds out whether its session still holds. */
export async function restoreSession(): Promise<void> {
  followOtherTabs();
  const stored = await readStored();
  // Checked before anything shows, so that the next person at a shared device gets no glimpse of the last one's work.
  if (stored.sharedDevice && timeSince(await readLastTouch()) >= SHARED_IDLE_MS) return end(stored, 'idle');
  show(stored);
  revokeInBackground();
  // The app may have been killed while it signed out.
  if (stored.workspace && !stored.user) await attemptAsync(() => wipeSavedData());
}

/** Leads to the workspace's Sign-in, signing out of another workspace first. */
export async function chooseWorkspace(workspace: Workspace): Promise<void> {
  if (useSession.getState().workspace?.id !== workspace.id) await signOut();
  const { user, revokeAt, sharedDevice } = useSession.getState();
  await commit({ workspace, user, revokeAt, sharedDevice });
}

export async function beginSession(grant: SessionGrant): Promise<void> {
  const scope = scopeOf(grant);
  if (!scope) throw sessionEnded();
  const { user, workspace, sharedDevice } = grant;
  // A token refresh for the previous session may still be running, and must not overwrite the new session.
  await withLock(SESSION_KEY, async () => {
    await keepRefreshToken(grant.refreshToken);
    if (sharedDevice) await startIdleClock();
    keeper = { scope, tokens: createTokens(() => refresh(scope), grant.accessToken) };
    await commit({ user, workspace, sharedDevice });
  });
  await wipeSavedData(scope);
}

async function end({ workspace, user }: StoredSession, expired?: 'idle'): Promise<void> {
  if (user) {
    await commit({ workspace, user: null, revokeAt: workspace?.address, expired });
    revokeInBackground();
  }
  await wipeSavedData();
}

/** Works offline. Wipes tokens and saved data; unsent changes and drafts stay, for their author only. */
export const signOut = () => end(useSession.getState());

export const signOutAsIdle = () => end(useSession.getState(), 'idle');

/** Signs out and returns to the workspace entry. */
export async function leaveWorkspace(): Promise<void> {
  await signOut();
  await commit({ workspace: null, user: null, revokeAt: useSession.getState().revokeAt });
}
