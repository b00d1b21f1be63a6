import { act, render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountContext } from '@/common/session/access';
import { useSession } from '@/common/session/store';
import { DisplayProvider } from '@/common/theme/DisplayProvider';
import { accountOf, setWindow, windows } from '@/testing';
import { openingPath } from './returnPath';
import { Navigator } from './Navigator';

jest.mock('expo-linking', () => ({ createURL: () => 'schooldesk://', getLinkingURL: () => null }));
jest.mock('@/modules/auth/startup', () => ({ startup: {} }));
jest.mock('./fullApp', () => {
  const { createElement } = jest.requireActual('react');
  const { Screen } = jest.requireActual('@/common/components');
  const page = (name, path, rest) => {
    const Page = () => createElement(Screen, { title: `${name} page` });
    return { name, path, component: Page, ...rest };
  };
  const entry = (name, rest) => ({
    screen: name,
    label: name,
    icon: 'key-outline',
    placement: 'work',
    order: 1,
    ...rest,
  });
  const access = { module: 'licenses', permission: 'licenses.read' };
  const screens = [
    page('SignIn', 'sign-in', { session: 'signedOut' }),
    page('Dashboard', '', { main: true }),
    page('Licenses', 'licenses', { main: true, access }),
    page('License', 'licenses/:id', { parent: 'Licenses', access }),
    page('Seats', 'licenses/:id/seats', { parent: 'License', access }),
    page('More', 'more', { main: true, component: jest.requireActual('./MoreScreen').MoreScreen }),
  ];
  return {
    ...jest.requireActual('./Frame'),
    ...jest.requireActual('./MainTabs'),
    features: [{ screens, menu: [entry('Dashboard', { tab: true }), entry('Licenses')] }],
  };
});

const admin = accountOf('admin');
const withoutModule = { ...admin, workspace: { ...admin.workspace, enabledModules: ['tickets'] } };

function open(path, account) {
  useSession.setState(
    account
      ? { status: 'signedIn', scope: 'test', ...account }
      : { status: 'signedOut', scope: null, user: null, workspace: admin.workspace },
  );
  render(
    <SafeAreaProvider>
      <AccountContext value={account}>
        <Navigator path={path} />
      </AccountContext>
    </SafeAreaProvider>,
    { wrapper: DisplayProvider },
  );
  return userEvent.setup();
}

test('a phone lists under More what has no tab', async () => {
  const user = open('/', admin);
  await user.press(await screen.findByRole('tab', { name: 'More' }));
  await user.press(screen.getByTestId('menu-Licenses'));
  expect(screen.getByText('Licenses page')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
});

test.each([
  ['the permission', accountOf('requester')],
  ['the module', withoutModule],
])('the sidebar drops an entry as soon as %s is gone', async (_, account) => {
  setWindow(windows.landscape);
  open('/', admin);
  expect(await screen.findByRole('link', { name: 'Licenses' })).toBeOnTheScreen();
  act(() => useSession.setState(account));
  expect(screen.getByRole('link', { name: 'Dashboard' })).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: 'Licenses' })).toBeNull();
});

test.each(['/licenses/7', '/nowhere', '/licenses/%E0%A4%A'])('%s is not found for a requester', async (path) => {
  open(path, accountOf('requester'));
  expect(await screen.findByText('Page not found')).toBeOnTheScreen();
});

test('after a cold link the back arrow climbs through the parents', async () => {
  const user = open('/licenses/7/seats', admin);
  expect(await screen.findByText('Seats page')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen.getByText('License page')).toBeOnTheScreen();
  expect(openingPath()).toBe('/licenses/7');
  await user.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen.getByText('Licenses page')).toBeOnTheScreen();
});

test('a link that needs sign-in is kept until then', async () => {
  open('/licenses/7?tab=seats', null);
  expect(await screen.findByText('SignIn page')).toBeOnTheScreen();
  screen.unmount();
  useSession.setState({ scope: 'test' });
  expect(openingPath()).toBe('/licenses/7?tab=seats');
});

test.each([
  ['the same user returns to their screen', 'test', '/licenses/7'],
  ['another user starts at the dashboard', 'other', '/'],
])('after a session expires, %s', async (_, scope, path) => {
  open('/licenses/7', admin);
  await screen.findByText('License page');
  screen.unmount();
  useSession.setState({ scope: null, expired: true });
  openingPath();
  useSession.setState({ scope, expired: false });
  expect(openingPath()).toBe(path);
});
