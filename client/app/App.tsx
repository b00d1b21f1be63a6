import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { onForbidden } from '@/common/api/client';
import { ErrorBoundary, ErrorState, toast } from '@/common/components';
import { ConfirmHost } from '@/common/components/confirm';
import { SheetHost } from '@/common/components/SheetHost';
import { ToastHost } from '@/common/components/ToastHost';
import { restoreSession, useSession } from '@/common/session/store';
import { DisplayProvider } from '@/common/theme/DisplayProvider';
import { loadFonts } from '@/common/theme/fonts';
import { StringsProvider } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { Navigation } from './Navigation';
import { Surface } from './Surface';

onForbidden(() => toast.error(commonStrings.t('error.forbidden')));

export function App() {
  const { status, scope } = useSession();
  const [started, setStarted] = useState(false);
  const start = () => Promise.allSettled([restoreSession(), loadFonts()]).then(() => setStarted(true));
  useEffect(() => {
    void start();
  }, []);

  return (
    <StringsProvider>
      <DisplayProvider>
        <Surface ready={started}>
          <SafeAreaProvider>
            <StatusBar style="auto" />
            <SheetHost>
              {started && status === 'loading' && <ErrorState onRetry={start} />}
              {started && status !== 'loading' && (
                <ErrorBoundary>
                  <Navigation key={scope} />
                </ErrorBoundary>
              )}
              <ConfirmHost />
              <ToastHost />
            </SheetHost>
          </SafeAreaProvider>
        </Surface>
      </DisplayProvider>
    </StringsProvider>
  );
}
