// Pull to refresh for a scroll view.

import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../theme';

/** Returns an element, because Android's scroll view clones it as its parent. */
export function useRefreshControl(refetch: () => Promise<unknown>) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.secondaryText}
      onRefresh={handleRefresh}
    />
  );
}
