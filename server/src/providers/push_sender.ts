export interface PushData {
  kind: string;
  /** The screen that a tap opens, such as `/orders/<id>`. */
  path: string;
  /** The Android channel. The app creates each of them. */
  channelId: 'orders' | 'work' | 'messages' | 'calls' | 'activity';
  /** A push that cannot be delivered within this time is dropped. */
  ttlSeconds?: number;
}

export interface PushSender {
  /** Sends a push to each device that `userId` has registered. */
  send(userId: string, title: string, body: string, data: PushData): Promise<void>;
  /** Reads the outcome of earlier pushes, and removes the devices that no longer exist. */
  checkReceipts(): Promise<void>;
  /** Waits for the pushes in flight. */
  close(): Promise<void>;
}
