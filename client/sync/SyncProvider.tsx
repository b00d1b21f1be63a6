import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useMemo, useState, type PropsWithChildren } from 'react';
import { AccountContext } from '@/common/session/access';
import { useSession } from '@/common/session/store';

function AccountQueries({ children }: PropsWithChildren) {
  const [client] = useState(() => new QueryClient());
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** Gives each account a query client of its own. Its children mount afresh when the account changes. */
export function SyncProvider({ children }: PropsWithChildren) {
  const { scope, user, workspace } = useSession();
  const account = useMemo(() => (user && workspace ? { user, workspace } : null), [user, workspace]);
  return (
    <AccountContext value={account}>
      <AccountQueries key={scope}>{children}</AccountQueries>
    </AccountContext>
  );
}
