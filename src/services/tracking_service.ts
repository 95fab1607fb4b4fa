import { api } from '@/generated/api';
import type { StartListening } from '@/store/app_store';
import { serverEventReceived } from '@/store/connection_slice';

/** Positions arrive every few seconds, so they update the cached order instead of refetching it. */
export function addTrackingListener(startListening: StartListening): void {
  startListening({
    actionCreator: serverEventReceived,
    effect({ payload: event }, { dispatch }) {
      if (event.type !== 'courier.pos') return;
      const { orderId, lat, lng, etaAt } = event.data;
      dispatch(
        api.util.updateQueryData('getOrder', { id: orderId }, (order) => {
          if (order.status === 'on_the_way') Object.assign(order, { courierLat: lat, courierLng: lng, etaAt });
        }),
      );
    },
  });
}
