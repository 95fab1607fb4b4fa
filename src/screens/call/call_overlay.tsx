import { lazy, Suspense, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { ViewerFrame } from '@/components/media/viewer_frame';
import { OverlayLayer } from '@/components/overlays/overlay_layer';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { callDismissed } from '@/store/call_slice';

const CallScreen = lazy(() => import('./call_screen'));

/** Shows a call over whatever screen is open. Back and Escape close it only once it has ended. */
export function CallOverlay(): ReactElement | null {
  const dispatch = useAppDispatch();
  const call = useAppSelector((state) => state.call);
  if (!call) return null;
  return (
    <Portal>
      <OverlayLayer label={`Video call with ${call.peer.name}`} onClose={() => dispatch(callDismissed())}>
        <ViewerFrame header={null}>
          <Suspense>
            <CallScreen key={call.attemptId} call={call} />
          </Suspense>
        </ViewerFrame>
      </OverlayLayer>
    </Portal>
  );
}
