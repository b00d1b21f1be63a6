import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { deleteCopies } from '@/common/device/copies';
import { noteTouch } from '@/common/session/idle';
import { useSession } from '@/common/session/store';
import { useTheme } from '@/common/theme';

void preventAutoHideAsync();

/** The root view. The splash screen stays until the app is `ready`. */
export function Surface({ ready, children }: { ready: boolean; children: ReactNode }) {
  const { colors } = useTheme();
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  const signedOut = useSession(({ status }) => status === 'signedOut');
  useEffect(() => {
    if (signedOut) deleteCopies();
  }, [signedOut]);
  return (
    <GestureHandlerRootView onTouchStart={noteTouch} style={{ flex: 1, backgroundColor: colors.page }}>
      {children}
    </GestureHandlerRootView>
  );
}
