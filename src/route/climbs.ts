import { getElevationAt } from './elevation';
import { clamp } from './math';
import { memoizeByRoute, type Route } from './route';

const SAMPLE_SPACING_M = 50;
/** Ground gentler than this counts as level, so a climb excludes its run-up and its plateau. */
const LEVEL_GRADE = 0.02;
/** A climb continues across a dip of up to this fraction of its height so far, within the bounds. */
const DIP_TOLERANCE = { fraction: 0.15, minM: 10, maxM: 60 };

export const MIN_CLIMB_GAIN_M = 20;
export const MIN_CLIMB_GRADE = 0.03;
/** Of the route's largest gain. A hill that matters on a city course is noise in the mountains. */
const MIN_RELATIVE_GAIN = 0.05;

export interface Climb {
  /** Distances from the start of the route. */
  readonly fromM: number;
  readonly toM: number;
  readonly lengthM: number;
  /** Top elevation minus bottom elevation. */
  readonly gainM: number;
  /** Average rise over run. */
  readonly grade: number;
  readonly topElevationM: number;
}

interface Sample {
  readonly distanceM: number;
  readonly elevationM: number;
}

/** Evenly spaced samples of the profile, split into sections at elevation gaps. */
function sampleSections(route: Route): Sample[][] {
  const intervalCount = Math.ceil(route.distanceM / SAMPLE_SPACING_M);
  const sections: Sample[][] = [[]];
  for (let index = 0; index <= intervalCount; index++) {
    const distanceM = Math.min(index * SAMPLE_SPACING_M, route.distanceM);
    const elevationM = getElevationAt(route, distanceM);
    if (elevationM === null) sections.push([]);
    else sections[sections.length - 1].push({ distanceM, elevationM });
  }
  return sections.filter((samples) => samples.length > 1);
}

/** Height of `to` above a line that rises from `from` at LEVEL_GRADE. */
function getExcessRiseM(from: Sample, to: Sample): number {
  return to.elevationM - from.elevationM - LEVEL_GRADE * (to.distanceM - from.distanceM);
}

function createClimb(bottom: Sample, top: Sample): Climb {
  const lengthM = top.distanceM - bottom.distanceM;
  const gainM = top.elevationM - bottom.elevationM;
  return {
    fromM: bottom.distanceM,
    toM: top.distanceM,
    lengthM,
    gainM,
    grade: gainM / lengthM,
    topElevationM: top.elevationM,
  };
}

/** Index of the top of the rise that begins at `bottomIndex`, or `bottomIndex` if there is none. */
function findTopIndex(samples: readonly Sample[], bottomIndex: number): number {
  const { fraction, minM, maxM } = DIP_TOLERANCE;
  let topIndex = bottomIndex;
  let topRiseM = 0;
  for (let index = bottomIndex + 1; index < samples.length; index++) {
    const riseM = getExcessRiseM(samples[bottomIndex], samples[index]);
    if (riseM <= 0 || topRiseM - riseM > clamp(topRiseM * fraction, minM, maxM)) break;
    if (riseM > topRiseM) {
      topIndex = index;
      topRiseM = riseM;
    }
  }
  return topIndex;
}

function findRises(samples: readonly Sample[]): Climb[] {
  const rises: Climb[] = [];
  let bottomIndex = 0;
  while (bottomIndex < samples.length) {
    const topIndex = findTopIndex(samples, bottomIndex);
    if (topIndex > bottomIndex) rises.push(createClimb(samples[bottomIndex], samples[topIndex]));
    bottomIndex = topIndex + 1;
  }
  return rises;
}

/** The route's climbs in course order. They never overlap, and none spans an elevation gap. */
export const findClimbs = memoizeByRoute((route): readonly Climb[] => {
  const rises = sampleSections(route)
    .flatMap(findRises)
    .filter(({ grade }) => grade >= MIN_CLIMB_GRADE);
  const maxGainM = rises.reduce((maxM, { gainM }) => Math.max(maxM, gainM), 0);
  const minGainM = Math.max(MIN_CLIMB_GAIN_M, maxGainM * MIN_RELATIVE_GAIN);
  return rises.filter(({ gainM }) => gainM >= minGainM);
});
