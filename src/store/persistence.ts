import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, type MigrationManifest } from 'redux-persist';

/**
 * Keeps a slice in AsyncStorage. Its stored format is version 1, or the highest key of `migrations`:
 * a release that changes the format adds the migration to the next version.
 */
export function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  migrations: MigrationManifest = {},
): Reducer<State> {
  const config = {
    key: slice.name,
    keyPrefix: 'tuckin.',
    storage: AsyncStorage,
    version: Math.max(1, ...Object.keys(migrations).map(Number)),
    migrate: createMigrate(migrations),
    // With a timeout, a slow read would be treated as empty and the stored slice overwritten.
    timeout: 0,
  };
  return persistReducer(config, slice.reducer) as Reducer;
}
