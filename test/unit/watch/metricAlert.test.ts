import { BOUND_LIMITS, metricAlertSchema, METRICS } from '@/src/plan/metricAlert';
import { getMetricAvailability } from '@/src/watch/metricAlert/availability';
import { createMetricAlertFormSchema, getInitialFormValues } from '@/src/watch/metricAlert/form';
import { describeMetricAlert, getMetricNotation } from '@/src/watch/metricAlert/notation';
import { buildConnection } from '@/test/fakes/scriptedWatchLink';

function parseForm(metric, low, high, units = 'metric') {
  const { bounds } = getInitialFormValues({ metricAlert: null }, METRICS, units);
  return createMetricAlertFormSchema('cycle', units).safeParse({
    metric,
    bounds: { ...bounds, [metric]: { low, high } },
  });
}

describe('available metrics', () => {
  const connectionWith = (activity, metrics) =>
    buildConnection({ supportedMetrics: { [activity]: metrics } });

  test.each([
    ['road_run', ['heart_rate', 'pace', 'cadence']],
    ['trail_run', ['heart_rate', 'pace', 'cadence']],
    ['hike', ['heart_rate', 'pace']],
    ['cycle', ['heart_rate', 'speed', 'power', 'cadence']],
  ])('fit the activity %s', (activity, expectedMetrics) => {
    const { metrics } = getMetricAvailability(activity, connectionWith(activity, METRICS));

    expect(metrics).toEqual(expectedMetrics);
  });

  test('exclude those that the watch does not report', () => {
    const { metrics } = getMetricAvailability('hike', connectionWith('hike', ['heart_rate']));

    expect(metrics).toEqual(['heart_rate']);
  });

  test.each([
    ['unpaired', { status: 'unpaired' }],
    ['no_report', { ...buildConnection(), report: null }],
    ['no_metrics', connectionWith('hike', ['power'])],
  ])('are none when the reason is %s', (reason, connection) => {
    expect(getMetricAvailability('hike', connection)).toEqual({ isAvailable: false, reason });
  });
});

describe('the form', () => {
  test.each([
    ['pace', 'metric', '4:30', 270],
    ['pace', 'imperial', '8:00', 298.258],
    ['pace', 'metric', '8:00 min/mi', 298.258],
    ['speed', 'metric', '28,8', 8],
    ['speed', 'imperial', '20', 8.941],
    ['heart_rate', 'metric', ' 140 BPM', 140],
    ['power', 'imperial', '200w', 200],
    ['cadence', 'metric', '85 rpm', 85],
  ])('stores %s in %s units typed as "%s" as %d', (metric, units, text, expectedBound) => {
    expect(parseForm(metric, text, '', units).data).toEqual({
      metric,
      low: expect.closeTo(expectedBound, 3),
      high: null,
    });
  });

  test.each([
    ['power', '250', '200', 'high', 'Low must be less than high.'],
    ['power', '200', '200', 'high', 'Low must be less than high.'],
    ['pace', '5:00', '4:30', 'high', 'Low must be less than high: put the faster pace first.'],
    ['power', '', ' ', 'high', 'Enter a low, a high or both.'],
    ['heart_rate', '1400', '150', 'low', 'Enter 40 to 230 bpm.'],
    ['pace', '4:30', '500', 'high', 'Enter 1:30 to 40:00 min/km.'],
  ])('rejects %s from "%s" to "%s" at the %s field', (metric, low, high, fieldName, message) => {
    expect(parseForm(metric, low, high).error.issues).toMatchObject([
      { path: ['bounds', metric, fieldName], message },
    ]);
  });

  describe.each(['metric', 'imperial'])('in %s units', (units) => {
    test.each(METRICS)('accepts the limits that it states for %s', (metric) => {
      const { formatBound } = getMetricNotation(metric, 'cycle', units);
      const { min, max } = BOUND_LIMITS[metric];

      expect(parseForm(metric, formatBound(min), formatBound(max), units).error).toBeUndefined();
    });
  });

  test('shows a stored pace per mile in imperial units', () => {
    const plan = { activity: 'hike', metricAlert: { metric: 'pace', low: 300, high: null } };

    expect(getInitialFormValues(plan, ['heart_rate', 'pace'], 'imperial')).toMatchObject({
      metric: 'pace',
      bounds: { pace: { low: '8:03', high: '' } },
    });
  });
});

test.each([
  ['Heart rate under 160 bpm', 'hike', { metric: 'heart_rate', low: null, high: 160 }],
  ['Cadence over 170 spm', 'road_run', { metric: 'cadence', low: 170, high: null }],
  ['Cadence 85–95 rpm', 'cycle', { metric: 'cadence', low: 85, high: 95 }],
  ['Pace faster than 5:00 min/km', 'road_run', { metric: 'pace', low: null, high: 300 }],
  ['Speed 28.8–36 km/h', 'cycle', { metric: 'speed', low: 8, high: 10 }],
])('describes an alert as "%s"', (expectedText, activity, range) => {
  expect(describeMetricAlert(range, activity, 'metric')).toBe(expectedText);
});

test.each([
  { low: 250, high: 200 },
  { low: null, high: null },
  { low: 200, high: 1e9 },
])('the stored schema rejects a power alert of %j', (bounds) => {
  expect(metricAlertSchema.safeParse({ id: 'a', metric: 'power', ...bounds }).success).toBe(false);
});
