import { getDistanceM } from '@/src/route/geo';
import { getPositionAt, type Route } from '@/src/route/route';

import { createCandidate, MAX_OFFSET_M, scanPasses } from './candidates';
import { getOffsetCost, getTransitionCost } from './costs';
import { getElapsedS } from './fixes';
import type { Hypothesis, TimedCoordinate, Tracker } from './state';

const UPDATE_DISTANCE_M = 15;
const UNMATCHED_UPDATE_INTERVAL_S = 10;
const DEPARTURE_COST = 6;
const UNMATCHED_COST = 3;
const RIVAL_COST = 0.3;
const SAME_PASS_RANGE_M = 40;
const SAME_PASS_BEAM = 3;
const MAX_COST = 40;
const MAX_HYPOTHESIS_COUNT = 16;
const AMBIGUITY_MARGIN = 2;
const SPEED_MEMORY_S = 150;
const MIN_MOVING_SPEED_MPS = 0.3;

const GRID_SPACING_M = 5;
const GRID_RANGE_M = 30;

export function getLearnedSpeedMps({ movingDistanceM, movingDurationS }: Tracker): number | null {
  return movingDurationS > 0 ? movingDistanceM / movingDurationS : null;
}

function isSamePass(a: Hypothesis, b: Hypothesis): boolean {
  return Math.abs(a.distanceM - b.distanceM) <= SAME_PASS_RANGE_M;
}

export function isAmbiguous([best, ...others]: readonly Hypothesis[]): boolean {
  return others.some((other) => other.cost < AMBIGUITY_MARGIN && !isSamePass(best, other));
}

function pruneHypotheses(hypotheses: Hypothesis[]): Hypothesis[] {
  const sorted = hypotheses.sort((a, b) => a.cost - b.cost);
  const kept: Hypothesis[] = [];
  for (const hypothesis of sorted) {
    const cost = hypothesis.cost - sorted[0].cost;
    if (cost > MAX_COST || kept.length === MAX_HYPOTHESIS_COUNT) break;
    const isDominated = kept.some(
      (other) =>
        other.isMatched === hypothesis.isMatched &&
        isSamePass(other, hypothesis) &&
        cost - other.cost >= (other.isMatched ? SAME_PASS_BEAM : 0),
    );
    if (!isDominated) kept.push({ ...hypothesis, cost });
  }
  return kept;
}

export function updateTracker(
  route: Route,
  tracker: Tracker,
  fix: TimedCoordinate,
  gapS: number,
): Tracker {
  const [leader] = tracker.hypotheses;
  const displacementM = getDistanceM(tracker.anchorFix, fix);
  const predictedM = (getLearnedSpeedMps(tracker) ?? 0) * gapS;
  const elapsedS = getElapsedS(tracker.anchorFix, fix);
  const isDue =
    Math.max(displacementM, predictedM) >= UPDATE_DISTANCE_M ||
    (!leader.isMatched && elapsedS >= UNMATCHED_UPDATE_INTERVAL_S);
  if (!isDue) return tracker;
  const candidates = scanPasses(route, fix);
  for (let deltaM = -GRID_RANGE_M; deltaM <= GRID_RANGE_M; deltaM += GRID_SPACING_M) {
    const candidate = createCandidate(route, fix, leader.distanceM + deltaM);
    if (candidate.offsetM <= MAX_OFFSET_M) candidates.push(candidate);
  }
  const parents = tracker.hypotheses.map((hypothesis) => ({
    hypothesis,
    cost: hypothesis.cost + (isSamePass(leader, hypothesis) ? 0 : RIVAL_COST),
  }));
  const matched = candidates.map((candidate) => {
    let bestParent = leader;
    let bestCost = Infinity;
    for (const parent of parents) {
      if (parent.cost >= bestCost) continue;
      const directM = parent.hypothesis.isMatched
        ? displacementM
        : getDistanceM(
            getPositionAt(route, parent.hypothesis.distanceM),
            getPositionAt(route, candidate.distanceM),
          );
      const cost =
        parent.cost +
        getTransitionCost(parent.hypothesis, candidate.distanceM, directM, predictedM);
      if (cost < bestCost) {
        bestCost = cost;
        bestParent = parent.hypothesis;
      }
    }
    return {
      distanceM: candidate.distanceM,
      cost: bestCost + getOffsetCost(candidate.offsetM),
      minDistanceM: Math.min(bestParent.minDistanceM, candidate.distanceM),
      maxDistanceM: Math.max(bestParent.maxDistanceM, candidate.distanceM),
      isMatched: true,
    };
  });
  const unmatched = parents.map(({ hypothesis, cost }) => ({
    ...hypothesis,
    cost: cost + (leader.isMatched ? DEPARTURE_COST : UNMATCHED_COST),
    isMatched: false,
  }));
  const hypotheses = pruneHypotheses([...matched, ...unmatched]);

  let { movingDistanceM, movingDurationS } = tracker;
  const advanceM = hypotheses[0].distanceM - leader.distanceM;
  if (leader.isMatched && advanceM / elapsedS >= MIN_MOVING_SPEED_MPS) {
    const decay = Math.exp(-elapsedS / SPEED_MEMORY_S);
    movingDistanceM =
      decay * movingDistanceM + Math.min(advanceM, 2 * Math.max(displacementM, predictedM));
    movingDurationS = decay * movingDurationS + elapsedS;
  }
  return { hypotheses, anchorFix: fix, movingDistanceM, movingDurationS };
}
