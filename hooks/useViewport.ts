import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import { ANIMATION_DURATION_MS } from '@/src/theme';

/**
 * What a map or a profile shows. The route is rendered once for `drawn`; gestures and animations
 * change only `live`, and the UI thread transforms that rendering by the difference.
 */
export interface Viewport<Value> {
  readonly drawn: Value;
  readonly live: SharedValue<Value>;
  readonly animateTo: (value: Value) => void;
  /** Renders again for the value that a gesture left in `live`. */
  readonly commitGesture: (value: Value) => void;
}

/** Starts at `home`, and returns to it whenever its fields change. */
export function useViewport<Value extends Record<string, number>>(home: Value): Viewport<Value> {
  const live = useSharedValue(home);
  const [drawn, setDrawn] = useState(home);
  const [target, setTarget] = useState<Value | null>(null);
  const [lastHome, setLastHome] = useState(home);

  function animateTo(value: Value) {
    setDrawn(value);
    // The copy restarts the animation when a gesture has moved away from the same target.
    setTarget({ ...value });
  }

  if (!shallow(home, lastHome)) {
    setLastHome(home);
    animateTo(home);
  }

  useEffect(() => {
    if (target) live.set(withTiming(target, { duration: ANIMATION_DURATION_MS }));
  }, [live, target]);

  return { drawn, live, animateTo, commitGesture: setDrawn };
}
