import { useIsFocused } from 'expo-router';

const REFRESH_INTERVAL_MS = 60_000;

/** The options of a query of stories. They expire without an event, so it is repeated while its screen is shown. */
export function useExpiryRefresh(): { pollingInterval: number } {
  return { pollingInterval: useIsFocused() ? REFRESH_INTERVAL_MS : 0 };
}
