import { type ElevationChange, getElevationChange } from '@/src/route/elevation';
import type { Route } from '@/src/route/route';

import type { Cue, CueKind } from '../cue';
import { getPlannedMarginS, resolveCueCutoff } from '../cutoffs';
import { createSchedule } from '../pacing/schedule';
import { formatPlannedTimeOfDay } from '../pacing/startTime';
import { isCrowdedBy } from '../placing';
import type { Plan } from '../plan';

export interface TimelinePoint {
  readonly distanceM: number;
  /** Planned arrival. Null without a goal time. */
  readonly elapsedS: number | null;
  readonly timeOfDay: string | null;
}

export interface TimelineLeg extends ElevationChange {
  readonly distanceM: number;
  /** Null without a goal time. */
  readonly movingTimeS: number | null;
}

interface TimelineArrival extends TimelinePoint {
  /** From the previous listed cue, or from the start. */
  readonly leg: TimelineLeg;
}

export interface TimelineEntry extends TimelineArrival {
  readonly cue: Cue;
  /** Negative if the planned arrival misses the cue's cutoff. Null if either is unknown. */
  readonly cutoffMarginS: number | null;
  /** The previous listed cue is so close that both fire together. */
  readonly isCrowded: boolean;
}

interface Timeline {
  readonly start: TimelinePoint;
  readonly entries: readonly TimelineEntry[];
  readonly finish: TimelineArrival;
}

/** With `kindFilter`, legs span the cues that it hides: aid station to aid station, for example. */
export function buildTimeline(plan: Plan, route: Route, kindFilter: CueKind | null): Timeline {
  const schedule = createSchedule(plan, route);
  const cues = plan.cues.filter(({ kind }) => kindFilter === null || kind === kindFilter);

  function createArrival(previousCue: Cue | undefined, toM: number): TimelineArrival {
    const fromM = previousCue?.distanceFromStartM ?? 0;
    const elapsedS = schedule && schedule.getElapsedAt(toM);
    return {
      distanceM: toM,
      elapsedS,
      timeOfDay: elapsedS === null ? null : formatPlannedTimeOfDay(plan, elapsedS),
      leg: {
        ...getElevationChange(route, fromM, toM),
        distanceM: toM - fromM,
        movingTimeS: schedule && schedule.getMovingTimeBetween(fromM, toM),
      },
    };
  }

  return {
    start: { distanceM: 0, elapsedS: null, timeOfDay: formatPlannedTimeOfDay(plan, 0) },
    entries: cues.map((cue, index) => {
      const previousCue: Cue | undefined = cues[index - 1];
      const arrival = createArrival(previousCue, cue.distanceFromStartM);
      const cutoff = resolveCueCutoff(cue, plan);
      return {
        ...arrival,
        cue,
        cutoffMarginS: cutoff && schedule && getPlannedMarginS(cutoff, schedule),
        isCrowded: previousCue !== undefined && isCrowdedBy(previousCue, cue.distanceFromStartM),
      };
    }),
    finish: createArrival(cues.at(-1), route.distanceM),
  };
}
