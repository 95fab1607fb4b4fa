import { addTagTypes, api } from '@/generated/api';
import { STALE_TAGS_BY_EVENT } from '@/repositories/event_tags';
import type { StartListening } from '@/store/app_store';
import { connectivityChanged, serverEventReceived, socketOpened } from '@/store/connection_slice';

/** Keeps cached server data current: on an event, and whenever events may have been missed. */
export function addCacheRefreshListeners(startListening: StartListening): void {
  startListening({
    actionCreator: serverEventReceived,
    effect({ payload: event }, { dispatch }) {
      const staleTags = STALE_TAGS_BY_EVENT[event.type];
      if (staleTags) dispatch(api.util.invalidateTags(staleTags));
    },
  });
  startListening({
    actionCreator: socketOpened,
    effect(_action, { dispatch }) {
      dispatch(api.util.invalidateTags([...addTagTypes]));
    },
  });
  startListening({
    actionCreator: connectivityChanged,
    effect({ payload: isOnline }, { dispatch, getOriginalState, extra }) {
      if (!isOnline || getOriginalState().connection.isOnline) return;
      dispatch(api.internalActions.onOnline());
      extra.realtimeClient.reconnectIfClosed();
    },
  });
}
