import type { Viewport } from '@/hooks/useViewport';
import type { Camera } from '@/src/route/display/camera';
import type { Size } from '@/src/route/display/path';
import type { DistanceRange } from '@/src/route/range';
import type { Route } from '@/src/route/route';

/** What every layer of the SVG map is drawn from. */
export interface Scene {
  readonly route: Route;
  readonly focusRange: DistanceRange;
  readonly viewport: Viewport<Camera>;
  readonly size: Size;
}
