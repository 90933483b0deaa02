import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { colors } from '../theme';

/** A scroll view's `refreshControl`. It spins only for a pull, not for automatic refreshes. */
export function PullToRefresh({ onRefresh, ...refreshControlProps }) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      // Offline, a refetch stays paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
      {...refreshControlProps}
    />
  );
}
