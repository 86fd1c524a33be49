import { z } from 'zod';

import { i18n } from '@/src/i18n';

import { aidStationActionSchema } from '../cueAction';
import { MAX_GOAL_TIME_S, type Plan, planSchema } from '../plan';
import { formatHoursMinutesSeconds, type Formatter } from '../units/format';
import { formatExactDuration, formatMinutesInput } from '../units/formatInput';
import {
  acceptValue,
  createOptionalParsedSchema,
  type ParseResult,
  rejectText,
} from '../units/parseResult';
import { parseMinutes, parsePlausibleDuration } from '../units/parseTime';

import { applyCommonStop, getCommonStopS, type Goal } from './goal';
import { getPaceNotation } from './pace';
import { getMinMovingTimeS, getStoppedTimeS } from './schedule';

/** The two readings of "22:30" differ by this factor, so at most one of them is in range. */
const MOVING_TIME_RANGE_FACTOR = 60;

const basisSchema = z.enum(['time', 'pace']);

export type GoalFormValues = z.input<ReturnType<typeof createGoalFormSchema>>;

/** The finish time in seconds. A pace is the average while moving, so the stops are added to it. */
function parseGoalTime(
  text: string,
  basis: z.infer<typeof basisSchema>,
  { activity, cues, distanceM }: Plan,
  formatter: Formatter,
): ParseResult {
  const stoppedTimeS = getStoppedTimeS(cues, distanceM);
  const minMovingTimeS = getMinMovingTimeS(activity, distanceM);
  const maxMovingTimeS = minMovingTimeS * MOVING_TIME_RANGE_FACTOR;
  const maxTimeS = Math.min(MAX_GOAL_TIME_S, stoppedTimeS + maxMovingTimeS);
  const result =
    basis === 'time'
      ? parsePlausibleDuration(text, maxTimeS)
      : getPaceNotation(activity, formatter.units).parse(text);
  if (!result.isValid) return result;
  if (result.value === 0) return rejectText(i18n.t('goal.error.zero'));

  const timeS = Math.round(
    basis === 'time' ? result.value : stoppedTimeS + distanceM / result.value,
  );
  const values = {
    time: formatExactDuration(timeS, formatter),
    stops: formatExactDuration(stoppedTimeS, formatter),
    distance: formatter.formatDistance(distanceM),
  };
  if (timeS > maxTimeS) return rejectText(i18n.t('goal.error.tooSlow', values));
  if (timeS < minMovingTimeS) return rejectText(i18n.t('goal.error.tooFast', values));
  if (timeS < minMovingTimeS + stoppedTimeS)
    return rejectText(i18n.t('goal.error.stopsTooLong', values));
  return acceptValue(timeS);
}

export function getGoalFormValues(plan: Plan): GoalFormValues {
  const stopS = getCommonStopS(plan);
  return {
    basis: 'time',
    goal: plan.goalTimeS === null ? '' : formatHoursMinutesSeconds(plan.goalTimeS),
    stop: stopS ? formatMinutesInput(stopS) : '',
    startLocalTime: plan.startLocalTime,
  };
}

/** `goal` holds a finish time or a pace, according to `basis`. Blank text removes the goal. */
export function createGoalFormSchema(plan: Plan, formatter: Formatter) {
  const blankStopS = getCommonStopS(plan) === null ? null : 0;
  return z
    .object({
      basis: basisSchema,
      goal: z.string().trim(),
      stop: createOptionalParsedSchema(parseMinutes).refine(
        (stopS) => aidStationActionSchema.shape.plannedStopS.nullable().safeParse(stopS).success,
        i18n.t('goal.error.stopTooLong'),
      ),
      startLocalTime: planSchema.shape.startLocalTime,
    })
    .transform(({ basis, goal, stop, startLocalTime }, context): Goal => {
      const stopS = stop ?? blankStopS;
      if (goal === '') return { goalTimeS: null, stopS, startLocalTime };

      const result = parseGoalTime(goal, basis, applyCommonStop(plan, stopS), formatter);
      if (result.isValid) return { goalTimeS: result.value, stopS, startLocalTime };
      context.addIssue({ code: 'custom', path: ['goal'], message: result.message });
      return z.NEVER;
    });
}
