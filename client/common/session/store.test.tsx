import { accountOf, answerApi, nativeError, refusal } from '@/testing';
import { secureItems, secureStore } from '@/testing/secureStore';
import { api, OfflineError } from '../api/client';
import { cacheStore } from '../storage/cacheStore';
import { deviceStore } from '../storage/deviceStore';
import { SAVED_DATA_PREFIX } from '../storage/room';
import { noteTouch, readLastTouch } from './idle';
import { beginSession, currentScope, finishSignOut, restoreSession, signOut, updateAccount, useSession } from './store';

const account = accountOf('technician');
const grant = { ...account, accessToken: 'first', refreshToken: 'refresh-1' };
const UNSENT_KEY = 'schooldesk/draft/note';
const expired = () => refusal(401, 'unauthenticated', 'Sign in to continue.');
const noAnswer = () => Promise.reject(new TypeError('Network request failed'));

async function signInWithData(more = {}) {
  await beginSession({ ...grant, ...more });
  await cacheStore.set(`${SAVED_DATA_PREFIX}${currentScope()}/tickets`, 'a saved list');
  await deviceStore.set(UNSENT_KEY, 'half a note');
}

async function expectSignedOutWithWorkKept() {
  await finishSignOut();
  expect(useSession.getState().status).toBe('signedOut');
  expect(secureItems.size).toBe(0);
  expect(await cacheStore.keys(SAVED_DATA_PREFIX)).toEqual([]);
  expect(await deviceStore.get(UNSENT_KEY)).toBe('half a note');
}

afterEach(() => jest.useRealTimers());

test('calls that meet a 401 together share one refresh and are sent again', async () => {
  await signInWithData();
  let renewed = false;
  const calls = answerApi({
    'GET /me': () => (renewed ? account : expired()),
    'POST /auth/refresh': () => {
      renewed = true;
      return { ...account, accessToken: 'second', refreshToken: 'refresh-2' };
    },
  });
  expect(await Promise.all([api('GET /me'), api('GET /me'), api('GET /me')])).toEqual([account, account, account]);
  expect(calls.filter(({ endpoint }) => endpoint === 'POST /auth/refresh')).toMatchObject([
    { body: { refreshToken: 'refresh-1' } },
  ]);
  expect([...secureItems.values()]).toEqual(['refresh-2']);
});

test.each([
  ['gets no answer', noAnswer, expect.any(OfflineError)],
  ['meets a failing server', refusal(503, 'unavailable', 'Try again soon.'), expect.objectContaining({ status: 503 })],
])('a refresh that %s signs nobody out', async (_how, answer, failure) => {
  await signInWithData();
  answerApi({ 'GET /me': expired, 'POST /auth/refresh': answer });
  await expect(api('GET /me')).rejects.toEqual(failure);
  expect(useSession.getState().status).toBe('signedIn');
  expect([...secureItems.values()]).toEqual(['refresh-1']);
});

test('a refused refresh wipes the token and saved data, and keeps unsent work', async () => {
  await signInWithData();
  answerApi({ 'GET /me': expired, 'POST /auth/refresh': expired });
  await expect(api('GET /me')).rejects.toMatchObject({ code: 'session_ended' });
  await expectSignedOutWithWorkKept();
  expect(useSession.getState().expired).toBe('refused');
});

test("the refusal of the last session's refresh does not end one that began meanwhile", async () => {
  await signInWithData();
  let again;
  answerApi({
    'GET /me': expired,
    'POST /auth/refresh': async () => {
      again = beginSession({ ...grant, refreshToken: 'after-a-reset' });
      await new Promise((resolve) => setTimeout(resolve));
      return expired();
    },
  });
  await expect(api('GET /me')).rejects.toMatchObject({ code: 'session_ended' });
  await again;
  expect([useSession.getState().status, ...secureItems.values()]).toEqual(['signedIn', 'after-a-reset']);
});

test('signing out works offline', async () => {
  await signInWithData();
  answerApi({ 'POST /auth/logout': noAnswer });
  await signOut();
  await expectSignedOutWithWorkKept();
});

describe('on a shared device', () => {
  const pass = (minutes) => jest.setSystemTime(Date.now() + minutes * 60_000);

  beforeEach(async () => {
    jest.useFakeTimers({ advanceTimers: true });
    answerApi({ 'POST /auth/logout': noAnswer });
    await signInWithData({ sharedDevice: true });
  });

  test('an app that is opened after the idle time never shows the account', async () => {
    await updateAccount({ ...account, user: { ...account.user, name: 'Renamed' } });
    useSession.setState({ status: 'loading', user: null, scope: null });
    const shown = [];
    const stop = useSession.subscribe(({ status }) => shown.push(status));
    pass(15);
    await restoreSession();
    stop();
    expect(shown).not.toContain('signedIn');
    await expectSignedOutWithWorkKept();
    expect(useSession.getState().expired).toBe('idle');
  });

  test('a touch keeps the session, but not the one that wakes a device too late', async () => {
    pass(14);
    noteTouch();
    const touched = await readLastTouch();
    pass(14);
    await restoreSession();
    expect(useSession.getState().status).toBe('signedIn');
    pass(2);
    noteTouch();
    expect(await readLastTouch()).toBe(touched);
  });
});

describe('when the keychain fails', () => {
  const savedKeys = () => cacheStore.keys(SAVED_DATA_PREFIX);
  const renewal = { ...account, accessToken: 'second', refreshToken: 'refresh-2' };

  test.each([
    ['read', secureStore.getItemAsync, 'ERR_DECRYPT'],
    ['delete', secureStore.deleteItemAsync, 'ERR_DELETE'],
  ])('to %s for good, a user can still sign out and in again', async (_, call, code) => {
    await signInWithData();
    const calls = answerApi({ 'POST /auth/logout': undefined, 'POST /auth/login': renewal });
    await call.withImplementation(
      () => Promise.reject(nativeError(code)),
      async () => {
        await signOut();
        await beginSession(await api('POST /auth/login', { address: account.workspace.address, body: {} }));
      },
    );
    expect([calls.at(-1).endpoint, useSession.getState().status]).toEqual(['POST /auth/login', 'signedIn']);
    expect([[...secureItems.values()], await savedKeys()]).toEqual([['refresh-2'], []]);
  });

  test.each([
    ['read', secureStore.getItemAsync],
    ['write', secureStore.setItemAsync],
  ])('to %s once, as it does on a locked phone, the session goes on', async (_, call) => {
    await signInWithData();
    const refused = [expired()];
    const calls = answerApi({ 'GET /me': () => refused.pop() ?? account, 'POST /auth/refresh': renewal });
    call.mockRejectedValueOnce(nativeError('ERR_KEY_CHAIN'));
    await expect(api('GET /me')).rejects.toThrow();
    expect(await api('GET /me')).toEqual(account);
    expect(calls.at(-2).body).toEqual({ refreshToken: 'refresh-1' });
    expect([[...secureItems.values()], (await savedKeys()).length]).toEqual([['refresh-2'], 1]);
  });

  test('to delete, a session that was ended from afar still wipes its records', async () => {
    await signInWithData();
    answerApi({ 'GET /me': expired, 'POST /auth/refresh': expired });
    secureStore.deleteItemAsync.mockRejectedValueOnce(nativeError('ERR_DELETE'));
    await expect(api('GET /me')).rejects.toMatchObject({ code: 'session_ended' });
    expect(await savedKeys()).toEqual([]);
  });

  test('by losing its key, as Android can, the user signs in again and keeps unsent work', async () => {
    await signInWithData();
    secureItems.clear();
    answerApi({ 'GET /me': expired, 'POST /auth/refresh': expired });
    await expect(api('GET /me')).rejects.toMatchObject({ code: 'session_ended' });
    await expectSignedOutWithWorkKept();
  });
});

test('an app that was killed while signing out finishes at its next start', async () => {
  await signInWithData();
  const { workspace } = account;
  await deviceStore.set('schooldesk/session', JSON.stringify({ workspace, user: null, revokeAt: workspace.address }));
  const calls = answerApi({ 'POST /auth/logout': undefined });
  await restoreSession();
  await expectSignedOutWithWorkKept();
  expect(calls).toMatchObject([{ body: { refreshToken: 'refresh-1' } }]);
});
