import { useState, type ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/src/theme/ThemeProvider';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

/** A `refreshControl` that spins until `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps): ReactNode {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  // On Android, the scroll view passes its style and itself to the control through controlProps.
  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
