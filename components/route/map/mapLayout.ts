import {
  type Camera,
  getPlanePoint,
  getVisibleBounds,
  isInBounds,
} from '@/src/route/display/camera';
import { listFlags } from '@/src/route/display/flags';
import { placeMapMarks } from '@/src/route/display/mapMarks';
import type { Size } from '@/src/route/display/path';
import { groupPins } from '@/src/route/display/pinGroups';
import type { DistanceRange } from '@/src/route/range';
import type { Route } from '@/src/route/route';
import type { PinnedCue } from '@/src/services/routeMap';

export const MAP_PIN_SIZE = 28;
export const DRAGGABLE_PIN_SIZE = 32;
export const ROUTE_LINE_WIDTH = 4;
/** Points north from the origin. */
export const ARROW_PATH = 'M0 -5L4.5 4L0 2L-4.5 4Z';
const PIN_SPACING_PX = 32;

interface MapContent {
  readonly route: Route;
  readonly cues: readonly PinnedCue[];
  readonly focusRange: DistanceRange;
  /** A kilometer or a mile. */
  readonly unitM: number;
}

/** The pins, flags, distance labels and arrows that either map shows for `camera`. */
export function layOutMap(
  { route, cues, focusRange, unitM }: MapContent,
  camera: Camera,
  size: Size,
) {
  const bounds = getVisibleBounds(camera, size);
  const groups = groupPins(
    cues,
    (cue) => getPlanePoint(route, cue.distanceFromStartM),
    PIN_SPACING_PX * camera.metersPerPixel,
  ).filter(({ point }) => isInBounds(bounds, point));
  const pinPoints = groups.map((group) => group.point);
  const flags = listFlags(route, camera.metersPerPixel, pinPoints);
  const obstacles = [...pinPoints, ...flags.map((flag) => getPlanePoint(route, flag.distanceM))];

  return { groups, flags, ...placeMapMarks(route, camera, size, { unitM, focusRange, obstacles }) };
}
