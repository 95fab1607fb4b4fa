import { current } from '@reduxjs/toolkit';
import { api, type Message } from '@/generated/api';
import { addMessages, hasMissingMessages } from '@/lib/chat/message_history';
import { chatApi, MESSAGE_PAGE_SIZE, selectMessageHistory } from '@/repositories/chat_repository';
import type { AppDispatch, AppThunk, StartListening } from '@/store/app_store';
import { serverEventReceived } from '@/store/connection_slice';

/** A burst of messages refetches the chat list once in this time. */
const LIST_REFRESH_DELAY_MS = 250;

function refetchHistory(dispatch: AppDispatch, roomId: string): void {
  dispatch(api.util.invalidateTags([{ type: 'messages', id: roomId }]));
}

function reloadHistory(dispatch: AppDispatch, roomId: string): void {
  dispatch(
    chatApi.util.updateQueryData('messageHistory', roomId, (history) => {
      history.loadedAtMs = 0;
    }),
  );
  refetchHistory(dispatch, roomId);
}

/** Adds a message to its room's history, and fetches the earlier ones that it shows to be missing. */
export function receiveMessage(message: Message): AppThunk {
  return async (dispatch, getState) => {
    const { roomId } = message;
    dispatch(
      chatApi.util.updateQueryData('messageHistory', roomId, (history) => addMessages(current(history), [message])),
    );
    const history = selectMessageHistory(getState(), roomId);
    // A first page that is still loading may have been read before this message was stored.
    if (!history || hasMissingMessages(history)) refetchHistory(dispatch, roomId);
  };
}

export function loadOlderMessages(roomId: string, cursor: string): AppThunk {
  return async (dispatch) => {
    const request = { id: roomId, cursor: Number(cursor), limit: MESSAGE_PAGE_SIZE };
    const page = await dispatch(
      api.endpoints.listMessages.initiate(request, { subscribe: false, forceRefetch: true }),
    ).unwrap();
    dispatch(
      chatApi.util.updateQueryData('messageHistory', roomId, (history) => {
        const hasBeenReloaded = history.olderCursor !== cursor;
        return hasBeenReloaded
          ? history
          : { ...addMessages(current(history), page.items), olderCursor: page.nextCursor };
      }),
    );
  };
}

export function announceTyping(roomId: string): AppThunk {
  return async (_dispatch, _getState, { realtimeClient }) => {
    // A queued frame would arrive after the user has stopped typing.
    if (realtimeClient.isOpen()) realtimeClient.sendEvent({ type: 'typing', data: { roomId } });
  };
}

function moveReadMark(dispatch: AppDispatch, mark: { roomId: string; userId: string; sequence: number }): void {
  dispatch(
    api.util.updateQueryData('getRoom', { id: mark.roomId }, ({ members }) => {
      const member = members.find(({ id }) => id === mark.userId);
      if (member) member.lastReadSequence = Math.max(member.lastReadSequence, mark.sequence);
    }),
  );
}

export function addChatListeners(startListening: StartListening): void {
  startListening({
    actionCreator: serverEventReceived,
    async effect({ payload: event }, { dispatch, getState }) {
      switch (event.type) {
        case 'message':
          return dispatch(receiveMessage(event.data));
        case 'read':
          // The answer to a request in flight could predate the mark, and would overwrite it.
          await dispatch(api.util.getRunningQueryThunk('getRoom', { id: event.data.roomId }));
          return moveReadMark(dispatch, event.data);
        case 'ticket.changed':
          return refetchHistory(dispatch, event.data.roomId);
        case 'room.history':
          return reloadHistory(dispatch, event.data.roomId);
        case 'friends.changed':
          for (const roomId of chatApi.util.selectCachedArgsForQuery(getState(), 'messageHistory'))
            reloadHistory(dispatch, roomId);
      }
    },
  });
  startListening({
    actionCreator: serverEventReceived,
    async effect({ payload: event }, { dispatch, getState, delay, subscribe, unsubscribe }) {
      const isOwnRead = event.type === 'read' && event.data.userId === getState().account.user?.id;
      if (event.type !== 'message' && !isOwnRead) return;
      unsubscribe();
      await delay(LIST_REFRESH_DELAY_MS);
      subscribe();
      dispatch(api.util.invalidateTags(['rooms']));
    },
  });
}
