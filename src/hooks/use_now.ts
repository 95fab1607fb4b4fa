import { useEffect, useMemo, useState } from 'react';
import { useAppSelector } from './use_app_store';

/** The server's time, updated every `intervalMs`. */
export function useNow(intervalMs = 30_000): Date {
  const clockOffsetMs = useAppSelector((state) => state.account.clockOffsetMs);
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return useMemo(() => new Date(deviceTimeMs + clockOffsetMs), [deviceTimeMs, clockOffsetMs]);
}
