import type { Viewport } from '@/hooks/useViewport';
import type { ElevationRange } from '@/src/route/display/profile';
import { type DistanceRange, getRangeFraction } from '@/src/route/range';
import type { Route } from '@/src/route/route';

/** From the top, a profile has the lane of pins, the plot and the distance axis. */
export const PIN_LANE_HEIGHT = 36;
export const PIN_CENTER_Y = 18;
export const AXIS_HEIGHT = 22;

/** What every layer of a profile is drawn from. `width` and `height` exclude the lane and axes. */
export interface Plot {
  readonly route: Route;
  readonly viewport: Viewport<DistanceRange>;
  readonly elevationRange: ElevationRange | null;
  readonly width: number;
  readonly height: number;
}

/** Moves a view to `distanceM` and `y`, and hides it while that is outside the plot. */
export function getPlacementStyle(
  range: DistanceRange,
  width: number,
  distanceM: number,
  y: number,
) {
  'worklet';
  const x = getRangeFraction(range, distanceM) * width;
  return {
    opacity: x >= -1 && x <= width + 1 ? 1 : 0,
    transform: [{ translateX: x }, { translateY: y }],
  };
}
