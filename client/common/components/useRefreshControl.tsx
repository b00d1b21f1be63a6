import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '@/common/theme';

/** Pull to refresh. The spinner answers a pull only, so that background polling doesn't move the list. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = () => {
    setRefreshing(true);
    void Promise.allSettled([onRefresh()]).then(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.action}
      colors={[colors.action]}
      progressBackgroundColor={colors.card}
    />
  );
}

export const canPullToRefresh: boolean = true;
