import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Account } from '@schooldesk/contract/auth/schemas';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from '@/common/components/confirm';
import { SheetHost } from '@/common/components/SheetHost';
import { ToastHost } from '@/common/components/ToastHost';
import { beginSession, useSession } from '@/common/session/store';
import { DisplayProvider } from '@/common/theme/DisplayProvider';
import { SyncProvider } from '@/sync/SyncProvider';
import { accountOf } from './accounts';
import { type Answers, answerApi, type Call } from './api';

interface Options {
  params?: object;
  /** A technician unless given; null is signed out. */
  account?: Account | null;
  answers?: Answers;
}

const Stack = createNativeStackNavigator();
const Content = createContext<ReactNode>(null);
const TestScreen = () => <View testID="test-screen">{use(Content)}</View>;

/** Renders `element` as a screen inside the app's real providers. Only the network and native modules are stand-ins. */
export async function renderScreen(element: ReactElement, options: Options = {}) {
  const { params, account = accountOf('technician'), answers } = options;
  // This server cannot tell what a write changed, so each write outdates everything.
  const poll = ({ query }: Call) => {
    const cursor = String(calls.filter(({ endpoint }) => !endpoint.startsWith('GET ')).length);
    return { cursor, updates: cursor === query.since ? [] : [{ topic: 'everything' }] };
  };
  const calls: Call[] = answerApi({ 'GET /updates': poll, 'GET /me': account, ...answers });
  if (account) await beginSession({ ...account, accessToken: 'access', refreshToken: 'refresh' });
  else useSession.setState({ status: 'signedOut', scope: null, user: null });

  function Providers({ children }: { children: ReactNode }) {
    return (
      <DisplayProvider>
        <SafeAreaProvider>
          <SheetHost>
            <SyncProvider>
              <Content value={children}>
                <NavigationContainer>
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Test" component={TestScreen} initialParams={params} />
                  </Stack.Navigator>
                </NavigationContainer>
              </Content>
            </SyncProvider>
            <ConfirmHost />
            <ToastHost />
          </SheetHost>
        </SafeAreaProvider>
      </DisplayProvider>
    );
  }

  const { rerender, unmount } = render(element, { wrapper: Providers });
  // A sheet that is open from the start hides the screen.
  await screen.findByTestId('test-screen', { includeHiddenElements: true });
  return { rerender, unmount, calls, user: userEvent.setup() };
}

/** Ends a rendered app as the system does: nothing that it would write on the way out is stored. */
export async function killApp({ unmount }: { unmount: () => void }): Promise<void> {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await act(async () => unmount());
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(stored);
}
