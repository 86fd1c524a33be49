import {
  createFormatter,
  formatGrade,
  formatHoursMinutes,
  formatHoursMinutesSeconds,
} from '@/src/plan/units/format';

test.each([
  ['formatDistance', 42_195, '42.2 km', '26.2 mi'],
  ['formatLength', 2410, '2,410 m', '7,907 ft'],
  ['formatLength', -0.1, '0 m', '0 ft'],
  ['formatProximity', 187, '190 m', '610 ft'],
  ['formatProximity', 996, '1.0 km', '0.6 mi'],
  ['formatVolume', 500, '500 ml', '17 fl oz'],
])('%s(%d) is %s or %s', (methodName, value, expectedMetric, expectedImperial) => {
  expect(createFormatter('metric')[methodName](value)).toBe(expectedMetric);
  expect(createFormatter('imperial')[methodName](value)).toBe(expectedImperial);
});

test.each([
  [45, '45 s'],
  [59.7, '1 min'],
  [3590, '1 h'],
  [6300, '1 h 45 min'],
])('formatDuration(%d) is %s', (durationS, expected) => {
  expect(createFormatter('metric').formatDuration(durationS)).toBe(expected);
});

test.each([
  [1000, '1 kilometre'],
  [7500, '7.5 kilometres'],
])('the name style spells %d m as %s', (distanceM, expected) => {
  expect(createFormatter('metric', 'name').formatDistance(distanceM)).toBe(expected);
});

test.each([
  [0.14, '+14%'],
  [-0.05, '-5%'],
  [-0.001, '0%'],
])('formatGrade(%d) is %s', (grade, expected) => {
  expect(formatGrade(grade)).toBe(expected);
});

test('formatHoursMinutes carries rounded minutes into the hours', () => {
  expect(formatHoursMinutes(7190)).toBe('2:00');
});

test('formatHoursMinutesSeconds does not wrap at 24 hours', () => {
  expect(formatHoursMinutesSeconds(100 * 3600 + 119)).toBe('100:01:59');
});
