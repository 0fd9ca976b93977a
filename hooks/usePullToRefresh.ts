import { useState } from 'react';

import { showToast } from '@/store/slices/toast';

import { useAppDispatch } from './useStore';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Returns the list props for pull to refresh. `reload` resolves to whether it succeeded. */
export function usePullToRefresh(reload: () => Promise<boolean>): RefreshProps {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    const hasSucceeded = await reload();
    setRefreshing(false);
    if (!hasSucceeded) dispatch(showToast({ messageKey: 'common.refreshFailed' }));
  }
  return { refreshing, onRefresh: () => void refresh() };
}
