import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Account } from '@schooldesk/contract/auth/schemas';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, userEvent } from '@testing-library/react-native';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountContext } from '@/common/session/access';
import { useSession } from '@/common/session/store';
import { accountOf } from './accounts';

interface Options {
  params?: object;
  /** A technician unless given; null is signed out. */
  account?: Account | null;
}

const Stack = createNativeStackNavigator();
const Content = createContext<ReactNode>(null);
const TestScreen = () => use(Content);

/** Renders `element` as a screen with `params`, inside the providers that the app gives every screen. */
export function renderScreen(element: ReactElement, { params, account = accountOf('technician') }: Options = {}) {
  useSession.setState(
    account ? { status: 'signedIn', scope: 'test', ...account } : { status: 'signedOut', scope: null, user: null },
  );
  // A timer that collects unused queries would keep Jest from ending.
  const defaults = { retry: false, gcTime: Infinity };
  const queryClient = new QueryClient({ defaultOptions: { queries: defaults, mutations: defaults } });

  function Providers({ children }: { children: ReactNode }) {
    return (
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <AccountContext value={account}>
            <Content value={children}>
              <NavigationContainer>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Test" component={TestScreen} initialParams={params} />
                </Stack.Navigator>
              </NavigationContainer>
            </Content>
          </AccountContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    );
  }

  return { ...render(element, { wrapper: Providers }), queryClient, user: userEvent.setup() };
}
