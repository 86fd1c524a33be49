import { findCrowdedCue, resolveCueTarget } from '@/src/plan/placing';
import {
  describePlannedTime,
  describeTerrain,
  formatPosition,
  parsePosition,
} from '@/src/plan/positionText';
import { createFormatter } from '@/src/plan/units/format';
import { buildCue, buildPlan, buildStraightRoute } from '@/test/support/builders';

const route = buildStraightRoute(21_076, { spacingM: 100 });
const metric = createFormatter('metric');

test.each([
  [5009.9, true],
  [4990.1, true],
  [5.01 * 1000, false],
])('findCrowdedCue for %d m beside a cue at 5,000 m is %s', (distanceM, expected) => {
  expect(findCrowdedCue([buildCue(route, 5000)], [{ id: 'new', distanceM }]) !== undefined).toBe(
    expected,
  );
});

test('resolveCueTarget finds nothing for a deleted cue', () => {
  expect(resolveCueTarget({ cueId: 'deleted' }, [buildCue(route, 5000)], 50)).toBeNull();
});

test.each([
  [10_000, '10.0 km'],
  [10_050, '10.05 km'],
  [18_097, '18.1 km'],
])('formatPosition shows %d m as %s', (distanceM, expected) => {
  expect(formatPosition(distanceM, metric)).toBe(expected);
});

describe('parsePosition', () => {
  test.each(['21.1', '21.08 km', '13.1 mi'])(
    'reads the displayed length "%s" as the finish',
    (text) => {
      expect(parsePosition(text, route, metric)).toEqual({ isValid: true, value: route.distanceM });
    },
  );

  test('reads its own two-decimal text for the finish', () => {
    const shorter = buildStraightRoute(21_047, { spacingM: 100 });
    expect(parsePosition('21.05 km', shorter, metric)).toEqual({
      isValid: true,
      value: shorter.distanceM,
    });
  });

  test('names the length when the distance is past the finish', () => {
    expect(parsePosition('21.2', route, metric)).toEqual({
      isValid: false,
      message: 'The course ends at 21.1 km.',
    });
  });
});

test('describeTerrain says so inside an elevation gap', () => {
  expect(describeTerrain(buildStraightRoute(1000, { getElevationM: () => NaN }), 500, metric)).toBe(
    'No altitude',
  );
});

test('describePlannedTime adds the time of day when the plan has a start', () => {
  const plan = buildPlan(route, { goalTimeS: 7200, startLocalTime: '2027-06-12T09:30' });
  expect(describePlannedTime(plan, route, route.distanceM / 2)).toBe('about 1:00 (10:30)');
});
