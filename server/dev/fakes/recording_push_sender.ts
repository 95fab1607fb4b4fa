import type { PushData, PushSender } from '../../src/providers/push_sender.ts';

/** Bounds the memory of a long-running dev server. */
const MAX_RECORDED_PUSH_COUNT = 5_000;

interface RecordedPush {
  userId: string;
  title: string;
  body: string;
  data: PushData;
}

/** Records pushes instead of sending them. */
export class RecordingPushSender implements PushSender {
  readonly pushes: RecordedPush[] = [];

  send(userId: string, title: string, body: string, data: PushData): Promise<void> {
    this.pushes.push({ userId, title, body, data });
    if (this.pushes.length > MAX_RECORDED_PUSH_COUNT) this.pushes.shift();
    return Promise.resolve();
  }

  listPushesTo(userId: string): RecordedPush[] {
    return this.pushes.filter((push) => push.userId === userId);
  }

  checkReceipts(): Promise<void> {
    return Promise.resolve();
  }

  close(): Promise<void> {
    return Promise.resolve();
  }
}
