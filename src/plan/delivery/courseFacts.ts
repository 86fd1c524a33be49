import { i18n } from '@/src/i18n';
import { findClimbs } from '@/src/route/climbs';
import { getElevationAt, getElevationChange } from '@/src/route/elevation';
import { interpolateSeries } from '@/src/route/math';
import { memoizeByRoute } from '@/src/route/route';

import { getTotalIntake } from '../fuel/intake';

import {
  createTextFact,
  createUnavailableFact,
  type FactInput,
  type FactResult,
} from './factResult';

/** A position this close to a climb's bottom or top counts as being there. */
const CLIMB_TOLERANCE_M = 50;
const MIN_REPORTED_ASCENT_M = 10;
const MAX_GAP_FRACTION = 0.2;

/** For each point, the distance from the start that has no elevation data. */
const getCumulativeGapsM = memoizeByRoute(({ eleM, cumDistM }) => {
  const cumGapM = new Float64Array(eleM.length);
  for (let index = 1; index < eleM.length; index++) {
    const isGap = Number.isNaN(eleM[index] - eleM[index - 1]);
    cumGapM[index] = cumGapM[index - 1] + (isGap ? cumDistM[index] - cumDistM[index - 1] : 0);
  }
  return cumGapM;
});

/** Whether enough of the route up to `toM` has elevation to make a claim about all of it. */
function hasElevationAhead({ route, distanceM }: FactInput, toM = route.distanceM): boolean {
  const getGapM = (atM: number) =>
    interpolateSeries(route.cumDistM, getCumulativeGapsM(route), atM);
  const gapM = getGapM(toM) - getGapM(distanceM);
  return gapM <= MAX_GAP_FRACTION * (toM - distanceM);
}

export function describeDistanceDone({ distanceM, formatter }: FactInput): FactResult {
  const distance = formatter.formatDistance(distanceM);
  return createTextFact(i18n.t('delivery.fact.distanceDone', { distance }));
}

export function describeDistanceToGo({ route, distanceM, formatter }: FactInput): FactResult {
  const distance = formatter.formatProximity(route.distanceM - distanceM);
  return createTextFact(i18n.t('delivery.fact.distanceToGo', { distance }));
}

export function describeNextCue({ plan, distanceM, formatter }: FactInput): FactResult {
  const nextCue = plan.cues.find((cue) => cue.distanceFromStartM > distanceM);
  if (!nextCue) return createUnavailableFact('later_cue');
  const distance = formatter.formatProximity(nextCue.distanceFromStartM - distanceM);
  return createTextFact(i18n.t('delivery.fact.nextCue', { title: nextCue.title, distance }));
}

/** After the last aid station, the finish takes the place of the next one. */
export function describeNextAidStation(input: FactInput): FactResult {
  const { plan, route, distanceM, formatter } = input;
  const stations = plan.cues.filter(({ kind }) => kind === 'aid_station');
  if (stations.length === 0) return createUnavailableFact('aid_station');

  const station = stations.find((cue) => cue.distanceFromStartM > distanceM);
  const targetM = station?.distanceFromStartM ?? route.distanceM;
  const leg = i18n.t(station ? 'delivery.fact.nextAid' : 'delivery.fact.finish', {
    distance: formatter.formatProximity(targetM - distanceM),
  });
  const { ascentM } = getElevationChange(route, distanceM, targetM);
  if (ascentM < MIN_REPORTED_ASCENT_M || !hasElevationAhead(input, targetM)) {
    return createTextFact(leg);
  }
  const ascent = formatter.formatLength(ascentM);
  return createTextFact(i18n.t('delivery.fact.legWithAscent', { leg, ascent }));
}

export function describeClimbAhead(input: FactInput): FactResult {
  const { route, distanceM, formatter } = input;
  const climb = findClimbs(route).find(({ toM }) => toM - distanceM > CLIMB_TOLERANCE_M);
  if (!climb) {
    return hasElevationAhead(input)
      ? createTextFact(i18n.t('delivery.fact.climb.none'))
      : createUnavailableFact('elevation');
  }

  const approachM = climb.fromM - distanceM;
  const describeClimb = (stage: 'ahead' | 'here' | 'remaining', gainM: number, lengthM: number) =>
    createTextFact(
      i18n.t(`delivery.fact.climb.${stage}`, {
        distance: formatter.formatProximity(approachM),
        gain: formatter.formatLength(gainM),
        length: formatter.formatProximity(lengthM),
      }),
    );

  if (approachM > CLIMB_TOLERANCE_M) return describeClimb('ahead', climb.gainM, climb.lengthM);
  if (approachM >= -CLIMB_TOLERANCE_M) return describeClimb('here', climb.gainM, climb.lengthM);
  const elevationM = getElevationAt(route, distanceM);
  if (elevationM === null) return createUnavailableFact('elevation');
  const remainingGainM = Math.max(0, climb.topElevationM - elevationM);
  return describeClimb('remaining', remainingGainM, climb.toM - distanceM);
}

export function describeAscentLeft(input: FactInput): FactResult {
  if (!hasElevationAhead(input)) return createUnavailableFact('elevation');
  const { route, distanceM, formatter } = input;
  const ascent = formatter.formatLength(getElevationChange(route, distanceM).ascentM);
  return createTextFact(i18n.t('delivery.fact.ascentLeft', { ascent }));
}

/** Includes the cue's own carbohydrate. */
export function describeCarbohydrateTotal({ plan, distanceM, formatter }: FactInput): FactResult {
  const cuesSoFar = plan.cues.filter((cue) => cue.distanceFromStartM <= distanceM);
  const quantity = formatter.formatQuantity(getTotalIntake(cuesSoFar).carbohydrateG, 'g');
  return createTextFact(i18n.t('delivery.fact.carbohydrateTotal', { quantity }));
}
