import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../theme';

/** Returns a pull-to-refresh control, which spins only for a refresh that the athlete started. */
export function useRefreshControl(refresh: (() => Promise<unknown>) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;
  const handleRefresh = () => {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
