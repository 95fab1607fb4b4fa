import type { Call, ClientEvent } from '@/generated/api';
import type { CallMedia } from './call_media';
import { createPeerConnection } from './webrtc';

export type NegotiationSignal = Extract<ClientEvent, { type: 'call.offer' | 'call.answer' | 'call.ice' }>;
type CandidateData = Extract<NegotiationSignal, { type: 'call.ice' }>['data'];

interface PeerLinkHandlers {
  onSignal: (signal: NegotiationSignal) => void;
  onRemoteStream: (stream: MediaStream) => void;
  onConnectionChange: (isConnected: boolean) => void;
  onError: (error: unknown) => void;
}

/** The WebRTC connection of a call. Only the caller offers, and each offer is a new revision of the negotiation. */
export class PeerLink {
  readonly connection: RTCPeerConnection;
  private readonly callId: string;
  private localRevision = 0;
  private remoteRevision = 0;
  private pendingCandidates: CandidateData[] = [];
  private lastOperation = Promise.resolve();
  private isClosed = false;

  constructor(
    call: Call,
    { stream }: CallMedia,
    private readonly handlers: PeerLinkHandlers,
  ) {
    const connection = createPeerConnection(call.iceServers);
    for (const track of stream.getTracks()) connection.addTrack(track, stream);
    connection.ontrack = ({ streams: [remoteStream] }) => remoteStream && handlers.onRemoteStream(remoteStream);
    connection.onconnectionstatechange = () => handlers.onConnectionChange(connection.connectionState === 'connected');
    connection.onicecandidate = (event) => {
      if (!event.candidate) return;
      const { candidate, sdpMid = null, sdpMLineIndex = null } = event.candidate;
      const data = { callId: call.id, revision: this.localRevision, candidate: { candidate, sdpMid, sdpMLineIndex } };
      handlers.onSignal({ type: 'call.ice', data });
    };
    this.connection = connection;
    this.callId = call.id;
  }

  /** Any offer after the first restarts ICE, which finds a new route when the network has changed. */
  sendOffer(): void {
    this.enqueueOperation(async () => {
      const offer = await this.connection.createOffer({ iceRestart: this.localRevision > 0 });
      await this.sendDescription('call.offer', offer, this.localRevision + 1);
    });
  }

  receiveSignal({ type, data }: NegotiationSignal): void {
    if (data.callId !== this.callId) return;
    this.enqueueOperation(async () => {
      const isNewRevision = data.revision > this.remoteRevision;
      if (type === 'call.ice') {
        this.pendingCandidates.push(data);
      } else if (type === 'call.offer' && isNewRevision) {
        await this.connection.setRemoteDescription({ type: 'offer', sdp: data.sdp });
        this.remoteRevision = data.revision;
        await this.sendDescription('call.answer', await this.connection.createAnswer(), data.revision);
      } else if (type === 'call.answer' && isNewRevision && data.revision === this.localRevision) {
        await this.connection.setRemoteDescription({ type: 'answer', sdp: data.sdp });
        this.remoteRevision = data.revision;
      }
      await this.addPendingCandidates();
    });
  }

  closeConnection(): void {
    this.isClosed = true;
    this.connection.close();
  }

  private async sendDescription(
    type: 'call.offer' | 'call.answer',
    description: RTCSessionDescriptionInit,
    revision: number,
  ): Promise<void> {
    this.localRevision = revision;
    await this.connection.setLocalDescription(description);
    this.handlers.onSignal({ type, data: { callId: this.callId, revision, sdp: description.sdp ?? '' } });
  }

  /** A candidate waits for the description of its revision. One from an earlier revision is dropped. */
  private async addPendingCandidates(): Promise<void> {
    const currentCandidates = this.pendingCandidates.filter(({ revision }) => revision === this.remoteRevision);
    this.pendingCandidates = this.pendingCandidates.filter(({ revision }) => revision > this.remoteRevision);
    await Promise.all(currentCandidates.map(({ candidate }) => this.connection.addIceCandidate(candidate)));
  }

  private enqueueOperation(operation: () => Promise<void>): void {
    this.lastOperation = this.lastOperation
      .then(() => (this.isClosed ? undefined : operation()))
      .catch((error: unknown) => {
        if (!this.isClosed) this.handlers.onError(error);
      });
  }
}
