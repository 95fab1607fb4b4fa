import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import type { Message } from '@/generated/api';
import type { OutboxMessage } from '@/store/outbox_slice';

const MAX_RUN_GAP_MINUTES = 5;

/** A message as the list draws it. A run is a sender's consecutive bubbles. */
export interface MessageRowModel {
  /** The same before and after the server stores the message. */
  key: string;
  message: Message;
  /** Set while the message is in the outbox. */
  queued?: OutboxMessage;
  startsDay: boolean;
  startsRun: boolean;
  endsRun: boolean;
}

type Entry = Pick<MessageRowModel, 'key' | 'message' | 'queued'>;

function toEntry(message: Message, queued?: OutboxMessage): Entry {
  return {
    key: message.clientMessageId ? `${message.senderId}:${message.clientMessageId}` : message.id,
    message,
    queued,
  };
}

function toProvisionalMessage(queued: OutboxMessage, senderId: string): Message {
  const { clientMessageId: id, roomId, text = null, card = null, photo, queuedAt } = queued;
  return {
    id,
    roomId,
    sequence: Infinity,
    senderId,
    senderName: null,
    clientMessageId: id,
    text,
    card,
    mediaUrl: photo?.uri ?? null,
    media: photo
      ? { ...photo, id, url: photo.uri, thumbnailUrl: photo.uri, thumbhash: null, durationSeconds: null }
      : null,
    notice: null,
    callSeconds: null,
    isRemoved: false,
    readBy: [],
    sentAt: queuedAt,
  };
}

function isSameRun(older: Entry | undefined, newer: Entry | undefined): boolean {
  if (!older || !newer || older.message.notice || newer.message.notice) return false;
  if (older.queued?.error || newer.queued?.error) return false;
  const gapMinutes = differenceInMinutes(newer.message.sentAt, older.message.sentAt);
  return older.message.senderId === newer.message.senderId && gapMinutes < MAX_RUN_GAP_MINUTES;
}

/** Puts the outbox after the stored messages, newest first. A queued message that is already stored appears once. */
export function buildMessageRows(
  messages: Message[],
  queuedMessages: OutboxMessage[],
  accountId: string,
): MessageRowModel[] {
  const storedEntries = messages.map((message) => toEntry(message));
  const queuedEntries = queuedMessages
    .map((queued) => toEntry(toProvisionalMessage(queued, accountId), queued))
    .filter(({ key }) => !storedEntries.some((entry) => entry.key === key));
  const entries = [...queuedEntries.reverse(), ...storedEntries];

  return entries.map((entry, index) => {
    const olderEntry = entries[index + 1];
    return {
      ...entry,
      startsDay: !olderEntry || !isSameDay(olderEntry.message.sentAt, entry.message.sentAt),
      startsRun: !isSameRun(olderEntry, entry),
      endsRun: !isSameRun(entry, entries[index - 1]),
    };
  });
}
