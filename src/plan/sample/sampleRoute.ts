import { offsetCoordinate } from '@/src/route/geo';
import { createRoute, type Route } from '@/src/route/route';

const LENGTH_M = 21_100;
const POINT_COUNT = 1400;
const CENTER = { lat: 47.87, lon: 7.86 };
const VALLEY_ELEVATION_M = 410;

/** Sine terms as [cycles per lap, amplitude, phase]. Whole cycles close the loop. */
type Harmonics = readonly (readonly [number, number, number])[];

/** Relative to the loop's radius: low frequencies shape the valleys, high ones the bends. */
const RADIUS_HARMONICS: Harmonics = [
  [2, 0.2, 0.7],
  [3, 0.15, 3.6],
  [5, 0.08, 1.2],
  [9, 0.04, 4.1],
  [17, 0.02, 0.3],
  [37, 0.009, 2.2],
  [83, 0.003, 5],
];
const ANGLE_HARMONICS: Harmonics = [
  [7, 0.05, 1.9],
  [13, 0.03, 0.4],
  [29, 0.014, 3.3],
  [61, 0.005, 1],
];
const ELEVATION_HARMONICS_M: Harmonics = [
  [7, 14, 0.5],
  [16, 8, 2.4],
  [41, 2.5, 1.1],
];

/** Gaussian summits. `center` and `width` are fractions of the lap. */
const SUMMITS = [
  { center: 0.33, width: 0.15, heightM: 570 },
  { center: 0.72, width: 0.1, heightM: 400 },
];

function sumHarmonics(harmonics: Harmonics, lapFraction: number): number {
  return harmonics.reduce(
    (sum, [cycles, amplitude, phase]) =>
      sum + amplitude * Math.sin(2 * Math.PI * cycles * lapFraction + phase),
    0,
  );
}

function computeElevationM(lapFraction: number): number {
  return SUMMITS.reduce(
    (sumM, { center, width, heightM }) =>
      sumM + heightM * Math.exp(-(((lapFraction - center) / width) ** 2)),
    VALLEY_ELEVATION_M + sumHarmonics(ELEVATION_HARMONICS_M, lapFraction),
  );
}

function createLoop(meanRadiusM: number): Route {
  const lapFractions = Array.from({ length: POINT_COUNT }, (_, index) => index / (POINT_COUNT - 1));
  const points = lapFractions.map((lapFraction) => {
    const radiusM = meanRadiusM * (1 + sumHarmonics(RADIUS_HARMONICS, lapFraction));
    const angle = 2 * Math.PI * lapFraction + sumHarmonics(ANGLE_HARMONICS, lapFraction);
    return offsetCoordinate(CENTER, -radiusM * Math.sin(angle), -radiusM * Math.cos(angle));
  });
  return createRoute({
    lat: Float64Array.from(points, (point) => point.lat),
    lon: Float64Array.from(points, (point) => point.lon),
    eleM: Float64Array.from(lapFractions, computeElevationM),
  });
}

/** A fictional trail half marathon: one loop over two summits. */
export function createSampleRoute(): Route {
  const trialRadiusM = LENGTH_M / (2 * Math.PI);
  return createLoop((trialRadiusM * LENGTH_M) / createLoop(trialRadiusM).distanceM);
}
