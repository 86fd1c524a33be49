import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';

const INPUT_DELAY_MS = 600;

/**
 * A style that blocks touches briefly after mounting and after `resetKey` changes, so that the
 * second tap of a double tap does not reach a control that has just appeared under the finger.
 */
export function useInputDelay(resetKey: boolean | null = null): ViewStyle {
  const [settledKey, setSettledKey] = useState<boolean | null>();

  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledKey(resetKey), INPUT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [resetKey]);

  return { pointerEvents: settledKey === resetKey ? 'auto' : 'none' };
}
