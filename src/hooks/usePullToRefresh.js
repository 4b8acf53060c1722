import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useToast } from '../components/Toast';
import { useTheme } from '../theme/ThemeProvider';
import { getErrorMessage } from '../utils/errorMessages';

/** Returns a `refreshControl` element that spins only for a pull, not for background refetches. */
export function usePullToRefresh(refetch) {
  const { colors } = useTheme();
  const showToast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    const result = await refetch();
    setIsRefreshing(false);
    if (result?.error) {
      showToast({ message: getErrorMessage(result.error), tone: 'danger' });
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
