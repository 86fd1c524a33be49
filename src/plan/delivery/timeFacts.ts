import { i18n } from '@/src/i18n';

import { findNextCutoff, getCutoff, getCutoffDeadlineS } from '../cutoffs';
import { createSchedule } from '../pacing/schedule';

import { createUnavailableFact, type FactInput, type FactResult } from './factResult';

type Wording = 'elapsed' | 'planDelta' | 'cutoffHere' | 'cutoffProjected' | 'cutoffCountdown';

function getFactTemplates(wording: Wording, distance?: string) {
  return {
    early: i18n.t(`delivery.fact.${wording}.early`, { distance }),
    late: i18n.t(`delivery.fact.${wording}.late`, { distance }),
    onTime: i18n.t(`delivery.fact.${wording}.onTime`, { distance }),
  };
}

export function describeElapsedTime(): FactResult {
  return { type: 'time', clock: 'race', referenceS: 0, ...getFactTemplates('elapsed') };
}

export function describePlanDelta({ plan, route, distanceM }: FactInput): FactResult {
  const schedule = createSchedule(plan, route);
  if (!schedule) return createUnavailableFact('goal_time');
  const referenceS = Math.round(schedule.getElapsedAt(distanceM));
  return { type: 'time', clock: 'race', referenceS, ...getFactTemplates('planDelta') };
}

/** With a goal time, the margin is projected at the planned pace; otherwise it is a countdown. */
export function describeCutoffMargin({ plan, route, distanceM, formatter }: FactInput): FactResult {
  const cutoff = findNextCutoff(plan, distanceM);
  if (!cutoff) {
    const isUnresolved = plan.cues.some(
      (cue) => cue.distanceFromStartM >= distanceM && getCutoff(cue) !== null,
    );
    return createUnavailableFact(isUnresolved ? 'start_time' : 'cutoff');
  }

  const schedule = createSchedule(plan, route);
  const cutoffM = cutoff.cue.distanceFromStartM;
  const wordingAhead = schedule ? 'cutoffProjected' : 'cutoffCountdown';
  const wording = cutoffM === distanceM ? 'cutoffHere' : wordingAhead;
  return {
    type: 'time',
    clock: 'cutoff',
    referenceS: Math.round(getCutoffDeadlineS(cutoff, schedule, distanceM)),
    ...getFactTemplates(wording, formatter.formatDistance(cutoffM)),
  };
}
