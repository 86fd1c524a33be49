import { getBearingDegrees, offsetCoordinate, RADIANS_PER_DEGREE } from '@/src/route/geo';
import { clamp } from '@/src/route/math';
import { getPositionAt } from '@/src/route/route';
import type { LocationFix } from '@/src/services/location';

import type { GpsState } from './state';
import { getTrackDistanceM, getTrackDurationS, type Track } from './track';

const MAX_LATERAL_OFFSET_M = 300;
const MIN_ACCURACY_M = 5;
const WEAK_ACCURACY_M = 90;
const BEARING_WINDOW_M = 200;

/** The automatic speed-up covers the remaining distance to the next cue in this real time. */
const APPROACH_TIME_S = 2.5;
/** Meters per real second near a cue: slow enough to read its reminder and its card. */
const MIN_APPARENT_SPEED_MPS = 30;
const SLOW_DISTANCE_AFTER_CUE_M = 250;
const MAX_SPEED_UP = 5000;
const RECORDING_SPEED_UP = 30;

const getMeanSpeedMps = (track: Track) => track.route.distanceM / getTrackDurationS(track);

export function getSpeedUp(track: Track, state: GpsState): number {
  if (!state.isMoving) return 1;
  if (state.speedUp !== 'auto') return state.speedUp;
  if (!track.cueDistancesM) return RECORDING_SPEED_UP;

  const distanceM = getTrackDistanceM(track, state.trackTimeS);
  const targetM =
    track.cueDistancesM.find((cueM) => cueM + SLOW_DISTANCE_AFTER_CUE_M > distanceM) ??
    track.route.distanceM;
  const remainingM = state.lateralOffsetM > 0 ? 0 : targetM - distanceM;
  const apparentSpeedMps = Math.max(MIN_APPARENT_SPEED_MPS, remainingM / APPROACH_TIME_S);
  return clamp(apparentSpeedMps / getMeanSpeedMps(track), 1, MAX_SPEED_UP);
}

/** Moves the athlete for `durationS`: sideways during a detour, otherwise along the track. */
export function moveAthlete(track: Track, state: GpsState, durationS: number): GpsState {
  if (!state.isMoving) return state;
  if (state.isLeavingCourse || state.lateralOffsetM > 0) {
    const stepM = getMeanSpeedMps(track) * durationS * (state.isLeavingCourse ? 1 : -1);
    const lateralOffsetM = clamp(state.lateralOffsetM + stepM, 0, MAX_LATERAL_OFFSET_M);
    return { ...state, lateralOffsetM };
  }
  const trackTimeS = Math.min(state.trackTimeS + durationS, getTrackDurationS(track));
  return { ...state, trackTimeS, isMoving: trackTimeS < getTrackDurationS(track) };
}

export function createFix(track: Track, state: GpsState, timeMs: number): LocationFix {
  const { route } = track;
  const distanceM = getTrackDistanceM(track, state.trackTimeS);
  const bearingRadians =
    getBearingDegrees(
      getPositionAt(route, distanceM - BEARING_WINDOW_M / 2),
      getPositionAt(route, distanceM + BEARING_WINDOW_M / 2),
    ) * RADIANS_PER_DEGREE;
  const sampleErrorM = () => state.noiseM * (Math.random() - Math.random());
  const coordinate = offsetCoordinate(
    getPositionAt(route, distanceM),
    state.lateralOffsetM * Math.cos(bearingRadians) + sampleErrorM(),
    -state.lateralOffsetM * Math.sin(bearingRadians) + sampleErrorM(),
  );
  const accuracyM =
    state.signal === 'weak' ? WEAK_ACCURACY_M : Math.max(MIN_ACCURACY_M, state.noiseM);
  return { ...coordinate, timeMs, accuracyM };
}
