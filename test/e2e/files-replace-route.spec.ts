import { buildCue, buildRoute, buildStraightRoute } from '@/test/support/builders';
import { buildGpx } from '@/test/support/gpx';

import {
  getButton,
  getText,
  openSeededPlan,
  readStoredPlans,
  selectPlanMenuItem,
  setDiskFull,
} from './support/app';
import { chooseFile, readFileNames } from './support/files';
import { expect, test } from './support/fixtures';

const OLD_ROUTE = buildStraightRoute(8000, { spacingM: 1000 });
const DETOUR = buildRoute([
  [0, 0],
  [0, 2000],
  [500, 2000],
  [500, 4000],
  [0, 4000],
  [0, 8000],
]);
const CUES = [
  buildCue(OLD_ROUTE, 1000, { title: 'Sip' }),
  buildCue(OLD_ROUTE, 3000, { title: 'Ford', kind: 'hazard' }),
  buildCue(OLD_ROUTE, 6000, { title: 'Bottle' }),
];

async function chooseNewRoute(page, content = buildGpx(DETOUR)) {
  const plan = await openSeededPlan(page, OLD_ROUTE, { cues: CUES });
  await selectPlanMenuItem(page, 'Replace route');
  await chooseFile(page, 'Choose new GPX', content);
  return plan;
}

async function readCuePositions(page) {
  await expect(getButton(page, 'Plan menu')).toBeVisible();
  const [{ cues }] = await readStoredPlans(page);
  return cues.map((cue) => `${cue.title} ${(cue.distanceFromStartM / 1000).toFixed(1)}`);
}

test('the review shows what changes, and saves nothing yet', async ({ page }) => {
  const plan = await chooseNewRoute(page);

  await expect(getText(page, 'The new route is 1.0 km longer.')).toBeVisible();
  await expect(getText(page, '1 cue no longer fits')).toBeVisible();
  await expect(getText(page, '6.00 km → 7.00 km')).toBeVisible();
  await expect(getText(page, '1 cue unchanged')).toBeVisible();
  expect(await readStoredPlans(page)).toEqual([plan]);
});

test('a cue that no longer fits is removed after confirmation', async ({ page }) => {
  await chooseNewRoute(page);
  await getButton(page, 'Use this route').tap();
  await getButton(page, 'Replace and remove').tap();

  expect(await readCuePositions(page)).toEqual(['Sip 1.0', 'Bottle 7.0']);
});

test('a cue that no longer fits can be kept', async ({ page }) => {
  await chooseNewRoute(page);
  await page.getByRole('switch', { name: 'Keep “Ford”' }).tap();
  await getButton(page, 'Use this route').tap();

  expect(await readCuePositions(page)).toEqual(['Sip 1.0', 'Ford 3.0', 'Bottle 7.0']);
});

test("the editor shows the new route, and the old route's files are gone", async ({ page }) => {
  const { routeId } = await chooseNewRoute(page, buildGpx(buildStraightRoute(9500)));
  await getButton(page, 'Use this route').tap();

  await expect(getButton(page, 'Plan menu')).toBeVisible();
  await expect(getText(page, '9.5 km')).toBeVisible();
  expect(await readFileNames(page)).toEqual(Array(2).fill(expect.not.stringContaining(routeId)));
});

test('an invalid file leaves the plan as it was', async ({ page }) => {
  const plan = await chooseNewRoute(page, 'Race notes');

  await expect(getText(page, 'Not a valid GPX file')).toBeVisible();
  expect(await readStoredPlans(page)).toEqual([plan]);
});

test('a full disk leaves the plan as it was', async ({ page }) => {
  const plan = await chooseNewRoute(page, buildGpx(buildStraightRoute(9500)));
  await setDiskFull(page, true);
  await getButton(page, 'Use this route').tap();

  await expect(page.getByText("Couldn't save")).toBeVisible();
  expect(await readStoredPlans(page)).toEqual([plan]);
});
