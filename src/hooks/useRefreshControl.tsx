import { RefreshControl } from 'react-native';
import { useTheme } from '../styles/theme';
import { useAsyncAction } from './useAsyncAction';

/** Returns a scroll view's pull-to-refresh control. It spins for a pull, not a background refetch. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const { colors } = useTheme();
  const [refresh, isRefreshing] = useAsyncAction(async () => onRefresh?.());
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
