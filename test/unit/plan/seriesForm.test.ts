import { createSeriesFormSchema, getSeriesFormValues } from '@/src/plan/series/seriesForm';
import { createFormatter } from '@/src/plan/units/format';

const COURSE_DISTANCE_M = 42_195;

function parseForm(values, units = 'metric') {
  const schema = createSeriesFormSchema(COURSE_DISTANCE_M, createFormatter(units));
  return schema.safeParse({
    ...getSeriesFormValues(undefined, COURSE_DISTANCE_M, units),
    ...values,
  });
}

test('defaults to every 5 km over the whole course', () => {
  expect(parseForm({}).data).toEqual({
    interval: { type: 'distance', distanceM: 5000 },
    fromM: 0,
    toM: COURSE_DISTANCE_M,
    avoidsSteepGrades: false,
  });
});

test('defaults to every 3 miles under imperial units', () => {
  expect(parseForm({}, 'imperial').data.interval.distanceM).toBeCloseTo(4828.032);
});

test('reads the displayed course length as the finish', () => {
  expect(parseForm({ to: '42.2' }).data.toM).toBe(COURSE_DISTANCE_M);
});

test('ignores the text of the inactive interval field', () => {
  const { data } = parseForm({ intervalType: 'time', distance: 'x', duration: '1h15' });
  expect(data.interval).toEqual({ type: 'time', durationS: 4500 });
});

test('round-trips a stored rule', () => {
  const rule = {
    interval: { type: 'time', durationS: 1350 },
    fromM: 1250,
    toM: 38_000,
    avoidsSteepGrades: true,
  };
  expect(parseForm(getSeriesFormValues(rule, COURSE_DISTANCE_M, 'metric')).data).toEqual(rule);
});

test.each([
  [{ distance: '0' }, 'distance', 'Use 0.1 km or more.'],
  [{ intervalType: 'time', duration: '10 s' }, 'duration', 'Use 1 min or more.'],
  [{ to: '50' }, 'to', 'The course ends at 42.2 km.'],
  [{ from: '20', to: '10' }, 'to', 'This must be after From.'],
])('rejects %j at field %s', (values, fieldName, message) => {
  expect(parseForm(values).error.issues).toMatchObject([{ path: [fieldName], message }]);
});
