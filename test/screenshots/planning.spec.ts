import { getButton, getTextbox, openTab, selectPlanMenuItem } from '@/test/e2e/support/app';
import { test } from '@/test/e2e/support/fixtures';
import { HILLY_ROUTE, openPlanTool, openTimeline, setStartTime } from '@/test/e2e/support/planning';
import { buildCue, buildStraightRoute } from '@/test/support/builders';
import { buildWaypoint } from '@/test/support/waypoints';

import { captureScreen } from './capture';

const LONG_TITLE = 'Refuge of the Upper Valley, eastern door';

const buildAidStation = (distanceM, title, cutoffS) =>
  buildCue(HILLY_ROUTE, distanceM, {
    kind: 'aid_station',
    title,
    action: { plannedStopS: 180, cutoff: { type: 'elapsed', elapsedS: cutoffS } },
  });

const RACE = {
  activity: 'trail_run',
  goalTimeS: 9900,
  startLocalTime: '2027-06-11T22:30',
  cues: [
    buildCue(HILLY_ROUTE, 1800, { kind: 'nutrition', title: 'Gel 1', action: { item: 'gel' } }),
    buildAidStation(6000, 'Col hut', 5400),
    buildCue(HILLY_ROUTE, 8200, { kind: 'hazard', title: 'Loose rock' }),
    buildAidStation(13_600, LONG_TITLE, 5400),
  ],
};

test('empty timeline', async ({ page }) => {
  await openTimeline(page, HILLY_ROUTE);
  await captureScreen(page, 'timeline-empty');
});

test('timeline', async ({ page }) => {
  await openTimeline(page, HILLY_ROUTE, RACE);
  await captureScreen(page, 'timeline');
  await getButton(page, `Actions for ${LONG_TITLE}`).tap();
  await captureScreen(page, 'timeline-actions');
});

test('goal', async ({ page }) => {
  await openPlanTool(page, 'Goal time', HILLY_ROUTE, { activity: 'trail_run', cues: RACE.cues });
  await captureScreen(page, 'goal-empty');
  await getTextbox(page, 'Finish time').fill('2.45');
  await setStartTime(page, '2027-06-11', '22:30');
  await captureScreen(page, 'goal-error');
  await getTextbox(page, 'Finish time').fill('2h45');
  await captureScreen(page, 'goal');
});

test('series', async ({ page }) => {
  await openPlanTool(page, 'Add a series', HILLY_ROUTE, { cues: RACE.cues });
  await captureScreen(page, 'series');
  await getTextbox(page, 'Every').fill('0,2');
  await captureScreen(page, 'series-over-limit');
  await page.getByRole('radio', { name: 'Time' }).tap();
  await captureScreen(page, 'series-needs-goal');
});

test('timeline foot', async ({ page }) => {
  await openPlanTool(page, 'Add a series', HILLY_ROUTE);
  await getButton(page, 'Add 4 cues').tap();
  await openTab(page, 'Cues (4)');
  await getButton(page, 'Fuel summary').scrollIntoViewIfNeeded();
  await captureScreen(page, 'timeline-foot');
});

test('waypoints', async ({ page }) => {
  const waypoints = [
    buildWaypoint('Water', 3000),
    buildWaypoint(`${LONG_TITLE} by the glacier`, 6000, { type: 'Aid station', eastM: 40 }),
    buildWaypoint('Road crossing', 9500),
    buildWaypoint('Car park', 12_000, { eastM: 1400 }),
  ];
  await openPlanTool(page, 'Waypoints', HILLY_ROUTE, { waypoints });
  await captureScreen(page, 'waypoints');
});

test('climbs', async ({ page }) => {
  await openPlanTool(page, 'Climbs', HILLY_ROUTE, RACE);
  await captureScreen(page, 'climbs');
});

test('course without waypoints or climbs', async ({ page }) => {
  await openPlanTool(page, 'Waypoints', buildStraightRoute(5000));
  await captureScreen(page, 'waypoints-empty');
  await getButton(page, 'Back').tap();
  await selectPlanMenuItem(page, 'Climbs');
  await captureScreen(page, 'climbs-empty');
});
