import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, userEvent } from '@testing-library/react-native';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const Stack = createNativeStackNavigator();
const Content = createContext<ReactNode>(null);
const TestScreen = () => use(Content);

/** Renders `element` as a screen with `params`, inside the providers that the app gives every screen. */
export function renderScreen(element: ReactElement, { params }: { params?: object } = {}) {
  // A timer that collects unused queries would keep Jest from ending.
  const defaults = { retry: false, gcTime: Infinity };
  const queryClient = new QueryClient({ defaultOptions: { queries: defaults, mutations: defaults } });

  function Providers({ children }: { children: ReactNode }) {
    return (
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <Content value={children}>
            <NavigationContainer>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Test" component={TestScreen} initialParams={params} />
              </Stack.Navigator>
            </NavigationContainer>
          </Content>
        </QueryClientProvider>
      </SafeAreaProvider>
    );
  }

  return { ...render(element, { wrapper: Providers }), queryClient, user: userEvent.setup() };
}
