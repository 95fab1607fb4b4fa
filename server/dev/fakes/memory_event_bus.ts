import type { BusSubscriber, EventBus } from '../../src/realtime/event_bus.ts';

/** Delivers messages within one process. */
export function createMemoryEventBus(): EventBus {
  const subscribers: BusSubscriber[] = [];
  return {
    publishMessage(message) {
      for (const subscriber of subscribers) subscriber.handleMessage(message);
      return Promise.resolve();
    },
    addSubscriber(subscriber) {
      subscribers.push(subscriber);
    },
    isConnected: () => true,
    close: () => Promise.resolve(),
  };
}
