import type { ReactNode } from 'react';
import { useNow } from '@/hooks/use_now';

/** The time until `deadline` as `m:ss`. It goes inside a text, so that only it renders every second. */
export function Countdown({ deadline }: { deadline: string }): ReactNode {
  const secondCount = Math.max(0, Math.floor((Date.parse(deadline) - useNow(1_000).getTime()) / 1000));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
