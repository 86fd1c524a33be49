import { offsetCoordinate } from '@/src/route/geo';
import { getPositionAt } from '@/src/route/route';

/** Builds a fix without its `timeMs`. `delayMs` is the time since the previous fix. */
export function buildScriptedFix(
  route,
  distanceM,
  { eastM = 0, accuracyM = 5, delayMs = 1000 } = {},
) {
  return { ...offsetCoordinate(getPositionAt(route, distanceM), eastM, 0), accuracyM, delayMs };
}

/** Builds evenly spaced scripted fixes from `fromM` to `toM`, both included. */
export function buildScriptedFixes(
  route,
  fromM,
  toM,
  { speedMps = 4, spacingM = 20, ...fixOptions } = {},
) {
  const stepCount = Math.max(1, Math.ceil(Math.abs(toM - fromM) / spacingM));
  const stepM = (toM - fromM) / stepCount;
  const stepMs = Math.round((Math.abs(stepM) / speedMps) * 1000);
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    buildScriptedFix(route, fromM + index * stepM, {
      ...fixOptions,
      delayMs: index === 0 ? 1000 : stepMs,
    }),
  );
}
