import { useTheme } from '@rneui/themed';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

/** Returns a list's `refreshControl`. It spins only after a pull, not during a background refresh. */
export function useRefreshControl(
  refresh: (() => Promise<unknown>) | undefined,
  /** For a list that starts under the status bar. */
  topInset = 0,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme().theme;
  const [isRefreshing, setIsRefreshing] = useState(false);

  return (
    refresh && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.floatingSurface}
        progressViewOffset={topInset}
        onRefresh={() => {
          setIsRefreshing(true);
          void refresh().finally(() => setIsRefreshing(false));
        }}
      />
    )
  );
}
