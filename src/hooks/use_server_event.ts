import { addListener, type UnsubscribeListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import type { ServerEvent } from '@/generated/api';
import { serverEventReceived } from '@/store/connection_slice';
import { useAppDispatch } from './use_app_store';

/** Calls `onEvent` with each realtime event while the component is mounted. */
export function useServerEvent(onEvent: (event: ServerEvent) => void): void {
  const dispatch = useAppDispatch();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => {
    const listener = addListener({ actionCreator: serverEventReceived, effect: ({ payload }) => handleEvent(payload) });
    // The listener middleware answers this action with the function that removes the listener.
    const removeListener = dispatch(listener) as unknown as UnsubscribeListener;
    return () => removeListener();
  }, [dispatch]);
}
