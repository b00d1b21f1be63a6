import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorBoundary, ErrorState, Screen } from '@/common/components';
import { coveredStyle } from '@/common/components/platform';
import { ScreenFrameContext } from '@/common/components/screenContext';
import { useRegistry } from '@/common/navigation';
import type { ScreenEntry } from '@/common/navigation/feature';
import { useSession } from '@/common/session/store';
import { makeStyles, useLayout } from '@/common/theme';
import { commonStrings } from '@/i18n/en/common';
import { leaveScreen } from './routers';
import { screenNamed, SIGN_IN, WORKSPACE_ENTRY, type ScreenRoute } from './routes';
import { useScreenFocus } from './useScreenFocus';

export function showsDetail(screen: ScreenEntry | undefined, { params = {} }: ScreenRoute): boolean {
  return Object.entries(params).some(([name, value]) => name === screen?.detailParam && Boolean(value));
}

const failedScreen = (retry: () => void) => (
  <Screen title={commonStrings.t('appName')}>
    <ErrorState onRetry={retry} />
  </Screen>
);

/** Tells a screen where it sits in the frame, and catches its rendering errors. */
function ScreenHost({ route, children }: { route: ScreenRoute; children: ReactNode }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const focused = useIsFocused();
  const frame = useScreenFocus(focused);
  const { wide } = useLayout();
  const { screens, menu } = useRegistry();
  const workspaceName = useSession(({ user, workspace }) => (user ? workspace?.displayName : undefined));
  const screen = screenNamed(screens, route.name);
  const main = screen?.main === true;
  const aboveTabBar = main && !wide && !showsDetail(screen, route);
  const entry = menu.find((candidate) => candidate.screen === route.name);
  const inMenu = wide ? entry !== undefined : entry?.tab === true;
  const outermost = main ? inMenu || route.name === 'More' : [SIGN_IN, WORKSPACE_ENTRY].includes(route.name);

  const screenFrame = useMemo(() => {
    const goBack = () => navigation.dispatch(leaveScreen(screen?.parent ?? 'More'));
    return { main, aboveTabBar, workspaceName, goBack: outermost ? undefined : goBack };
  }, [navigation, screen, main, aboveTabBar, workspaceName, outermost]);

  return (
    <ScreenFrameContext value={screenFrame}>
      <View ref={frame} style={[styles.fill, !focused && coveredStyle]}>
        <ErrorBoundary fallback={failedScreen}>{children}</ErrorBoundary>
      </View>
    </ScreenFrameContext>
  );
}

export const screenLayout = ({ route, children }: { route: ScreenRoute; children: ReactNode }) => (
  <ScreenHost route={route}>{children}</ScreenHost>
);

const useStyles = makeStyles(() => ({ fill: { flex: 1 } }));
