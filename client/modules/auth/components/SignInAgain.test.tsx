import { screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { api } from '@/common/api/client';
import { accountOf, refusal, renderScreen } from '@/testing';
import { SignInAgain } from './SignInAgain';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const account = accountOf('admin');

/** Makes a call that the server refuses until a confirmation has reached it. */
async function askFor(security) {
  let recent = false;
  const confirm = () => void (recent = true);
  const answers = {
    'GET /me/security': {
      usesPassword: false,
      usesSingleSignOn: false,
      hasAuthenticator: false,
      recoveryCodesLeft: 0,
      secondFactorRequired: false,
      ...security,
    },
    'POST /auth/refresh': { ...account, accessToken: 'access', refreshToken: 'refresh' },
    'POST /users/:id/links': () => (recent ? { url: 'the link' } : refusal(401, 'sign_in_again', 'Sign in again.')),
    'POST /me/confirmation': confirm,
    'POST /me/sso-confirmation': confirm,
    'GET /auth/sso/start': { url: 'https://id.example/auth', state: 'confirm.1', nonce: 'nonce', verifier: 'verifier' },
  };
  const { user, calls } = await renderScreen(<SignInAgain />, { account, answers });
  const outcome = api('POST /users/:id/links', { params: { id: '7' } }).catch((error) => error);
  await screen.findByRole('heading', { name: 'Sign in again' });
  const sentTo = (name) => calls.filter(({ endpoint }) => endpoint === name).map(({ body }) => body);
  return { user, sentTo, outcome };
}

test('the password and a code let the waiting call through', async () => {
  const { user, sentTo, outcome } = await askFor({ usesPassword: true, hasAuthenticator: true });
  await user.paste(await screen.findByLabelText('Current password'), 'the password');
  await user.paste(screen.getByLabelText('Code from your app, or a recovery code'), '123456');
  await user.press(screen.getByRole('button', { name: 'Continue' }));
  await waitFor(() => expect(screen.queryByText('Sign in again')).toBeNull());
  expect(await outcome).toEqual({ url: 'the link' });
  expect(sentTo('POST /me/confirmation')).toEqual([{ password: 'the password', code: '123456' }]);
});

test("so does the provider's result, if it has this flow's state", async () => {
  const { user, sentTo, outcome } = await askFor({ usesSingleSignOn: true });
  for (const state of ['confirm.theirs', 'confirm.1']) {
    openAuthSessionAsync.mockResolvedValue({ type: 'success', url: `schooldesk://sso/callback?code=c&state=${state}` });
    await user.press(await screen.findByRole('button', { name: 'Sign in with organization' }));
  }
  await waitFor(() => expect(screen.queryByText('Sign in again')).toBeNull());
  expect(await outcome).toEqual({ url: 'the link' });
  expect(sentTo('POST /me/sso-confirmation')).toEqual([
    { nonce: 'nonce', verifier: 'verifier', result: 'code=c&state=confirm.1' },
  ]);
});

test('closing the sheet fails the call', async () => {
  const { user, outcome } = await askFor({ usesPassword: true });
  await screen.findByLabelText('Current password');
  await user.press(screen.getByRole('button', { name: 'Close' }));
  expect(await outcome).toMatchObject({ code: 'sign_in_again' });
});
