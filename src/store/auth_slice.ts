import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@/generated/api';

interface AuthState {
  /** False until the token and the persisted slices have been read from the device. */
  isRestored: boolean;
  token: string | null;
}

const initialState: AuthState = { isRestored: false, token: null };

/** Not persisted by Redux: the token lives in secure storage. */
export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    sessionRestored: (_state, { payload }: PayloadAction<{ token: string }>) => ({
      isRestored: true,
      token: payload.token,
    }),
    signedIn: (_state, { payload }: PayloadAction<{ token: string; user: User }>) => ({
      isRestored: true,
      token: payload.token,
    }),
    /** Every slice that holds an account's data resets on this action. */
    signedOut: () => ({ isRestored: true, token: null }),
  },
});

export const { sessionRestored, signedIn, signedOut } = authSlice.actions;
