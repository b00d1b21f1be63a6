import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { launchPath } from '@/app/location';
import { Navigator } from '@/app/Navigator';
import { signOut, useSession } from '@/common/session/store';
import { ssoStartupStrings } from '@/i18n/en/sso.startup';
import { enterWith } from '@/modules/auth/services/signIn';
import { accountOf, answerApi, nativeError, refusal } from '@/testing';
import { secureItems, secureStore } from '@/testing/secureStore';
import { followCallback, startSignOn } from '../services/signOn';

let mockLink = null;
jest.mock('expo-linking', () => ({
  createURL: () => 'schooldesk://',
  getLinkingURL: () => mockLink,
  useLinkingURL: () => mockLink,
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('@/app/fullApp', () => ({ features: [jest.requireActual('../feature').feature] }));

const { user: account, workspace: local } = accountOf('technician');
const workspace = { ...local, ssoEnabled: true };
const grant = { user: account, workspace, accessToken: 'access', refreshToken: 'refresh' };
const FAILED = 'Sign-in could not be completed';

let flows = 0;
let calls;
let answers;
const state = () => `state-${flows}`;
const resultLink = (mark = '?') => `schooldesk://sso/callback${mark}code=the-code&state=${state()}&iss=the-issuer`;
const callsTo = (name) => calls.filter(({ endpoint }) => endpoint === name);
const completions = () => callsTo('POST /auth/sso/callback').map(({ body }) => body);
const expectSignedIn = () => waitFor(() => expect(useSession.getState().user).toEqual(account));

beforeEach(() => {
  mockLink = null;
  useSession.setState({ status: 'signedOut', scope: null, user: null, workspace });
  openAuthSessionAsync.mockReset().mockResolvedValue({ type: 'dismiss' });
  Linking.addEventListener.mockClear();
  answers = {
    'GET /workspace-config': workspace,
    'GET /auth/sso/start': () => {
      flows += 1;
      return { url: 'https://id.example/auth', state: state(), nonce: 'the-nonce', verifier: 'the-verifier' };
    },
    'POST /auth/sso/callback': grant,
    'POST /auth/logout': undefined,
  };
  calls = answerApi(answers);
});

/** As in the app, the signed-out navigator goes when a session begins. */
function SignedOutApp() {
  const signedIn = useSession((session) => session.status === 'signedIn');
  return <SafeAreaProvider>{!signedIn && <Navigator path={launchPath()} />}</SafeAreaProvider>;
}

async function pressButton() {
  render(<SignedOutApp />);
  await userEvent.press(await screen.findByRole('button', { name: 'Sign in with organization' }));
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
}

async function deliver(url) {
  mockLink = url;
  const [, handleLink] = Linking.addEventListener.mock.calls.findLast(([name]) => name === 'url');
  await act(async () => handleLink({ url }));
}

describe.each([
  ['query', '?'],
  ['fragment', '#'],
])('a result in the %s', (_, mark) => {
  const completion = () => ({
    address: workspace.address,
    nonce: 'the-nonce',
    verifier: 'the-verifier',
    result: `code=the-code&state=${state()}&iss=the-issuer`,
  });

  test('signs in when the browser session returns it', async () => {
    openAuthSessionAsync.mockImplementation(async () => ({ type: 'success', url: resultLink(mark) }));
    await pressButton();
    await expectSignedIn();
    expect(callsTo('GET /auth/sso/start')[0].query.returnTo).toBe('schooldesk://sso/callback');
    expect(completions()).toEqual([completion()]);
    expect([...secureItems.values()]).toEqual(['refresh']);
  });

  test('signs in when its link reaches the open app', async () => {
    await pressButton();
    await deliver(resultLink(mark));
    await expectSignedIn();
    expect(completions()).toEqual([completion()]);
  });

  test('signs in when its link starts the app', async () => {
    const flow = {
      address: workspace.address,
      state: `state-${++flows}`,
      nonce: 'the-nonce',
      verifier: 'the-verifier',
    };
    secureItems.set('schooldesk.signOn', JSON.stringify(flow));
    mockLink = resultLink(mark);
    render(<SignedOutApp />);
    await expectSignedIn();
    expect(completions()).toEqual([completion()]);
  });
});

test('a result that arrives both ways is sent once', async () => {
  let finish;
  openAuthSessionAsync.mockReturnValue(new Promise((resolve) => (finish = resolve)));
  await pressButton();
  finish({ type: 'success', url: resultLink() });
  await deliver(resultLink());
  await expectSignedIn();
  expect(completions()).toHaveLength(1);
});

test('a link with another state is refused and not sent', async () => {
  await pressButton();
  await deliver('schooldesk://sso/callback?code=theirs&state=theirs');
  expect(await screen.findByRole('heading', { name: FAILED })).toBeOnTheScreen();
  expect(completions()).toEqual([]);
});

test('cancelling at the provider returns to Sign-in quietly', async () => {
  await pressButton();
  await deliver(`schooldesk://sso/callback?error=access_denied&state=${state()}`);
  await waitFor(() => expect(screen.queryByText('Signing you in…')).toBeNull());
  expect(screen.getByRole('button', { name: 'Sign in with organization' })).toBeOnTheScreen();
  expect([screen.queryByText(FAILED), secureItems.size, completions()]).toEqual([null, 0, []]);
});

test('after a closed browser, a missing one or a failing keychain, the button works again', async () => {
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel', url: null, error: 'The operation was cancelled.' });
  await pressButton();
  const press = async () =>
    userEvent.press(await screen.findByRole('button', { name: 'Sign in with organization', busy: false }));
  expect(screen.queryByText(/went wrong|could not/)).toBeNull();

  for (const [call, code] of [
    [openAuthSessionAsync, 'ERR_NO_MATCHING_ACTIVITY'],
    [secureStore.setItemAsync, 'ERR_KEY_CHAIN'],
  ]) {
    call.mockRejectedValueOnce(nativeError(code));
    await press();
    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  }
  expect(openAuthSessionAsync).toHaveBeenCalledTimes(2);

  openAuthSessionAsync.mockImplementation(async () => ({ type: 'success', url: resultLink() }));
  await press();
  await expectSignedIn();
});

test.each([
  ['a sign-in whose code was already sent', 'state-spent', true],
  ['a confirmation that nothing waits for', 'confirm.1', false],
])('an app that was killed midway and is started by %s leads to Sign-in', async (_, spent, explained) => {
  mockLink = `schooldesk://sso/callback?code=the-code&state=${spent}`;
  render(<SignedOutApp />);
  if (explained)
    await userEvent.press(await screen.findByRole('button', { name: ssoStartupStrings.t('backToSignIn') }));
  expect(await screen.findByRole('button', { name: 'Sign in with organization' })).toBeOnTheScreen();
  expect(completions()).toEqual([]);
});

test("the server's refusal is shown under the button", async () => {
  answers['POST /auth/sso/callback'] = refusal(400, 'sso_failed', FAILED);
  openAuthSessionAsync.mockImplementation(async () => ({ type: 'success', url: resultLink() }));
  await pressButton();
  expect(await screen.findByText(FAILED)).toBeOnTheScreen();
});

test("a portal's code starts one fresh flow, even if the provider drops the state again", async () => {
  mockLink = 'schooldesk://sso/callback?code=unasked';
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: 'schooldesk://sso/callback?code=stateless' });
  render(<SignedOutApp />);
  expect(await screen.findByRole('heading', { name: FAILED })).toBeOnTheScreen();
  expect([callsTo('GET /auth/sso/start').length, completions()]).toEqual([1, []]);
});

test("a portal's link to another workspace leaves a signed-in user where they are", async () => {
  useSession.setState({ user: account });
  expect(await followCallback('schooldesk://sso/callback?workspace=elsewhere.example')).toBe('cancelled');
  expect(calls).toEqual([]);
});

test("a portal's link keeps a device shared that was called so beside a password", async () => {
  await enterWith({ ...grant, sharedDevice: true });
  await followCallback(`schooldesk://sso/callback?workspace=${workspace.address}`);
  expect(callsTo('GET /auth/sso/start')).toMatchObject([{ query: { sharedDevice: 'true', askAgain: 'true' } }]);
});

test.each([true, false])('after a sign-out the provider asks who is there (shared: %s)', async (wasShared) => {
  openAuthSessionAsync.mockImplementation(async () => ({ type: 'success', url: resultLink() }));
  for (const sharedDevice of [wasShared, false, false]) {
    await startSignOn({ address: workspace.address, sharedDevice });
    await signOut();
  }
  const asked = callsTo('GET /auth/sso/start').map(({ query }) => query.askAgain);
  expect(asked).toEqual([String(wasShared), 'true', 'true']);
  expect(openAuthSessionAsync.mock.calls[0][2]).toEqual({ preferEphemeralSession: wasShared });
  render(<SignedOutApp />);
  expect(await screen.findByText(/leaves your organization's account signed in/)).toBeOnTheScreen();
});

test('a provider that would not ask is offered its account chooser, so that nobody is locked out', async () => {
  answers['POST /auth/sso/callback'] = refusal(403, 'sso_not_asked', 'Someone is still signed in');
  openAuthSessionAsync.mockImplementation(async () => ({ type: 'success', url: resultLink() }));
  await pressButton();
  const choose = await screen.findByRole('button', { name: 'Choose an account' });
  answers['POST /auth/sso/callback'] = grant;
  await userEvent.press(choose);
  await expectSignedIn();
  expect(callsTo('GET /auth/sso/start')[1].query).toMatchObject({ askAgain: 'false', chooseAccount: 'true' });
});

test('after a refusal the provider asks again, so that another account can be chosen', async () => {
  answers['POST /auth/sso/callback'] = refusal(403, 'sso_refused', 'No access');
  openAuthSessionAsync.mockImplementation(async () => ({ type: 'success', url: resultLink() }));
  const signOn = () => startSignOn({ address: workspace.address, sharedDevice: false });
  await expect(signOn()).rejects.toThrow('No access');
  await expect(signOn()).rejects.toThrow('No access');
  expect(callsTo('GET /auth/sso/start').map(({ query }) => query.askAgain)).toEqual(['false', 'true']);
});

test('the button is not offered where single sign-on is off', async () => {
  answers['GET /workspace-config'] = local;
  render(<SignedOutApp />);
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Sign in with organization' })).toBeNull());
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});
