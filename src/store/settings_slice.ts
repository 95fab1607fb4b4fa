import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_ACCENT, type AccentName } from '@/constants/theme';

export type ThemeMode = 'system' | 'light' | 'dark';

/** Preferences of the device. They outlast a sign-out. */
interface SettingsState {
  themeMode: ThemeMode;
  accent: AccentName;
}

const initialState: SettingsState = { themeMode: 'system', accent: DEFAULT_ACCENT };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<SettingsState>>) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
