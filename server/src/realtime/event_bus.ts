export interface Frame {
  type: string;
  data: unknown;
}

export type BusMessage =
  | { kind: 'frame'; userIds: string[]; frame: Frame }
  /** Closes the sockets of one session, or all of the user's when `sessionId` is absent. */
  | { kind: 'disconnect'; userId: string; sessionId?: string };

export interface BusSubscriber {
  handleMessage(message: BusMessage): void;
  /** Called when messages may have been lost. */
  handleInterruption(): void;
}

/** Carries messages to every server instance, the publishing one included. */
export interface EventBus {
  publishMessage(message: BusMessage): Promise<void>;
  addSubscriber(subscriber: BusSubscriber): void;
  isConnected(): boolean;
  close(): Promise<void>;
}
