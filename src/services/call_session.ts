import type { ListenerEffectAPI } from '@reduxjs/toolkit';
import { api, type Call, type ServerEvent } from '@/generated/api';
import type { CallMedia } from '@/lib/calls/call_media';
import { PeerLink, type NegotiationSignal } from '@/lib/calls/peer_link';
import { getStreamKey, openCallMedia } from '@/lib/calls/webrtc';
import type { AppDispatch, AppServices, RootState } from '@/store/app_store';
import {
  callConnectionChanged,
  callEnded,
  callMediaChanged,
  callPlaced,
  callProgressed,
  findLiveCall,
  type CallControls,
  type CallPhase,
  type CallState,
} from '@/store/call_slice';

const NEGOTIATION_TIMEOUT_MS = 8_000;
const MAX_NEGOTIATION_COUNT = 4;

/** The media side of one call, from opening the camera to releasing it. The store's call state drives it. */
export class CallSession {
  private media: CallMedia | undefined;
  private link: PeerLink | undefined;
  /** The caller's offer can arrive before the answer to the request that accepted the call. */
  private readonly earlySignals: NegotiationSignal[] = [];
  private lastCameraSwitch = Promise.resolve();

  constructor(
    private readonly attemptId: string,
    private readonly store: ListenerEffectAPI<RootState, AppDispatch, AppServices>,
  ) {}

  /** Resolves once the call has ended and everything is released. */
  async runCall(): Promise<void> {
    const { attemptId, store } = this;
    const media = await openCallMedia();
    if (typeof media === 'string') {
      store.dispatch(callEnded({ attemptId, outcome: media }));
      return;
    }
    try {
      this.media = media;
      store.dispatch(callMediaChanged({ attemptId, localStreamKey: getStreamKey(media.stream) }));
      const serverCall = await this.joinCall();
      if (!serverCall || !this.getCall()) return;
      this.link = this.createLink(serverCall, media);
      for (const signal of this.earlySignals) this.link.receiveSignal(signal);
      await this.superviseConnection(serverCall.calleeId === serverCall.peer.id);
    } finally {
      this.link?.closeConnection();
      media.releaseTracks();
    }
  }

  handleEvent(event: ServerEvent): void {
    if (event.type === 'call.offer' || event.type === 'call.answer' || event.type === 'call.ice') {
      if (this.link) this.link.receiveSignal(event);
      else this.earlySignals.push(event);
    }
    if (event.type === 'call.media' && event.data.callId === this.getCall()?.serverCall?.id) {
      this.store.dispatch(callMediaChanged({ attemptId: this.attemptId, peerControls: event.data }));
    }
  }

  applyControl(controlName: keyof CallControls): void {
    const controls = this.getCall()?.controls;
    if (!controls || !this.media) return;
    if (controlName === 'isFrontCamera') {
      this.lastCameraSwitch = this.lastCameraSwitch.then(() => this.switchCamera(controls.isFrontCamera));
      return;
    }
    for (const track of this.media.stream.getAudioTracks()) track.enabled = !controls.isMuted;
    for (const track of this.media.stream.getVideoTracks()) track.enabled = controls.isCameraOn;
    this.sendControls();
  }

  private getCall(): CallState | undefined {
    return findLiveCall(this.store.getState().call, this.attemptId);
  }

  /** Accepts the incoming call, or places a new one. */
  private async joinCall(): Promise<Call | undefined> {
    const { dispatch } = this.store;
    const call = this.getCall();
    if (!call) return undefined;
    if (call.serverCall) {
      await dispatch(api.endpoints.acceptCall.initiate({ id: call.serverCall.id }, { track: false })).unwrap();
      return call.serverCall;
    }
    const serverCall = await dispatch(
      api.endpoints.startCall.initiate({ body: { roomId: call.roomId } }, { track: false }),
    ).unwrap();
    const hasHungUp = !this.getCall();
    if (hasHungUp) void dispatch(api.endpoints.endCall.initiate({ id: serverCall.id }, { track: false }));
    dispatch(callPlaced({ attemptId: this.attemptId, serverCall }));
    dispatch(callProgressed(serverCall));
    return serverCall;
  }

  private createLink(serverCall: Call, media: CallMedia): PeerLink {
    const { attemptId } = this;
    const { dispatch, getState, extra } = this.store;
    return new PeerLink(serverCall, media, {
      onSignal: (signal) => extra.realtimeClient.sendEvent(signal),
      onRemoteStream: (stream) => dispatch(callMediaChanged({ attemptId, remoteStreamKey: getStreamKey(stream) })),
      onConnectionChange: (isConnected) => {
        dispatch(
          callConnectionChanged({ attemptId, isConnected, nowMs: Date.now() + getState().account.clockOffsetMs }),
        );
        if (isConnected) this.sendControls();
      },
      onError: extra.reportError,
    });
  }

  private async superviseConnection(isCaller: boolean): Promise<void> {
    for (let call = this.getCall(); call; call = this.getCall()) {
      if (call.phase === 'connecting' || call.phase === 'reconnecting')
        await this.negotiateConnection(call.phase, isCaller);
      else await this.waitForPhaseChange(call.phase);
    }
  }

  /** A signal is lost when its recipient's socket is down, so the caller offers again until the call connects. */
  private async negotiateConnection(phase: CallPhase, isCaller: boolean): Promise<void> {
    for (let attemptCount = 0; attemptCount < MAX_NEGOTIATION_COUNT; attemptCount += 1) {
      if (isCaller) this.link?.sendOffer();
      if (await this.waitForPhaseChange(phase, NEGOTIATION_TIMEOUT_MS)) return;
    }
    this.store.dispatch(callEnded({ attemptId: this.attemptId, outcome: 'dropped' }));
  }

  private waitForPhaseChange(phase: CallPhase, timeoutMs?: number): Promise<boolean> {
    return this.store.condition(() => this.getCall()?.phase !== phase, timeoutMs);
  }

  private sendControls(): void {
    const call = this.getCall();
    if (call?.phase !== 'connected' || !call.serverCall) return;
    const { isMuted, isCameraOn } = call.controls;
    this.store.extra.realtimeClient.sendEvent({
      type: 'call.media',
      data: { callId: call.serverCall.id, isMuted, isCameraOn },
    });
  }

  private async switchCamera(isFrontCamera: boolean): Promise<void> {
    try {
      if (this.getCall()) await this.media?.switchCamera(isFrontCamera, this.link?.connection);
    } catch {
      // The device has no such camera, so the control goes back.
      const controls = this.getCall()?.controls;
      if (!controls) return;
      this.store.dispatch(
        callMediaChanged({ attemptId: this.attemptId, controls: { ...controls, isFrontCamera: !isFrontCamera } }),
      );
    }
  }
}
