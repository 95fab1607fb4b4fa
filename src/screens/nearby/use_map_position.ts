import { getForegroundPermissionsAsync } from 'expo-location';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useIsAppActive } from '@/hooks/use_is_app_active';
import { requestCurrentPosition, type PositionResult } from '@/lib/device/location';

const REFRESH_INTERVAL_MS = 5 * 60_000;

/** `unrequested` means that the system may still ask for the permission. */
export type MapPositionState = PositionResult | { status: 'locating' | 'unrequested' };

async function readPositionWithoutPrompt(): Promise<MapPositionState> {
  const permission = await getForegroundPermissionsAsync().catch(() => undefined);
  if (permission?.granted) return requestCurrentPosition();
  return { status: permission?.status === 'denied' ? 'denied' : 'unrequested' };
}

/** The device's position while the screen is shown. Only `requestPosition` makes the system ask for permission. */
export function useMapPosition(): { positionState: MapPositionState; requestPosition: () => Promise<PositionResult> } {
  const [positionState, setPositionState] = useState<MapPositionState>({ status: 'locating' });
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isFocused || !isAppActive) return;
    const refreshPosition = (): void => void readPositionWithoutPrompt().then(setPositionState);
    refreshPosition();
    const timer = setInterval(refreshPosition, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isFocused, isAppActive]);

  async function requestPosition(): Promise<PositionResult> {
    if (positionState.status !== 'found') setPositionState({ status: 'locating' });
    const result = await requestCurrentPosition();
    setPositionState(result);
    return result;
  }

  return { positionState, requestPosition };
}
