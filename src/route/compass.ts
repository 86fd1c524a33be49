const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** `bearingDegrees` is clockwise from north, in [0, 360). */
export function getCompassPoint(bearingDegrees: number): CompassPoint {
  const index = Math.round((bearingDegrees / 360) * COMPASS_POINTS.length);
  return COMPASS_POINTS[index % COMPASS_POINTS.length];
}
