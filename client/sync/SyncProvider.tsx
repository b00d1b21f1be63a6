import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AccountContext } from '@/common/session/access';
import { useSession } from '@/common/session/store';
import { AccountSync } from './accountSync';
import { SyncContext } from './context';

function SignedIn({ scope, children }: PropsWithChildren<{ scope: string }>) {
  const [sync] = useState(() => new AccountSync(scope));
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    const started = sync.start();
    void started.loaded.then(() => setLoaded(true));
    return started.stop;
  }, [sync]);

  // Screens wait the moment that reading the device takes, so that a composer opens with its draft.
  return (
    <SyncContext value={sync}>
      <QueryClientProvider client={sync.reader.client}>{loaded && children}</QueryClientProvider>
    </SyncContext>
  );
}

/** Gives each account its own query client, outbox and drafts. Its children mount afresh when the account changes. */
export function SyncProvider({ children }: PropsWithChildren) {
  const { scope, user, workspace } = useSession();
  const account = useMemo(() => (user && workspace ? { user, workspace } : null), [user, workspace]);
  return (
    <AccountContext value={account}>
      {scope ? (
        <SignedIn key={scope} scope={scope}>
          {children}
        </SignedIn>
      ) : (
        children
      )}
    </AccountContext>
  );
}
