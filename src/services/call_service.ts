import { isAnyOf } from '@reduxjs/toolkit';
import { api } from '@/generated/api';
import { isAppError, toAppError } from '@/lib/errors/app_error';
import type { AppThunk, RootState, StartListening } from '@/store/app_store';
import {
  callAnswered,
  callControlToggled,
  callEnded,
  callInvited,
  callProgressed,
  callRequested,
  findLiveCall,
} from '@/store/call_slice';
import { serverEventReceived, socketOpened } from '@/store/connection_slice';
import type { CallSession } from './call_session';

const KEEP_ALIVE_INTERVAL_MS = 5_000;
/** The server ends a ringing call after 45 seconds. This stops one whose end never reaches the device. */
const RING_TIMEOUT_MS = 52_000;

function selectLiveCallId(state: RootState): string | undefined {
  return findLiveCall(state.call)?.serverCall?.id;
}

function checkForIncomingCall(): AppThunk {
  return async (dispatch) => {
    const { data, error } = await dispatch(
      api.endpoints.findIncomingCall.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
    if (data?.call && !error) dispatch(callInvited(data.call));
  };
}

/** Keeps the call state and the server's record of the call in step. */
function addSignallingListeners(startListening: StartListening): void {
  startListening({
    actionCreator: serverEventReceived,
    effect({ payload: { type, data } }, { dispatch }) {
      if (type === 'call.invite') dispatch(callInvited(data));
      if (type === 'call.accept') dispatch(callProgressed({ id: data.callId, status: 'active', endReason: null }));
      if (type === 'call.end') dispatch(callProgressed({ id: data.callId, status: 'ended', endReason: data.reason }));
    },
  });
  startListening({ actionCreator: socketOpened, effect: (_action, { dispatch }) => dispatch(checkForIncomingCall()) });

  // Each answer also reports the call's status, which makes up for an event that the socket missed.
  startListening({
    predicate: (_action, state, previousState) => selectLiveCallId(state) !== selectLiveCallId(previousState),
    async effect(_action, { cancelActiveListeners, condition, dispatch, getState, pause }) {
      cancelActiveListeners();
      const startTimeMs = Date.now();
      for (let call = findLiveCall(getState().call); call?.serverCall; call = findLiveCall(getState().call)) {
        const isRinging = call.phase === 'incoming' || call.phase === 'outgoing';
        if (isRinging && Date.now() - startTimeMs > RING_TIMEOUT_MS) {
          dispatch(callEnded({ attemptId: call.attemptId, outcome: 'missed' }));
          return;
        }
        const { data } = await pause(
          dispatch(api.endpoints.keepCallAlive.initiate({ id: call.serverCall.id }, { track: false })),
        );
        if (data) dispatch(callProgressed(data));
        await condition(socketOpened.match, KEEP_ALIVE_INTERVAL_MS);
      }
    },
  });
  startListening({
    actionCreator: callEnded,
    async effect({ payload: { attemptId, error } }, { dispatch, getOriginalState }) {
      const id = findLiveCall(getOriginalState().call, attemptId)?.serverCall?.id;
      if (id) await dispatch(api.endpoints.endCall.initiate({ id }, { track: false }));
      // The other call may be an invite that arrived while this one was starting.
      if (error?.code === 'call_in_progress') await dispatch(checkForIncomingCall());
    },
  });
}

/** Runs a session for each call that this device places or answers. WebRTC loads with the first one. */
function addSessionListeners(startListening: StartListening): void {
  let session: CallSession | undefined;

  startListening({
    matcher: isAnyOf(callRequested, callAnswered),
    async effect(_action, listenerApi) {
      const { call } = listenerApi.getState();
      if (!call || call === listenerApi.getOriginalState().call) return;
      try {
        const { CallSession } = await import('./call_session');
        session = new CallSession(call.attemptId, listenerApi);
        await session.runCall();
      } catch (error) {
        listenerApi.throwIfCancelled();
        listenerApi.dispatch(callEnded({ attemptId: call.attemptId, outcome: 'failed', error: toAppError(error) }));
        if (!isAppError(error)) throw error;
      }
    },
  });
  startListening({ actionCreator: serverEventReceived, effect: ({ payload }) => session?.handleEvent(payload) });
  startListening({ actionCreator: callControlToggled, effect: ({ payload }) => session?.applyControl(payload) });
}

export function addCallListeners(startListening: StartListening): void {
  addSignallingListeners(startListening);
  addSessionListeners(startListening);
}
