import { useTheme } from '@rneui/themed';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

/** Returns a pull-to-refresh control that spins until onRefresh settles, or undefined without onRefresh. */
export const useRefreshControl = onRefresh => {
  const { colors } = useTheme().theme;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = async () => {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setIsRefreshing(false);
  };
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
      />
    )
  );
};
