import { useMemo } from 'react';
import { buildRegistry } from '@/common/navigation/registry';
import { useSession } from '@/common/session/store';
import { startup } from '@/modules/auth/startup';
import { HOME, SIGN_IN, WORKSPACE_ENTRY, type RouteTable } from './routes';
import { useFullApp } from './useFullApp';

/** What the loaded features offer the current user. It follows a change of their permissions. */
export function useRouteTable() {
  const { app } = useFullApp();
  const { user, workspace } = useSession();
  return useMemo(() => {
    const features = [startup, ...(app?.features ?? [])];
    const viewer = user && workspace && { enabledModules: workspace.enabledModules, permissions: user.permissions };
    const registry = buildRegistry(features, viewer);
    const table: RouteTable = {
      known: features.flatMap(({ screens = [] }) => screens),
      open: registry.screens,
      signedIn: viewer !== null,
      start: viewer ? HOME : workspace ? SIGN_IN : WORKSPACE_ENTRY,
    };
    return { registry, table };
  }, [app, user, workspace]);
}
