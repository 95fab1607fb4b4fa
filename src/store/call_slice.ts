import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { Call, CallEndReason, CallProgress, UserSummary } from '@/generated/api';
import type { MediaFailure } from '@/lib/calls/call_media';
import type { AppError } from '@/lib/errors/app_error';
import { signedOut } from './auth_slice';

/**
 * starting → outgoing ┐
 *            incoming ┴→ connecting → connected ⇄ reconnecting
 * Every phase can become `ended`.
 */
export type CallPhase = 'starting' | 'outgoing' | 'incoming' | 'connecting' | 'connected' | 'reconnecting' | 'ended';

export type CallOutcome = CallEndReason | MediaFailure | 'failed';

export interface CallControls {
  isMuted: boolean;
  isCameraOn: boolean;
  isFrontCamera: boolean;
}

/** This device's view of one call. */
export interface CallState {
  /** Identifies the call before the server has, so that a late result cannot change the next call. */
  attemptId: string;
  phase: CallPhase;
  roomId: string;
  peer: UserSummary;
  serverCall?: Call;
  controls: CallControls;
  peerControls: Omit<CallControls, 'isFrontCamera'>;
  localStreamKey?: string;
  remoteStreamKey?: string;
  connectedAtMs?: number;
  outcome?: CallOutcome;
  error?: AppError;
}

type AttemptAction<Fields> = PayloadAction<{ attemptId: string } & Fields>;

const INITIAL_CONTROLS = {
  controls: { isMuted: false, isCameraOn: true, isFrontCamera: true },
  peerControls: { isMuted: false, isCameraOn: true },
};

/** The call unless it has ended, or is not the one that `attemptId` names. */
export function findLiveCall(call: CallState | null, attemptId = call?.attemptId): CallState | undefined {
  return call && call.phase !== 'ended' && call.attemptId === attemptId ? call : undefined;
}

export const callSlice = createSlice({
  name: 'call',
  initialState: null as CallState | null,
  reducers: {
    callRequested: {
      prepare: ({ roomId, peer }: Pick<CallState, 'roomId' | 'peer'>) => ({
        payload: { roomId, peer, attemptId: nanoid() },
      }),
      reducer: (state, { payload }: AttemptAction<Pick<CallState, 'roomId' | 'peer'>>): CallState =>
        findLiveCall(state) ?? { ...INITIAL_CONTROLS, ...payload, phase: 'starting' },
    },
    callInvited(state, { payload: serverCall }: PayloadAction<Call>): CallState | null {
      if (findLiveCall(state)) return state;
      const { id: attemptId, roomId, peer } = serverCall;
      return { ...INITIAL_CONTROLS, attemptId, roomId, peer, serverCall, phase: 'incoming' };
    },
    callAnswered(state) {
      if (state?.phase === 'incoming') state.phase = 'connecting';
    },
    callPlaced(state, { payload: { attemptId, serverCall } }: AttemptAction<{ serverCall: Call }>) {
      const call = findLiveCall(state, attemptId);
      if (call) Object.assign(call, { serverCall, phase: 'outgoing' });
    },
    /** The server reported the call's status. A call that another device answered or declined stops ringing here. */
    callProgressed(state, { payload: { id, status, endReason } }: PayloadAction<CallProgress>): CallState | null {
      const call = findLiveCall(state);
      if (call?.serverCall?.id !== id || status === 'ringing') return state;
      if (call.phase === 'incoming') return null;
      if (endReason) return { ...call, phase: 'ended', outcome: endReason };
      return call.phase === 'outgoing' ? { ...call, phase: 'connecting' } : state;
    },
    callConnectionChanged(
      state,
      { payload: { attemptId, isConnected, nowMs } }: AttemptAction<{ isConnected: boolean; nowMs: number }>,
    ) {
      const call = findLiveCall(state, attemptId);
      if (call && isConnected) Object.assign(call, { phase: 'connected', connectedAtMs: call.connectedAtMs ?? nowMs });
      else if (call?.phase === 'connected') call.phase = 'reconnecting';
    },
    callMediaChanged(
      state,
      {
        payload,
      }: AttemptAction<Partial<Pick<CallState, 'localStreamKey' | 'remoteStreamKey' | 'peerControls' | 'controls'>>>,
    ) {
      const call = findLiveCall(state, payload.attemptId);
      if (call) Object.assign(call, payload);
    },
    callControlToggled(state, { payload: controlName }: PayloadAction<keyof CallControls>) {
      if (state) state.controls[controlName] = !state.controls[controlName];
    },
    /** This device ended the call. */
    callEnded(state, { payload }: AttemptAction<{ outcome: CallOutcome; error?: AppError }>): CallState | null {
      const call = findLiveCall(state, payload.attemptId);
      if (!call) return state;
      return call.phase === 'incoming' ? null : { ...call, ...payload, phase: 'ended' };
    },
    callDismissed: (state) => findLiveCall(state) ?? null,
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => null),
});

export const {
  callRequested,
  callInvited,
  callAnswered,
  callPlaced,
  callProgressed,
  callConnectionChanged,
  callMediaChanged,
  callControlToggled,
  callEnded,
  callDismissed,
} = callSlice.actions;
