import { buildCue } from '@/test/support/builders';
import { buildOutAndBack } from '@/test/support/routeShapes';

import { getButton, getText, openSeededPlan } from './support/app';
import { expect, test } from './support/fixtures';
import {
  dragOnProfile,
  getCenter,
  getDistanceField,
  getMap,
  getMapCursor,
  getProfilePins,
  locateOnMap,
  readCueDistancesM,
  saveCue,
} from './support/placing';
import { performTouch } from './support/touch';

const route = buildOutAndBack(10_500, { gapM: 15 });
/** What the editor's map frames around a cue at 3 km with a radius of 50 m. */
const MAP_RANGE = { fromM: 2875, toM: 3125 };

const showMap = (page) => page.getByRole('radio', { name: 'Map' }).tap();

test.beforeEach(async ({ page }) => {
  await openSeededPlan(page, route, { cues: [buildCue(route, 3000)] });
  await getProfilePins(page).tap();
  await expect(getDistanceField(page)).toHaveValue('3.00 km');
});

test('dragging on the profile moves the cue, and its altitude follows', async ({ page }) => {
  await dragOnProfile(page, 3000, 7000);
  await expect(getText(page, '220 m altitude · 0%')).toBeVisible();
  await saveCue(page);
  expect(await readCueDistancesM(page)).toEqual([7000]);
});

test('a pin dragged along the other leg on the map stays on its own', async ({ page }) => {
  await showMap(page);
  const from = await getCenter(getMapCursor(page));
  const to = await locateOnMap(page, route, route.distanceM - 3100, MAP_RANGE);
  await performTouch(page, [{ from, to }]);
  await expect(getDistanceField(page)).toHaveValue(/^3\.(09|10) km$/);
});

test('a tap on the editor’s map moves the pin on its own pass', async ({ page }) => {
  await showMap(page);
  const { x, y } = await locateOnMap(page, route, route.distanceM - 2900, MAP_RANGE);
  await page.touchscreen.tap(x, y);
  await expect(getDistanceField(page)).toHaveValue('2.90 km');
});

test('the map draws the trigger radius to scale', async ({ page }) => {
  await showMap(page);
  const circle = await getMapCursor(page).locator('> div').first().boundingBox();
  const north = await locateOnMap(page, route, 3050, MAP_RANGE);
  expect(circle.y).toBeCloseTo(north.y, 0);
});

test('the map follows a typed distance', async ({ page }) => {
  await showMap(page);
  await expect(getMapCursor(page)).toBeVisible();
  await getDistanceField(page).fill('8');
  const { x, y } = await getCenter(getMap(page));
  await expect
    .poll(() => getCenter(getMapCursor(page)))
    .toEqual({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
});

for (const [text, expectedM] of [
  ['10,5', 10_500],
  ['10.5 km', 10_500],
  ['6.5mi', 10_461],
]) {
  test(`typing "${text}" moves the cue`, async ({ page }) => {
    await getDistanceField(page).fill(text);
    await saveCue(page);
    expect(await readCueDistancesM(page)).toEqual([expectedM]);
  });
}

test('a distance past the finish is refused with the reason', async ({ page }) => {
  await getDistanceField(page).fill('25');
  await expect(getText(page, 'The course ends at 21.0 km.')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('nudging moves the cue in steps of 50 m', async ({ page }) => {
  for (const label of ['Move later', 'Move later', 'Move earlier'])
    await getButton(page, label).tap();
  await saveCue(page);
  expect(await readCueDistancesM(page)).toEqual([3050]);
});

test('pulling the sheet down after a move asks first', async ({ page }) => {
  await getButton(page, 'Move later').tap();
  await getDistanceField(page).tap({ trial: true });
  const field = await getDistanceField(page).boundingBox();
  const handle = { x: field.x + field.width / 2, y: field.y - 12 };
  await performTouch(page, [{ from: handle, to: { ...handle, y: handle.y + 200 } }]);
  await expect(getText(page, 'Discard changes?')).toBeVisible();
});

test('closing after a move asks first', async ({ page }) => {
  await getButton(page, 'Move later').tap();
  await getButton(page, 'Close').tap();
  await getButton(page, 'Discard').tap();
  await expect(getDistanceField(page)).toBeHidden();
  expect(await readCueDistancesM(page)).toEqual([3000]);
});
