import { useState } from 'react';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Shows the spinner for a pull only, and not for refetches in the background. */
export function usePullToRefresh(refetch?: () => unknown): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true);
      await refetch?.();
      setRefreshing(false);
    },
  };
}
