import { buildStraightRoute } from '@/test/support/builders';
import { buildOutAndBack } from '@/test/support/routeShapes';
import { buildWaypoint } from '@/test/support/waypoints';

import { getButton, selectPlanMenuItem } from './support/app';
import { expect, test } from './support/fixtures';
import { buildFillerCues, expectStoredCues, openPlanTool } from './support/planning';

const ROUTE = buildStraightRoute(10_000);
const WAYPOINTS = [
  buildWaypoint('Chapel', 8000),
  buildWaypoint('Car park', 6000, { eastM: 600 }),
  buildWaypoint('Old Mill', 2000, { type: 'Aid Station', eastM: 30 }),
];

const getCheckbox = (page, name) => page.getByRole('checkbox', { name });

async function openWaypoints(page, overrides = {}) {
  await openPlanTool(page, 'Waypoints', ROUTE, { waypoints: WAYPOINTS, ...overrides });
}

test('waypoints are listed in course order with their kind and offset', async ({ page }) => {
  await openWaypoints(page);

  await expect(getCheckbox(page, / km$/)).toContainText([
    /Old Mill\s*Aid station · 30 m off the line/,
    /Car park\s*Note · 600 m off the line/,
    /Chapel\s*Note · on the line/,
  ]);
});

test('a far-off waypoint starts unchecked', async ({ page }) => {
  await openWaypoints(page);

  await expect(getCheckbox(page, 'Old Mill')).toBeChecked();
  await expect(getCheckbox(page, 'Car park')).not.toBeChecked();
});

test('the checked waypoints become cues', async ({ page }) => {
  await openWaypoints(page);
  await getCheckbox(page, 'Car park').tap();
  await getCheckbox(page, 'Chapel').tap();
  await getButton(page, 'Add 2 cues').tap();

  await expectStoredCues(page, ['Old Mill at 2000 m', 'Car park at 6000 m']);
});

test('a kind chip unchecks every waypoint of its kind', async ({ page }) => {
  await openWaypoints(page);
  await getCheckbox(page, 'Note (2)').tap();
  await getButton(page, 'Add 1 cue').tap();

  await expectStoredCues(page, ['Old Mill at 2000 m']);
});

test('each pass of an out-and-back is chosen separately', async ({ page }) => {
  await openPlanTool(page, 'Waypoints', buildOutAndBack(10_500), {
    waypoints: [buildWaypoint('Water', 3000)],
  });
  await expect(getCheckbox(page, 'Water, 18.0 km, way back')).toBeChecked();
  await getCheckbox(page, 'Water, 3.0 km, way out').tap();
  await getButton(page, 'Add 1 cue').tap();

  await expectStoredCues(page, ['Water at 18000 m']);
});

test('added waypoints are not suggested again', async ({ page }) => {
  await openWaypoints(page);
  await getButton(page, 'Add 2 cues').tap();
  await selectPlanMenuItem(page, 'Waypoints');

  await expect(getCheckbox(page, 'Old Mill')).toContainText('already a cue');
  await expect(getButton(page, 'Add cues')).toBeDisabled();
});

test('a double tap adds the cues once', async ({ page }) => {
  await openWaypoints(page);
  await getButton(page, 'Add 2 cues').evaluate((button) => {
    button.click();
    button.click();
  });

  await expect(getButton(page, 'Plan menu')).toBeVisible();
  await expectStoredCues(page, ['Old Mill at 2000 m', 'Chapel at 8000 m']);
});

test('the list says beforehand how many waypoints fit', async ({ page }) => {
  await openWaypoints(page, { cues: buildFillerCues(ROUTE, 99) });

  await expect(page.getByText('so only 1 of these fits')).toBeVisible();
  await expect(getCheckbox(page, 'Old Mill')).toBeChecked();
  await expect(getCheckbox(page, 'Chapel')).toBeDisabled();
});

test('a file without waypoints leads to adding an aid station', async ({ page }) => {
  await openWaypoints(page, { waypoints: [] });
  await getButton(page, 'Add an aid station').tap();

  await expect(page.getByRole('radio', { name: 'Aid station' })).toBeChecked();
});
