import type { QueryResult } from '@/components/states/query_view';
import { api, useGetGroupOrderQuery, type GroupOrder } from '@/generated/api';

const ETA_REFRESH_INTERVAL_MS = 60_000;

/** Events announce every change but the ETA, so this polls for as long as there is one. */
export function useLiveGroupOrder(id: string): QueryResult<GroupOrder> {
  const etaAt = api.endpoints.getGroupOrder.useQueryState({ id }).currentData?.order?.etaAt;
  return useGetGroupOrderQuery({ id }, { pollingInterval: etaAt ? ETA_REFRESH_INTERVAL_MS : 0 });
}
