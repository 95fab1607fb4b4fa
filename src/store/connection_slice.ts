import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ServerEvent } from '@/generated/api';

export const serverEventReceived = createAction<ServerEvent>('connection/serverEventReceived');

/** The socket opened or reopened. Events sent before now were missed. */
export const socketOpened = createAction('connection/socketOpened');

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    connectivityChanged: (_state, { payload: isOnline }: PayloadAction<boolean>) => ({ isOnline }),
  },
});

export const { connectivityChanged } = connectionSlice.actions;
