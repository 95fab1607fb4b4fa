import { api } from '@/generated/api';
import { stopCourierTracking } from '@/lib/device/courier_tracking';
import type { Position } from '@/lib/device/location';
import { isTransientError, toAppError } from '@/lib/errors/app_error';
import type { AppThunk, StartListening } from '@/store/app_store';
import { signedOut } from '@/store/auth_slice';

/** Sends a position, and stops tracking once the server no longer has this courier on duty. */
export function reportCourierPosition(position: Position): AppThunk {
  return async (dispatch, getState) => {
    if (!getState().auth.isRestored) return;
    const { data, error } = await dispatch(
      api.endpoints.reportCourierPosition.initiate({ body: position }, { track: false }),
    );
    const mayContinue = data ? data.isOnDuty : isTransientError(toAppError(error));
    if (!mayContinue) await stopCourierTracking();
  };
}

export function addCourierListener(startListening: StartListening): void {
  startListening({ actionCreator: signedOut, effect: stopCourierTracking });
}
