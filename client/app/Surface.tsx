import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { noteTouch } from '@/common/session/idle';
import { useTheme } from '@/common/theme';

void preventAutoHideAsync();

/** The root view. The splash screen stays until the app is `ready`. */
export function Surface({ ready, children }: { ready: boolean; children: ReactNode }) {
  const { colors } = useTheme();
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  return (
    <GestureHandlerRootView onTouchStart={noteTouch} style={{ flex: 1, backgroundColor: colors.page }}>
      {children}
    </GestureHandlerRootView>
  );
}
