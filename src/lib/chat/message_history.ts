import type { Message } from '@/generated/api';

/** The part of a room's messages that this device has loaded. */
export interface MessageHistory {
  /** Newest first. */
  messages: Message[];
  /** No message up to this sequence number is missing. */
  syncedSequence: number;
  olderCursor: string | null;
  /** When the history was last loaded from scratch. */
  loadedAtMs: number;
}

/** Adds messages that may arrive twice or out of order. */
export function addMessages(history: MessageHistory, newMessages: Message[]): MessageHistory {
  const messageBySequence = new Map(
    [...history.messages, ...newMessages].map((message) => [message.sequence, message]),
  );
  let { syncedSequence } = history;
  while (messageBySequence.has(syncedSequence + 1)) syncedSequence += 1;
  const messages = [...messageBySequence.values()].sort((first, second) => second.sequence - first.sequence);
  return { ...history, messages, syncedSequence };
}

/** Combines a fetched history with the cached one, which may have received messages during the request. */
export function mergeHistories(cached: MessageHistory, fetched: MessageHistory): MessageHistory {
  if (fetched.loadedAtMs > cached.loadedAtMs) {
    return addMessages(
      fetched,
      cached.messages.filter(({ sequence }) => sequence > fetched.syncedSequence),
    );
  }
  return addMessages(
    { ...cached, syncedSequence: Math.max(cached.syncedSequence, fetched.syncedSequence) },
    fetched.messages,
  );
}

export function hasMissingMessages({ messages, syncedSequence }: MessageHistory): boolean {
  return (messages[0]?.sequence ?? 0) > syncedSequence;
}
