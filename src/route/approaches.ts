import type { Coordinate } from './geo';
import { clamp } from './math';
import { createPlane, type IndexRange, type Plane, projectCoordinate } from './plane';
import { getPoint, type Route } from './route';

/** Two legs this close are the same road or trail, drawn or recorded twice. */
export const SAME_PATH_WIDTH_M = 25;

/** A local minimum of the distance between the line and a target coordinate. */
export interface Approach {
  readonly distanceFromStartM: number;
  /** Distance between the line and the target. */
  readonly offsetM: number;
}

/** Distance from the origin of `plane` to the route point at `index`. */
export function getPointOffsetM(route: Route, index: number, plane: Plane): number {
  const { x, y } = projectCoordinate(plane, getPoint(route, index));
  return Math.sqrt(x * x + y * y);
}

/** Every approach to `target` within `range`, in course order. There is at least one. */
export function findApproaches(route: Route, target: Coordinate, range: IndexRange): Approach[] {
  const { cumDistM } = route;
  const plane = createPlane(target);
  const approaches: Approach[] = [];
  let start = projectCoordinate(plane, getPoint(route, range.firstIndex));
  let isApproaching = true;

  for (let index = range.firstIndex; index < range.lastIndex; index++) {
    const end = projectCoordinate(plane, getPoint(route, index + 1));
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    if (squaredLength === 0) continue;

    const fraction = clamp(-(start.x * deltaX + start.y * deltaY) / squaredLength, 0, 1);
    if (fraction < 1 && (fraction > 0 || isApproaching)) {
      approaches.push({
        distanceFromStartM: cumDistM[index] + fraction * (cumDistM[index + 1] - cumDistM[index]),
        offsetM: Math.hypot(start.x + fraction * deltaX, start.y + fraction * deltaY),
      });
    }
    isApproaching = fraction === 1;
    start = end;
  }

  if (isApproaching) {
    const offsetM = Math.hypot(start.x, start.y);
    approaches.push({ distanceFromStartM: cumDistM[range.lastIndex], offsetM });
  }
  return approaches;
}

/** The first of `approaches` with the smallest offset. */
export function selectNearest(approaches: readonly Approach[]): Approach {
  return approaches.reduce((best, next) => (next.offsetM < best.offsetM ? next : best));
}

/** The element of `distancesM` that is closest to `referenceM`. */
export function selectClosestDistance(distancesM: readonly number[], referenceM: number): number {
  return distancesM.reduce((bestM, nextM) =>
    Math.abs(nextM - referenceM) < Math.abs(bestM - referenceM) ? nextM : bestM,
  );
}
