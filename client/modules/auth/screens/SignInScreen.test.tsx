import { screen, waitFor } from '@testing-library/react-native';
import { signOut, useSession } from '@/common/session/store';
import { accountOf, refusal, renderScreen } from '@/testing';
import { secureItems } from '@/testing/secureStore';
import { isSharedDevice, rememberDevice } from '../services/device';
import { enterWith, signInOptions } from '../services/signIn';
import { SignInScreen } from './SignInScreen';

const account = accountOf('technician');
const grant = { ...account, accessToken: 'access', refreshToken: 'refresh', deviceToken: 'this-device' };

async function renderSignIn(login, config = {}) {
  useSession.setState({ workspace: account.workspace });
  const answers = {
    'GET /workspace-config': { ...account.workspace, ...config },
    'POST /auth/login': login,
    'POST /auth/logout': undefined,
    'GET /me': account,
  };
  const { user, calls } = await renderScreen(<SignInScreen />, { account: null, answers });
  return {
    user,
    logins: () => calls.filter(({ endpoint }) => endpoint === 'POST /auth/login').map(({ body }) => body),
    async submit(email, password) {
      await user.paste(await screen.findByLabelText('Email'), email);
      await user.paste(screen.getByLabelText('Password'), password);
      await user.press(screen.getByRole('button', { name: 'Sign in' }));
    },
  };
}

test('empty fields are pointed out in place, and nothing is sent', async () => {
  const { user, logins } = await renderSignIn(grant);
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(screen.getByText('Enter your email address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(logins()).toEqual([]);
});

test('a refusal is shown in place, and what was typed stays', async () => {
  const { submit } = await renderSignIn(refusal(429, 'throttled', 'Too many tries. Try again in 15 minutes.'));
  await submit('robin@school.example', 'a guess');
  expect(await screen.findByText('Too many tries. Try again in 15 minutes.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('robin@school.example');
});

test('a phone keeps its refresh token in the keychain, and shows its device token at the next sign-in', async () => {
  const { submit, logins } = await renderSignIn(grant);
  await submit('robin@school.example', 'the right one');
  await waitFor(() => expect(useSession.getState().status).toBe('signedIn'));
  expect([...secureItems.values()]).toEqual(['refresh']);

  await waitFor(signOut);
  await waitFor(() => expect(secureItems.size).toBe(0));
  await submit('robin@school.example', 'the right one');
  await waitFor(() => expect(useSession.getState().status).toBe('signedIn'));
  expect(logins().map(({ cookie, deviceTokens }) => [cookie, deviceTokens])).toEqual([
    [undefined, []],
    [undefined, ['this-device']],
  ]);
});

test("a device token is not shown to another workspace's server", async () => {
  await enterWith(grant);
  const tokensFor = async (address) => (await signInOptions({ address, sharedDevice: false })).deviceTokens;
  expect([await tokensFor('school.example'), await tokensFor('elsewhere.example')]).toEqual([['this-device'], []]);
});

test('a device stays shared for the next person, until someone signs in with the box unticked', async () => {
  await rememberDevice({ ...grant, sharedDevice: true });
  const { user, submit, logins } = await renderSignIn(({ body }) => ({ ...grant, sharedDevice: body.sharedDevice }));
  await user.press(await screen.findByRole('checkbox', { name: 'This is a shared device', checked: true }));
  expect(await isSharedDevice()).toBe(true);

  await submit('robin@school.example', 'the right one');
  await waitFor(() => expect(useSession.getState().status).toBe('signedIn'));
  expect([logins()[0].sharedDevice, await isSharedDevice()]).toEqual([false, false]);
});

test('the password fields go when the server says that passwords are off', async () => {
  await renderSignIn(grant, { localSignIn: false, ssoEnabled: true });
  await waitFor(() => expect(screen.queryByLabelText('Password')).toBeNull());
  expect(screen.getByRole('checkbox', { name: 'This is a shared device' })).toBeOnTheScreen();
});
