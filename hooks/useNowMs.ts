import { useEffect, useState } from 'react';

import { useServices } from './useRuntime';

const REFRESH_INTERVAL_MS = 1000;

/** The clock's time, refreshed every second. */
export function useNowMs(): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(clock.getNowMs()), REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock]);

  return nowMs;
}
