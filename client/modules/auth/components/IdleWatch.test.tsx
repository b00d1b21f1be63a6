import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Surface } from '@/app/Surface';
import { SheetHost } from '@/common/components/SheetHost';
import { beginSession, useSession } from '@/common/session/store';
import { accountOf, answerApi } from '@/testing';
import { IdleWatch } from './IdleWatch';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

afterEach(() => jest.useRealTimers());

async function pass(minutes) {
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await act(() => jest.advanceTimersByTimeAsync(3000));
}

test('on a shared phone a touch is reported and keeps the session, which ends once the touches do', async () => {
  jest.useFakeTimers();
  const calls = answerApi({ 'POST /me/activity': undefined, 'POST /auth/logout': undefined });
  const reports = () => calls.filter(({ endpoint }) => endpoint === 'POST /me/activity').length;
  await beginSession({
    ...accountOf('technician'),
    accessToken: 'access',
    refreshToken: 'refresh',
    sharedDevice: true,
  });
  render(
    <SafeAreaProvider>
      <Surface ready>
        <SheetHost>
          <Text>A ticket</Text>
          <IdleWatch />
        </SheetHost>
      </Surface>
    </SafeAreaProvider>,
  );
  await pass(0);
  await pass(2);
  expect(reports()).toBe(1);

  fireEvent(screen.getByText('A ticket'), 'touchStart');
  await pass(0);
  expect(reports()).toBe(2);
  await pass(13);
  expect(useSession.getState().status).toBe('signedIn');
  await pass(2);
  expect(useSession.getState()).toMatchObject({ status: 'signedOut', expired: 'idle' });
});
