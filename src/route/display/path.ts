import simplify from 'simplify-js';

import type { Point } from '../plane';

/** No dropped point is further than this from the drawn line. */
const TOLERANCE_PX = 0.4;

export interface Size {
  readonly width: number;
  readonly height: number;
}

const roundToTenth = (value: number) => Math.round(value * 10) / 10;

/** SVG path data for a polyline in pixels. A single point becomes a dot under round line caps. */
export function buildPolylinePath(points: Point[]): string {
  const pairs = simplify(points, TOLERANCE_PX).map(
    ({ x, y }) => `${roundToTenth(x)} ${roundToTenth(y)}`,
  );
  return `M${pairs.join('L')}${pairs.length === 1 ? 'h0' : ''}`;
}

export function getSeparation(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}
