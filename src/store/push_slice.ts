import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PushPermission } from '@/lib/push/push_provider';
import { signedOut } from './auth_slice';

interface PushState {
  /** Null on a device without push, and until it has been read. */
  permission: PushPermission | null;
  isPromptDismissed: boolean;
}

const initialState: PushState = { permission: null, isPromptDismissed: false };

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushPermissionRead(state, { payload: permission }: PayloadAction<PushPermission>) {
      state.permission = permission;
    },
    pushPromptDismissed(state) {
      state.isPromptDismissed = true;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { pushPermissionRead, pushPromptDismissed } = pushSlice.actions;
