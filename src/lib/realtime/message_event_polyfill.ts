// React Native has no global MessageEvent, and partysocket constructs one for every frame that it receives.
class FrameEvent extends Event {
  readonly data: unknown;

  constructor(type: string, init?: { data?: unknown }) {
    super(type);
    this.data = init?.data;
  }
}

if (typeof MessageEvent === 'undefined') Object.assign(globalThis, { MessageEvent: FrameEvent });
