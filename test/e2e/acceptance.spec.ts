import { createSampleRoute } from '@/src/plan/sample/sampleRoute';
import { buildCue, buildRoute } from '@/test/support/builders';
import { buildGpx } from '@/test/support/gpx';

import { readNotificationTitles } from './support/alerts';
import {
  getButton,
  getText,
  getTextbox,
  openSeededPlan,
  openTab,
  readStoredPlans,
  seedPlan,
  seedSamplePlan,
} from './support/app';
import { chooseFile, importGpx, readFileNames } from './support/files';
import { expect, test } from './support/fixtures';
import {
  confirmReadiness,
  emitFixAt,
  getHeading,
  setPermissions,
  startGuidance,
} from './support/guidance';
import {
  getCenter,
  getMap,
  getProfile,
  getProfilePins,
  locateOnMap,
  locateOnProfile,
  saveCue,
  tapProfileAt,
} from './support/placing';
import { swipeLeft } from './support/touch';

const route = createSampleRoute();
const gpx = buildGpx(route, { name: 'Half Marathon' });

test('1. Empty start', async ({ page }) => {
  await expect(getText(page, 'No plans yet')).toBeVisible();
  await expect(getButton(page, 'Import GPX')).toBeVisible();
});

test('2. Valid import', async ({ page }) => {
  await importGpx(page, gpx);

  const [plan] = await readStoredPlans(page);
  expect(Math.abs(plan.distanceM - 21_000)).toBeLessThanOrEqual(200);
  await expect(getText(page, '21.1 km')).toBeVisible();
  await expect(getMap(page)).toBeVisible();
  await expect(getProfile(page)).toBeVisible();
});

test('3. Invalid file', async ({ page }) => {
  await chooseFile(page, 'Import GPX', 'Shopping list: gels, socks', 'notes.gpx');

  await expect(getText(page, 'Not a valid GPX file')).toBeVisible();
  expect(await readStoredPlans(page)).toEqual([]);
});

test('4. Add a cue', async ({ page }) => {
  await openSeededPlan(page, route);
  await tapProfileAt(page, 10_000);
  await saveCue(page, { kind: 'Drink', title: 'Bottle' });

  const mapPin = await getCenter(getButton(getMap(page), 'Drink: Bottle, 10.0 km'));
  const expectedOnMap = await locateOnMap(page, route, 10_000);
  expect(Math.hypot(mapPin.x - expectedOnMap.x, mapPin.y - expectedOnMap.y)).toBeLessThan(2);
  const profilePin = await getCenter(getProfilePins(page));
  expect(Math.abs(profilePin.x - (await locateOnProfile(page, 10_000)).x)).toBeLessThan(2);

  await openTab(page, 'Cues (1)');
  await expect(getText(page, 'Bottle')).toBeVisible();
});

test('5. Title required', async ({ page }) => {
  await openSeededPlan(page, route, { cues: [buildCue(route, 10_000, { title: 'Bottle' })] });
  await getProfilePins(page).tap();
  await getTextbox(page, 'Title').clear();

  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('9. Out-and-back course', async ({ page }) => {
  const outAndBack = buildRoute([
    [0, 0],
    [0, 10_500],
    [0, 0],
  ]);
  const cues = [
    buildCue(outAndBack, 3000, { title: 'Way out' }),
    buildCue(outAndBack, 18_000, { title: 'Way back' }),
  ];
  await startGuidance(page, await seedPlan(page, outAndBack, { cues }));
  await emitFixAt(page, outAndBack, 3000);

  expect(await readNotificationTitles(page)).toEqual(['Drink: Way out']);
});

test('10. Permission denied', async ({ page }) => {
  await setPermissions(page, { promptAnswer: 'denied' });
  await openSeededPlan(page, route);
  await getButton(page, 'Start guidance').tap();

  await expect(getText(page, 'Location is off for Cueline')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('11. Offline map', async ({ page, context }) => {
  const { plan } = await seedSamplePlan(page);
  await context.setOffline(true);
  await getButton(page, plan.name).tap();

  await expect(getMap(page).locator('path[stroke="#4facfe"]').first()).toBeVisible();
  await expect(getButton(getMap(page), 'Nutrition: Gel 1, 3.2 km')).toBeVisible();
  await expect(getProfile(page)).toBeVisible();
  await expect(getProfilePins(page)).toHaveCount(plan.cues.length);
});

test('12. Delete a plan', async ({ page }) => {
  await importGpx(page, gpx);
  await getButton(page, 'Back').tap();
  expect(await readFileNames(page)).toContainEqual(expect.stringMatching(/\.gpx$/));

  await swipeLeft(page, getButton(page, 'Half Marathon'));
  await getButton(page, 'Delete Half Marathon').tap();
  await getButton(page.getByRole('dialog'), 'Delete').tap();

  await expect(getText(page, 'No plans yet')).toBeVisible();
  expect(await readFileNames(page)).toEqual([]);
});

test('a cue placed on an imported course fires once while the simulator runs it', async ({
  page,
}) => {
  test.slow();
  await importGpx(page, gpx);
  await tapProfileAt(page, 10_000);
  await saveCue(page, { kind: 'Drink', title: 'Bottle' });
  await getButton(page, 'Start guidance').tap();
  await confirmReadiness(page);

  await expect(getHeading(page, 'Finished')).toBeVisible({ timeout: 200_000 });
  const titles = await readNotificationTitles(page);
  expect(titles.filter((title) => title.includes('Bottle'))).toEqual(['Drink: Bottle']);
});
