import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/src/route/display/path';

/** The last non-empty size of the view that receives `onLayout`; null before its first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    const hasChanged = width !== size?.width || height !== size.height;
    if (width > 0 && height > 0 && hasChanged) setSize({ width, height });
  }

  return { size, onLayout };
}
