import { createCue } from '@/src/plan/cue';
import { createDefaultContent } from '@/src/plan/cueDefaults';
import { createPlan } from '@/src/plan/plan';
import { offsetCoordinate } from '@/src/route/geo';
import { createRoute } from '@/src/route/route';

export const ORIGIN = { lat: 46, lon: 7 };

/** Builds a route from `[eastM, northM, eleM?]` offsets relative to `origin`. */
export function buildRoute(offsets, origin = ORIGIN) {
  const points = offsets.map(([eastM, northM]) => offsetCoordinate(origin, eastM, northM));
  return createRoute({
    lat: Float64Array.from(points, (point) => point.lat),
    lon: Float64Array.from(points, (point) => point.lon),
    eleM: Float64Array.from(offsets, ([, , eleM]) => eleM ?? NaN),
  });
}

/** Builds a route due north. `getElevationM` maps the distance from the start to an elevation. */
export function buildStraightRoute(
  lengthM,
  { spacingM = 10, getElevationM = (_distanceM) => 100 } = {},
) {
  const segmentCount = Math.ceil(lengthM / spacingM);
  return buildRoute(
    Array.from({ length: segmentCount + 1 }, (_, index) => {
      const distanceM = (index * lengthM) / segmentCount;
      return [0, distanceM, getElevationM(distanceM)];
    }),
  );
}

/** Builds a cue with its kind's defaults. `overrides.action` is merged into the default action. */
export function buildCue(route, distanceM, { kind = 'drink', action = {}, ...overrides } = {}) {
  const content = createDefaultContent(kind, 50);
  return {
    ...createCue(`cue-${distanceM}`, content, route, distanceM),
    title: `Cue at ${distanceM}`,
    action: content.action && { ...content.action, ...action },
    ...overrides,
  };
}

export function buildPlan(route, overrides = {}) {
  const fields = {
    id: 'plan-1',
    routeId: 'route-1',
    name: 'Test Race',
    activity: 'road_run',
    createdAt: '2027-01-01T08:00:00.000Z',
  };
  return { ...createPlan(fields, route), ...overrides };
}
