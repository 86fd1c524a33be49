import type { Cue } from '../cue';
import type { Plan } from '../plan';
import type { UnitSystem } from '../settings';
import { getDistanceUnitM } from '../units/conversion';

/** The middle of the range, rounded to a whole kilometer or mile if that stays inside it. */
function getRoundMidpointM(fromM: number, toM: number, units: UnitSystem): number {
  const unitM = getDistanceUnitM(units);
  const midpointM = (fromM + toM) / 2;
  return toM - fromM > 2 * unitM ? Math.round(midpointM / unitM) * unitM : midpointM;
}

/** The initial position of a cue that is added from a list: inside the longest stretch without one. */
export function suggestCueDistanceM(plan: Plan, units: UnitSystem): number {
  const boundsM = [0, ...plan.cues.map((cue) => cue.distanceFromStartM), plan.distanceM];
  const gapsM = boundsM.slice(1).map((toM, index) => toM - boundsM[index]);
  const gapIndex = gapsM.indexOf(Math.max(...gapsM));
  return getRoundMidpointM(boundsM[gapIndex], boundsM[gapIndex + 1], units);
}

/** The initial position of a copy of `cue`: between it and the next cue. */
export function suggestCopyDistanceM(plan: Plan, cue: Cue, units: UnitSystem): number {
  const fromM = cue.distanceFromStartM;
  const nextCue = plan.cues.find(({ distanceFromStartM }) => distanceFromStartM > fromM);
  return getRoundMidpointM(fromM, nextCue?.distanceFromStartM ?? plan.distanceM, units);
}
