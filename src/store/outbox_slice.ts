import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { SharedCard } from '@/generated/api';
import type { AppError } from '@/lib/errors/app_error';
import type { LocalMedia } from '@/lib/media/media_picker';
import { signedOut } from './auth_slice';

interface MessageContent {
  roomId: string;
  text?: string;
  card?: SharedCard;
  photo?: LocalMedia;
}

/** A message that the server has not stored yet. */
export interface OutboxMessage extends MessageContent {
  clientMessageId: string;
  queuedAt: string;
  /** Set once `photo` is uploaded. */
  mediaId?: string;
  /** Why the message is not being sent. It stays until the user retries or deletes it. */
  error?: AppError;
}

interface OutboxState {
  /** Oldest first. */
  messages: OutboxMessage[];
  draftByRoomId: Record<string, string>;
}

const initialState: OutboxState = { messages: [], draftByRoomId: {} };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    chatDraftChanged(state, { payload: { roomId, text } }: PayloadAction<{ roomId: string; text: string }>) {
      if (text) state.draftByRoomId[roomId] = text;
      else delete state.draftByRoomId[roomId];
    },
    messageQueued: {
      prepare: (content: MessageContent) => ({
        payload: { ...content, clientMessageId: nanoid(), queuedAt: new Date().toISOString() },
      }),
      reducer(state, { payload: message }: PayloadAction<OutboxMessage>) {
        state.messages.push(message);
      },
    },
    queuedMessageChanged(
      state,
      { payload: changes }: PayloadAction<Pick<OutboxMessage, 'clientMessageId' | 'mediaId' | 'error'>>,
    ) {
      const message = state.messages.find(({ clientMessageId }) => clientMessageId === changes.clientMessageId);
      if (message) Object.assign(message, changes);
    },
    messageDequeued(state, { payload: clientMessageId }: PayloadAction<string>) {
      state.messages = state.messages.filter((message) => message.clientMessageId !== clientMessageId);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { chatDraftChanged, messageQueued, queuedMessageChanged, messageDequeued } = outboxSlice.actions;
