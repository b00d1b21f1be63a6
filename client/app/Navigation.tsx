import { useEffect, useState } from 'react';
import { ErrorState } from '@/common/components';
import { useSession } from '@/common/session/store';
import { startup } from '@/modules/auth/startup';
import { openingPath } from './returnPath';
import { Navigator } from './Navigator';
import { isRootPath, routeAt } from './routes';
import { useFullApp } from './useFullApp';

/** Long enough for the sign-in screen to draw first, and far shorter than typing a password. */
const PRELOAD_DELAY_MS = 400;

/** Shows the sign-in screens at once, and anything else when the full app has loaded. Mounted once for each account. */
export function Navigation() {
  const { app, failed, load } = useFullApp();
  const signedIn = useSession((session) => session.status === 'signedIn');
  const [path] = useState(openingPath);
  const waiting = !app && (signedIn || !(isRootPath(path) || routeAt(path, startup.screens ?? [])));

  useEffect(() => {
    if (app) return;
    const timer = setTimeout(() => void load(), waiting ? 0 : PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [app, waiting, load]);

  if (waiting) return failed ? <ErrorState onRetry={load} /> : null;
  const navigator = <Navigator path={path} />;
  return app && signedIn ? <app.SyncProvider>{navigator}</app.SyncProvider> : navigator;
}
