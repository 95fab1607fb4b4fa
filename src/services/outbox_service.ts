import { isAnyOf } from '@reduxjs/toolkit';
import { api, type SharedCard } from '@/generated/api';
import { isTransientError, toAppError, type AppError } from '@/lib/errors/app_error';
import { chatApi } from '@/repositories/chat_repository';
import type { AppThunk, RootState, StartListening } from '@/store/app_store';
import { sessionRestored, signedIn } from '@/store/auth_slice';
import { connectivityChanged, socketOpened } from '@/store/connection_slice';
import { messageDequeued, messageQueued, queuedMessageChanged, type OutboxMessage } from '@/store/outbox_slice';
import { receiveMessage } from './chat_service';
import { uploadMedia } from './upload_service';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;
const MAX_ATTEMPT_COUNT = 4;

const isRetryOpportunity = isAnyOf(socketOpened, connectivityChanged, messageQueued, messageDequeued);

/** Queues a message for the direct room with a friend, which it opens first. */
export function sendToFriend(friendId: string, content: { text?: string; card?: SharedCard }): AppThunk {
  return async (dispatch) => {
    const room = await dispatch(
      api.endpoints.openRoom.initiate({ body: { memberIds: [friendId] } }, { track: false }),
    ).unwrap();
    dispatch(messageQueued({ ...content, roomId: room.id }));
  };
}

function deliverMessage({ roomId, clientMessageId, text, card, photo, mediaId }: OutboxMessage): AppThunk {
  return async (dispatch, getState) => {
    const body = { clientMessageId, text, card, mediaId };
    if (photo && !mediaId) {
      body.mediaId = (await dispatch(uploadMedia(photo.uri, 'chat'))).id;
      dispatch(queuedMessageChanged({ clientMessageId, mediaId: body.mediaId }));
      // The user may have deleted the message, or signed out, during the upload.
      if (!getState().outbox.messages.some((message) => message.clientMessageId === clientMessageId)) return;
    }
    const message = await dispatch(
      chatApi.endpoints.sendMessage.initiate({ id: roomId, body }, { track: false }),
    ).unwrap();
    await dispatch(receiveMessage(message));
    dispatch(messageDequeued(clientMessageId));
  };
}

/** Text waits for a connection however long it takes. A photo or a server fault must not hold up the queue for ever. */
function shouldRetry(message: OutboxMessage, error: AppError, attemptCount: number): boolean {
  if (error.code === 'offline' || (error.code === 'unreachable' && !message.photo)) return true;
  return isTransientError(error) && attemptCount < MAX_ATTEMPT_COUNT;
}

function selectNextMessage({ connection, outbox }: RootState): OutboxMessage | undefined {
  return connection.isOnline ? outbox.messages.find(({ error }) => !error) : undefined;
}

/** Sends queued messages one at a time, so that they keep their order. */
export function addOutboxListener(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(sessionRestored, signedIn),
    async effect(_action, { cancelActiveListeners, condition, dispatch, getState, signal }) {
      cancelActiveListeners();
      let attemptCount = 0;
      while (!signal.aborted) {
        const message = selectNextMessage(getState());
        if (!message) {
          await condition((_nextAction, state) => selectNextMessage(state) !== undefined);
          continue;
        }

        const error = await dispatch(deliverMessage(message)).catch(toAppError);
        attemptCount += 1;
        if (error && shouldRetry(message, error, attemptCount)) {
          await condition(
            isRetryOpportunity,
            Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS),
          );
          continue;
        }
        attemptCount = 0;
        // An upload that was never attached expires, so a retry uploads the photo again.
        if (error)
          dispatch(queuedMessageChanged({ clientMessageId: message.clientMessageId, error, mediaId: undefined }));
      }
    },
  });
}
