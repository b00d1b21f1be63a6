import {
  CommonActions,
  DefaultTheme,
  findFocusedRoute,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
  type NavigationAction,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { RegistryContext } from '@/common/navigation/registry';
import { useSession } from '@/common/session/store';
import { useReducedMotion, useTheme } from '@/common/theme';
import { noteVisit, returnAfterSignIn } from './returnPath';
import { linkPrefixes, putBehind } from './location';
import { NotFoundScreen } from './NotFoundScreen';
import { withHistory } from './routers';
import { MAIN, needsSignIn, pathOf, pathsBehind, SIGN_IN, stateAt, WORKSPACE_ENTRY, type RouteTable } from './routes';
import { screenLayout } from './ScreenHost';
import { Stack } from './Stack';
import { useFullApp } from './useFullApp';
import { useRouteTable } from './useRouteTable';

function resolve(path: string, table: RouteTable) {
  if (needsSignIn(path, table)) returnAfterSignIn(path);
  return stateAt(path, table);
}

function linkingFor(table: RouteTable): LinkingOptions<ParamListBase> {
  return {
    prefixes: linkPrefixes(),
    getInitialURL: () => null,
    getStateFromPath: (path) => resolve(path.replace(/^\/*/, '/'), table),
    getPathFromState: (state) => pathOf(findFocusedRoute(state) ?? { name: MAIN }, table.known),
    // A link that arrives while the app is open goes on top, so that a half-filled form survives it.
    getActionFromState: (state) => {
      const route = findFocusedRoute(state);
      return route && { type: 'NAVIGATE', payload: { name: route.name, params: route.params } };
    },
  };
}

export function Navigator({ path }: { path: string }) {
  const { dark, colors } = useTheme();
  const still = useReducedMotion();
  const { app, load } = useFullApp();
  const { registry, table } = useRouteTable();
  const navigation = useNavigationContainerRef<ParamListBase>();
  const [scope] = useState(() => useSession.getState().scope);
  const [initialState] = useState(() => {
    if (table.signedIn) putBehind(pathsBehind(path, table));
    return resolve(path, table);
  });
  const [current, setCurrent] = useState(() => findFocusedRoute(initialState)?.name);
  const linking = useMemo(() => linkingFor(table), [table]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, primary: colors.action, background: colors.page, card: colors.card },
    }),
    [dark, colors],
  );

  const follow = () => {
    const route = navigation.getCurrentRoute();
    if (!route) return;
    setCurrent(route.name);
    noteVisit({ path: pathOf(route, table.known), scope });
  };

  // A screen is missing either because the full app is still on its way, or because the user may not open it.
  const postponed = useRef<NavigationAction>(null);
  const handleMissing = (action: NavigationAction) => {
    if (!action.payload || !('name' in action.payload)) return;
    if (app) {
      navigation.dispatch(CommonActions.navigate('NotFound'));
      return;
    }
    postponed.current = action;
    void load();
  };
  useEffect(() => {
    if (app && postponed.current) navigation.dispatch(postponed.current);
    postponed.current = null;
  }, [app, navigation]);

  useEffect(() => {
    const lostWorkspace = table.start === WORKSPACE_ENTRY && navigation.getCurrentRoute()?.name === SIGN_IN;
    if (lostWorkspace) navigation.resetRoot({ routes: [{ name: WORKSPACE_ENTRY }] });
  }, [table.start, navigation]);

  const signedInApp = table.signedIn ? app : null;
  const stack = (
    <Stack.Navigator
      UNSTABLE_router={withHistory(table.open.filter(({ main }) => main).map(({ name }) => name))}
      screenOptions={{ headerShown: false, animation: still ? 'none' : 'default' }}
    >
      {signedInApp && <Stack.Screen name={MAIN} component={signedInApp.MainTabs} />}
      <Stack.Group screenLayout={screenLayout}>
        {table.open
          .filter(({ main }) => !main)
          .map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );

  return (
    <RegistryContext value={registry}>
      <NavigationContainer
        ref={navigation}
        theme={theme}
        linking={linking}
        initialState={initialState}
        documentTitle={{ enabled: false }}
        onReady={follow}
        onStateChange={follow}
        onUnhandledAction={handleMissing}
      >
        {signedInApp ? <signedInApp.Frame current={current}>{stack}</signedInApp.Frame> : stack}
      </NavigationContainer>
    </RegistryContext>
  );
}
