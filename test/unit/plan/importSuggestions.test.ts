import { suggestActivity, suggestPlanName } from '@/src/plan/import/suggestions';
import { buildStraightRoute } from '@/test/support/builders';

test.each([
  ['Ridge\n  Race', 'course.gpx', 'Ridge Race'],
  ['', 'Ridge Race.GPX', 'Ridge Race'],
  ['', 'Ridge 21.1.gpx.xml', 'Ridge 21.1'],
  ['', 'Cre\u0302te.gpx', 'Crête'],
  ['x'.repeat(70), 'course.gpx', 'x'.repeat(60)],
])('the name %j in the file %j suggests %j', (name, fileName, expectedName) => {
  expect(suggestPlanName({ name, fileName })).toBe(expectedName);
});

test.each([
  ['Ride', 0, 'cycle'],
  ['mountain_biking', 0.05, 'cycle'],
  ['hiking', 0, 'hike'],
  ['trail_running', 0, 'trail_run'],
  ['running', 0, 'road_run'],
  ['', 0.01, 'road_run'],
  ['', 0.05, 'trail_run'],
])('the type %j at grade %d suggests %s', (activityType, grade, expectedActivity) => {
  const route = buildStraightRoute(2000, { getElevationM: (distanceM) => distanceM * grade });
  expect(suggestActivity({ activityType, route })).toBe(expectedActivity);
});
