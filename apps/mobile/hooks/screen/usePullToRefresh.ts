import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { color } from '@/constants/theme';

/** Props for a `RefreshControl` that spins for the user's own pull, not for background refetches. */
export function usePullToRefresh(refresh: (() => unknown) | undefined): RefreshControlProps {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    void Promise.resolve(refresh?.()).finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh, tintColor: color.brand, colors: [color.brand] };
}
