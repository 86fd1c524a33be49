import { useEffect, useState } from 'react';

import { useIsInBackground } from './useIsInBackground';
import { useServices } from './useRuntime';

const REFRESH_INTERVAL_MS = 1000;

/** The clock's time, refreshed every second while the app is visible. */
export function useNowMs(): number {
  const { clock } = useServices();
  const isInBackground = useIsInBackground();
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useEffect(() => {
    if (isInBackground) return;
    const refreshTime = () => setNowMs(clock.getNowMs());
    const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    refreshTime();
    return () => clearInterval(intervalId);
  }, [clock, isInBackground]);

  return nowMs;
}
