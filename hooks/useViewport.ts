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

/** Starts at `defaultValue`, and returns to it whenever its fields change. */
export function useViewport<Value extends Record<string, number>>(
  defaultValue: Value,
): Viewport<Value> {
  const live = useSharedValue(defaultValue);
  const [drawn, setDrawn] = useState(defaultValue);
  const [target, setTarget] = useState<Value | null>(null);
  const [previousDefault, setPreviousDefault] = useState(defaultValue);

  function animateTo(value: Value) {
    setDrawn(value);
    // The copy restarts the animation when a gesture has moved away from the same target.
    setTarget({ ...value });
  }

  if (!shallow(defaultValue, previousDefault)) {
    setPreviousDefault(defaultValue);
    animateTo(defaultValue);
  }

  useEffect(() => {
    if (target) live.set(withTiming(target, { duration: ANIMATION_DURATION_MS }));
  }, [live, target]);

  return { drawn, live, animateTo, commitGesture: setDrawn };
}
