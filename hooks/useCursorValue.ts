import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { RouteCursor } from '@/src/route/cursor';

/** A shared value that follows `cursor` through `derive` without rendering the component. */
export function useCursorValue<Value>(
  cursor: RouteCursor,
  derive: (distanceM: number) => Value,
): SharedValue<Value> {
  const value = useSharedValue(derive(cursor.state.getState().distanceM));

  useEffect(() => {
    const updateValue = () => value.set(derive(cursor.state.getState().distanceM));
    updateValue();
    return cursor.state.subscribe(updateValue);
  }, [cursor, derive, value]);

  return value;
}
