import type { Activity, Plan } from '@/src/plan/plan';
import { interpolateSeries } from '@/src/route/math';
import { createRoute, type Route } from '@/src/route/route';

/** A route with a time for each point, along which the simulated athlete moves. */
export interface Track {
  readonly name: string;
  readonly route: Route;
  readonly timesS: Float64Array;
  /** Null for a recording, whose distances are not the plan's. */
  readonly cueDistancesM: readonly number[] | null;
}

const DEFAULT_SPEEDS_MPS: Record<Activity, number> = {
  road_run: 3.3,
  trail_run: 2.3,
  hike: 1.2,
  cycle: 7.5,
};

export function createPlanTrack(plan: Plan, route: Route): Track {
  const speedMps = plan.goalTimeS
    ? route.distanceM / plan.goalTimeS
    : DEFAULT_SPEEDS_MPS[plan.activity];
  return {
    name: plan.name,
    route,
    timesS: route.cumDistM.map((distanceM) => distanceM / speedMps),
    cueDistancesM: plan.cues.map((cue) => cue.distanceFromStartM),
  };
}

/** Returns null unless `xml` has at least two track points with a `<time>`. */
export function parseRecording(name: string, xml: string): Track | null {
  const document = new DOMParser().parseFromString(xml, 'application/xml');
  const points = Array.from(document.querySelectorAll('trkpt'), (element) => ({
    lat: Number(element.getAttribute('lat')),
    lon: Number(element.getAttribute('lon')),
    timeMs: Date.parse(element.querySelector('time')?.textContent.trim() ?? ''),
  }))
    .filter((point) => Object.values(point).every(Number.isFinite))
    .sort((a, b) => a.timeMs - b.timeMs);
  if (points.length < 2) return null;

  return {
    name,
    route: createRoute({
      lat: Float64Array.from(points, (point) => point.lat),
      lon: Float64Array.from(points, (point) => point.lon),
      eleM: new Float64Array(points.length).fill(NaN),
    }),
    timesS: Float64Array.from(points, (point) => (point.timeMs - points[0].timeMs) / 1000),
    cueDistancesM: null,
  };
}

export function getTrackDistanceM({ route, timesS }: Track, trackTimeS: number): number {
  return interpolateSeries(timesS, route.cumDistM, trackTimeS);
}

export function getTrackTimeS({ route, timesS }: Track, distanceM: number): number {
  return interpolateSeries(route.cumDistM, timesS, distanceM);
}

export function getTrackDurationS({ timesS }: Track): number {
  return timesS[timesS.length - 1];
}
