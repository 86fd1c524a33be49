import { getSpanM } from '@/src/route/range';
import { buildCue, buildStraightRoute } from '@/test/support/builders';
import { buildLaps } from '@/test/support/routeShapes';

import { getButton, getText, getTextbox, openSeededPlan, updateSettings } from './support/app';
import { expect, test } from './support/fixtures';
import {
  dragOnProfile,
  getCenter,
  getDistanceField,
  getMap,
  getMapCursor,
  getProfile,
  getProfilePins,
  locateOnMap,
  locateOnProfile,
  moveTwoFingers,
  pinchOpen,
  readProfileRange,
  saveCue,
  tapProfileAt,
  waitForMapToSettle,
} from './support/placing';

const route = buildStraightRoute(21_100, {
  spacingM: 300,
  getElevationM: (distanceM) => 100 + distanceM / 20,
});

async function expectMapCursorAt(page, { x, y }) {
  await expect
    .poll(() => getCenter(getMapCursor(page)))
    .toEqual({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
}

test('a tap near 10 km places a pin at 10.0 km on the map and the profile', async ({ page }) => {
  await openSeededPlan(page, route);
  await tapProfileAt(page, 10_130);
  await saveCue(page, { kind: 'Drink', title: 'Bottle' });
  await expect(getButton(getMap(page), 'Drink: Bottle, 10.0 km')).toBeVisible();
  await expect(getProfilePins(page)).toHaveAccessibleName('Drink: Bottle, 10.0 km');
});

test('a tap is drawn to a round mile in imperial units', async ({ page }) => {
  await updateSettings(page, { units: 'imperial' });
  await openSeededPlan(page, route);
  await tapProfileAt(page, 9750);
  await expect(getDistanceField(page)).toHaveValue('6.00 mi');
});

test('scrubbing reads out the distance, altitude and grade', async ({ page }) => {
  await openSeededPlan(page, route);
  await dragOnProfile(page, 4000, 16_000);
  await expect(getText(page, '900 m altitude · +5%')).toBeVisible();
  await expect(getButton(page, 'Add cue at 16.0 km')).toBeVisible();
});

test('scrubbing moves the dot on the map', async ({ page }) => {
  await openSeededPlan(page, route);
  await dragOnProfile(page, 4000, 16_000);
  await expectMapCursorAt(page, await locateOnMap(page, route, 16_000));
});

test('scrubbing does not draw the route again', async ({ page }) => {
  await openSeededPlan(page, route);
  await expect(getMapCursor(page)).toBeVisible();
  await expect(getProfile(page)).toBeVisible();
  const paths = await page.evaluateHandle(() =>
    Array.from(document.querySelectorAll('path'), (path) => [path, path.getAttribute('d')]),
  );
  await dragOnProfile(page, 4000, 16_000);
  await expect(getButton(page, 'Add cue at 16.0 km')).toBeVisible();
  const isUnchanged = await paths.evaluate((entries) =>
    entries.map(([path, data]) => path.isConnected && path.getAttribute('d') === data),
  );
  expect(new Set(isUnchanged)).toEqual(new Set([true]));
});

test('a pinch zooms the profile around the fingers', async ({ page }) => {
  await openSeededPlan(page, route);
  await pinchOpen(page, await locateOnProfile(page, 12_000));
  await expect.poll(async () => getSpanM(await readProfileRange(page))).toBeLessThan(12_000);
  const { fromM, toM } = await readProfileRange(page);
  expect(fromM).toBeLessThan(12_000);
  expect(toM).toBeGreaterThan(12_000);
});

test('two fingers pan a zoomed profile', async ({ page }) => {
  await openSeededPlan(page, route);
  await getButton(page, 'Zoom profile in').tap();
  await waitForMapToSettle(page);
  const before = await readProfileRange(page);
  await moveTwoFingers(page, await getCenter(getProfile(page)), [20, 120], [-120, -20]);
  await expect
    .poll(async () => (await readProfileRange(page)).fromM)
    .toBeGreaterThan(before.fromM + 1500);
});

test('the map follows the range that the profile’s buttons choose', async ({ page }) => {
  await openSeededPlan(page, route);
  await getButton(page, 'Zoom profile in').tap();
  await getButton(page, 'Show earlier').tap();
  await expect.poll(() => readProfileRange(page)).toEqual({ fromM: 3150, toM: 10_183 });
  await expectMapCursorAt(
    page,
    await locateOnMap(page, route, 10_000, { fromM: 3150, toM: 10_183 }),
  );
});

test('the buttons zoom far enough to tell 50 m apart on a 336 km course', async ({ page }) => {
  await openSeededPlan(page, buildLaps(336_000, 1));
  for (let tapCount = 0; tapCount < 6; tapCount++) await getButton(page, 'Zoom profile in').tap();
  await expect(getButton(page, 'Zoom profile in')).toBeDisabled();
  await tapProfileAt(page, 170_050);
  await expect(getDistanceField(page)).toHaveValue('170.05 km');
});

test('a course without elevation takes taps on a flat strip', async ({ page }) => {
  await openSeededPlan(page, buildStraightRoute(21_100, { getElevationM: () => NaN }));
  await expect(page.getByText('No elevation data')).toBeVisible();
  await tapProfileAt(page, 5000);
  await expect(getDistanceField(page)).toHaveValue('5.00 km');
});

test('crowded pins part when the profile zooms in', async ({ page }) => {
  await openSeededPlan(page, route, { cues: [buildCue(route, 9500), buildCue(route, 10_500)] });
  await expect(getProfilePins(page)).toHaveAccessibleName('2 cues, 9.5 km to 10.5 km');
  await getButton(page, 'Zoom profile in').tap();
  await expect(getProfilePins(page)).toHaveCount(2);
});

test('each of 100 cues is reachable through the groups', async ({ page }) => {
  const cues = Array.from({ length: 100 }, (_, index) => buildCue(route, 50 * (index + 1)));
  await openSeededPlan(page, route, { cues });
  await expect(getProfilePins(page).first()).toBeVisible();
  const rows = getButton(page.getByRole('dialog'), /^Drink/);
  const rowTexts = new Set();
  for (const pin of await getProfilePins(page).all()) {
    await pin.tap();
    await expect(rows.first()).toBeVisible();
    for (const text of await rows.allTextContents()) rowTexts.add(text);
    await getButton(page, 'Close').tap();
  }
  expect(rowTexts.size).toBe(100);
});

test('a cue chosen from a group opens in the editor', async ({ page }) => {
  await openSeededPlan(page, route, { cues: [buildCue(route, 5000), buildCue(route, 5020)] });
  await getProfilePins(page).tap();
  await getButton(page, 'Drink: Cue at 5020, 5.02 km').tap();
  await expect(getTextbox(page, 'Title')).toHaveValue('Cue at 5020');
});
