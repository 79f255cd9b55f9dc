import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useServerClockStore } from '@/store/server-clock-store';

/** Returns the server's time, and renders again every `intervalMs`: call it in the smallest component that needs it. */
export function useNow(intervalMs = 15_000): Date {
  const offsetMs = useServerClockStore((state) => state.offsetMs);
  const [phoneTimeMs, setPhoneTimeMs] = useState(Date.now);

  useEffect(() => {
    const updateTime = (): void => setPhoneTimeMs(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    // Timers are suspended in the background.
    const unsubscribeFromFocus = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribeFromFocus();
    };
  }, [intervalMs]);

  return useMemo(() => new Date(phoneTimeMs + offsetMs), [phoneTimeMs, offsetMs]);
}
