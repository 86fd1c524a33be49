import { z } from 'zod';

import { i18n } from '@/src/i18n';

import { parsePosition } from '../positionText';
import type { UnitSystem } from '../settings';
import { METERS_PER_UNIT } from '../units/conversion';
import type { Formatter } from '../units/format';
import { formatDistanceInput, formatMinutesInput } from '../units/formatInput';
import { parseDistance } from '../units/parse';
import { createOptionalParsedSchema, createParsedSchema } from '../units/parseResult';
import { parseMinutes } from '../units/parseTime';

import { MIN_SERIES_SPACING_M, type SeriesRule } from './seriesLayout';

const DEFAULT_INTERVAL_M = { metric: 5 * METERS_PER_UNIT.km, imperial: 3 * METERS_PER_UNIT.mi };
const DEFAULT_INTERVAL_S = 20 * 60;
const MIN_INTERVAL_S = 60;

/** Both interval fields are filled, so switching the interval type loses no text. */
export function getSeriesFormValues(
  rule: SeriesRule | undefined,
  courseDistanceM: number,
  units: UnitSystem,
) {
  const { interval, fromM = 0, toM = courseDistanceM, avoidsSteepGrades = false } = rule ?? {};
  return {
    intervalType: interval?.type ?? 'distance',
    distance: formatDistanceInput(
      interval?.type === 'distance' ? interval.distanceM : DEFAULT_INTERVAL_M[units],
      units,
    ),
    duration: formatMinutesInput(
      interval?.type === 'time' ? interval.durationS : DEFAULT_INTERVAL_S,
    ),
    from: fromM > 0 ? formatDistanceInput(fromM, units) : '',
    to: toM < courseDistanceM ? formatDistanceInput(toM, units) : '',
    avoidsSteepGrades,
  };
}

/** A blank `from` is the start of the course, and a blank `to` is its finish. */
export function createSeriesFormSchema(courseDistanceM: number, formatter: Formatter) {
  const parseInterval = (text: string) => parseDistance(text, formatter.units);
  const getMinMessage = (min: string) => i18n.t('series.error.intervalTooShort', { min });

  const boundSchema = createOptionalParsedSchema((text) =>
    parsePosition(text, { distanceM: courseDistanceM }, formatter),
  );
  const baseSchema = z.object({
    distance: z.string(),
    duration: z.string(),
    from: boundSchema,
    to: boundSchema,
    avoidsSteepGrades: z.boolean(),
  });

  return z
    .discriminatedUnion('intervalType', [
      baseSchema.extend({
        intervalType: z.literal('distance'),
        distance: createParsedSchema(parseInterval).pipe(
          z
            .number()
            .min(
              MIN_SERIES_SPACING_M,
              getMinMessage(formatter.formatDistance(MIN_SERIES_SPACING_M)),
            ),
        ),
      }),
      baseSchema.extend({
        intervalType: z.literal('time'),
        duration: createParsedSchema(parseMinutes).pipe(
          z.number().min(MIN_INTERVAL_S, getMinMessage(formatter.formatDuration(MIN_INTERVAL_S))),
        ),
      }),
    ])
    .refine(({ from, to }) => to === null || to > (from ?? 0), {
      path: ['to'],
      message: i18n.t('series.error.emptyRange'),
    })
    .transform((values): SeriesRule => ({
      interval:
        values.intervalType === 'distance'
          ? { type: 'distance', distanceM: values.distance }
          : { type: 'time', durationS: values.duration },
      fromM: values.from ?? 0,
      toM: values.to ?? courseDistanceM,
      avoidsSteepGrades: values.avoidsSteepGrades,
    }));
}
